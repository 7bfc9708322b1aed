import { getEffectiveItem, GOAL_DIRECTIONS, listPlanSegments, type Plan } from "@/entities/profile";
import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";

import { listReadingsSince, type Reading, TOLERANCE_KG } from "./readings";
import { calculateTrendChangeKg, calculateTrendKg } from "./trend";

export type PaceStatus = "insufficientData" | "goalReached" | "behindPlan" | "wrongDirection" | "outOfRange" | "onPace";

export const PLAN_MARGIN_KG = 0.5;
export const MAINTAIN_MARGIN_KG = 1;
const SLOPE_DAY_COUNT = 7;
const MIN_OPPOSING_SLOPE_KG = 0.05;

/** The planned weight moves from the start weight at the plan's rate and stops at the goal weight. */
export function calculatePlannedWeightKg(plan: Plan, date: CalendarDate): number {
  if (plan.goalType === "maintain") return plan.goalWeightKg;
  const { startDate, startWeightKg, ratePerWeekKg } = getEffectiveItem(listPlanSegments(plan), date);
  const changeKg = (ratePerWeekKg * Math.max(countDaysBetween(startDate, date), 0)) / 7;
  return plan.goalType === "lose"
    ? Math.max(startWeightKg - changeKg, plan.goalWeightKg)
    : Math.min(startWeightKg + changeKg, plan.goalWeightKg);
}

/** Returns the 7-day change of the trend of the readings since `plan` began, or null without both trends. */
export function calculateWeeklySlopeKg(weighIns: readonly Reading[], plan: Plan, date: CalendarDate): number | null {
  return calculateTrendChangeKg(listReadingsSince(weighIns, plan.startDate), date, SLOPE_DAY_COUNT);
}

/** `plan` must be a lose or gain plan. */
export function isGoalReached(plan: Plan, weightKg: number): boolean {
  return (plan.goalWeightKg - weightKg) * GOAL_DIRECTIONS[plan.goalType] <= TOLERANCE_KG;
}

/** Compares a trend or an average with the planned weight on its date. */
export function compareWithPlan({ date, weightKg }: Reading, plan: Plan): PaceStatus {
  const differenceKg = calculatePlannedWeightKg(plan, date) - weightKg;
  if (plan.goalType === "maintain") {
    return Math.abs(differenceKg) <= MAINTAIN_MARGIN_KG + TOLERANCE_KG ? "onPace" : "outOfRange";
  }
  if (isGoalReached(plan, weightKg)) return "goalReached";
  return differenceKg * GOAL_DIRECTIONS[plan.goalType] > PLAN_MARGIN_KG + TOLERANCE_KG ? "behindPlan" : "onPace";
}

export function getPaceStatus(weighIns: readonly Reading[], plan: Plan, date: CalendarDate): PaceStatus {
  const trendKg = calculateTrendKg(weighIns, date);
  if (trendKg === null) return "insufficientData";
  const status = compareWithPlan({ date, weightKg: trendKg }, plan);
  const opposingSlopeKg = -(calculateWeeklySlopeKg(weighIns, plan, date) ?? 0) * GOAL_DIRECTIONS[plan.goalType];
  return status === "onPace" && opposingSlopeKg >= MIN_OPPOSING_SLOPE_KG - TOLERANCE_KG ? "wrongDirection" : status;
}
