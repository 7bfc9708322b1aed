import { EXPECTED_WEIGHTS, getChoices, parseLines, parseWeights } from "./weightCsvHelpers";

test.each([
  ["the documented columns", ["date,weight,unit", "2026-03-04,70.2,kg", "2026-03-15,69.8,"]],
  ["no header", ["2026-03-04,70.2,kg", "2026-03-15,69.8,kg"]],
  ["semicolons and decimal commas", ["sep=;", "Datum;Gewicht", "04.03.2026;70,2", "15.03.2026;69,8"]],
  ["tabs and reordered columns", ["WEIGHT\tDATE", "70.2\t2026/3/4", "69.8\t2026/3/15"]],
  ["quoted decimal commas", ["date,weight", '2026-03-04,"70,2"', '2026-03-15,"69,8"']],
  [
    "a byte order mark, a title and empty rows",
    ["\uFEFFMy weight by date,\r", ",\r", " Date , Weight \r", "2026-03-04,70.2\r", "", "2026-03-15,69.8"],
  ],
  [
    "a trend column first",
    ["Date,Trend Weight (kg),Weight (kg),Fat mass (kg)", "2026-03-04,71,70.2,21", "2026-03-15,71,69.8,21"],
  ],
  ["a weekday column", ["Day,Date,Weight", "Wed,2026-03-04,70.2", "Sun,2026-03-15,69.8"]],
  [
    "one measurement on each row",
    [
      "Day,Metric,Unit,Amount",
      "2026-03-04,Pulse,bpm,64",
      "2026-03-04,Weight,kg,70.2",
      "2026-03-15,Weight (Scale),kg,69.8",
    ],
  ],
  [
    "dates above their times",
    ["Time,Weight", '"Mar 15, 2026",', "1:15 PM,71 kg", "6:50 AM,69.8 kg", '"Mar 4, 2026",', "7:00 AM,70.2 kg"],
  ],
  [
    "a second table",
    ["Date,Weight", "2026-03-04,70.2", "2026-03-15,69.8", "", "Sleep", "Date,Minutes", "2026-03-16,390"],
  ],
  ["a repeated header", ["date,weight", "2026-03-04,70.2", "date,weight", "2026-03-15,69.8"]],
  ["a deleted row", ["Date,Weight,Deleted", "2026-03-04,70.2,false", "2026-03-05,50,true", "2026-03-15,69.8,false"]],
  ["a stray quote in a note", ["date,weight,note", '2026-03-04,70.2,"big" dinner', "2026-03-15,69.8,"]],
  ["an unclosed quote in a note", ["date,weight,note", '2026-03-04,70.2,"tired', "2026-03-15,69.8,"]],
  [
    "an unclosed quote that a later row closes",
    ["date,weight,note", '2026-03-04,70.2,"tired', '2026-03-15,69.8,waist 32"'],
  ],
  ["a two-line note before the date", ["note,date,weight", '"two', 'lines",2026-03-04,70.2', ",2026-03-15,69.8"]],
  ["spaces before quoted cells", ["date, weight", '2026-03-04, "70,2"', '2026-03-15, "69,8"']],
  ["an unquoted decimal comma before an empty note", ["date,weight,note", "2026-03-04,70,2", "2026-03-15,69.8,ok"]],
  ["unquoted decimal commas before the unit", ["date,weight,unit", "2026-03-04,70,2,kg", "2026-03-15,69,8,kg"]],
  ["unquoted decimal commas and no header", ["2026-03-04,70,2", "2026-03-15,69,8"]],
  ["no header, times and extra columns", ["2026-03-04 07:15:00;70.2;;slept well", "2026-03-15 07:20:00;69.8;;"]],
  [
    "spaces as separators",
    ["# Made with a scale", "#Date weight[kg]", "2026-03-04T07:05:00 70.2", "2026-03-15T07:05:00  69.8"],
  ],
  ["an unknown name for the date column", ["when,weight", "2026-03-04,70.2", "2026-03-15,69.8"]],
  [
    "metadata that has a date",
    ["Export date,2026-04-01,3", "Date range,All", "Date,Weight", "2026-03-04,70.2", "2026-03-15,69.8"],
  ],
  [
    "HealthKit identifiers",
    [
      "type,startDate,endDate,unit,value",
      "HKQuantityTypeIdentifierBodyMass,2026-03-04,2026-03-05,kg,70.2",
      "HKQuantityTypeIdentifierLeanBodyMass,2026-03-06,2026-03-06,kg,55",
      "HKQuantityTypeIdentifierBodyMassIndex,2026-03-07,2026-03-07,count,24",
      "HKQuantityTypeIdentifierBodyMass,2026-03-15,2026-03-16,kg,69.8",
    ],
  ],
  [
    "a start time and an update time",
    [
      "update_time,start_time,weight",
      "2026-04-01 09:00,2026-03-04 07:00,70.2",
      "2026-04-01 09:00,2026-03-15 07:00,69.8",
    ],
  ],
  [
    "daily statistics",
    ["Date,Max weight (kg),Average weight (kg),Min weight (kg)", "2026-03-04,71,70.2,69", "2026-03-15,71,69.8,69"],
  ],
  ["scientific notation", ["date,weight", "2026-03-04,7.02E+01", "2026-03-15,6.98E+01"]],
  [
    "an unquoted decimal comma before a column of words",
    ["date,weight,mood", "2026-03-04,70,2", "2026-03-15,69.8,fine"],
  ],
  ["weights in grams", ["date,weight (g)", "2026-03-04,70200", "2026-03-15,69800"]],
  ["two tables side by side", ["Date,Weight,,Date,Weight", "2026-03-04,70.2,,2026-03-15,69.8"]],
  ["figures beside the header", ["Date,Weight,,Goal,65", "2026-03-04,70.2,,Height,170", "2026-03-15,69.8,,,"]],
  ["an ordinal number in the title", ["Started 1st March", "Date,Weight", "2026-03-04,70.2", "2026-03-15,69.8"]],
  ["unquoted long dates", ["Date,Weight", "March 4, 2026,70.2", "March 15, 2026,69.8"]],
  ["long dates in a plain note", ["March 4, 2026: 70.2 kg", "15 Mar 2026 - 69.8 kg"]],
])("a file with %s gives its readings", (_description, lines) => {
  expect(parseWeights(lines)).toEqual(EXPECTED_WEIGHTS);
});

