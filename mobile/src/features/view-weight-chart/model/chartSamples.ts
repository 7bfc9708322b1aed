import { calculateMeanReading, calculateSmoothedWeight, type Reading } from "@/entities/weight";
import { type CalendarDate, getIsoWeekStart, toDayIndex } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";

export type ChartPeriod = "week" | "month";

/** A day, week or month that the user can select on the chart. */
export interface ChartSample {
  date: CalendarDate;
  readingKg: number | null;
  /** The sample's point on a line. An average lies at the mean date of its readings. */
  smoothed: (Reading & { kind: "trend" | "average" | ChartPeriod }) | null;
}

/** Each inner list is drawn as one unbroken line. */
export type Polylines = Reading[][];

export interface SampledReadings {
  samples: ChartSample[];
  dots: Reading[];
  trendLines: Polylines;
  averageLines: Polylines;
}

/** Daily weigh-ins after a gap give at most two averages before the trend resumes. */
const MIN_AVERAGE_RUN_LENGTH = 3;

function splitIntoRuns<Item>(items: readonly Item[], isSameRun: (previous: Item, next: Item) => boolean): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = runs.at(-1) ?? [];
    const previousItem = run.at(-1);
    if (previousItem !== undefined && isSameRun(previousItem, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

function listSmoothedPoints(samples: readonly ChartSample[]): Reading[] {
  return samples.flatMap(sample => sample.smoothed ?? []);
}

/**
 * Samples each reading's date, and `endDate` while it has a trend, so that no line runs into a gap.
 * `history` also holds the readings before `startDate`, which the first samples need.
 */
export function sampleByDay(
  history: readonly Reading[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): SampledReadings {
  const readings = history.filter(reading => reading.date >= startDate);
  const samples = readings.map(({ date, weightKg }): ChartSample => {
    return { date, readingKg: weightKg, smoothed: calculateSmoothedWeight(history, date) };
  });
  const endSample = { date: endDate, readingKg: null, smoothed: calculateSmoothedWeight(history, endDate) };
  if (samples.at(-1)?.date !== endDate && endSample.smoothed?.kind === "trend") samples.push(endSample);

  const runs = splitIntoRuns(samples, (previous, next) => previous.smoothed?.kind === next.smoothed?.kind);
  const trendRuns = runs.filter(run => run[0]?.smoothed?.kind === "trend");
  const averageRuns = runs.filter(
    run => run[0]?.smoothed?.kind === "average" && (run.length >= MIN_AVERAGE_RUN_LENGTH || run === runs.at(-1)),
  );
  return {
    samples,
    dots: readings,
    trendLines: trendRuns.map(listSmoothedPoints),
    averageLines: averageRuns
      .map(run => listSmoothedPoints(run).filter(point => point.date >= startDate))
      .filter(points => points.length > 0),
  };
}

/** Consecutive periods have consecutive indexes. */
function getPeriodIndex(date: CalendarDate, period: ChartPeriod): number {
  if (period === "week") return Math.floor(toDayIndex(getIsoWeekStart(date)) / 7);
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Samples the mean of each ISO week or month. A period without a reading breaks the line. */
export function sampleByPeriod(readings: readonly Reading[], period: ChartPeriod): SampledReadings {
  const groups = groupItems(readings, ({ date }) => (period === "week" ? getIsoWeekStart(date) : date.slice(0, 7)));
  const means = [...groups.values()].map(calculateMeanReading);
  return {
    samples: means.map(mean => ({ date: mean.date, readingKg: null, smoothed: { ...mean, kind: period } })),
    dots: means,
    trendLines: splitIntoRuns(
      means,
      (previous, next) => getPeriodIndex(next.date, period) === getPeriodIndex(previous.date, period) + 1,
    ),
    averageLines: [],
  };
}

export function findNearestSample(samples: readonly ChartSample[], dayIndex: number): ChartSample | undefined {
  const nextIndex = samples.findIndex(sample => toDayIndex(sample.date) >= dayIndex);
  const previous = samples[nextIndex - 1];
  const next = samples[nextIndex];
  if (previous === undefined || next === undefined) return next ?? samples.at(-1);
  return dayIndex - toDayIndex(previous.date) < toDayIndex(next.date) - dayIndex ? previous : next;
}
