import fc from "fast-check";
import Papa from "papaparse";

import { addDays } from "@/shared/lib/calendarDate";

import { formatFoodCsv, formatWeightCsv } from "../formatCsv";
import { runSteps } from "../steps";
import { parseWeightCsv } from "../weight/parseWeightCsv";

const ENTRY = {
  date: "2027-01-07",
  slot: "lunch",
  name: "Crème brûlée",
  detail: "",
  grams: 250,
  portions: [],
  per100g: { kcal: 100, proteinG: 4, carbsG: 12, fatG: 4, sodiumMg: 40 },
};

function readFoodRow(entry) {
  const log = { listPartitionNames: () => [entry.date], peekPartition: () => [entry] };
  return Papa.parse(runSteps(formatFoodCsv(log, "kcal")), { header: true }).data[0];
}

test("weigh-ins are exported in the user's unit, which the file names", () => {
  expect(formatWeightCsv([{ date: "2027-01-07", weightKg: 68.039 }], "lb")).toBe(
    "date,weight,unit\r\n2027-01-07,150.0,lb",
  );
});

test("importing an export gives the same readings in any unit", () => {
  const unitArbitrary = fc.constantFrom("kg", "lb", "st");
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 20_000, max: 400_000 })),
      unitArbitrary,
      unitArbitrary,
      (weightsG, unit, defaultUnit) => {
        const weighIns = weightsG.map((weightG, index) => ({
          date: addDays("2026-01-01", index),
          weightKg: weightG / 1000,
        }));
        expect(
          parseWeightCsv(formatWeightCsv(weighIns, unit), { defaultUnit, currentDate: "2027-01-07" }).weighIns,
        ).toMatchObject(weighIns);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("a food row has the totals that the app shows", () => {
  expect(readFoodRow(ENTRY)).toMatchObject({ food: "Crème brûlée", grams: "250", kcal: "250", protein_g: "10" });
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "=1\n+1"])("the food name %j is exported as text", name => {
  expect(readFoodRow({ ...ENTRY, name }).food).toBe(`'${name}`);
});

test("stone is exported with its pounds", () => {
  expect(formatWeightCsv([{ date: "2027-01-07", weightKg: 63.503 }], "st")).toContain("2027-01-07,10 st 0.0 lb,st");
});

test("a food row has its known nutrients, and leaves unknown ones empty", () => {
  expect(readFoodRow(ENTRY)).toMatchObject({ sodium_mg: "100", fiber_g: "" });
});
