import { METRIC_UNITS } from "@/shared/lib/units";

import { parseGoalForm } from "../parseGoalForm";

const VALUES = {
  units: METRIC_UNITS,
  sex: "f",
  age: "30",
  height: "165",
  activity: 2,
  weight: "70",
  goalType: "lose",
  goalWeight: "65",
  ratePerWeekKg: 0.5,
};
const STONE_UNITS = { ...METRIC_UNITS, weightUnit: "st" };

/** A space separates the major and minor part of an amount. */
function parseChangedForm(changes) {
  const values = { ...VALUES, ...changes };
  for (const fieldName of ["height", "weight", "goalWeight"]) {
    const [major, minor = ""] = values[fieldName].split(" ");
    values[fieldName] = { major, minor };
  }
  return parseGoalForm(values);
}

test("a weight takes a decimal comma", () => {
  expect(parseChangedForm({ weight: "70,2" }).answers.weightKg).toBe(70.2);
});

test("pounds, feet and inches are converted", () => {
  const { answers } = parseChangedForm({
    units: { ...METRIC_UNITS, weightUnit: "lb", heightUnit: "ft" },
    height: "5 5",
    weight: "150",
    goalWeight: "140",
  });
  expect(answers).toMatchObject({ heightCm: 165.1, weightKg: 68.039, goalWeightKg: 63.503 });
});

test("an empty maintain weight is the current weight", () => {
  expect(parseChangedForm({ goalType: "maintain", goalWeight: "" }).answers.goalWeightKg).toBe(70);
});

test("the lowest goal that the error names is accepted", () => {
  expect(parseChangedForm({ goalWeight: "50.4" }).answers.goalWeightKg).toBe(50.4);
});

test("a gain goal under BMI 18.5 is accepted", () => {
  expect(parseChangedForm({ goalType: "gain", weight: "45", goalWeight: "48" }).answers.goalWeightKg).toBe(48);
});

test.each([
  ["an age under 18", { age: "17" }, "age", /for adults/],
  ["a height in metres", { height: "1.65" }, "height", /100 to 250 cm/],
  ["5 ft 19 in", { units: { ...METRIC_UNITS, heightUnit: "ft" }, height: "5 19" }, "height", /inches under 12/],
  ["10 st 14 lb", { units: STONE_UNITS, weight: "10 14" }, "weight", /pounds under 14/],
  ["a weight over 400 kg", { weight: "700" }, "weight", /20.0 to 400.0 kg/],
  ["a loss goal above the weight", { goalWeight: "75" }, "goalWeight", /below your current 70.0 kg/],
  ["a gain goal below the weight", { goalType: "gain" }, "goalWeight", /above your current 70.0 kg/],
  ["a loss goal under BMI 18.5", { goalWeight: "50.3" }, "goalWeight", /lowest goal is 50.4 kg/],
  [
    "a loss goal with no deficit above the floor",
    { age: "80", height: "150", activity: 1, weight: "50", goalWeight: "48" },
    "goalType",
    /no safe room/,
  ],
])("%s is refused", (_description, changes, fieldName, expectedMessage) => {
  expect(parseChangedForm(changes)).toMatchObject({
    answers: null,
    errors: { [fieldName]: expect.stringMatching(expectedMessage) },
  });
});

test.each([
  ["60", "lose"],
  ["68.9", "lose"],
  ["71.1", "gain"],
])("maintaining %s kg at 70 kg is refused with an offer to %s", (goalWeight, expectedType) => {
  const result = parseChangedForm({ goalType: "maintain", goalWeight });
  expect(result).toMatchObject({ answers: null, offer: { goalType: expectedType } });
});

test("a maintain weight within 1 kg is accepted", () => {
  expect(parseChangedForm({ goalType: "maintain", goalWeight: "69" }).answers.goalWeightKg).toBe(69);
});

test("stone and pounds are converted, with empty pounds as 0", () => {
  const { answers } = parseChangedForm({ units: STONE_UNITS, weight: "11 3.5", goalWeight: "10" });
  expect(answers).toMatchObject({ weightKg: 71.441, goalWeightKg: 63.503 });
});
