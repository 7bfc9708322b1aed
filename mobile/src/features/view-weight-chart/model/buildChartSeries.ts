import { getLatestItem, type Plan } from "@/entities/profile";
import {
  findChangeWithinRange,
  listWeighInsBetween,
  MAX_LINE_GAP_DAYS,
  type WeighIn,
  type WeightChange,
  type WeightProgress,
} from "@/entities/weight";
import { addDays, type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import type { CollectionState } from "@/shared/storage";

import { type ChartPeriod, type Polylines, sampleByDay, sampleByPeriod, type SampledReadings } from "./chartSamples";
import { buildPlanLines } from "./planLines";

export const CHART_RANGES = ["30d", "90d", "1y", "all"] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

interface ChartWindow {
  startDate: CalendarDate;
  endDate: CalendarDate;
  resolution: "day" | ChartPeriod;
}

export interface ChartSeries extends ChartWindow, SampledReadings {
  planLines: Polylines;
  currentPlan: Plan;
  readingCount: number;
  change: WeightChange | null;
}

const RANGE_DAY_COUNTS = { "30d": 30, "90d": 90, "1y": 365 };
const MIN_ALL_DAY_COUNT = 7;
const MAX_DOT_COUNT = 366;
const MAX_WEEKLY_DAY_COUNT = 731;
/** Covers the last line point before the range, and the neighbour from which that point is estimated. */
const LOOKBACK_DAY_COUNT = 2 * MAX_LINE_GAP_DAYS;

/** Thirty days hold too few readings for a user who weighs in once a week. */
export function getRecentRange({ estimate }: WeightProgress): "30d" | "90d" {
  return estimate.kind === "average" ? "90d" : "30d";
}

/** Returns the shortest range, from the recent one on, that includes the latest reading. */
export function getInitialRange(progress: WeightProgress): ChartRange {
  const readingAgeDays = countDaysBetween(progress.latestReading?.date ?? progress.date, progress.date);
  const ranges = [getRecentRange(progress), "90d", "1y"] as const;
  return ranges.find(range => readingAgeDays < RANGE_DAY_COUNTS[range]) ?? "all";
}

export function getChartWindow(
  state: CollectionState<WeighIn>,
  plans: readonly Plan[],
  range: ChartRange,
  endDate: CalendarDate,
): ChartWindow {
  if (range !== "all") return { startDate: addDays(endDate, 1 - RANGE_DAY_COUNTS[range]), endDate, resolution: "day" };
  const [firstYear] = state.listPartitionNames();
  const firstWeighIn = firstYear === undefined ? undefined : state.getPartition(firstYear)[0];
  const startDate = [firstWeighIn?.date, plans[0]?.startDate].reduce<CalendarDate>(
    (earliestDate, date) => (date !== undefined && date < earliestDate ? date : earliestDate),
    addDays(endDate, 1 - MIN_ALL_DAY_COUNT),
  );
  if (countDaysBetween(startDate, endDate) + 1 > MAX_WEEKLY_DAY_COUNT)
    return { startDate, endDate, resolution: "month" };
  const readingCount = listWeighInsBetween(state, startDate, endDate).length;
  return { startDate, endDate, resolution: readingCount > MAX_DOT_COUNT ? "week" : "day" };
}

export function buildChartSeries(
  state: CollectionState<WeighIn>,
  plans: readonly Plan[],
  { startDate, endDate, resolution }: ChartWindow,
): ChartSeries {
  const history = listWeighInsBetween(state, addDays(startDate, -LOOKBACK_DAY_COUNT), endDate);
  const readings = history.filter(reading => reading.date >= startDate);
  return {
    startDate,
    endDate,
    resolution,
    ...(resolution === "day" ? sampleByDay(history, startDate, endDate) : sampleByPeriod(readings, resolution)),
    planLines: buildPlanLines(plans, startDate, endDate),
    currentPlan: getLatestItem(plans),
    readingCount: readings.length,
    change: findChangeWithinRange(history, endDate, countDaysBetween(startDate, endDate) + 1),
  };
}
