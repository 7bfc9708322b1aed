import type { EmailSignInErrorReason } from "@steadyplate/contracts/emailSignIn";
import { millisecondsInDay } from "date-fns/constants";

import type { RateLimit } from "../../shared/rateLimit";

export const RESEND_LIMIT: RateLimit = {
  name: "emailCodeResend",
  maxCount: 1,
  windowMs: 30_000,
  reason: "resendTooSoon" satisfies EmailSignInErrorReason,
};

export const DAILY_LIMIT: RateLimit = {
  name: "emailCodesPerDay",
  maxCount: 10,
  windowMs: millisecondsInDay,
  reason: "dailyLimitReached" satisfies EmailSignInErrorReason,
};
