import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";

import { GOAL_DIRECTIONS, isGoalReached, type WeightPlan } from "./pace";
import { type Reading, TOLERANCE_KG } from "./readings";
import { calculateSmoothedWeight, calculateTrendChangeKg, calculateTrendKg } from "./trend";

export type Arrival =
  | { kind: "date"; date: CalendarDate }
  | { kind: "reached" | "maintaining" | "insufficientData" | "notAtCurrentPace" | "overOneYear" };

const PACE_DAY_COUNT = 14;
const MAX_ARRIVAL_DAY_COUNT = 365;

/** Returns the signed change per week of the trend over the last 14 days, or null without both trends. */
export function calculateWeeklyPaceKg(weighIns: readonly Reading[], date: CalendarDate): number | null {
  const changeKg = calculateTrendChangeKg(weighIns, date, PACE_DAY_COUNT);
  return changeKg === null ? null : (changeKg / PACE_DAY_COUNT) * 7;
}

export function estimateArrival(weighIns: readonly Reading[], plan: WeightPlan, date: CalendarDate): Arrival {
  if (plan.goalType === "maintain") return { kind: "maintaining" };
  const smoothedWeight = calculateSmoothedWeight(weighIns, date);
  if (smoothedWeight !== null && isGoalReached(plan, smoothedWeight.weightKg)) return { kind: "reached" };
  const trendKg = calculateTrendKg(weighIns, date);
  const weeklyPaceKg = calculateWeeklyPaceKg(weighIns, date);
  if (trendKg === null || weeklyPaceKg === null) return { kind: "insufficientData" };
  if (weeklyPaceKg * GOAL_DIRECTIONS[plan.goalType] <= TOLERANCE_KG) return { kind: "notAtCurrentPace" };
  const dayCount = Math.round(((plan.goalWeightKg - trendKg) / weeklyPaceKg) * 7);
  return dayCount > MAX_ARRIVAL_DAY_COUNT ? { kind: "overOneYear" } : { kind: "date", date: addDays(date, dayCount) };
}
