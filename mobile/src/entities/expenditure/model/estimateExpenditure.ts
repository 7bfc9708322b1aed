import { listReadingsInWindow, type Reading } from "@/entities/weight";
import { addDays, type CalendarDate, fromDayIndex, toDayIndex } from "@/shared/lib/calendarDate";
import { sumBy } from "@/shared/lib/numbers";

import { advanceDay, applyWeighIn, type BodyEstimate, createBodyEstimate, EXPENDITURE, type Intake } from "./bodyModel";
import { type IntakeDay, listCompleteDays } from "./intakeDays";
import { applyMeasurement, projectState } from "./kalmanFilter";
import { listPlausibleReadings } from "./plausibleReadings";

interface ExpenditureInputs {
  weighIns: readonly Reading[];
  intakeDays: readonly IntakeDay[];
  /** The formula's maintenance calories on `date`. */
  formulaKcal: number;
  date: CalendarDate;
}

/** Daily expenditure in the user's logged calories, with its 80% range. */
interface Expenditure {
  kcal: number;
  lowKcal: number;
  highKcal: number;
}

export interface DatedExpenditure extends Expenditure {
  date: CalendarDate;
}

/** Data older than this is ignored, so the cost does not grow with the history. */
export const EXPENDITURE_WINDOW_DAY_COUNT = 365;
const FORMULA_DEVIATION_SHARE = 0.14;
const RANGE_Z_SCORE = 1.2816;
const LOGGED_DEVIATION_SHARE = 0.1;
const FILLED_DEVIATION_SHARE = 0.35;
const FILL_RADIUS_DAY_COUNT = 7;

/** A day without a complete log takes the mean of its neighbours. Returns null when it has none. */
function estimateIntake(kcalByDayIndex: Map<number, number>, dayIndex: number): Intake | null {
  const loggedKcal = kcalByDayIndex.get(dayIndex);
  if (loggedKcal !== undefined) return { kcal: loggedKcal, deviationKcal: LOGGED_DEVIATION_SHARE * loggedKcal };

  const nearbyKcal = Array.from({ length: 2 * FILL_RADIUS_DAY_COUNT + 1 }, (_, offset) =>
    kcalByDayIndex.get(dayIndex - FILL_RADIUS_DAY_COUNT + offset),
  ).filter(kcal => kcal !== undefined);
  if (nearbyKcal.length === 0) return null;
  const meanKcal = sumBy(nearbyKcal, kcal => kcal) / nearbyKcal.length;
  return { kcal: meanKcal, deviationKcal: FILLED_DEVIATION_SHARE * meanKcal };
}

/** Runs the filter, and returns its state on each morning from the window's first weigh-in to `date`. */
function runFilter({
  weighIns,
  intakeDays,
  formulaKcal,
  date,
}: ExpenditureInputs): { dayIndex: number; body: BodyEstimate }[] {
  const readings = listPlausibleReadings(listReadingsInWindow(weighIns, date, EXPENDITURE_WINDOW_DAY_COUNT));
  const [firstReading] = readings;
  if (firstReading === undefined) return [];

  const startDate = addDays(date, -EXPENDITURE_WINDOW_DAY_COUNT);
  const completeDays = listCompleteDays(intakeDays.filter(day => day.date >= startDate && day.date < date));
  const kcalByDayIndex = new Map(completeDays.map(day => [toDayIndex(day.date), day.kcal]));
  const weightKgByDayIndex = new Map(readings.map(reading => [toDayIndex(reading.date), reading.weightKg]));

  const endDayIndex = toDayIndex(date);
  const mornings = [];
  let body = createBodyEstimate(firstReading.weightKg, formulaKcal);
  for (let dayIndex = toDayIndex(firstReading.date); dayIndex <= endDayIndex; dayIndex++) {
    const weightKg = weightKgByDayIndex.get(dayIndex);
    if (weightKg !== undefined) body = applyWeighIn(body, weightKg);
    mornings.push({ dayIndex, body });
    body = advanceDay(body, estimateIntake(kcalByDayIndex, dayIndex));
  }
  return mornings;
}

function createRange(meanKcal: number, variance: number): Expenditure {
  const kcal = Math.round(meanKcal);
  const marginKcal = Math.round(RANGE_Z_SCORE * Math.sqrt(variance));
  return { kcal, lowKcal: kcal - marginKcal, highKcal: kcal + marginKcal };
}

/** `formulaKcal` depends on the current weight, so it is the filter's last measurement instead of its prior. */
function combineWithFormula(body: BodyEstimate | undefined, formulaKcal: number): Expenditure {
  const formulaVariance = (FORMULA_DEVIATION_SHARE * formulaKcal) ** 2;
  if (body === undefined) return createRange(formulaKcal, formulaVariance);
  const state = applyMeasurement(body.state, EXPENDITURE, formulaKcal, formulaVariance);
  const { mean, variance } = projectState(state, EXPENDITURE);
  return createRange(mean, variance);
}

/** Estimates expenditure on the morning of `date`. Without both food and weights, the result is the formula's. */
export function estimateExpenditure(inputs: ExpenditureInputs): Expenditure {
  return combineWithFormula(runFilter(inputs).at(-1)?.body, inputs.formulaKcal);
}

/** Returns the estimate of each morning from the window's first weigh-in to `date`, without smoothing. */
export function listDailyExpenditure(inputs: ExpenditureInputs): DatedExpenditure[] {
  return runFilter(inputs).map(({ dayIndex, body }) => ({
    date: fromDayIndex(dayIndex),
    ...combineWithFormula(body, inputs.formulaKcal),
  }));
}
