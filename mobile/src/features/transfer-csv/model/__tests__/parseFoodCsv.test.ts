import { parseFoodCsv } from "../food/parseFoodCsv";

function parseLines(lines, options = {}) {
  return parseFoodCsv(lines.join("\n"), { currentDate: "2027-01-07", ...options });
}

function parseEntry(header, row) {
  return parseLines([header, row]).entries[0];
}

function listKcal(lines, options) {
  return parseLines(lines, options).entries.map(({ kcal }) => kcal);
}

test("a diary row gives its date, meal, name and nutrients", () => {
  expect(
    parseEntry("Date,Meal,Food,Calories,Protein,Fibre (g),Sodium", '"March 3, 2025",Lunch,Ramen,520,21g,3.5,"1,204mg"'),
  ).toMatchObject({
    date: "2025-03-03",
    slot: "lunch",
    name: "Ramen",
    kcal: 520,
    proteinG: 21,
    fiberG: 3.5,
    sodiumMg: 1204,
  });
});

test.each(["", "n/a", "<1", "-3"])("the nutrient cell %j is unknown", cellText => {
  expect(parseEntry("date,food,kcal,fat", `2026-03-04,Tea,2,${cellText}`)).not.toHaveProperty("fatG");
});

test("a long name is not truncated inside an emoji", () => {
  const prefix = "a".repeat(99);
  expect(parseEntry("date,food,kcal", `2026-03-04,${prefix}🍜,520`).name).toBe(prefix);
});

test("salt in grams becomes sodium in milligrams", () => {
  expect(parseEntry("date,food,kcal,salt", "2026-03-04,Soup,90,2.5").sodiumMg).toBe(1000);
});

test("targets, shares and kinds of a nutrient are not the nutrient", () => {
  const header = "Date,Target Calories,Calories,Target Fat (g),Trans Fat,Fat (%),Fat (g)";
  expect(parseEntry(header, "2026-03-04,2100,1900,70,1,30,64")).toMatchObject({ kcal: 1900, fatG: 64 });
});

test.each([
  [
    ["1,034", "950"],
    [1034, 950],
  ],
  [
    ["1.034", "950"],
    [1034, 950],
  ],
  [
    ["1 034,5", "95,5"],
    [1034.5, 95.5],
  ],
  [
    ["1,034.5", "1.250"],
    [1034.5, 1.25],
  ],
  [
    ["1.034,5", "1.250"],
    [1034.5, 1250],
  ],
  [
    ["418.4 kJ", "~95 kcal"],
    [100, 95],
  ],
])("the energy cells %j are %j kcal", (cells, expectedKcal) => {
  expect(listKcal(["date;food;calories", ...cells.map(cell => `2026-03-04;Stew;${cell}`)])).toEqual(expectedKcal);
});

test("a kilojoule column is converted", () => {
  expect(listKcal(["Date,Energy (kJ)", "2026-03-04,8368"])).toEqual([2000]);
});

test("an unquoted thousands separator at the end of a row is joined", () => {
  expect(listKcal(["date,calories", "2026-03-04,2,140"])).toEqual([2140]);
});

test.each([
  ["45.00 g", { grams: 45, serving: null }],
  ["6 oz", { serving: { label: "oz" } }],
  ["2 slices", { grams: 200, serving: { label: "slices", grams: 100 }, isWeightUnknown: true }],
  ["1/2 cup", { isWeightUnknown: true, unreadText: "1/2 cup" }],
  ["1 g", { isWeightUnknown: true, unreadText: "1 g" }],
])("the amount %j of a 170 kcal food is read", (amountText, expectedAmount) => {
  expect(parseEntry("date,food,amount,kcal", `2026-03-04,Oats,${amountText},170`).amount).toMatchObject(expectedAmount);
});

test("a meal's total is named for its meal", () => {
  expect(parseEntry("Date,Meal,Calories", "2026-03-04,Snacks,205")).toMatchObject({
    name: "Imported snacks",
    slot: "snack",
    amount: null,
  });
});

test("a meal with the user's own name takes its slot from the time", () => {
  expect(parseEntry("Day,Time,Group,Food Name,Energy (kcal)", "2026-03-04,12:30 PM,Meal 2,Soup,312").slot).toBe(
    "lunch",
  );
});

