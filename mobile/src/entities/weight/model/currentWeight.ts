import type { CalendarDate } from "@/shared/lib/calendarDate";

import type { WeightPlan } from "./pace";
import { findLatestReading, type Reading } from "./readings";
import { calculateTrendKg } from "./trend";

export interface WeightEstimate extends Reading {
  kind: "trend" | "average" | "reading" | "startWeight";
}

/**
 * Returns the weight from which targets are calculated and a new plan starts: the trend, else the latest reading.
 * The plan's start weight takes precedence over an older reading, which can come from an import.
 */
export function getCurrentWeight(weighIns: readonly Reading[], plan: WeightPlan, date: CalendarDate): WeightEstimate {
  const trendKg = calculateTrendKg(weighIns, date);
  if (trendKg !== null) return { kind: "trend", date, weightKg: trendKg };
  const reading = findLatestReading(weighIns, date);
  return reading !== null && reading.date >= plan.startDate
    ? { kind: "reading", date: reading.date, weightKg: reading.weightKg }
    : { kind: "startWeight", date: plan.startDate, weightKg: plan.startWeightKg };
}
