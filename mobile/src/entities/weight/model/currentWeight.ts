import { type Plan, useCurrentPlan } from "@/entities/profile";
import { useAccountStore } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

import { findLatestReading, listReadingsSince, type Reading } from "./readings";
import { calculateRecentAverage, calculateTrendKg } from "./trend";
import { createWeighInStore, selectRecentWeighIns } from "./weighInStore";

/** The `date` of an average is the mean date of its readings. */
export interface WeightEstimate extends Reading {
  kind: "trend" | "average" | "reading" | "startWeight";
}

/**
 * Returns the current weight of every screen: the trend, else the recent average or the latest of the readings since
 * `plan` began, else the plan's start weight.
 */
export function getCurrentWeight(weighIns: readonly Reading[], plan: Plan, date: CalendarDate): WeightEstimate {
  const trendKg = calculateTrendKg(weighIns, date);
  if (trendKg !== null) return { kind: "trend", date, weightKg: trendKg };
  const planReadings = listReadingsSince(weighIns, plan.startDate);
  const average = calculateRecentAverage(planReadings, date);
  if (average !== null) return { kind: "average", ...average };
  const reading = findLatestReading(planReadings, date);
  if (reading !== null) return { kind: "reading", date: reading.date, weightKg: reading.weightKg };
  return { kind: "startWeight", date: plan.startDate, weightKg: plan.startWeightKg };
}

export function useCurrentWeight(): WeightEstimate {
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  return getCurrentWeight(weighIns, useCurrentPlan(), useCurrentDate());
}
