import { canStartCheckIn, type CheckInHistory } from "@/entities/subscription";
import type { WeighIn } from "@/entities/weight";
import { type CalendarDate, getIsoWeekStart, toCalendarDate } from "@/shared/lib/calendarDate";
import { convertToKg, isValidWeightKg } from "@/shared/lib/units";
import type { StoredWeightSample } from "@/shared/services/healthStore";

const MORNING_START_HOUR = 4;
const MORNING_END_HOUR = 12;

interface FillHistory extends CheckInHistory {
  wasDeleted: (date: CalendarDate) => boolean;
}

function isMorningSample({ timeMs }: StoredWeightSample): boolean {
  const hour = new Date(timeMs).getHours();
  return hour >= MORNING_START_HOUR && hour < MORNING_END_HOUR;
}

/** Returns the morning samples, followed by the other samples of the days whose morning has ended. */
function rankSamples(samples: readonly StoredWeightSample[], currentTimeMs: number): StoredWeightSample[] {
  const fallbackSamples = samples.filter(
    sample => !isMorningSample(sample) && new Date(sample.timeMs).setHours(MORNING_END_HOUR, 0, 0, 0) <= currentTimeMs,
  );
  return [...samples.filter(isMorningSample), ...fallbackSamples];
}

/** Returns a weigh-in for each missed day, from a sample of another app. `samples` is oldest first. */
export function planHealthFill(
  samples: readonly StoredWeightSample[],
  history: FillHistory,
  currentTimeMs: number,
): WeighIn[] {
  const weekStartDate = getIsoWeekStart(toCalendarDate(currentTimeMs));
  const weighInsByDate = new Map<CalendarDate, WeighIn>();

  // A deleted date counts as used: otherwise the next sample would take the free week that the deletion emptied.
  function isDateUsed(date: CalendarDate): boolean {
    return weighInsByDate.has(date) || history.hasWeighIn(date) || history.wasDeleted(date);
  }

  for (const { syncId, timeMs, weightKg } of rankSamples(samples, currentTimeMs)) {
    if (syncId !== null || !isValidWeightKg(weightKg)) continue;
    const date = toCalendarDate(timeMs);
    // A fill must not use a free user's check-in of the current week.
    if (!history.isSubscriber && date >= weekStartDate) continue;
    if (isDateUsed(date) || !canStartCheckIn({ ...history, hasWeighIn: isDateUsed }, date)) continue;
    weighInsByDate.set(date, { date, weightKg: convertToKg(weightKg, "kg"), source: "health", createdAt: timeMs });
  }
  return [...weighInsByDate.values()];
}
