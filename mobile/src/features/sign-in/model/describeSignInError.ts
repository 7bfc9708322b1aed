import { t } from "@/shared/i18n";
import { CloudFunctionError, ConnectionError } from "@/shared/services";
import { AccountMismatchError } from "@/shared/services/auth";

export function describeSignInError(error: Error): string {
  if (error instanceof ConnectionError) return t("signIn.errors.connection");
  if (error instanceof AccountMismatchError) return t("signIn.errors.appleAccountMismatch");
  const { reason, remainingAttemptCount, retryAfterSeconds } = error instanceof CloudFunctionError ? error.details : {};
  switch (reason) {
    case "wrongCode":
      return remainingAttemptCount
        ? t("signIn.errors.wrongCode", { count: Number(remainingAttemptCount) })
        : t("signIn.errors.tooManyAttempts");
    case "tooManyRequests":
      return t("signIn.errors.tooManyRequests", { count: Math.ceil(Number(retryAfterSeconds) / 60) });
    case "appleSignInRequired":
    case "codeExpired":
    case "dailyLimitReached":
    case "deliveryFailed":
    case "recipientRejected":
    case "tooManyAttempts":
      return t(`signIn.errors.${reason}`);
    default:
      return t("common.unexpectedError");
  }
}