test.each([
  ["cell", ["date,weight", "2026-03-04,150 lbs"], "kg"],
  ["unit column", ["date,weight,unit", "2026-03-04,150,Pounds"], "kg"],
  ["header", ["date,weight_lb", "2026-03-04,150"], "kg"],
  ["title row", ["#Units: lb", "#date;weight", "2026-03-04;150"], "kg"],
  ["row below the header", ["date,weight", ",(lb)", "2026-03-04,150"], "kg"],
  ["user's setting", ["date,weight", "2026-03-04,150"], "lb"],
])("the unit comes from the %s", (_source, lines, defaultUnit) => {
  expect(parseWeights(lines, { defaultUnit })).toEqual({ "2026-03-04": 68.039 });
});

test.each([
  ["2026-02-30,70,kg", "invalidDate"],
  ["not a date,70,kg", "invalidDate"],
  ["bad date,heavy,kg", "invalidWeight"],
  ["2027-01-08,70,kg", "futureDate"],
  ["March 5,70,kg", "missingYear"],
  ["5/3,70,kg", "missingYear"],
  ["2026-03-05,heavy,kg", "invalidWeight"],
  ["2026-03-05,140,jin", "unknownUnit"],
  ["2026-03-05,19.9,kg", "weightOutOfRange"],
  ["2026-03-04,71,kg", "laterReading"],
])("the row %j is skipped as %s, and later rows are read", (row, reason) => {
  const { weighIns, skippedRows } = parseLines(["date,weight,unit", "2026-03-04,70.2,kg", row, "2026-03-15,69.8,kg"]);
  expect(skippedRows).toEqual([{ lineNumber: 3, reason }]);
  expect(weighIns).toHaveLength(2);
});

test("line numbers count empty lines and line breaks in cells", () => {
  const { skippedRows } = parseLines(["date,weight,note", "", '2026-03-04,70,"two', 'lines"', "yesterday,70,"]);
  expect(skippedRows).toEqual([{ lineNumber: 5, reason: "invalidDate" }]);
});

test("the earliest valid reading of a day counts", () => {
  const lines = ["Date,Time,Weight", "2026-03-04,9:15 PM,71", "2026-03-04,7:01 AM,70.2", "2026-03-04,7:00 AM,0"];
  expect(parseWeights(lines)).toEqual({ "2026-03-04": 70.2 });
});

test("personName selects one person's readings", () => {
  const lines = ["Time,Member,Weight", "2026-03-04,Kim,55", "2026-03-04,Sam,70.2"];
  expect(parseWeights(lines, { personName: "Sam" })).toEqual({ "2026-03-04": 70.2 });
});

test.each([
  [
    "an ambiguous date order",
    ["date,weight", "03/03/2026,70", "03/04/2026,70"],
    /“03\/04\/2026” on line 3 is ambiguous/,
  ],
  ["both date orders", ["date,weight", "13/03/2026,70", "03/14/2026,70"], /is ambiguous/],
  [
    "several people",
    ["Time,Member,Weight", "2026-03-04,Kim,55", "2026-03-04,Sam,70", "2026-03-05,Sam,70"],
    /several people: Sam, Kim/,
  ],
  ["several weight columns", ["Date,Kim weight,Sam weight", "2026-03-04,55,70"], /several weight columns/],
  ["no weight column", ["Date,Height", "2026-03-04,170"], /no dates beside a weight/],
  ["archive content", ["PK\x03\x04\x14\0"], /isn’t plain text/],
  ["over 50 MB", ["date,weight", "x".repeat(50_000_000)], /over 50 MB/],
  ["over 200,000 rows", ["date,weight", "2026-03-04,70\n".repeat(200_001)], /over 200,000 rows/],
  ["no content", [" "], /empty/],
])("a file with %s is refused with the cause", (_description, lines, expectedMessage) => {
  expect(() => parseLines(lines)).toThrow(expectedMessage);
});

