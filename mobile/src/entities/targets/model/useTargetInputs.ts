import { useCurrentPlan, useProfile } from "@/entities/profile";
import { useCurrentWeight } from "@/entities/weight";
import { getYear } from "@/shared/lib/calendarDate";
import { convertToKg, getDecimalWeightUnit, getDisplayedWeight } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";

import type { TargetInputs } from "./calculateTargets";
import { useTargets } from "./targetsStore";

/** Rounds the current weight to its displayed value, so that the Goal and Targets screens calculate the same targets. */
export function useTargetInputs(): TargetInputs {
  const { unit, sex, birthYear, heightCm, activity } = useProfile();
  const { goalType, chosenRatePerWeekKg: ratePerWeekKg } = useCurrentPlan();
  const currentDate = useCurrentDate();
  const { kcal, expenditureKcal, proteinGPerKg, fatPercent } = useTargets(currentDate);
  const age = getYear(currentDate) - birthYear;
  const weightKg = convertToKg(getDisplayedWeight(useCurrentWeight().weightKg, unit), getDecimalWeightUnit(unit));
  const measurement =
    expenditureKcal === undefined ? undefined : { expenditureKcal, acceptedTarget: { kcal, goalType, ratePerWeekKg } };
  return { sex, age, heightCm, activity, weightKg, goalType, ratePerWeekKg, proteinGPerKg, fatPercent, measurement };
}
