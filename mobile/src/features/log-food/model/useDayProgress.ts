import { type DaySummary, summarizeDay, useFoodEntries } from "@/entities/food";
import { useUnits } from "@/entities/profile";
import { type DailyTargets, useTargets } from "@/entities/targets";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { EnergyUnit } from "@/shared/lib/units";

export interface DayProgress extends DaySummary {
  /** The targets that applied on the date. */
  targets: DailyTargets;
  /** The unit in which the totals were rounded and compared. */
  energyUnit: EnergyUnit;
}

export function useDayProgress(date: CalendarDate): DayProgress {
  const entries = useFoodEntries(date);
  const targets = useTargets(date);
  const { energyUnit } = useUnits();
  return { ...summarizeDay(entries, targets.kcal, energyUnit), targets, energyUnit };
}
