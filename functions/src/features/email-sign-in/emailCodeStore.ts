import { timingSafeEqual } from "node:crypto";

import { type CodeRequest, EMAIL_CODE_LIFETIME_MINUTES } from "@steadyplate/contracts/emailSignIn";
import { timestampSchema } from "@steadyplate/contracts/primitives";
import { millisecondsInMinute } from "date-fns/constants";
import { type DocumentReference, type DocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import * as z from "zod";

import { calculateHmac } from "../../shared/calculateHmac";
import { deleteQueryResults } from "../../shared/deleteQueryResults";
import { deleteRateLimits } from "../../shared/rateLimit";
import { createEmailSignInError } from "./createEmailSignInError";
import { hashMailbox } from "./rateLimits";
import type { EmailSignInServices } from "./services";

const MAX_FAILED_ATTEMPT_COUNT = 5;

const storedCodeSchema = z.object({ codeHash: z.string(), failedAttemptCount: z.number(), expiresAt: timestampSchema });
type StoredCode = z.infer<typeof storedCodeSchema>;

function getCodeReference(services: EmailSignInServices, { email, requestId }: CodeRequest): DocumentReference {
  return services.firestore.collection("emailCodes").doc(calculateHmac(services, [email, requestId]));
}

/** Returns the unexpired code in `snapshot`, or null. Throws `tooManyAttempts` when it has no attempt left. */
function parseUsableCode(snapshot: DocumentSnapshot, currentTimeMs: number): StoredCode | null {
  const storedCode = storedCodeSchema.optional().parse(snapshot.data());
  if (storedCode === undefined || storedCode.expiresAt <= currentTimeMs) return null;
  if (storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) {
    throw createEmailSignInError("resource-exhausted", `requestId has ${MAX_FAILED_ATTEMPT_COUNT} failed attempts`, {
      reason: "tooManyAttempts",
      retryAfterSeconds: Math.ceil((storedCode.expiresAt - currentTimeMs) / 1_000),
    });
  }
  return storedCode;
}

export async function assertAttemptsRemain(services: EmailSignInServices, request: CodeRequest): Promise<void> {
  parseUsableCode(await getCodeReference(services, request).get(), services.clock.getTimeMs());
}

/** Replaces the code of `request`, and keeps the failed attempt count of an unexpired code. */
export async function storeCode(services: EmailSignInServices, request: CodeRequest, code: string): Promise<void> {
  const reference = getCodeReference(services, request);
  await services.firestore.runTransaction(async transaction => {
    const currentTimeMs = services.clock.getTimeMs();
    const previousCode = parseUsableCode(await transaction.get(reference), currentTimeMs);
    transaction.set(reference, {
      mailboxHash: hashMailbox(services, request.email),
      codeHash: calculateHmac(services, [request.email, code]),
      failedAttemptCount: previousCode?.failedAttemptCount ?? 0,
      expiresAt: Timestamp.fromMillis(currentTimeMs + EMAIL_CODE_LIFETIME_MINUTES * millisecondsInMinute),
    });
  });
}

/** Deletes the stored code when it equals `code`. Otherwise counts a failed attempt and throws. */
export async function consumeCode(services: EmailSignInServices, request: CodeRequest, code: string): Promise<void> {
  const reference = getCodeReference(services, request);
  const codeHash = calculateHmac(services, [request.email, code]);

  const failedAttemptCount = await services.firestore.runTransaction(async transaction => {
    const storedCode = parseUsableCode(await transaction.get(reference), services.clock.getTimeMs());
    if (storedCode === null) {
      throw createEmailSignInError("failed-precondition", "requestId has no unexpired code", { reason: "codeExpired" });
    }
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      transaction.delete(reference);
      return null;
    }
    transaction.update(reference, { failedAttemptCount: storedCode.failedAttemptCount + 1 });
    return storedCode.failedAttemptCount + 1;
  });

  // An error thrown inside the transaction would roll the count back.
  if (failedAttemptCount !== null) {
    throw createEmailSignInError("permission-denied", "code does not match", {
      reason: "wrongCode",
      remainingAttemptCount: MAX_FAILED_ATTEMPT_COUNT - failedAttemptCount,
    });
  }
}

export async function deleteEmailSignInData(services: EmailSignInServices, email: string): Promise<void> {
  const mailboxHash = hashMailbox(services, email);
  await deleteQueryResults(services.firestore.collection("emailCodes").where("mailboxHash", "==", mailboxHash));
  await deleteRateLimits(services, { key: mailboxHash });
}
