import { timestampSchema } from "@steadyplate/contracts/primitives";
import {
  type DocumentData,
  type DocumentReference,
  type Firestore,
  Timestamp,
  type Transaction,
} from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import * as z from "zod";

import type { CoreServices } from "./coreServices";
import { deleteQueryResults } from "./deleteQueryResults";

/** Allows `maxCount` calls in a fixed window that opens at the first call. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** The `details.reason` of the error that refuses a call. */
  reason: string;
}

/** An account, or a `key` with one window for each `subkey`. Both hold no personal data and are valid in a document id. */
type RateLimitSubject = { userId: string } | { key: string; subkey?: string };

export type RateLimitCounter = [RateLimit, RateLimitSubject];

type RateLimitServices = Pick<CoreServices, "firestore" | "clock">;

const windowSchema = z.object({ count: z.number(), expiresAt: timestampSchema });

function getRateLimitReference(firestore: Firestore, limit: RateLimit, subject: RateLimitSubject): DocumentReference {
  const subjectId = "userId" in subject ? subject.userId : subject.key + (subject.subkey ?? "");
  return firestore.collection("rateLimits").doc(`${limit.name}_${subjectId}`);
}

async function readWindow(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<z.infer<typeof windowSchema> | undefined> {
  return windowSchema.optional().parse((await transaction.get(reference)).data());
}

/**
 * Counts one call on all of `counters` or on none. The first exceeded limit throws `resource-exhausted` with the
 * details `{ reason, retryAfterSeconds }`.
 */
export async function consumeRateLimits(
  { firestore, clock }: RateLimitServices,
  counters: RateLimitCounter[],
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const updatedWindows = new Map<DocumentReference, DocumentData>();
    for (const [limit, subject] of counters) {
      const reference = getRateLimitReference(firestore, limit, subject);
      const storedWindow = await readWindow(transaction, reference);
      const currentTimeMs = clock.getTimeMs();
      const { count, expiresAt } =
        storedWindow !== undefined && storedWindow.expiresAt > currentTimeMs
          ? storedWindow
          : { count: 0, expiresAt: currentTimeMs + limit.windowMs };

      if (count >= limit.maxCount) {
        throw new HttpsError("resource-exhausted", `Rate limit ${limit.name} of ${limit.maxCount} calls is exceeded`, {
          reason: limit.reason,
          retryAfterSeconds: Math.ceil((expiresAt - currentTimeMs) / 1_000),
        });
      }
      updatedWindows.set(reference, { ...subject, count: count + 1, expiresAt: Timestamp.fromMillis(expiresAt) });
    }
    for (const [reference, window] of updatedWindows) transaction.set(reference, window);
  });
}

export function consumeRateLimit(
  services: RateLimitServices,
  limit: RateLimit,
  subject: RateLimitSubject,
): Promise<void> {
  return consumeRateLimits(services, [[limit, subject]]);
}

/** Reverts one counted call, for an outcome that must not count toward the limit. */
export async function releaseRateLimit(
  { firestore }: RateLimitServices,
  limit: RateLimit,
  subject: RateLimitSubject,
): Promise<void> {
  const reference = getRateLimitReference(firestore, limit, subject);
  await firestore.runTransaction(async transaction => {
    const storedWindow = await readWindow(transaction, reference);
    if (storedWindow !== undefined && storedWindow.count > 0) {
      transaction.update(reference, { count: storedWindow.count - 1 });
    }
  });
}

/** Deletes the windows of every limit for `subject`. */
export async function deleteRateLimits({ firestore }: RateLimitServices, subject: RateLimitSubject): Promise<void> {
  const [fieldName, value] = "userId" in subject ? ["userId", subject.userId] : ["key", subject.key];
  await deleteQueryResults(firestore.collection("rateLimits").where(fieldName, "==", value));
}
