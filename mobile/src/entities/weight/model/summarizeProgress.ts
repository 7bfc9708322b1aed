import type { CalendarDate } from "@/shared/lib/calendarDate";

import { type Arrival, calculateWeeklyPaceKg, estimateArrival } from "./arrival";
import { getCurrentWeight, type WeightEstimate } from "./currentWeight";
import {
  calculatePlannedWeightKg,
  calculateWeeklySlopeKg,
  getPaceStatus,
  GOAL_DIRECTIONS,
  type PaceStatus,
  type WeightPlan,
} from "./pace";
import { findLatestReading, type Reading } from "./readings";
import { calculateSmoothedWeight, countMissingTrendReadings } from "./trend";

export interface WeightProgress {
  date: CalendarDate;
  plan: WeightPlan;
  status: PaceStatus;
  /** The most reliable current weight. The differences below are measured from it. */
  estimate: WeightEstimate;
  latestReading: Reading | null;
  /** The estimate minus the planned weight on the estimate's date. */
  planDifferenceKg: number;
  /** Zero at or past a lose or gain goal. */
  goalDistanceKg: number;
  weeklySlopeKg: number | null;
  weeklyPaceKg: number | null;
  arrival: Arrival;
  missingReadingCount: number;
}

function calculateGoalDistanceKg(plan: WeightPlan, weightKg: number): number {
  const differenceKg = plan.goalWeightKg - weightKg;
  if (plan.goalType === "maintain") return Math.abs(differenceKg);
  return Math.max(differenceKg * GOAL_DIRECTIONS[plan.goalType], 0);
}

export function summarizeProgress(weighIns: readonly Reading[], plan: WeightPlan, date: CalendarDate): WeightProgress {
  const estimate = calculateSmoothedWeight(weighIns, date) ?? getCurrentWeight(weighIns, plan, date);
  return {
    date,
    plan,
    status: getPaceStatus(weighIns, plan, date),
    estimate,
    latestReading: findLatestReading(weighIns, date),
    planDifferenceKg: estimate.weightKg - calculatePlannedWeightKg(plan, estimate.date),
    goalDistanceKg: calculateGoalDistanceKg(plan, estimate.weightKg),
    weeklySlopeKg: calculateWeeklySlopeKg(weighIns, date),
    weeklyPaceKg: calculateWeeklyPaceKg(weighIns, date),
    arrival: estimateArrival(weighIns, plan, date),
    missingReadingCount: countMissingTrendReadings(weighIns, date),
  };
}
