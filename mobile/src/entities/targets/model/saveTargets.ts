import { changePlanRate, createPlanStore, getLatestItem, saveLatestItem, selectHistory } from "@/entities/profile";
import type { AccountStores } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { calculateTargets, type TargetInputs } from "./calculateTargets";
import { createTargetsStore, type DailyTargets, targetBasisSchema, type Targets } from "./targetsStore";

function readLatestTargets(stores: AccountStores): Targets | undefined {
  return selectHistory(stores.getStore(createTargetsStore).getState()).at(-1);
}

/** Gives the current plan the rate that the calorie floor allows, from `date` on. */
function saveAllowedRate(stores: AccountStores, inputs: TargetInputs, date: CalendarDate): void {
  const planState = stores.getStore(createPlanStore).getState();
  const plan = getLatestItem(selectHistory(planState));
  const allowedRateKg = calculateTargets(inputs).effectiveRatePerWeekKg;
  if (allowedRateKg !== plan.ratePerWeekKg) planState.saveItems([changePlanRate(plan, allowedRateKg, date)]);
}

/** Applies `targets` from `startDate`, and keeps the macro settings for a return to calculated targets. */
export function saveManualTargets(stores: AccountStores, targets: DailyTargets, startDate: CalendarDate): void {
  const { proteinGPerKg, fatPercent } = readLatestTargets(stores) ?? {};
  const store = stores.getStore(createTargetsStore);
  saveLatestItem(store, { ...targets, startDate, source: "manual", proteinGPerKg, fatPercent });
}

/** Applies the targets and the allowed rate of `inputs` from `startDate`, also in place of manual targets. */
export function saveCalculatedTargets(stores: AccountStores, inputs: TargetInputs, startDate: CalendarDate): Targets {
  const { kcal, proteinG, carbsG, fatG, proteinGPerKg, fatPercent } = calculateTargets(inputs);
  const source = inputs.measurement
    ? { source: "measured" as const, expenditureKcal: inputs.measurement.expenditureKcal }
    : { source: "formula" as const };
  const basis = targetBasisSchema.parse(inputs);
  const targets = { startDate, kcal, proteinG, carbsG, fatG, proteinGPerKg, fatPercent, basis, ...source };
  stores.runTransaction(() => {
    saveAllowedRate(stores, inputs, startDate);
    saveLatestItem(stores.getStore(createTargetsStore), targets);
  });
  return targets;
}

/** Like `saveCalculatedTargets`, but keeps manual targets. Returns the targets that apply from `startDate`. */
export function recalculateTargets(stores: AccountStores, inputs: TargetInputs, startDate: CalendarDate): Targets {
  const latestTargets = readLatestTargets(stores);
  if (latestTargets?.source !== "manual") return saveCalculatedTargets(stores, inputs, startDate);
  saveAllowedRate(stores, inputs, startDate);
  return latestTargets;
}

/** Applies `suggestion.kcal`, raised to the calorie floor, from `startDate`, and stores the expenditure behind it. */
export function acceptMeasuredTargets(
  stores: AccountStores,
  inputs: TargetInputs,
  suggestion: { kcal: number; expenditureKcal: number },
  startDate: CalendarDate,
): Targets {
  const { goalType, ratePerWeekKg } = inputs;
  const measurement = {
    expenditureKcal: Math.round(suggestion.expenditureKcal),
    acceptedTarget: { kcal: Math.round(suggestion.kcal), goalType, ratePerWeekKg },
  };
  return saveCalculatedTargets(stores, { ...inputs, measurement }, startDate);
}