test("a daily total that is empty or 0 is neither imported nor skipped", () => {
  expect(parseLines(["date,calories,weight", "2026-03-04,0,70", "2026-03-05,,70"])).toMatchObject({
    entries: [],
    skippedRows: [],
  });
});

test("a food of 0 kcal is imported", () => {
  expect(listKcal(["date,food,kcal", "2026-03-04,Water,0"])).toEqual([0]);
});

test("two equal rows are two entries", () => {
  expect(listKcal(["date,food,kcal", "2026-03-04,Egg,78", "2026-03-04,Egg,78"])).toEqual([78, 78]);
});

test("a date written once applies to the rows below it", () => {
  const { entries } = parseLines(["date,food,kcal", "2026-03-04,Egg,78", ",Toast,80", "2026-03-05,Egg,78", ",Tea,2"]);
  expect(entries.map(({ date }) => date)).toEqual(["2026-03-04", "2026-03-04", "2026-03-05", "2026-03-05"]);
});

test.each([
  ["2026-03-04,Lunch,Cake,400,5,true", "deletedRow"],
  ["2026-03-04,Exercise,Running,400,,false", "exerciseRow"],
  ["2026-03-04,,Total,158,12,false", "totalRow"],
  ["2026-03-04,Lunch,Vitamin D,,,false", "missingEnergy"],
  ["2026-03-04,Lunch,Cake,lots,5,false", "invalidEnergy"],
  ["2026-03-04,Lunch,Cake,-400,5,false", "energyOutOfRange"],
  ["2026-03-04,Lunch,Cake,1,400,5,false", "splitNumber"],
  [",Lunch,Cake,400,5,false", "invalidDate"],
  ["2027-02-01,Lunch,Cake,400,5,false", "futureDate"],
])("the row %j is skipped as %s", (row, reason) => {
  const lines = [
    "date,meal,food,kcal,protein,deleted",
    "2026-03-04,Lunch,Egg,78,6,false",
    row,
    "2026-03-04,Lunch,Toast,80,6,false",
  ];
  expect(parseLines(lines)).toMatchObject({
    entries: [{ kcal: 78 }, { kcal: 80 }],
    skippedRows: [{ lineNumber: 3, reason }],
  });
});

test("a fitness tracker's calories are not taken as food without a question", () => {
  expect(() => parseLines(["Date,Calories (kcal),Distance (m)", "2026-03-04,2088,4310"])).toThrow(/calories you ate/);
});

test("energyColumn selects a column with an unknown name", () => {
  expect(listKcal(["date,plan,actual", "2026-03-04,1800,1950"], { energyColumn: "actual" })).toEqual([1950]);
});

test("a day that has both foods and a total in another table counts once", () => {
  const lines = ["date,calories", "2026-03-04,78", "2026-03-05,1800", "date,food,calories", "2026-03-04,Egg,78"];
  expect(parseLines(lines).entries).toMatchObject([{ name: "Egg" }, { date: "2026-03-05", kcal: 1800 }]);
});

test.each([
  ["a total without a label", [",,,158"]],
  ["a total that also sums the grams", [",Total,80,158"]],
  ["a total with a longer label", [",Total for the day,,160"]],
  ["a goal and a remainder", [",Target,,1800", ",Calories left,,1642"]],
  ["a week's figures", [",Weekly average,,279", ",Week total,,1950"]],
])("%s is not imported as food", (_description, summaryLines) => {
  expect(listKcal(["date,food,grams,kcal", "2026-03-04,Egg,50,78", ",Toast,30,80", ...summaryLines])).toEqual([78, 80]);
});

test.each([
  ["names that contain a summary's word", ["Total cereal,90", "Total 0%,90", "Target trail mix,180"], [90, 90, 180]],
  ["meal names", ["Breakfast,400", "Lunch,400", "Dinner,800"], [400, 400, 800]],
  ["no name and a figure that is no sum", ["Egg,78", ",300"], [78, 300]],
])("rows with %s are food", (_description, rows, expectedKcal) => {
  expect(listKcal(["date,food,kcal", ...rows.map(row => `2026-03-04,${row}`)])).toEqual(expectedKcal);
});

