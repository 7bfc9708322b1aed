import type { CodeRequest, EmailSignInErrorReason } from "@steadyplate/contracts/emailSignIn";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

import { calculateHmac } from "../../shared/calculateHmac";
import type { RateLimit, RateLimitCounter } from "../../shared/rateLimit";
import type { EmailSignInServices } from "./services";

export const RESEND_DELAY_MS = 30_000;

interface EmailLimit extends RateLimit {
  reason: EmailSignInErrorReason;
}

/** Its `reason` indicates that this `requestId` already has a code. */
const RESEND_LIMIT: EmailLimit = {
  name: "emailResend",
  maxCount: 1,
  windowMs: RESEND_DELAY_MS,
  reason: "resendTooSoon",
};
const COOLDOWN_LIMIT: EmailLimit = { ...RESEND_LIMIT, name: "emailCooldown", reason: "tooManyRequests" };

/** With five attempts for each code, this also bounds the guesses on an address. */
const MAILBOX_LIMIT: EmailLimit = {
  name: "emailsPerMailbox",
  maxCount: 30,
  windowMs: millisecondsInDay,
  reason: "dailyLimitReached",
};
/** One caller's share. Two of its windows can overlap one of `MAILBOX_LIMIT`, so it must stay under half of that. */
const MAILBOX_CALLER_LIMIT: EmailLimit = { ...MAILBOX_LIMIT, name: "emailsPerMailboxAndCaller", maxCount: 10 };

/** Gives one result for the addresses that providers deliver to one mailbox, such as `name+1@` and `n.ame@`. */
export function hashMailbox(services: EmailSignInServices, email: string): string {
  const [localPart = "", domain = ""] = email.split("@");
  return calculateHmac(services, [
    localPart.replace(/\+.*|\./g, ""),
    domain === "googlemail.com" ? "gmail.com" : domain,
  ]);
}

/** Returns the counters of one email, in the order of checking. */
export function getEmailCounters(
  services: EmailSignInServices,
  { email, requestId }: CodeRequest,
  callerNetwork: string,
): { delayCounters: RateLimitCounter[]; dailyCounters: RateLimitCounter[]; callerCounter: RateLimitCounter } {
  const key = hashMailbox(services, email);
  const callerHash = calculateHmac(services, [callerNetwork]);
  const callerLimit: EmailLimit = {
    name: "emailsPerCaller",
    maxCount: services.getMaxEmailsPerCaller(),
    windowMs: millisecondsInHour,
    reason: "tooManyRequests",
  };
  return {
    delayCounters: [
      [RESEND_LIMIT, { key, subkey: calculateHmac(services, [email, requestId]) }],
      [COOLDOWN_LIMIT, { key, subkey: callerHash }],
    ],
    dailyCounters: [
      [MAILBOX_CALLER_LIMIT, { key, subkey: callerHash }],
      [MAILBOX_LIMIT, { key }],
    ],
    callerCounter: [callerLimit, { key: callerHash }],
  };
}
