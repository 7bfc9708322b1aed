import { MAX_PACE_POINTS, type MemberWeek, POINTS_PER_CHECK_IN } from "@/entities/group";
import { getEffectiveItem, type Plan } from "@/entities/profile";
import { calculatePlannedWeightKg, calculateTrendKg, findLatestReading, type Reading } from "@/entities/weight";
import { addDays, type CalendarDate, getIsoWeekStart, listIsoWeekDates } from "@/shared/lib/calendarDate";
import { sumBy } from "@/shared/lib/numbers";

export const PACE_POINTS_PER_KG = 20;

/** Both changes run from the previous Sunday to the same date. */
interface PaceComparison {
  trendChangeKg: number;
  plannedChangeKg: number;
}

export interface WeeklyScore extends MemberWeek {
  /** Null when either trend is undefined. The score is then the check-in points alone. */
  pace: PaceComparison | null;
}

function listWeekDatesThrough(endDate: CalendarDate): CalendarDate[] {
  return listIsoWeekDates(endDate).filter(date => date <= endDate);
}

/**
 * Adds up daily steps, because the planned weight jumps to the trend when a new plan starts. A day before the first plan
 * takes that plan's first step, so that the result covers the same days as the trend change.
 */
function calculatePlannedChangeKg(plans: readonly Plan[], endDate: CalendarDate): number {
  return sumBy(listWeekDatesThrough(endDate), date => {
    const previousDate = addDays(date, -1);
    const plan = getEffectiveItem(plans, previousDate);
    const stepDate = previousDate < plan.startDate ? plan.startDate : previousDate;
    return calculatePlannedWeightKg(plan, addDays(stepDate, 1)) - calculatePlannedWeightKg(plan, stepDate);
  });
}

function comparePace(weighIns: readonly Reading[], plans: readonly Plan[], date: CalendarDate): PaceComparison | null {
  const trendKg = calculateTrendKg(weighIns, date);
  const sundayTrendKg = calculateTrendKg(weighIns, addDays(getIsoWeekStart(date), -1));
  if (trendKg === null || sundayTrendKg === null) return null;
  return { trendChangeKg: trendKg - sundayTrendKg, plannedChangeKg: calculatePlannedChangeKg(plans, date) };
}

function calculatePacePoints({ trendChangeKg, plannedChangeKg }: PaceComparison): number {
  return Math.max(Math.round(MAX_PACE_POINTS - PACE_POINTS_PER_KG * Math.abs(trendChangeKg - plannedChangeKg)), 0);
}

/**
 * Scores the ISO week through `date`. Pace is measured at the latest check-in that has a trend, so the score changes
 * only with a check-in, and partners see the same score whether or not the app was opened since.
 */
export function calculateWeeklyScore(
  weighIns: readonly Reading[],
  plans: readonly Plan[],
  date: CalendarDate,
): WeeklyScore {
  const checkInDates = listWeekDatesThrough(date).filter(
    weekDate => findLatestReading(weighIns, weekDate)?.date === weekDate,
  );
  const paceDate = checkInDates.findLast(checkInDate => calculateTrendKg(weighIns, checkInDate) !== null);
  const pace = paceDate === undefined ? null : comparePace(weighIns, plans, paceDate);
  const pacePoints = pace === null ? 0 : calculatePacePoints(pace);
  const checkInPoints = checkInDates.length * POINTS_PER_CHECK_IN;
  return {
    localDate: date,
    checkInDates,
    isCheckedInToday: checkInDates.includes(date),
    pace,
    hasPace: pace !== null,
    pacePoints,
    checkInPoints,
    totalPoints: pacePoints + checkInPoints,
  };
}
