import fc from "fast-check";

import { calculateTargets } from "../calculateTargets";

const INPUTS = { sex: "f", age: 30, heightCm: 165, activity: 2, weightKg: 70, goalType: "lose", ratePerWeekKg: 0.5 };

const inputsArbitrary = fc.record({
  sex: fc.constantFrom("f", "m"),
  age: fc.integer({ min: 18, max: 120 }),
  heightCm: fc.integer({ min: 100, max: 250 }),
  activity: fc.integer({ min: 1, max: 5 }),
  weightKg: fc.integer({ min: 20, max: 400 }),
  goalType: fc.constantFrom("lose", "gain", "maintain"),
  ratePerWeekKg: fc.constantFrom(0.25, 0.5, 1),
  proteinGPerKg: fc.constantFrom(undefined, 0.8, 3),
  fatPercent: fc.constantFrom(undefined, 15, 60),
  measurement: fc.option(fc.record({ expenditureKcal: fc.integer({ min: 800, max: 6000 }) }), { nil: undefined }),
});

function assertForAllInputs(assertTargets) {
  fc.assert(
    fc.property(inputsArbitrary, inputs => assertTargets(calculateTargets(inputs), inputs)),
    { seed: 1, numRuns: 1000 },
  );
}

test("a loss goal subtracts its rate from maintenance", () => {
  expect(calculateTargets(INPUTS)).toMatchObject({ kcal: 1403, proteinG: 112, carbsG: 151, fatG: 39 });
});

test("a gain goal adds its rate to maintenance", () => {
  expect(calculateTargets({ ...INPUTS, goalType: "gain", ratePerWeekKg: 0.25 }).kcal).toBe(2228);
});

test("a maintain goal ignores the rate", () => {
  expect(calculateTargets({ ...INPUTS, goalType: "maintain" }).kcal).toBe(1953);
});

test("the floor lowers the rate to what it allows", () => {
  expect(calculateTargets({ ...INPUTS, ratePerWeekKg: 1 })).toMatchObject({
    kcal: 1200,
    effectiveRatePerWeekKg: expect.closeTo(0.684, 3),
  });
});

test("protein is reduced to keep 50 g of carbs", () => {
  const inputs = { ...INPUTS, age: 70, heightCm: 150, activity: 1, weightKg: 140, ratePerWeekKg: 1 };
  expect(calculateTargets(inputs)).toMatchObject({ proteinG: 176, carbsG: 50, isProteinReduced: true });
});

test("the macro settings change the macros and keep the calories", () => {
  const targets = calculateTargets({ ...INPUTS, proteinGPerKg: 2.2, fatPercent: 30 });
  expect(targets).toMatchObject({ kcal: 1403, proteinG: 154, carbsG: 91, fatG: 47 });
});

test("a measured expenditure replaces the formula's maintenance", () => {
  const targets = calculateTargets({ ...INPUTS, measurement: { expenditureKcal: 2400 } });
  expect(targets).toMatchObject({ kcal: 1850, maintenanceKcal: 2400, formulaMaintenanceKcal: expect.closeTo(1953, 0) });
});

test("the floor's allowed rate follows a measured expenditure", () => {
  const targets = calculateTargets({ ...INPUTS, measurement: { expenditureKcal: 1607 } });
  expect(targets).toMatchObject({ kcal: 1200, effectiveRatePerWeekKg: 0.37 });
});

test.each([
  ["its own goal", {}, 1603],
  ["another rate", { ratePerWeekKg: 0.25 }, 2125],
  ["another goal type", { goalType: "gain" }, 2950],
])("an accepted target with %s", (_description, changes, expectedKcal) => {
  const measurement = { expenditureKcal: 2400, acceptedTarget: { kcal: 1603, goalType: "lose", ratePerWeekKg: 0.5 } };
  expect(calculateTargets({ ...INPUTS, measurement, ...changes }).kcal).toBe(expectedKcal);
});

test("calories are never under the floor", () => {
  assertForAllInputs(({ kcal }, { sex }) => expect(kcal).toBeGreaterThanOrEqual(sex === "f" ? 1200 : 1500));
});

test("carbs are never under 50 g", () => {
  assertForAllInputs(({ carbsG }) => expect(carbsG).toBeGreaterThanOrEqual(50));
});

test("the macros add up to the calories", () => {
  assertForAllInputs(({ kcal, proteinG, carbsG, fatG }) =>
    expect(Math.abs(4 * proteinG + 4 * carbsG + 9 * fatG - kcal)).toBeLessThanOrEqual(2),
  );
});
