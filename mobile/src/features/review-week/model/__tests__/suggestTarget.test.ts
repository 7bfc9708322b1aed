import { createTargets } from "../../../../../test/insightsFixtures";
import { listBreakdownRows } from "../listBreakdownRows";
import { findNextStepDate, suggestTarget } from "../suggestTarget";
import { TARGET_INPUTS } from "./reviewFixtures";

test.each([
  ["is the expenditure minus the planned deficit", 2360, 1992, 1810],
  ["falls by at most 200 kcal", 2000, 2000, 1800],
  ["rises by at most 200 kcal", 3000, 2000, 2200],
  ["stays within 200 kcal of a target typed in kJ", 2000, 2079.35, 1880],
  ["stops at the floor", 1500, 1300, 1200],
  ["is made for a change of 50 kcal", 2500, 2000, 1950],
  ["is not made for a change of 49 kcal", 2501, 2000, undefined],
  ["is not made when the floor leaves under 50 kcal", 1500, 1240, undefined],
])("a suggestion %s", (_, expenditureKcal, currentKcal, expectedKcal) => {
  expect(suggestTarget(TARGET_INPUTS, expenditureKcal, currentKcal)?.kcal).toBe(expectedKcal);
});

test.each([
  ["maintain", 0, 2400],
  ["gain", 0.25, 2675],
])("a suggestion follows a %s goal", (goalType, ratePerWeekKg, expectedKcal) => {
  expect(suggestTarget({ ...TARGET_INPUTS, goalType, ratePerWeekKg }, 2400, 2550).kcal).toBe(expectedKcal);
});

test.each([
  ["kcal", ["1,600", "−550", "+150", "+100"]],
  ["kJ", ["6,694", "−2,301", "+628", "+418"]],
])("the breakdown of a step above the floor adds up in %s", (energyUnit, expectedValues) => {
  const suggestion = suggestTarget(TARGET_INPUTS, 1600, 1500);

  const rows = listBreakdownRows(suggestion, TARGET_INPUTS, { energyUnit, weightUnit: "kg" });

  expect(rows.map(row => row.value)).toEqual(expectedValues);
});

describe("findNextStepDate", () => {
  function createHistory(startDate, overrides = {}) {
    return [createTargets(), createTargets({ startDate, kcal: 1800, source: "measured", ...overrides })];
  }

  test("a step blocks another in the same week", () => {
    expect(findNextStepDate(createHistory("2027-01-04"), "2027-01-10")).toBe("2027-01-11");
  });

  test("a step on Thursday allows another on Monday", () => {
    expect(findNextStepDate(createHistory("2027-01-07"), "2027-01-11")).toBeNull();
  });

  test("a step on Sunday blocks another on Monday", () => {
    expect(findNextStepDate(createHistory("2027-01-10"), "2027-01-11")).toBe("2027-01-13");
  });

  test.each([
    ["manual targets", { source: "manual" }],
    ["measured targets with unchanged calories", { kcal: 2000 }],
  ])("%s are no step", (_, overrides) => {
    expect(findNextStepDate(createHistory("2027-01-07", overrides), "2027-01-07")).toBeNull();
  });
});
