import { GOAL_DIRECTIONS, type Plan } from "@/entities/profile";
import { addDays, type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";

import { getCurrentWeight } from "./currentWeight";
import { isGoalReached } from "./pace";
import { fitLine, listReadingsInWindow, type Reading, TOLERANCE_KG } from "./readings";
import { calculateTrendChangeKg, MIN_READING_COUNT } from "./trend";

export type Arrival =
  | { kind: "date"; date: CalendarDate }
  | { kind: "reached" | "maintaining" | "insufficientData" | "notAtCurrentPace" | "overOneYear" };

const PACE_DAY_COUNT = 14;
const FITTED_PACE_DAY_COUNT = 42;
const MAX_ARRIVAL_DAY_COUNT = 365;

/**
 * Returns the signed change per week of the trend over the last 14 days. Without both trends it returns the
 * least-squares slope of the last 42 days, or null unless they hold 3 readings that span 14 days.
 */
export function calculateWeeklyPaceKg(weighIns: readonly Reading[], date: CalendarDate): number | null {
  const changeKg = calculateTrendChangeKg(weighIns, date, PACE_DAY_COUNT);
  if (changeKg !== null) return (changeKg / PACE_DAY_COUNT) * 7;
  const readings = listReadingsInWindow(weighIns, date, FITTED_PACE_DAY_COUNT);
  const spanDays = countDaysBetween(readings[0]?.date ?? date, readings.at(-1)?.date ?? date);
  return readings.length < MIN_READING_COUNT || spanDays < PACE_DAY_COUNT ? null : fitLine(readings).dailySlopeKg * 7;
}

export function estimateArrival(weighIns: readonly Reading[], plan: Plan, date: CalendarDate): Arrival {
  if (plan.goalType === "maintain") return { kind: "maintaining" };
  const estimate = getCurrentWeight(weighIns, plan, date);
  if (isGoalReached(plan, estimate.weightKg)) return { kind: "reached" };
  const weeklyPaceKg = calculateWeeklyPaceKg(weighIns, date);
  if (weeklyPaceKg === null) return { kind: "insufficientData" };
  if (weeklyPaceKg * GOAL_DIRECTIONS[plan.goalType] <= TOLERANCE_KG) return { kind: "notAtCurrentPace" };
  // The distance applies on `estimate.date`, which precedes `date` for an average.
  const durationDays = Math.round(((plan.goalWeightKg - estimate.weightKg) / weeklyPaceKg) * 7);
  const dayCount = Math.max(durationDays - countDaysBetween(estimate.date, date), 0);
  return dayCount > MAX_ARRIVAL_DAY_COUNT ? { kind: "overOneYear" } : { kind: "date", date: addDays(date, dayCount) };
}
