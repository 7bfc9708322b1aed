import { createLinearWeights, createReadings, CURRENT_DATE } from "../../../../test/weightFixtures";
import { findWeightChange } from "../model/weightChange";

function findChangeKg(weightsByDaysAgo, dayCount) {
  const change = findWeightChange(createReadings(weightsByDaysAgo), CURRENT_DATE, dayCount);
  return change && change.endKg - change.startKg;
}

test("daily weigh-ins give the change of the trend", () => {
  expect(findChangeKg(createLinearWeights(30, 70, -0.5), 14)).toBeCloseTo(-1);
});

test("weekly weigh-ins give the change of their line", () => {
  expect(findChangeKg({ 3: 70, 10: 70.4, 17: 70.8 }, 7)).toBeCloseTo(-0.4);
});

test("a period that starts in a gap is measured from its first reading", () => {
  expect(findChangeKg({ 0: 70, 7: 71, 200: 90 }, 90)).toBeCloseTo(-1);
});

test.each([
  ["no reading", {}],
  ["one reading", { 2: 70, 60: 75 }],
  ["only earlier readings", { 8: 70, 9: 70, 10: 70 }],
])("a period with %s has no change", (_, weights) => {
  expect(findChangeKg(weights, 7)).toBeNull();
});
