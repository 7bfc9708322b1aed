import { type CalendarDate, getYear } from "@/shared/lib/calendarDate";

import type { TargetInputs } from "./calculateTargets";
import type { Plan } from "./planStore";
import type { Profile } from "./profileStore";

/** `currentWeightKg` is null before the first weigh-in, and the plan's start weight applies. */
export function getTargetInputs(
  { sex, birthYear, heightCm, activity }: Profile,
  plan: Plan,
  currentWeightKg: number | null,
  currentDate: CalendarDate,
): TargetInputs {
  return {
    sex,
    age: getYear(currentDate) - birthYear,
    heightCm,
    activity,
    weightKg: currentWeightKg ?? plan.startWeightKg,
    goalType: plan.goalType,
    ratePerWeekKg: plan.ratePerWeekKg,
  };
}
