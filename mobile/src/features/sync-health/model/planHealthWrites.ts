import type { WeighIn } from "@/entities/weight";
import { type CalendarDate, toCalendarDate, toLocalInstant } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";
import type { OwnWeightSample, SampleDeletion, StoredWeightSample } from "@/shared/services/healthStore";

/** The time of a weigh-in that was entered on a later day. */
const DEFAULT_SAMPLE_TIME = "07:00";
/** Two readings within this difference are one measurement, rounded to the pad's 0.1 kg. */
const SAME_MEASUREMENT_KG = 0.051;
/** The tolerance for floating-point error in the health store's unit conversion. */
const SAME_VALUE_KG = 0.0005;

interface WritePlanInput {
  userId: string;
  currentTimeMs: number;
  /** A null value is a deleted weigh-in. */
  weighInsByDate: ReadonlyMap<CalendarDate, WeighIn | null>;
  storedSamples: readonly StoredWeightSample[];
}

interface WritePlan {
  samplesToWrite: OwnWeightSample[];
  /** These precede the writes. */
  deletions: SampleDeletion[];
}

function getSampleTimeMs({ date, createdAt }: WeighIn): number {
  return toCalendarDate(createdAt) === date ? createdAt : toLocalInstant(date, DEFAULT_SAMPLE_TIME).getTime();
}

function includesWeight(samples: readonly StoredWeightSample[], weightKg: number, toleranceKg: number): boolean {
  return samples.some(sample => Math.abs(sample.weightKg - weightKg) < toleranceKg);
}

/** With `userId` in the id, one account cannot replace or delete the samples of another on the same phone. */
function formatSyncId(userId: string, date: CalendarDate): string {
  return `${userId}_${date}`;
}

/** Returns the dates on which the account has two samples, or one that another app or account also holds. */
export function listDuplicatedDates(userId: string, samples: readonly StoredWeightSample[]): CalendarDate[] {
  function hasDuplicate([date, daySamples]: [CalendarDate, StoredWeightSample[]]): boolean {
    const syncId = formatSyncId(userId, date);
    const ownSamples = daySamples.filter(sample => sample.syncId === syncId);
    const otherSamples = daySamples.filter(sample => sample.syncId !== syncId);
    return (
      ownSamples.length > 1 ||
      ownSamples.some(({ weightKg }) => includesWeight(otherSamples, weightKg, SAME_MEASUREMENT_KG))
    );
  }

  return [...groupItems(samples, sample => toCalendarDate(sample.timeMs))].filter(hasDuplicate).map(([date]) => date);
}

/** Returns the changes after which the health store holds each of the weigh-ins once. */
export function planHealthWrites({ userId, currentTimeMs, weighInsByDate, storedSamples }: WritePlanInput): WritePlan {
  const samplesBySyncId = groupItems(storedSamples, sample => sample.syncId);
  const samplesByDate = groupItems(storedSamples, sample => toCalendarDate(sample.timeMs));
  const plan: WritePlan = { samplesToWrite: [], deletions: [] };

  for (const [date, weighIn] of weighInsByDate) {
    const syncId = formatSyncId(userId, date);
    const ownSamples = samplesBySyncId.get(syncId) ?? [];
    const deletion = { syncId, ids: ownSamples.map(sample => sample.id) };
    if (weighIn === null || weighIn.source === "health") {
      plan.deletions.push(deletion);
      continue;
    }

    const { weightKg } = weighIn;
    const otherSamples = samplesByDate.get(date)?.filter(sample => sample.syncId !== syncId) ?? [];
    const needsSample = !includesWeight(otherSamples, weightKg, SAME_MEASUREMENT_KG);
    if (needsSample && ownSamples.length === 1 && includesWeight(ownSamples, weightKg, SAME_VALUE_KG)) continue;
    // A write does not replace the HealthKit samples of app version 1.0.
    if (ownSamples.length > 0) plan.deletions.push(deletion);
    // Health Connect rejects a time in the future.
    const timeMs = Math.min(getSampleTimeMs(weighIn), currentTimeMs);
    if (needsSample) plan.samplesToWrite.push({ syncId, timeMs, weightKg });
  }
  return plan;
}