test("a day with only a goal has no food", () => {
  expect(listKcal(["date,food,kcal", "2026-03-04,Goal,1800"])).toEqual([]);
});

test.each([
  ["its column", ["date,meal,food,kcal", "2026-03-04,Breakfast,Egg,78", ",,Toast,80", ",Dinner,Pie,400"]],
  [
    "a heading with its total",
    ["date,food,kcal", "2026-03-04,Breakfast,158", ",Egg,78", ",Toast,80", ",Dinner,400", ",Pie,400"],
  ],
])("a meal written once in %s applies to the foods below it", (_description, lines) => {
  expect(parseLines(lines).entries.map(({ slot }) => slot)).toEqual(["breakfast", "breakfast", "dinner"]);
});

test("calories per serving beside total calories ask which were eaten", () => {
  expect(() => parseLines(["Date,Food,Calories,Servings,Total calories", "2026-03-04,Egg,78,2,156"])).toThrow(
    /several calorie columns/,
  );
});

test("a nutrient per 100 g is not the amount eaten", () => {
  expect(parseEntry("date,food,protein/100g,kcal,protein", "2026-03-04,Oats,13,190,6.5").proteinG).toBe(6.5);
});

test("one mistyped decimal comma does not turn thousands into decimals", () => {
  expect(
    listKcal(["date;kcal;protein", "2026-03-04;1,904;90.5", "2026-03-05;2,100;88,5", "2026-03-06;1,750;70.5"]),
  ).toEqual([1904, 2100, 1750]);
});

test("a unit column of kilojoules applies to the energy", () => {
  expect(listKcal(["date,unit,energy", "2026-03-04,kJ,2092"])).toEqual([500]);
});

test.each([
  ["date,weight,calories,notes", "2026-03-04,71,25,1900,"],
  ["date,weight,calories,notes", "2026-03-04,71,4,1800"],
  ["date,calories,weight", "2026-03-04,1,875"],
])("under %j, the unquoted comma in %j gives no wrong total", (header, row) => {
  expect(parseLines([header, row])).toMatchObject({ entries: [], skippedRows: [{ reason: "splitNumber" }] });
});

test("a row whose type is exercise is not food", () => {
  expect(listKcal(["Date,Name,Type,Calories", "2026-03-04,Egg,Food,78", "2026-03-04,Walking,Exercise,120"])).toEqual([
    78,
  ]);
});

test("an activity log's calories are not taken as food without a question", () => {
  expect(() => parseLines(["Date,Activity,Calories", "2026-03-04,Run,430"])).toThrow(/calories you ate/);
});

test("a table beside another has its own dates", () => {
  expect(parseEntry("Date,Weight,,Date,Calories", "2026-03-01,71,,2026-03-04,1900").date).toBe("2026-03-04");
});

test("a total that differs from its foods by their rounding is not imported", () => {
  expect(listKcal(["date,food,kcal", "2026-03-04,Egg,78", ",Toast,80", ",Jam,21", ",Tea,2", ",,183"])).toEqual([
    78, 80, 21, 2,
  ]);
});

test("a total labelled in the date column does not cost the undated foods their date", () => {
  expect(listKcal(["date,food,kcal", "2026-03-04,Egg,78", ",Toast,80", "Total,,158"])).toEqual([78, 80]);
});

test("a quick add that the user named as a total is food", () => {
  expect(listKcal(["date,meal,food,kcal", "2026-03-04,lunch,Lunch total,500", "2026-03-04,snack,Egg,78"])).toEqual([
    500, 78,
  ]);
});

test("a day's total in a column before each food's calories asks which were eaten", () => {
  expect(() => parseLines(["Date,Total calories,Food,Calories", "2026-03-04,158,Egg,78"])).toThrow(
    /several calorie columns/,
  );
});

test("personName selects one person's food", () => {
  expect(
    listKcal(["date,person,food,kcal", "2026-03-04,Sam,Egg,78", "2026-03-04,Kim,Pie,400"], { personName: "Sam" }),
  ).toEqual([78]);
});
