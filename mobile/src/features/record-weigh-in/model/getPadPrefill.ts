import { getEffectiveItem, type Plan } from "@/entities/profile";
import { findLatestReading, selectRecentWeighIns, selectWeighIn, type WeighIn } from "@/entities/weight";
import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import type { CollectionState } from "@/shared/storage";

interface PadPrefill {
  source: "sameDate" | "yesterday" | "earlier" | "startWeight";
  weightKg: number;
}

/** Returns the reading of `date`, else the last one before it, unless the onboarding weight is more recent. */
export function getPadPrefill(
  state: CollectionState<WeighIn>,
  plans: readonly Plan[],
  { date, currentDate }: { date: CalendarDate; currentDate: CalendarDate },
): PadPrefill {
  const reading = selectWeighIn(state, date) ?? findLatestReading(selectRecentWeighIns(state), date);
  const onboardingDate = plans[0]?.startDate ?? date;
  if (reading === null || (reading.date < onboardingDate && onboardingDate <= date)) {
    return { source: "startWeight", weightKg: getEffectiveItem(plans, date).startWeightKg };
  }
  if (reading.date === date) return { source: "sameDate", weightKg: reading.weightKg };
  return { source: reading.date === addDays(currentDate, -1) ? "yesterday" : "earlier", weightKg: reading.weightKg };
}
