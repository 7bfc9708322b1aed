import { type Plan, type Profile, useCurrentPlan, useProfile } from "@/entities/profile";
import { useCurrentWeight } from "@/entities/weight";
import { type CalendarDate, getYear } from "@/shared/lib/calendarDate";
import { convertToKg, getDecimalWeightUnit, getDisplayedWeight } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";

import type { TargetInputs } from "./calculateTargets";
import { type Targets, useTargets } from "./targetsStore";

interface StoredGoal {
  profile: Profile;
  plan: Plan;
  targets: Targets;
}

/** Rounds `currentKg` to its displayed value, so that the Goal and Targets screens calculate the same targets. */
export function getTargetInputs(
  { profile, plan, targets }: StoredGoal,
  currentKg: number,
  date: CalendarDate,
): TargetInputs {
  const { unit, sex, birthYear, heightCm, activity } = profile;
  const { goalType, chosenRatePerWeekKg: ratePerWeekKg } = plan;
  const { kcal, expenditureKcal, proteinGPerKg, fatPercent, basis = { goalType, ratePerWeekKg } } = targets;
  const age = getYear(date) - birthYear;
  const weightKg = convertToKg(getDisplayedWeight(currentKg, unit), getDecimalWeightUnit(unit));
  const measurement =
    expenditureKcal === undefined ? undefined : { expenditureKcal, acceptedTarget: { ...basis, kcal } };
  return { sex, age, heightCm, activity, weightKg, goalType, ratePerWeekKg, proteinGPerKg, fatPercent, measurement };
}

export function useTargetInputs(): TargetInputs {
  const currentDate = useCurrentDate();
  const goal = { profile: useProfile(), plan: useCurrentPlan(), targets: useTargets(currentDate) };
  return getTargetInputs(goal, useCurrentWeight().weightKg, currentDate);
}
