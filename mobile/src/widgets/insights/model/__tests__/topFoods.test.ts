import { createPieEntry, createTestEntry } from "../../../../../test/foodFixtures";
import { createDailyIntake, createIntakeEntries } from "../../../../../test/insightsFixtures";
import { getPastDate } from "../../../../../test/weightFixtures";
import { listTopFoods } from "../topFoods";

const ENTRIES = [createPieEntry(getPastDate(2)), ...createIntakeEntries({ 1: 2000, 2: 1500 })];

test("foods are ranked by their share of the calories", () => {
  expect(listTopFoods(createDailyIntake(ENTRIES), "kcal")).toEqual([
    { foodKey: "name:stew", lastDate: getPastDate(1), useCount: 2, share: 0.875 },
    { foodKey: "name:pie", lastDate: getPastDate(2), useCount: 1, share: 0.125 },
  ]);
});

test("a food without protein is not ranked for protein", () => {
  expect(listTopFoods(createDailyIntake(ENTRIES), "proteinG")).toMatchObject([{ foodKey: "name:stew", share: 1 }]);
});

test("an imported total is part of the total but is no food", () => {
  const total = createTestEntry({ date: getPastDate(2), grams: null, per100g: { kcal: 2000 } });
  const days = createDailyIntake([total, ...createIntakeEntries({ 1: 2000 })]);

  expect(listTopFoods(days, "kcal")).toMatchObject([{ foodKey: "name:stew", share: 0.5 }]);
});

test("the foods of a partly logged day are left out", () => {
  const days = createDailyIntake([createPieEntry(getPastDate(2)), ...createIntakeEntries({ 1: 2000 })]);

  expect(listTopFoods(days, "kcal")).toMatchObject([{ foodKey: "name:stew", share: 1 }]);
});
