import { createLinearWeights, createReadings, CURRENT_DATE } from "../../../../test/weightFixtures";
import { findChangeWithinRange, findWeightChange } from "../model/weightChange";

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

describe("the change within a range", () => {
  test("starts from the trend on the date of its first reading", () => {
    const { startKg, endKg } = findChangeWithinRange(
      createReadings(createLinearWeights(60, 70, -0.7)),
      CURRENT_DATE,
      30,
    );
    expect(endKg - startKg).toBeCloseTo(-2.9);
  });

  test("uses the first and last readings where there is no trend", () => {
    const readings = createReadings({ 0: 70, 7: 71.5, 14: 71, 35: 75 });
    expect(findChangeWithinRange(readings, CURRENT_DATE, 30)).toMatchObject({ startKg: 71, endKg: 70 });
  });

  test("is null with one reading", () => {
    expect(findChangeWithinRange(createReadings({ 0: 70, 35: 75 }), CURRENT_DATE, 30)).toBeNull();
  });
});
