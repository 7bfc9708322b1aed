import type { WeighIn } from "@/entities/weight";
import { type CalendarDate, toCalendarDate, toLocalInstant } from "@/shared/lib/calendarDate";
import { groupItems } from "@/shared/lib/groupItems";
import type { OwnWeightSample, StoredWeightSample } from "@/shared/services/healthStore";

/** The time of a weigh-in that was entered on a later day. */
const DEFAULT_SAMPLE_TIME = "07:00";
/** Two readings within this difference are one measurement, rounded to the pad's 0.1 kg. */
const SAME_MEASUREMENT_KG = 0.051;
/** Absorbs the floating-point error of the health store's unit conversion. */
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
  idsToDelete: string[];
}

function getSampleTimeMs({ date, createdAt }: WeighIn): number {
  return toCalendarDate(createdAt) === date ? createdAt : toLocalInstant(date, DEFAULT_SAMPLE_TIME).getTime();
}

function includesWeight(samples: readonly StoredWeightSample[], weightKg: number, toleranceKg: number): boolean {
  return samples.some(sample => Math.abs(sample.weightKg - weightKg) < toleranceKg);
}

/** Returns the changes after which the health store holds each of the weigh-ins once. */
export function planHealthWrites({ userId, currentTimeMs, weighInsByDate, storedSamples }: WritePlanInput): WritePlan {
  const samplesBySyncId = groupItems(storedSamples, sample => sample.syncId);
  const otherSamplesByDate = groupItems(samplesBySyncId.get(null) ?? [], sample => toCalendarDate(sample.timeMs));
  const plan: WritePlan = { samplesToWrite: [], idsToDelete: [] };

  function isStored({ date, source, weightKg }: WeighIn, ownSamples: StoredWeightSample[]): boolean {
    if (source === "health") return true;
    if (ownSamples.length > 0) return includesWeight(ownSamples, weightKg, SAME_VALUE_KG);
    return includesWeight(otherSamplesByDate.get(date) ?? [], weightKg, SAME_MEASUREMENT_KG);
  }

  for (const [date, weighIn] of weighInsByDate) {
    // With userId in the id, one account cannot replace or delete the samples of another on the same phone.
    const syncId = `${userId}_${date}`;
    const ownSamples = samplesBySyncId.get(syncId) ?? [];
    if (weighIn === null) {
      plan.idsToDelete.push(...ownSamples.map(sample => sample.id));
    } else if (!isStored(weighIn, ownSamples)) {
      // Health Connect rejects a time in the future.
      const timeMs = Math.min(getSampleTimeMs(weighIn), currentTimeMs);
      plan.samplesToWrite.push({ syncId, timeMs, weightKg: weighIn.weightKg });
    }
  }
  return plan;
}
