import {
  calculateMeanReading,
  findLatestReading,
  isWithinLineGap,
  listReadingsInWindow,
  type Reading,
} from "@/entities/weight";
import { formatDate, t } from "@/shared/i18n";
import { addDays, type CalendarDate, getIsoWeekStart, getYear } from "@/shared/lib/calendarDate";
import { formatFigure, formatWeight, getWeightChangeFigure, type WeightUnit } from "@/shared/lib/units";

export interface WeekDescription {
  title: string;
  /** Null for a week with one reading, which is its own average. */
  average: string | null;
  /** The change of the average since the last earlier week that has a reading. Null across a gap in the line. */
  change: string | null;
}

function listWeekReadings(weighIns: readonly Reading[], date: CalendarDate): Reading[] {
  return listReadingsInWindow(weighIns, addDays(getIsoWeekStart(date), 6), 7);
}

function formatWeekTitle(weekStart: CalendarDate, currentDate: CalendarDate): string {
  const currentWeekStart = getIsoWeekStart(currentDate);
  if (weekStart === currentWeekStart) return t("weight.history.thisWeek");
  if (weekStart === addDays(currentWeekStart, -7)) return t("weight.history.lastWeek");
  const weekEnd = addDays(weekStart, 6);
  const endStyle = getYear(weekEnd) === getYear(currentDate) ? "shortDayMonth" : "shortDate";
  return `${formatDate(weekStart, "shortDayMonth")} – ${formatDate(weekEnd, endStyle)}`;
}

/** Describes the ISO week of `readingDate`, which must be the date of one of `weighIns`. */
export function describeWeek(
  weighIns: readonly Reading[],
  readingDate: CalendarDate,
  { unit, currentDate }: { unit: WeightUnit; currentDate: CalendarDate },
): WeekDescription {
  const weekStart = getIsoWeekStart(readingDate);
  const readings = listWeekReadings(weighIns, readingDate);
  const averageKg = calculateMeanReading(readings).weightKg;
  const earlierReading = findLatestReading(weighIns, addDays(weekStart, -1));
  const isContinuous = earlierReading && readings.some(reading => isWithinLineGap(earlierReading, reading));
  const earlierMean = isContinuous ? calculateMeanReading(listWeekReadings(weighIns, earlierReading.date)) : null;
  return {
    title: formatWeekTitle(weekStart, currentDate),
    average: readings.length > 1 ? t("weight.history.average", { weight: formatWeight(averageKg, unit) }) : null,
    change: earlierMean && formatFigure(getWeightChangeFigure(earlierMean.weightKg, averageKg, unit)),
  };
}
