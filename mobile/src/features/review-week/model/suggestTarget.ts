import { calculateTargets, type TargetCalculation, type TargetInputs, type Targets } from "@/entities/targets";
import { addDays, type CalendarDate, getIsoWeekStart } from "@/shared/lib/calendarDate";
import { clamp } from "@/shared/lib/numbers";

export const MAX_STEP_KCAL = 200;
/** A smaller difference is within the error of the log and the estimate. */
export const MIN_DIFFERENCE_KCAL = 50;
/** The minimum interval between steps, so that a step at the weekend is not followed by another on Monday. */
const MIN_STEP_INTERVAL_DAYS = 3;

/** Returns the targets one step from `currentKcal` towards those of `expenditureKcal`, or null for a step too small. */
export function suggestTarget(
  inputs: TargetInputs,
  expenditureKcal: number,
  currentKcal: number,
): TargetCalculation | null {
  const fullKcal = calculateTargets({ ...inputs, measurement: { expenditureKcal } }).kcal;
  const kcal = clamp(fullKcal, Math.ceil(currentKcal - MAX_STEP_KCAL), Math.floor(currentKcal + MAX_STEP_KCAL));
  const acceptedTarget = { kcal, goalType: inputs.goalType, ratePerWeekKg: inputs.ratePerWeekKg };
  const suggestion = calculateTargets({ ...inputs, measurement: { expenditureKcal, acceptedTarget } });
  return Math.abs(suggestion.kcal - currentKcal) < MIN_DIFFERENCE_KCAL ? null : suggestion;
}

/**
 * Returns the date from which another step may be suggested, or null when that is `currentDate` or earlier.
 * It derives from `history`, so the limit also holds across synced phones and after an undo.
 */
export function findNextStepDate(history: readonly Targets[], currentDate: CalendarDate): CalendarDate | null {
  const lastChange = history.findLast((targets, index) => index > 0 && targets.kcal !== history[index - 1]?.kcal);
  if (lastChange?.source !== "measured") return null;
  const nextWeekStart = addDays(getIsoWeekStart(lastChange.startDate), 7);
  const intervalEnd = addDays(lastChange.startDate, MIN_STEP_INTERVAL_DAYS);
  const nextDate = nextWeekStart > intervalEnd ? nextWeekStart : intervalEnd;
  return nextDate > currentDate ? nextDate : null;
}
