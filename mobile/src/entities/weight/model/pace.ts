import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";

import { type Reading, TOLERANCE_KG } from "./readings";
import { calculateTrendChangeKg, calculateTrendKg } from "./trend";

/** The fields of a plan that the rules read. */
export interface WeightPlan {
  goalType: "lose" | "maintain" | "gain";
  goalWeightKg: number;
  /** A magnitude: the sign comes from `goalType`. */
  ratePerWeekKg: number;
  startDate: CalendarDate;
  startWeightKg: number;
}

export type PaceStatus = "insufficientData" | "goalReached" | "behindPlan" | "wrongDirection" | "outOfRange" | "onPace";

export const GOAL_DIRECTIONS = { lose: -1, maintain: 0, gain: 1 };
export const PLAN_MARGIN_KG = 0.5;
export const MAINTAIN_MARGIN_KG = 1;
const SLOPE_DAY_COUNT = 7;
const MIN_OPPOSING_SLOPE_KG = 0.05;

/** The planned weight moves from the start weight at the plan's rate and stops at the goal weight. */
export function calculatePlannedWeightKg(plan: WeightPlan, date: CalendarDate): number {
  if (plan.goalType === "maintain") return plan.goalWeightKg;
  const changeKg = (plan.ratePerWeekKg * Math.max(countDaysBetween(plan.startDate, date), 0)) / 7;
  return plan.goalType === "lose"
    ? Math.max(plan.startWeightKg - changeKg, plan.goalWeightKg)
    : Math.min(plan.startWeightKg + changeKg, plan.goalWeightKg);
}

/** Returns the trend on `date` minus the trend 7 days earlier, or null when either is undefined. */
export function calculateWeeklySlopeKg(weighIns: readonly Reading[], date: CalendarDate): number | null {
  return calculateTrendChangeKg(weighIns, date, SLOPE_DAY_COUNT);
}

/** `plan` must be a lose or gain plan. */
export function isGoalReached(plan: WeightPlan, weightKg: number): boolean {
  return (plan.goalWeightKg - weightKg) * GOAL_DIRECTIONS[plan.goalType] <= TOLERANCE_KG;
}

export function getPaceStatus(weighIns: readonly Reading[], plan: WeightPlan, date: CalendarDate): PaceStatus {
  const trendKg = calculateTrendKg(weighIns, date);
  if (trendKg === null) return "insufficientData";
  if (plan.goalType === "maintain") {
    return Math.abs(trendKg - plan.goalWeightKg) <= MAINTAIN_MARGIN_KG + TOLERANCE_KG ? "onPace" : "outOfRange";
  }

  if (isGoalReached(plan, trendKg)) return "goalReached";
  const direction = GOAL_DIRECTIONS[plan.goalType];
  const behindPlanKg = (calculatePlannedWeightKg(plan, date) - trendKg) * direction;
  if (behindPlanKg > PLAN_MARGIN_KG + TOLERANCE_KG) return "behindPlan";
  const opposingSlopeKg = -(calculateWeeklySlopeKg(weighIns, date) ?? 0) * direction;
  return opposingSlopeKg >= MIN_OPPOSING_SLOPE_KG - TOLERANCE_KG ? "wrongDirection" : "onPace";
}
