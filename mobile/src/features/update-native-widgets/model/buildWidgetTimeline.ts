import { calculateStreak, calculateTrendKg, findLatestReading, type Reading } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { addDays, type CalendarDate, formatDate } from "@/shared/lib/calendarDate";
import { formatWeight, formatWeightValue, type WeightUnit } from "@/shared/lib/weightUnits";
import type { WidgetContent, WidgetEntry } from "@/shared/services/homeWidget";

/** By this day every reading has left the trend's window, so the last entry stays correct indefinitely. */
const LAST_DAY_OFFSET = 8;

function formatFigures(
  weighIns: readonly Reading[],
  unit: WeightUnit,
  date: CalendarDate,
): Omit<WidgetContent, "title"> {
  const reading = findLatestReading(weighIns, date);
  const hasWeighIn = reading?.date === date;
  const trendKg = calculateTrendKg(weighIns, date);
  const streak = calculateStreak(weighIns, date);
  return {
    headline: hasWeighIn ? formatWeightValue(reading.weightKg, unit) : t("homeWidget.weighIn"),
    unit: hasWeighIn ? unit : "",
    trend: trendKg === null ? t("homeWidget.noTrend") : t("homeWidget.trend", { weight: formatWeight(trendKg, unit) }),
    streak: streak === 0 ? t("homeWidget.noStreak") : t("homeWidget.streak", { count: streak }),
  };
}

/** Returns an entry for today and each following day, so that the widget rolls over while the app is closed. */
export function buildWidgetTimeline(
  weighIns: readonly Reading[],
  unit: WeightUnit,
  currentDate: CalendarDate,
): WidgetEntry[] {
  return Array.from({ length: LAST_DAY_OFFSET + 1 }, (_, dayOffset) => {
    const date = addDays(currentDate, dayOffset);
    const title = dayOffset === LAST_DAY_OFFSET ? t("common.appName") : formatDate(date, "EEE d MMM");
    return { date, content: { title, ...formatFigures(weighIns, unit, date) } };
  });
}
