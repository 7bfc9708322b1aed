import { setTimeZone } from "../../../../../test/setTimeZone";
import { parseWeightCsv } from "../parseWeightCsv";

function parseLines(lines, options = {}) {
  return parseWeightCsv(lines.join("\n"), { defaultUnit: "kg", currentDate: "2027-01-07", ...options });
}

function parseWeights(lines, options) {
  return Object.fromEntries(parseLines(lines, options).weighIns.map(({ date, weightKg }) => [date, weightKg]));
}

const EXPECTED_WEIGHTS = { "2026-03-04": 70.2, "2026-03-15": 69.8 };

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
])("a file with %s gives its readings", (_description, lines) => {
  expect(parseWeights(lines)).toEqual(EXPECTED_WEIGHTS);
});

test.each([
  ["3/4/2026", "3/15/2026"],
  ["04/03/26", "15/03/26"],
  ["4-Mar-26", "15-Mar-26"],
  ["Wednesday, March 4th, 2026", "Sunday, March 15th, 2026 at 7:05 am"],
  ["20260304", "20260315"],
  ["46085", "46096"],
  ["2026-03-04T23:30:00-08:00", "2026-03-15 00:30:00+1300"],
])("the dates %j and %j are read", (firstDate, secondDate) => {
  expect(parseWeights(["date;weight", `${firstDate};70.2`, `${secondDate};69.8`])).toEqual(EXPECTED_WEIGHTS);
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
  ["2026-03-05,,kg", "missingWeight"],
  ["2026-03-05,heavy,kg", "invalidWeight"],
  ["2026-03-05,70,2,kg", "splitWeight"],
  ["2026-03-05,21,st", "unknownUnit"],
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

test("the fraction of a serial date is its time", () => {
  expect(parseWeights(["date,weight", "46085.9,71", "46085.29,70.2"])).toEqual({ "2026-03-04": 70.2 });
});

test("a UTC time gives the phone's local date", () => {
  setTimeZone("Pacific/Auckland");
  expect(parseWeights(["date,weight", "2026-03-03T18:00:00Z,70.2"])).toEqual({ "2026-03-04": 70.2 });
});

test("midnight UTC keeps its written date", () => {
  setTimeZone("America/Los_Angeles");
  expect(parseWeights(["date,weight", "2026-03-04T00:00:00.000Z,70.2"])).toEqual({ "2026-03-04": 70.2 });
});

test("dateOrder resolves an ambiguous file", () => {
  expect(parseWeights(["date,weight", "03/04/2026,70.2"], { dateOrder: "monthFirst" })).toEqual({ "2026-03-04": 70.2 });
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
  ["both date orders", ["date,weight", "13/03/2026,70", "03/14/2026,70"], /one date order/],
  [
    "several people",
    ["Time,Member,Weight", "2026-03-04,Kim,55", "2026-03-04,Sam,70", "2026-03-05,Sam,70"],
    /several people: Sam, Kim/,
  ],
  ["several weight columns", ["Date,Kim weight,Sam weight", "2026-03-04,55,70"], /several weight columns/],
  ["weights in stones", ["Date,Weight (st)", "2026-03-04,21.5"], /aren’t in kilograms or pounds/],
  ["no weight column", ["Date,Height", "2026-03-04,170"], /weight column/],
  ["archive content", ["PK\x03\x04\x14\0"], /spreadsheet, an archive/],
  ["over 5 MB", ["date,weight", "x".repeat(5_000_000)], /over 5 MB/],
  ["no content", [" "], /empty/],
])("a file with %s is refused with the cause", (_description, lines, expectedMessage) => {
  expect(() => parseLines(lines)).toThrow(expectedMessage);
});
