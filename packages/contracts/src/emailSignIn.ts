import * as z from "zod";

import { defineContract } from "./callable";
import { requestIdSchema } from "./primitives";

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;

/** One address, trimmed and in lower case. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/**
 * The `details.reason` of a refusal. `wrongCode` comes with `details.remainingAttemptCount`;
 * the first four come with `details.retryAfterSeconds`.
 */
export type EmailSignInErrorReason =
  | "resendTooSoon"
  | "tooManyRequests"
  | "dailyLimitReached"
  | "tooManyAttempts"
  | "recipientRejected"
  | "deliveryFailed"
  | "wrongCode"
  | "codeExpired"
  | "appleSignInRequired";

/** A code and its attempts belong to one `requestId`, so another caller can neither replace it nor use them up. */
const codeRequestSchema = z.strictObject({ email: emailSchema, requestId: requestIdSchema });
export type CodeRequest = Required<z.infer<typeof codeRequestSchema>>;

export const requestEmailCodeContract = defineContract({
  name: "requestEmailCode",
  requestSchema: codeRequestSchema,
  responseSchema: z.object({ resendDelaySeconds: z.number() }),
});

export const verifyEmailCodeContract = defineContract({
  name: "verifyEmailCode",
  requestSchema: codeRequestSchema.extend({ code: z.string().length(EMAIL_CODE_LENGTH).regex(/^\d+$/) }),
  responseSchema: z.object({
    customToken: z.string(),
    /** True until a phone has signed in, although a request whose reply was lost may have created the account. */
    isFirstSignIn: z.boolean().optional(),
  }),
});
