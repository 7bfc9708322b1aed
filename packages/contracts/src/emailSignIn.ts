import * as z from "zod";

import { defineContract } from "./callable";

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** One address, trimmed and in lower case. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/**
 * The `details.reason` of a refusal. `wrongCode` comes with `details.remainingAttemptCount`;
 * `resendTooSoon`, `dailyLimitReached` and `tooManyAttempts` come with `details.retryAfterSeconds`.
 */
export type EmailSignInErrorReason =
  "resendTooSoon" | "dailyLimitReached" | "deliveryFailed" | "wrongCode" | "codeExpired" | "tooManyAttempts";

export const requestEmailCodeContract = defineContract({
  name: "requestEmailCode",
  requestSchema: z.strictObject({ email: emailSchema }),
  responseSchema: z.object({ resendDelaySeconds: z.number() }),
});

export const verifyEmailCodeContract = defineContract({
  name: "verifyEmailCode",
  requestSchema: z.strictObject({ email: emailSchema, code: z.string().length(EMAIL_CODE_LENGTH).regex(/^\d+$/) }),
  responseSchema: z.object({ customToken: z.string() }),
});
