import { GOAL_DIRECTIONS, type Plan } from "@/entities/profile";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { type Arrival, calculateWeeklyPaceKg, estimateArrival } from "./arrival";
import { getCurrentWeight, type WeightEstimate } from "./currentWeight";
import {
  calculatePlannedWeightKg,
  calculateWeeklySlopeKg,
  compareWithPlan,
  getPaceStatus,
  type PaceStatus,
} from "./pace";
import { findLatestReading, listReadingsSince, type Reading } from "./readings";
import { countMissingAverageReadings, countMissingTrendReadings } from "./trend";

export interface WeightProgress {
  date: CalendarDate;
  plan: Plan;
  /** The status of the trend, else of the recent average. */
  status: PaceStatus;
  /** The current weight. The differences below are measured from it. */
  estimate: WeightEstimate;
  latestReading: Reading | null;
  /** The estimate minus the planned weight on the estimate's date. */
  planDifferenceKg: number;
  /** Zero at or past a lose or gain goal. */
  goalDistanceKg: number;
  weeklySlopeKg: number | null;
  weeklyPaceKg: number | null;
  arrival: Arrival;
  /** The daily or weekly weigh-ins that end `insufficientData`. */
  missingReadingCounts: { daily: number; weekly: number };
}

function calculateGoalDistanceKg(plan: Plan, weightKg: number): number {
  const differenceKg = plan.goalWeightKg - weightKg;
  if (plan.goalType === "maintain") return Math.abs(differenceKg);
  return Math.max(differenceKg * GOAL_DIRECTIONS[plan.goalType], 0);
}

export function summarizeProgress(weighIns: readonly Reading[], plan: Plan, date: CalendarDate): WeightProgress {
  const estimate = getCurrentWeight(weighIns, plan, date);
  return {
    date,
    plan,
    status: estimate.kind === "average" ? compareWithPlan(estimate, plan) : getPaceStatus(weighIns, plan, date),
    estimate,
    latestReading: findLatestReading(weighIns, date),
    planDifferenceKg: estimate.weightKg - calculatePlannedWeightKg(plan, estimate.date),
    goalDistanceKg: calculateGoalDistanceKg(plan, estimate.weightKg),
    weeklySlopeKg: calculateWeeklySlopeKg(weighIns, plan, date),
    weeklyPaceKg: calculateWeeklyPaceKg(weighIns, date),
    arrival: estimateArrival(weighIns, plan, date),
    missingReadingCounts: {
      daily: countMissingTrendReadings(weighIns, date),
      weekly: countMissingAverageReadings(listReadingsSince(weighIns, plan.startDate), date),
    },
  };
}
