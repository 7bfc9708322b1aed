import {
  calculateLinePoint,
  calculateMeanReading,
  calculateTrendKg,
  fitLine,
  isWithinLineGap,
  type LinePoint,
  type Reading,
  type WeightEstimate,
  type WeightProgress,
} from "@/entities/weight";
import { type CalendarDate, getIsoWeekStart, getMonthKey, toDayIndex } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";
import { splitIntoRuns } from "@/shared/lib/splitIntoRuns";

export type ChartPeriod = "week" | "month";

/** A day, week or month that the readout describes. */
export interface ChartSample {
  date: CalendarDate;
  readingKg: number | null;
  smoothed: (Reading & { kind: LinePoint["kind"] | WeightEstimate["kind"] | ChartPeriod }) | null;
}

/** Each inner list is drawn as one unbroken line. */
export type Polylines = Reading[][];

export interface SampledReadings {
  /** The `smoothed` point of each sample is a vertex of `lines` on the sample's date. */
  samples: ChartSample[];
  dots: Reading[];
  lines: Polylines;
  /** The parts of `lines` that are not estimated. */
  trendLines: Polylines;
  /** Those of `lines` that `trendLines` does not cover completely. */
  estimateLines: Polylines;
}

/** Replaces a first point that precedes `startDate` with the line's point on that date. */
function clipLine(points: Reading[], startDate: CalendarDate): Reading[] {
  const [first, second] = points;
  if (first === undefined || first.date >= startDate) return points;
  if (second === undefined || second.date === startDate) return points.slice(1);
  return [{ date: startDate, weightKg: fitLine([first, second]).getWeightKg(startDate) }, ...points.slice(1)];
}

/**
 * Samples each reading's date, and `endDate` while it has a trend.
 * `history` also holds the readings before `startDate`, from which the line enters the range.
 */
export function sampleByDay(
  history: readonly Reading[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): SampledReadings {
  const readings = history.filter(reading => reading.date >= startDate);
  const samples = readings.map(({ date, weightKg }): ChartSample => {
    return { date, readingKg: weightKg, smoothed: calculateLinePoint(history, date) };
  });
  const endTrendKg = calculateTrendKg(history, endDate);
  if (samples.at(-1)?.date !== endDate && endTrendKg !== null) {
    samples.push({ date: endDate, readingKg: null, smoothed: { kind: "trend", date: endDate, weightKg: endTrendKg } });
  }

  const earlierReading = history.findLast(reading => reading.date < startDate);
  const earlierPoint = earlierReading === undefined ? null : calculateLinePoint(history, earlierReading.date);
  const points = [earlierPoint, ...samples.map(sample => sample.smoothed)].filter(point => point !== null);
  const lineRuns = splitIntoRuns(points, isWithinLineGap);
  const trendRuns = splitIntoRuns(points, (previous, next) => previous.kind === next.kind).filter(
    run => run[0]?.kind === "trend",
  );
  const clipLines = (runs: Polylines): Polylines =>
    runs.map(run => clipLine(run, startDate)).filter(run => run.length > 0);
  return {
    samples,
    dots: readings,
    lines: clipLines(lineRuns),
    trendLines: clipLines(trendRuns),
    estimateLines: clipLines(lineRuns.filter(run => run.some(point => point.kind === "estimate"))),
  };
}

/** Samples the mean of each ISO week or month. A gap between readings breaks the line as it does by day. */
export function sampleByPeriod(readings: readonly Reading[], period: ChartPeriod): SampledReadings {
  const getPeriodKey = ({ date }: Reading): string => (period === "week" ? getIsoWeekStart(date) : getMonthKey(date));
  const lines = splitIntoRuns(readings, isWithinLineGap).map(run =>
    [...groupItems(run, getPeriodKey).values()].map(calculateMeanReading),
  );
  const means = lines.flat();
  return {
    samples: means.map(mean => ({ date: mean.date, readingKg: null, smoothed: { ...mean, kind: period } })),
    dots: means,
    lines,
    trendLines: lines,
    estimateLines: [],
  };
}

/** Returns the current weight as a sample, so that the readout agrees with the other screens. */
export function getCurrentSample({ estimate, latestReading }: WeightProgress): ChartSample {
  const date = estimate.kind === "average" && latestReading !== null ? latestReading.date : estimate.date;
  const readingKg = latestReading?.date === date ? latestReading.weightKg : null;
  return { date, readingKg, smoothed: estimate.kind === "reading" ? null : estimate };
}

export function findNearestSample(samples: readonly ChartSample[], dayIndex: number): ChartSample | undefined {
  const nextIndex = samples.findIndex(sample => toDayIndex(sample.date) >= dayIndex);
  const previous = samples[nextIndex - 1];
  const next = samples[nextIndex];
  if (previous === undefined || next === undefined) return next ?? samples.at(-1);
  return dayIndex - toDayIndex(previous.date) < toDayIndex(next.date) - dayIndex ? previous : next;
}
