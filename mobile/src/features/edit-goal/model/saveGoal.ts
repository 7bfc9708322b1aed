import {
  calculateTargets,
  createPlanStore,
  createProfileStore,
  createTargetsStore,
  type Plan,
  saveLatestItem,
  selectHistory,
  type Targets,
} from "@/entities/profile";
import type { AccountStores } from "@/shared/account";
import { type CalendarDate, getYear } from "@/shared/lib/calendarDate";
import { roundTo } from "@/shared/lib/numbers";
import { formatWeight, type WeightUnit } from "@/shared/lib/weightUnits";

import type { GoalAnswers } from "./goalAnswers";

function isSameGoal(first: Plan, second: Plan, unit: WeightUnit): boolean {
  return (
    first.goalType === second.goalType &&
    first.ratePerWeekKg === second.ratePerWeekKg &&
    formatWeight(first.goalWeightKg, unit) === formatWeight(second.goalWeightKg, unit)
  );
}

interface SaveOptions {
  currentDate: CalendarDate;
  /** Starts a plan even when the goal and the rate are unchanged. */
  isNewStartWeight?: boolean;
}

/** Saves the profile, starts a plan when the goal or rate changed, and returns the targets that now apply. */
export function saveGoal(
  stores: AccountStores,
  answers: GoalAnswers,
  { currentDate, isNewStartWeight }: SaveOptions,
): Targets {
  const { unit, sex, age, heightCm, activity, goalType, goalWeightKg, weightKg } = answers;
  const { kcal, proteinG, carbsG, fatG, effectiveRatePerWeekKg } = calculateTargets(answers);

  stores
    .getStore(createProfileStore)
    .getState()
    .saveItems([{ unit, sex, birthYear: getYear(currentDate) - age, heightCm, activity }]);

  const planStore = stores.getStore(createPlanStore);
  const latestPlan = selectHistory(planStore.getState()).at(-1);
  const plan = {
    goalType,
    goalWeightKg,
    ratePerWeekKg: roundTo(effectiveRatePerWeekKg, 3),
    startDate: currentDate,
    startWeightKg: weightKg,
  };
  if (isNewStartWeight || latestPlan === undefined || !isSameGoal(plan, latestPlan, unit)) {
    saveLatestItem(planStore, plan);
  }

  const targetsStore = stores.getStore(createTargetsStore);
  const latestTargets = selectHistory(targetsStore.getState()).at(-1);
  if (latestTargets?.source === "manual") return latestTargets;
  const targets: Targets = { startDate: currentDate, kcal, proteinG, carbsG, fatG, source: "formula" };
  saveLatestItem(targetsStore, targets);
  return targets;
}
