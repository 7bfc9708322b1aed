import { type DailyIntake, type IntakeSummary, summarizeIntake } from "@/entities/expenditure";
import { getEffectiveItem, type Plan } from "@/entities/profile";
import {
  calculatePlannedWeightKg,
  findWeightChange,
  listReadingsInWindow,
  type Reading,
  type WeightChange,
} from "@/entities/weight";
import { addDays, type CalendarDate, getIsoWeekStart, listIsoWeekDates } from "@/shared/lib/calendarDate";
import { sumBy } from "@/shared/lib/numbers";

export interface WeekFigures extends IntakeSummary {
  startDate: CalendarDate;
  endDate: CalendarDate;
  days: DailyIntake[];
  weighInCount: number;
  weightChange: WeightChange | null;
  plannedChangeKg: number;
}

interface WeekInputs {
  days: readonly DailyIntake[];
  weighIns: readonly Reading[];
  plans: readonly Plan[];
}

export function getLastWeekEnd(currentDate: CalendarDate): CalendarDate {
  return addDays(getIsoWeekStart(currentDate), -1);
}

/** Each day follows its own plan, so that a restart within the week is no planned change. */
function calculatePlannedDayChangeKg(plans: readonly Plan[], date: CalendarDate): number {
  const previousDate = addDays(date, -1);
  const plan = getEffectiveItem(plans, previousDate);
  return calculatePlannedWeightKg(plan, date) - calculatePlannedWeightKg(plan, previousDate);
}

/** Returns the figures of the ISO week before that of `currentDate`. */
export function summarizeLastWeek({ days, weighIns, plans }: WeekInputs, currentDate: CalendarDate): WeekFigures {
  const endDate = getLastWeekEnd(currentDate);
  const startDate = getIsoWeekStart(endDate);
  const weekDays = days.filter(({ date }) => date >= startDate && date <= endDate);
  return {
    ...summarizeIntake(weekDays),
    startDate,
    endDate,
    days: weekDays,
    weighInCount: listReadingsInWindow(weighIns, endDate, 7).length,
    weightChange: findWeightChange(weighIns, endDate, 7),
    plannedChangeKg: sumBy(listIsoWeekDates(endDate), date => calculatePlannedDayChangeKg(plans, date)),
  };
}
