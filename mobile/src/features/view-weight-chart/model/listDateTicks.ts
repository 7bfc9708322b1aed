import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";

import { formatDate } from "@/shared/i18n";
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getIsoWeekStart,
  toCalendarDate,
  toLocalInstant,
} from "@/shared/lib/calendarDate";

import type { ChartSeries } from "./buildChartSeries";
import type { ChartScale } from "./createChartScale";

const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6];
const MIN_LABEL_GAP = 12;
const MIN_MONTH_DAY_COUNT = 28;
/** From this length on, January is labelled with its year. */
const MIN_YEAR_LABEL_DAY_COUNT = 180;

interface DateTick {
  date: CalendarDate;
  label: string;
}

/** Counts from a Monday, so that weekly ticks fall on Mondays. */
function listDayTicks({ startDate, endDate }: ChartSeries, dayStep: number): DateTick[] {
  const firstDate = getIsoWeekStart(startDate);
  return Array.from({ length: Math.floor(countDaysBetween(firstDate, endDate) / dayStep) + 1 }, (_, index) => {
    const date = addDays(firstDate, index * dayStep);
    return { date, label: formatDate(date, "shortDayMonth") };
  });
}

/** Counts from a January, so that every step includes it. */
function listMonthTicks({ startDate, endDate }: ChartSeries, monthStep: number): DateTick[] {
  const januaryStyle = countDaysBetween(startDate, endDate) >= MIN_YEAR_LABEL_DAY_COUNT ? "year" : "shortMonth";
  const interval = { start: toLocalInstant(`${startDate.slice(0, 4)}-01-01`), end: toLocalInstant(endDate) };
  return eachMonthOfInterval(interval, { step: monthStep })
    .map(toCalendarDate)
    .map(date => ({ date, label: formatDate(date, date.endsWith("-01-01") ? januaryStyle : "shortMonth") }));
}

/** Returns the densest calendar ticks whose centred labels neither overlap nor start left of the plot. */
export function listDateTicks(series: ChartSeries, scale: ChartScale, labelWidth: number): DateTick[] {
  const minDayStep = (labelWidth + MIN_LABEL_GAP) / scale.dayWidth;
  const minMonthStep = minDayStep / MIN_MONTH_DAY_COUNT;
  const dayStep = DAY_STEPS.find(step => step >= minDayStep);
  const monthStep = MONTH_STEPS.find(step => step >= minMonthStep) ?? Math.ceil(minMonthStep / 12) * 12;
  const ticks = dayStep === undefined ? listMonthTicks(series, monthStep) : listDayTicks(series, dayStep);
  return ticks.filter(tick => scale.getX(tick.date) >= labelWidth / 2);
}
