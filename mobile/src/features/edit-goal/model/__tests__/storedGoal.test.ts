import fc from "fast-check";

import { METRIC_UNITS } from "@/shared/lib/units";

import { getGoalTypeChanges, getWeightUnitChanges } from "../formChanges";
import { toFormValues } from "../goalAnswers";
import { isNewPlan } from "../goalRules";
import { parseGoalForm } from "../parseGoalForm";

const BODY = { units: METRIC_UNITS, sex: "f", age: 30, heightCm: 165, activity: 2, weightKg: 71, startWeightKg: 71 };
const ANSWERS = { ...BODY, goalType: "lose", goalWeightKg: 65, ratePerWeekKg: 0.5 };

function parseEdit(storedChanges, formChanges) {
  const storedAnswers = { ...ANSWERS, ...storedChanges };
  return { storedAnswers, ...parseGoalForm({ ...toFormValues(storedAnswers), ...formChanges }, storedAnswers) };
}

test("the lowest allowed goal of any height stays valid and exact in other units", () => {
  const unitsArbitrary = fc.record({
    weightUnit: fc.constantFrom("lb", "st"),
    heightUnit: fc.constantFrom("cm", "ft"),
  });
  const property = fc.property(fc.integer({ min: 140, max: 195 }), unitsArbitrary, (heightCm, units) => {
    const goalWeightKg = Math.ceil(18.5 * (heightCm / 100) ** 2 * 10) / 10;
    const { answers } = parseEdit(
      { heightCm, goalWeightKg, units: { ...METRIC_UNITS, ...units } },
      { ratePerWeekKg: 0.227 },
    );
    expect(answers).toMatchObject({ heightCm, goalWeightKg });
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("a corrected height that makes the stored goal underweight is refused", () => {
  const { errors } = parseEdit({ goalWeightKg: 51 }, { height: { major: "175", minor: "" } });
  expect(errors.goalWeight).toMatch(/lowest goal is 56.7 kg/);
});

test("past the goal, a new rate is refused", () => {
  const { errors } = parseEdit({ goalWeightKg: 72 }, { ratePerWeekKg: 0.25 });
  expect(errors.goalWeight).toMatch(/below your current 71.0 kg/);
});

test("a change of age starts no plan when the start weight differs from the current average", () => {
  const { answers, storedAnswers } = parseEdit({ startWeightKg: 70.34 }, { age: "31" });
  expect([isNewPlan(answers, storedAnswers), answers.weightKg]).toEqual([false, 71]);
});

test("a stored maintain goal that is out of range gets an offer and blocks no other edit", () => {
  const result = parseEdit({ goalType: "maintain", goalWeightKg: 60, ratePerWeekKg: 0 }, { activity: 4 });
  expect(result).toMatchObject({ answers: { activity: 4 }, offer: { goalType: "lose" } });
});

test.each([
  ["keeps a typed goal weight", "80", "80"],
  ["clears the stored goal weight", "65", ""],
])("another goal type %s", (_description, goalWeightText, expectedText) => {
  const values = { ...toFormValues(ANSWERS), goalWeight: { major: goalWeightText, minor: "" } };
  expect(getGoalTypeChanges(values, "gain", ANSWERS).goalWeight.major).toBe(expectedText);
});

test("another weight unit converts the weights and the rate, and keeps the unit of a typed height", () => {
  expect(getWeightUnitChanges(toFormValues({ ...ANSWERS, goalWeightKg: 63.5 }), "st")).toEqual({
    units: { ...METRIC_UNITS, weightUnit: "st" },
    weight: { major: "11", minor: "2.5" },
    goalWeight: { major: "10", minor: "0" },
    ratePerWeekKg: 0.454,
  });
});
