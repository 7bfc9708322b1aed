import {
  calculateTargets,
  createPlanStore,
  createProfileStore,
  createTargetsStore,
  getEffectiveItem,
  type Plan,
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

  const planState = stores.getStore(createPlanStore).getState();
  const plans = selectHistory(planState);
  const plan = {
    goalType,
    goalWeightKg,
    ratePerWeekKg: roundTo(effectiveRatePerWeekKg, 3),
    startDate: currentDate,
    startWeightKg: weightKg,
  };
  if (isNewStartWeight || plans.length === 0 || !isSameGoal(plan, getEffectiveItem(plans, currentDate), unit)) {
    planState.saveItems([plan]);
  }

  const targetsState = stores.getStore(createTargetsStore).getState();
  const latestTargets = selectHistory(targetsState).at(-1);
  if (latestTargets?.source === "manual") return latestTargets;
  const targets: Targets = { startDate: currentDate, kcal, proteinG, carbsG, fatG, source: "formula" };
  targetsState.saveItems([targets]);
  return targets;
}
