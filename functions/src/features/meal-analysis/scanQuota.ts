import { tz } from "@date-fns/tz";
import {
  MAX_REFUNDS_PER_DAY,
  MAX_SCANS_PER_DAY,
  type ScanQuota,
  scanQuotaDocumentSchema,
} from "@steadyplate/contracts/mealAnalysis";
import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import { type DocumentReference, type Firestore, Timestamp, type Transaction } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import * as z from "zod";

import type { CoreServices } from "../../shared/coreServices";
import { getLocalDate } from "../../shared/getLocalDate";
import { createMealAnalysisError } from "./createMealAnalysisError";

const MAX_FAILED_SCANS_PER_DAY = 40;
/** The duration of the day on which daylight saving time starts. */
const MIN_DAY_DURATION_MS = 23 * 3_600_000;

const storedQuotaSchema = scanQuotaDocumentSchema.extend({
  failedCount: z.int().default(0),
  countedScanIds: z.array(z.string()).default([]),
  refundedScanIds: z.array(z.string()).default([]),
});
type StoredQuota = z.infer<typeof storedQuotaSchema>;

interface QuotaRequest {
  timeZone: string;
  lostScanIds: string[];
}

interface Reservation {
  scanId: string;
  quota: ScanQuota;
}

function getQuotaReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("scanQuotas").doc(userId);
}

async function readQuota(transaction: Transaction, reference: DocumentReference): Promise<StoredQuota | undefined> {
  return storedQuotaSchema.optional().parse((await transaction.get(reference)).data());
}

function writeQuota(transaction: Transaction, reference: DocumentReference, quota: StoredQuota): void {
  transaction.set(reference, { ...quota, resetsAt: Timestamp.fromMillis(quota.resetsAt) });
}

function omitInternalFields({ date, count, resetsAt }: StoredQuota): ScanQuota {
  return { date, count, resetsAt };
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
  return { date, count: 0, failedCount: 0, countedScanIds: [], refundedScanIds: [], resetsAt };
}

function refundScans(quota: StoredQuota, lostScanIds: string[]): StoredQuota {
  const scanIds = quota.countedScanIds
    .filter(scanId => lostScanIds.includes(scanId))
    .slice(0, MAX_REFUNDS_PER_DAY - quota.refundedScanIds.length);
  return {
    ...quota,
    count: quota.count - scanIds.length,
    countedScanIds: quota.countedScanIds.filter(scanId => !scanIds.includes(scanId)),
    refundedScanIds: [...quota.refundedScanIds, ...scanIds],
  };
}

function assertScanAllowed(stored: StoredQuota, scanId: string): void {
  const quota = omitInternalFields(stored);
  if (stored.count >= MAX_SCANS_PER_DAY) {
    const message = `The limit of ${MAX_SCANS_PER_DAY} scans for ${quota.date} is reached`;
    throw createMealAnalysisError(message, { reason: "scanLimitReached", quota });
  }
  if (stored.failedCount >= MAX_FAILED_SCANS_PER_DAY) {
    const message = `The limit of ${MAX_FAILED_SCANS_PER_DAY} failed scans for ${quota.date} is reached`;
    throw createMealAnalysisError(message, { reason: "tooManyFailedScans", quota });
  }
  if ([...stored.countedScanIds, ...stored.refundedScanIds].includes(scanId)) {
    throw new HttpsError("already-exists", `scanId was already used on ${quota.date}`, { reason: "invalidRequest" });
  }
}

/** Refunds the lost scans and returns the resulting quota. It opens no quota day and creates no document. */
export function refreshQuota(
  { firestore, clock }: CoreServices,
  userId: string,
  { timeZone, lostScanIds }: QuotaRequest,
): Promise<ScanQuota> {
  const reference = getQuotaReference(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const current = getCurrentQuota(await readQuota(transaction, reference), clock.getTimeMs(), timeZone);
    const refunded = refundScans(current, lostScanIds);
    if (refunded.count < current.count) writeQuota(transaction, reference, refunded);
    return omitInternalFields(refunded);
  });
}

/** Refunds the lost scans and then counts one, or throws `resource-exhausted`. */
export function reserveScan(
  { firestore, clock }: CoreServices,
  userId: string,
  { timeZone, lostScanIds, scanId }: QuotaRequest & { scanId: string },
): Promise<Reservation> {
  const reference = getQuotaReference(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const current = getCurrentQuota(await readQuota(transaction, reference), clock.getTimeMs(), timeZone);
    const refunded = refundScans(current, lostScanIds);
    assertScanAllowed(refunded, scanId);

    const reserved = { ...refunded, count: refunded.count + 1, countedScanIds: [...refunded.countedScanIds, scanId] };
    writeQuota(transaction, reference, reserved);
    return { scanId, quota: omitInternalFields(reserved) };
  });
}

/** Recounts a reserved scan as a failed attempt, and returns the resulting quota. */
export function releaseScan(
  { firestore }: CoreServices,
  userId: string,
  { scanId, quota }: Reservation,
): Promise<ScanQuota> {
  const reference = getQuotaReference(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const stored = await readQuota(transaction, reference);
    // During the estimate the account may have been deleted, the next day opened, or the scan refunded.
    if (stored === undefined) return quota;
    if (stored.date !== quota.date) return omitInternalFields(stored);

    const released = {
      ...stored,
      count: stored.refundedScanIds.includes(scanId) ? stored.count : stored.count - 1,
      failedCount: stored.failedCount + 1,
      countedScanIds: stored.countedScanIds.filter(id => id !== scanId),
      refundedScanIds: stored.refundedScanIds.filter(id => id !== scanId),
    };
    writeQuota(transaction, reference, released);
    return omitInternalFields(released);
  });
}
