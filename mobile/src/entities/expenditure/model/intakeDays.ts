import type { CalendarDate } from "@/shared/lib/calendarDate";
import { calculateMedian } from "@/shared/lib/numbers";

/** A day with logged food. Every list of them is oldest first. */
export interface IntakeDay {
  date: CalendarDate;
  kcal: number;
  /** The user's own mark, which overrides the rule of `listCompleteDays`. */
  isComplete?: boolean;
}

/** Detects partly logged days even when they are so many that they lower the usual intake. */
const MIN_COMPLETE_KCAL = 800;
const MIN_COMPLETE_SHARE = 0.6;
/** The usual intake is the median of this many logged days on each side. */
const USUAL_INTAKE_RADIUS = 14;

/** Leaves out the partly logged days: those under `MIN_COMPLETE_KCAL` or `MIN_COMPLETE_SHARE` of the usual intake. */
export function listCompleteDays<Day extends IntakeDay>(intakeDays: readonly Day[]): Day[] {
  const candidateDays = intakeDays.filter(day => day.isComplete ?? day.kcal >= MIN_COMPLETE_KCAL);
  const intakesKcal = candidateDays.map(day => day.kcal);
  return candidateDays.filter((day, index) => {
    const nearbyKcal = intakesKcal.slice(Math.max(index - USUAL_INTAKE_RADIUS, 0), index + USUAL_INTAKE_RADIUS + 1);
    return day.isComplete ?? day.kcal >= MIN_COMPLETE_SHARE * calculateMedian(nearbyKcal);
  });
}
