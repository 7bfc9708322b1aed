import { canStartCheckIn, type CheckInHistory } from "@/entities/subscription";
import type { WeighIn } from "@/entities/weight";
import { type CalendarDate, toCalendarDate } from "@/shared/lib/calendarDate";
import { convertToKg, isValidWeightKg } from "@/shared/lib/weightUnits";
import type { StoredWeightSample } from "@/shared/services/healthStore";

interface FillHistory extends CheckInHistory {
  wasDeleted: (date: CalendarDate) => boolean;
}

/** Returns a weigh-in for each missed day, from its earliest sample of another app. `samples` is oldest first. */
export function planHealthFill(samples: readonly StoredWeightSample[], history: FillHistory): WeighIn[] {
  const weighInsByDate = new Map<CalendarDate, WeighIn>();

  // A deleted date counts as used: otherwise the next sample would take the free week that the deletion emptied.
  function isDateUsed(date: CalendarDate): boolean {
    return weighInsByDate.has(date) || history.hasWeighIn(date) || history.wasDeleted(date);
  }

  for (const { syncId, timeMs, weightKg } of samples) {
    if (syncId !== null || !isValidWeightKg(weightKg)) continue;
    const date = toCalendarDate(timeMs);
    if (isDateUsed(date) || !canStartCheckIn({ ...history, hasWeighIn: isDateUsed }, date)) continue;
    weighInsByDate.set(date, { date, weightKg: convertToKg(weightKg, "kg"), source: "health", createdAt: timeMs });
  }
  return [...weighInsByDate.values()];
}
