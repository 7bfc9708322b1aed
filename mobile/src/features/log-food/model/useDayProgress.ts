import { type Nutrients, sumShownNutrients, useFoodEntries } from "@/entities/food";
import { useTargets } from "@/entities/profile";
import type { CalendarDate } from "@/shared/lib/calendarDate";

export interface DayProgress {
  totals: Nutrients;
  /** The targets that applied on the date. */
  targets: Nutrients;
  /** Negative when over target. */
  remainingKcal: number;
  isOverTarget: boolean;
  hasEntries: boolean;
}

export function useDayProgress(date: CalendarDate): DayProgress {
  const entries = useFoodEntries(date);
  const targets = useTargets(date);
  const totals = sumShownNutrients(entries);
  const remainingKcal = targets.kcal - totals.kcal;
  return { totals, targets, remainingKcal, isOverTarget: remainingKcal < 0, hasEntries: entries.length > 0 };
}
