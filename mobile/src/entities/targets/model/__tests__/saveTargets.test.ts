import { selectHistory } from "@/entities/profile";

import { createTestAccount, openStores } from "../../../../../test/createTestAccount";
import { readGoalHistory } from "../goalHistory";
import { acceptMeasuredTargets, recalculateTargets, saveCalculatedTargets, saveManualTargets } from "../saveTargets";
import { createTargetsStore } from "../targetsStore";

const INPUTS = { sex: "f", age: 30, heightCm: 165, activity: 2, weightKg: 70, goalType: "lose", ratePerWeekKg: 0.5 };

function readTargets(services) {
  return selectHistory(openStores(services).getStore(createTargetsStore).getState());
}

test("a recalculation adds formula targets and keeps those of earlier days", () => {
  const { services, stores } = createTestAccount({ targets: { source: "formula" } });

  recalculateTargets(stores, INPUTS, "2027-01-07");

  expect(readTargets(services)).toMatchObject([
    { startDate: "2027-01-04", kcal: 2000 },
    { startDate: "2027-01-07", kcal: 1403, source: "formula" },
  ]);
});

test("a recalculation keeps manual targets", () => {
  const { services, stores } = createTestAccount({ targets: { source: "manual" } });

  recalculateTargets(stores, INPUTS, "2027-01-07");

  expect(readTargets(services)).toMatchObject([{ kcal: 2000, source: "manual" }]);
});

test.each(["formula", "manual"])("with %s targets, a recalculation gives the plan the allowed rate", source => {
  const { stores } = createTestAccount({ targets: { source } });

  recalculateTargets(stores, { ...INPUTS, activity: 1 }, "2027-01-07");

  expect(readGoalHistory(stores).plans).toMatchObject([
    { startDate: "2027-01-04", chosenRatePerWeekKg: 0.5, ratePerWeekKg: 0.458 },
  ]);
});

test("the plan returns to the chosen rate once the floor allows it", () => {
  const { stores } = createTestAccount({ plan: { chosenRatePerWeekKg: 0.5, ratePerWeekKg: 0.37 } });

  saveCalculatedTargets(stores, INPUTS, "2027-01-07");

  expect(readGoalHistory(stores).plans).toMatchObject([{ ratePerWeekKg: 0.5 }]);
});

test("an accepted suggestion applies from its date with the user's macro settings", () => {
  const { services, stores } = createTestAccount();
  const inputs = { ...INPUTS, proteinGPerKg: 2, fatPercent: 30 };

  acceptMeasuredTargets(stores, inputs, { kcal: 1603, expenditureKcal: 2400.4 }, "2027-01-07");

  expect(readTargets(services)).toMatchObject([
    { startDate: "2027-01-04", kcal: 2000 },
    { startDate: "2027-01-07", source: "measured", expenditureKcal: 2400, kcal: 1603, proteinG: 140, fatG: 53 },
  ]);
});

test("a suggestion under the floor is raised to it", () => {
  const { stores } = createTestAccount();

  const targets = acceptMeasuredTargets(stores, INPUTS, { kcal: 1050, expenditureKcal: 1600 }, "2027-01-07");

  expect(targets.kcal).toBe(1200);
});

test("manual targets keep the macro settings and drop the measured expenditure", () => {
  const settings = { proteinGPerKg: 2, fatPercent: 30 };
  const amounts = { kcal: 1800, proteinG: 120, carbsG: 200, fatG: 58 };
  const { services, stores } = createTestAccount({
    targets: { source: "measured", expenditureKcal: 2400, ...settings },
  });

  saveManualTargets(stores, amounts, "2027-01-07");

  expect(readTargets(services).at(-1)).toEqual({ startDate: "2027-01-07", source: "manual", ...amounts, ...settings });
});
