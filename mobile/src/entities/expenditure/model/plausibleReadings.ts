import type { Reading } from "@/entities/weight";
import { toDayIndex } from "@/shared/lib/calendarDate";

const NEIGHBOR_COUNT = 2;
/** Two readings agree within this share of the weight, plus the second share for each day between them. */
const MAX_DIFFERENCE_SHARE = 0.02;
const MAX_DAILY_CHANGE_SHARE = 0.001;

/**
 * Leaves out each reading that agrees with neither of the two nearest in time. The filter checks a reading only against
 * earlier ones, so it cannot detect a typing error at the start of a log or after a gap.
 */
export function listPlausibleReadings(readings: readonly Reading[]): Reading[] {
  const points = readings.map(({ date, weightKg }) => ({ dayIndex: toDayIndex(date), weightKg }));
  return readings.filter(({ date, weightKg }, index) => {
    const dayIndex = toDayIndex(date);
    return points
      .slice(Math.max(index - NEIGHBOR_COUNT, 0), index + NEIGHBOR_COUNT + 1)
      .map(point => ({ gapDays: Math.abs(point.dayIndex - dayIndex), share: Math.abs(point.weightKg / weightKg - 1) }))
      .filter(({ gapDays }) => gapDays > 0)
      .sort((first, second) => first.gapDays - second.gapDays)
      .slice(0, NEIGHBOR_COUNT)
      .some(({ gapDays, share }) => share <= MAX_DIFFERENCE_SHARE + MAX_DAILY_CHANGE_SHARE * gapDays);
  });
}
