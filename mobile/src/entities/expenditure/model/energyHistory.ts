import type { Reading } from "@/entities/weight";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import type { DailyIntake } from "./dailyIntake";
import { assessCoverage, type DataCoverage } from "./dataCoverage";
import { type DatedExpenditure, listDailyExpenditure } from "./estimateExpenditure";

interface HistoryInputs {
  /** The logged days before `date`. */
  days: readonly DailyIntake[];
  weighIns: readonly Reading[];
  formulaKcal: number;
  date: CalendarDate;
}

export interface EnergyHistory extends HistoryInputs {
  coverage: DataCoverage;
  /** The estimate on each morning from the first complete day to `date`. Empty while the data is insufficient. */
  estimates: DatedExpenditure[];
}

export function createEnergyHistory(inputs: HistoryInputs): EnergyHistory {
  const countedDates = inputs.days.filter(day => day.isCounted).map(day => day.date);
  const coverage = assessCoverage({ ...inputs, countedDates });
  if (coverage.status === "insufficient") return { ...inputs, coverage, estimates: [] };
  const [firstDate = inputs.date] = countedDates;
  const estimates = listDailyExpenditure({ ...inputs, intakeDays: inputs.days });
  return { ...inputs, coverage, estimates: estimates.filter(({ date }) => date >= firstDate) };
}

/** Rounds `kcal` to a multiple of 10, because an estimate has no finer precision. */
export function roundEstimate(kcal: number): number {
  return Math.round(kcal / 10) * 10;
}
