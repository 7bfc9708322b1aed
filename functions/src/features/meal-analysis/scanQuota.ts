import { tz } from "@date-fns/tz";
import { MAX_SCANS_PER_DAY, type ScanQuota, scanQuotaDocumentSchema } from "@steadyplate/contracts/mealAnalysis";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { type DocumentReference, type Firestore, Timestamp } from "firebase-admin/firestore";
import * as z from "zod";

import type { CoreServices } from "../../shared/coreServices";
import { getLocalDate } from "../../shared/getLocalDate";
import { createMealAnalysisError } from "./createMealAnalysisError";

const MAX_FAILED_SCANS_PER_DAY = 40;
/** The length of the day on which clocks go forward. */
const MIN_DAY_DURATION_MS = 23 * 3_600_000;

const storedQuotaSchema = scanQuotaDocumentSchema.extend({ failedCount: z.int().default(0) });
type StoredQuota = z.infer<typeof storedQuotaSchema>;

function getQuotaReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("scanQuotas").doc(userId);
}

function getNextMidnightMs(date: string, timeZone: string): number {
  return startOfDay(addDays(parseISO(date, { in: tz(timeZone) }), 1)).getTime();
}

/**
 * Returns the quota that applies at `timeMs`. The client chooses `timeZone`, so a quota day keeps the end that it
 * opened with, no date is used twice, and consecutive resets are at least `MIN_DAY_DURATION_MS` apart.
 */
export function getCurrentQuota(stored: StoredQuota | undefined, timeMs: number, timeZone: string): StoredQuota {
  if (stored !== undefined && timeMs < stored.resetsAt) return stored;

  const localDate = getLocalDate(timeMs, timeZone);
  const isDateUsed = stored !== undefined && localDate <= stored.date;
  const date = isDateUsed ? getLocalDate(getNextMidnightMs(stored.date, timeZone), timeZone) : localDate;
  const resetsAt = Math.max(getNextMidnightMs(date, timeZone), (stored?.resetsAt ?? 0) + MIN_DAY_DURATION_MS);
  return { date, count: 0, failedCount: 0, resetsAt };
}

/** Counts one scan and returns the resulting quota, or throws `resource-exhausted`. */
export function reserveScan({ firestore, clock }: CoreServices, userId: string, timeZone: string): Promise<ScanQuota> {
  const reference = getQuotaReference(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const stored = storedQuotaSchema.optional().parse((await transaction.get(reference)).data());
    const { failedCount, ...quota } = getCurrentQuota(stored, clock.getTimeMs(), timeZone);

    if (quota.count >= MAX_SCANS_PER_DAY) {
      const message = `The limit of ${MAX_SCANS_PER_DAY} scans for ${quota.date} is reached`;
      throw createMealAnalysisError(message, { reason: "scanLimitReached", quota });
    }
    if (failedCount >= MAX_FAILED_SCANS_PER_DAY) {
      const message = `The limit of ${MAX_FAILED_SCANS_PER_DAY} failed scans for ${quota.date} is reached`;
      throw createMealAnalysisError(message, { reason: "tooManyFailedScans", quota });
    }

    const reserved = { ...quota, count: quota.count + 1 };
    transaction.set(reference, { ...reserved, failedCount, resetsAt: Timestamp.fromMillis(quota.resetsAt) });
    return reserved;
  });
}

/** Recounts the scan that produced `reserved` as a failed attempt, and returns the resulting quota. */
export function releaseScan({ firestore }: CoreServices, userId: string, reserved: ScanQuota): Promise<ScanQuota> {
  const reference = getQuotaReference(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const stored = storedQuotaSchema.optional().parse((await transaction.get(reference)).data());
    // During the estimate the account may have been deleted, or the next day may have opened.
    if (stored === undefined) return reserved;
    const { failedCount, ...quota } = stored;
    if (quota.date !== reserved.date) return quota;

    transaction.update(reference, { count: quota.count - 1, failedCount: failedCount + 1 });
    return { ...quota, count: quota.count - 1 };
  });
}
