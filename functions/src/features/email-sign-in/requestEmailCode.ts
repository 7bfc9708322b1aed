import { randomInt } from "node:crypto";

import { type CodeRequest, EMAIL_CODE_LENGTH } from "@steadyplate/contracts/emailSignIn";
import * as z from "zod";

import { describeError } from "../../shared/createCallable";
import { consumeRateLimits, releaseRateLimit } from "../../shared/rateLimit";
import { createCodeEmail } from "./createCodeEmail";
import { createEmailSignInError } from "./createEmailSignInError";
import { assertAttemptsRemain, storeCode } from "./emailCodeStore";
import { getEmailCounters, RESEND_DELAY_MS } from "./rateLimits";
import type { EmailSignInServices } from "./services";

/** The fields of a nodemailer error that cannot hold the address, such as `RCPT TO` and 550. */
const smtpErrorSchema = z.object({ command: z.string().optional(), responseCode: z.number().optional() }).catch({});
/** The replies of RFC 5321 for a malformed or unknown mailbox. Every other failure is the mail service's. */
const recipientErrorSchema = z.object({ command: z.literal("RCPT TO"), responseCode: z.literal([501, 550, 551, 553]) });

function generateCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
}

/** Never reads Firebase Auth, so the response cannot reveal whether `request.email` has an account. */
export async function requestEmailCode(
  services: EmailSignInServices,
  request: CodeRequest,
  callerNetwork: string,
): Promise<{ resendDelaySeconds: number }> {
  const { delayCounters, dailyCounters, callerCounter } = getEmailCounters(services, request, callerNetwork);
  const mailboxCounters = [...delayCounters, ...dailyCounters];
  await assertAttemptsRemain(services, request);
  await consumeRateLimits(services, [...mailboxCounters, callerCounter]);

  const code = generateCode();
  try {
    await services.emailSender.sendEmail(createCodeEmail(request.email, code));
  } catch (error) {
    services.logger.logError("sendEmail failed", { ...describeError(error), smtp: smtpErrorSchema.parse(error) });
    await Promise.all(mailboxCounters.map(counter => releaseRateLimit(services, ...counter)));
    if (recipientErrorSchema.safeParse(error).success) {
      throw createEmailSignInError("invalid-argument", "SMTP server rejected email", { reason: "recipientRejected" });
    }
    await releaseRateLimit(services, ...callerCounter);
    throw createEmailSignInError("unavailable", "SMTP delivery failed", { reason: "deliveryFailed" });
  }

  // Stored after delivery, so that a failed resend leaves the previous code valid.
  await storeCode(services, request, code);
  return { resendDelaySeconds: RESEND_DELAY_MS / 1_000 };
}
