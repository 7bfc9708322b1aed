import { getEffectiveItem, type Plan } from "@/entities/profile";
import { findLatestReading, selectRecentWeighIns, selectWeighIn, type WeighIn } from "@/entities/weight";
import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import type { CollectionState } from "@/shared/storage";

interface PadPrefill {
  source: "sameDate" | "yesterday" | "earlier" | "startWeight";
  weightKg: number;
}

/** Returns the reading of `date`, else the last one before it, else the plan's start weight. */
export function getPadPrefill(
  state: CollectionState<WeighIn>,
  plans: readonly Plan[],
  { date, currentDate }: { date: CalendarDate; currentDate: CalendarDate },
): PadPrefill {
  const reading = selectWeighIn(state, date) ?? findLatestReading(selectRecentWeighIns(state), date);
  if (reading === null) return { source: "startWeight", weightKg: getEffectiveItem(plans, date).startWeightKg };
  if (reading.date === date) return { source: "sameDate", weightKg: reading.weightKg };
  return { source: reading.date === addDays(currentDate, -1) ? "yesterday" : "earlier", weightKg: reading.weightKg };
}
