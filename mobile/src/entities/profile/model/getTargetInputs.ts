import { type CalendarDate, getYear } from "@/shared/lib/calendarDate";
import { roundTo } from "@/shared/lib/numbers";
import { convertFromKg, convertToKg } from "@/shared/lib/weightUnits";

import type { TargetInputs } from "./calculateTargets";
import type { Plan } from "./planStore";
import type { Profile } from "./profileStore";

/** Rounds `weightKg` to its displayed value, so that the Goal and Targets screens calculate the same targets. */
export function getTargetInputs(
  { unit, sex, birthYear, heightCm, activity }: Profile,
  plan: Plan,
  weightKg: number,
  currentDate: CalendarDate,
): TargetInputs {
  return {
    sex,
    age: getYear(currentDate) - birthYear,
    heightCm,
    activity,
    weightKg: convertToKg(roundTo(convertFromKg(weightKg, unit), 1), unit),
    goalType: plan.goalType,
    ratePerWeekKg: plan.ratePerWeekKg,
  };
}