test("days without a weight are not skipped rows", () => {
  expect(
    parseLines(["date,weight,steps", "2026-03-04,70,9000", "2026-03-05,,8000", "2026-03-06,0,7000"]).skippedRows,
  ).toEqual([]);
});

test("a decimal comma that could also be the next number is skipped", () => {
  expect(parseLines(["date,weight,fat", "2026-03-04,70.2,24", "2026-03-05,71,2,24"]).skippedRows).toEqual([
    { lineNumber: 3, reason: "splitNumber" },
  ]);
});

test("a whole weight is not joined with the next column's number", () => {
  expect(parseWeights(["date,weight,fat", "2026-03-04,70,24"])).toEqual({ "2026-03-04": 70 });
});

test.each([
  ["one cell", ["date,weight", "2026-03-04,12st 7lb"]],
  ["one cell without lb", ["date,weight", "2026-03-04,12 stone 7"]],
  ["two columns", ["date,st,lb", "2026-03-04,12,7"]],
  ["a decimal", ["date,weight (st)", "2026-03-04,12.5"]],
  ["two numbers under a header", ["date,weight (st/lb)", "2026-03-04,12:7"]],
  ["two columns with longer names", ["date,weight in stone,and pounds", "2026-03-04,12,7"]],
  ["a plain note", ["2026-03-04 12st 7lb"]],
  ["a column beside the pounds lost", ["date,weight (st),loss (lbs)", "2026-03-04,12st 7lb,2"]],
])("stone and pounds are read from %s", (_description, lines) => {
  expect(parseWeights(lines)).toEqual({ "2026-03-04": 79.379 });
});

test("a stone user's file of total pounds is read as pounds", () => {
  expect(parseWeights(["date,weight", "2026-03-04,175"], { defaultUnit: "st" })).toEqual({ "2026-03-04": 79.379 });
});

test("12.11 stone asks whether 11 is pounds", () => {
  expect(getChoices(["date,stone", "2026-03-04,12.11"]).map(({ detail }) => detail)).toEqual([
    "12 st 11 lb",
    "12 st 1.5 lb",
  ]);
});

test("unknown column names ask which is the weight, with sample values", () => {
  expect(getChoices(["date,plan,bw,steps", "2026-03-04,70,70.2,900"])).toEqual([
    { label: "plan", detail: "70", answers: { weightColumn: "plan" } },
    { label: "bw", detail: "70.2", answers: { weightColumn: "bw" } },
  ]);
});

test("weightColumn selects a column", () => {
  expect(parseWeights(["date,plan,bw", "2026-03-04,70,70.2"], { weightColumn: "bw" })).toEqual({ "2026-03-04": 70.2 });
});

test.each([
  ["lifted", ["Date,Exercise,Reps,Weight", "2026-03-04,Squat,5,80"]],
  ["eaten", ["Date,Food,Weight,Calories", "2026-03-04,Rice,80,104"]],
])("a weight that was %s is not a reading", (_description, lines) => {
  expect(() => parseLines(lines)).toThrow(/no dates beside a weight/);
});

test("a comma in an earlier note does not make another column the weight", () => {
  const lines = [
    "date,note,waist,weight",
    "2026-03-04,tired, sore,84.5,70.2",
    "2026-03-05,,84,70",
    "2026-03-06,,84,70",
  ];
  expect(parseLines(lines).skippedRows).toEqual([{ lineNumber: 2, reason: "splitNumber" }]);
});

test.each(["Expected weight", "Weight to lose"])(
  "the column %j is not taken as the weight without a question",
  header => {
    expect(getChoices([`Date,${header},Actual`, "2026-03-04,70,101.2"]).map(({ label }) => label)).toContain("Actual");
  },
);

test("a food diary's weight in pounds is a reading", () => {
  expect(parseWeights(["Date,Weight (lbs),Calories,Description", "2026-03-04,150,1900,Pizza night"])).toEqual({
    "2026-03-04": 68.039,
  });
});

test.each(["note", "waist"])("a decimal comma is noticed in a row that omits its empty %s", lastHeader => {
  const lines = [`date,weight,fat,${lastHeader}`, "2026-03-03,70.4,24.3", "2026-03-04,70.2,24.1", "2026-03-05,71,4,24"];
  expect(parseLines(lines).skippedRows).toEqual([{ lineNumber: 4, reason: "splitNumber" }]);
});
