import type { EmailSignInErrorReason } from "@steadyplate/contracts/emailSignIn";
import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

interface EmailSignInErrorDetails {
  reason: EmailSignInErrorReason;
  remainingAttemptCount?: number;
  retryAfterSeconds?: number;
}

export function createEmailSignInError(
  code: FunctionsErrorCode,
  message: string,
  details: EmailSignInErrorDetails,
): HttpsError {
  return new HttpsError(code, message, details);
}
