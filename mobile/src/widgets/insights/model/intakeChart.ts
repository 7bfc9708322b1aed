import type { DailyIntake } from "@/entities/expenditure";
import { addDays, type CalendarDate, countDaysBetween, listDates } from "@/shared/lib/calendarDate";
import { clamp, roundTo } from "@/shared/lib/numbers";

/** A longer range starts at its first logged day, so that a short history fills the chart. */
const MAX_UNTRIMMED_DAY_COUNT = 30;
const BAR_WIDTH_SHARE = 0.72;
/** In a narrower column, a gap between bars would only blur them, and so would colouring a whole bar red. */
const MIN_SPACED_COLUMN_WIDTH = 2;
const MAX_CORNER_RADIUS = 4;
const MIN_BAR_HEIGHT = 8;
/** Taller bars are clipped, so that one outlier does not compress the scale. */
const MAX_TARGET_MULTIPLE = 2;
/** Keeps strokes inside the drawing. */
const INSET = 1;

export interface ChartColumn {
  date: CalendarDate;
  /** Absent for a day without entries. */
  day?: DailyIntake;
}

/** SVG path data. One path holds all bars of a kind, so that a year costs four elements. */
type IntakePaths = Record<"within" | "over" | "partial" | "target", string>;

/** Returns a column for each of the `dayCount` days before `currentDate`. `days` must lie within them. */
export function listChartColumns(
  days: readonly DailyIntake[],
  currentDate: CalendarDate,
  dayCount: number,
): ChartColumn[] {
  const loggedSpanDays = countDaysBetween(days[0]?.date ?? currentDate, currentDate);
  const columnCount = Math.min(dayCount, Math.max(loggedSpanDays, MAX_UNTRIMMED_DAY_COUNT));
  const daysByDate = new Map(days.map(day => [day.date, day]));
  const dates = listDates(addDays(currentDate, -columnCount), addDays(currentDate, -1));
  return dates.map(date => ({ date, day: daysByDate.get(date) }));
}

function createBarPath(x: number, y: number, width: number, height: number): string {
  if (width < MAX_CORNER_RADIUS) return `M${x} ${y}h${width}v${height}H${x}z`;
  const radius = Math.min(MAX_CORNER_RADIUS, width / 3);
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

export function getBarKind({ isCounted, isOverTarget }: DailyIntake): "within" | "over" | "partial" {
  if (!isCounted) return "partial";
  return isOverTarget ? "over" : "within";
}

/** The target line steps at the first logged day of each new target. */
export function createIntakePaths(columns: readonly ChartColumn[], width: number, height: number): IntakePaths {
  const maxKcal = Math.max(
    ...columns.map(({ day }) => (day ? clamp(day.kcal, day.targets.kcal, MAX_TARGET_MULTIPLE * day.targets.kcal) : 1)),
  );
  const getHeight = (kcal: number): number => Math.round(Math.min(kcal / maxKcal, 1) * (height - 2 * INSET));
  const columnWidth = width / columns.length;
  const isDense = columnWidth < MIN_SPACED_COLUMN_WIDTH;
  const barWidth = roundTo(isDense ? columnWidth : columnWidth * BAR_WIDTH_SHARE, 2);
  const paths = { within: "", over: "", partial: "", target: "" };
  let targetKcal: number | undefined;

  columns.forEach(({ day }, index) => {
    if (day === undefined) return;
    const barX = roundTo((index + 0.5) * columnWidth - barWidth / 2, 2);
    const barHeight = Math.max(getHeight(day.kcal), MIN_BAR_HEIGHT);
    const barY = height - INSET - barHeight;
    const targetHeight = getHeight(day.targets.kcal);
    const targetY = height - INSET - targetHeight;
    const kind = getBarKind(day);
    if (isDense && kind === "over") {
      paths.within += createBarPath(barX, targetY, barWidth, targetHeight);
      paths.over += createBarPath(barX, barY, barWidth, Math.max(barHeight - targetHeight, 1));
    } else {
      paths[kind] += createBarPath(barX, barY, barWidth, barHeight);
    }
    if (day.targets.kcal === targetKcal) return;
    paths.target += targetKcal === undefined ? `M0 ${targetY}` : `H${index * columnWidth}V${targetY}`;
    targetKcal = day.targets.kcal;
  });
  return { ...paths, target: `${paths.target}H${width}` };
}
