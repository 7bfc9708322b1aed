import { randomInt } from "node:crypto";

import { EMAIL_CODE_LENGTH } from "@steadyplate/contracts/emailSignIn";
import * as z from "zod";

import { describeError } from "../../shared/createCallable";
import { consumeRateLimit, releaseRateLimit } from "../../shared/rateLimit";
import { createCodeEmail } from "./createCodeEmail";
import { createEmailSignInError } from "./createEmailSignInError";
import { assertAttemptsRemain, hashEmail, storeCode } from "./emailCodeStore";
import { DAILY_LIMIT, RESEND_LIMIT } from "./rateLimits";
import type { EmailSignInServices } from "./services";

/** The fields of a nodemailer error that cannot hold the address, such as `EAUTH` and 535. */
const smtpErrorSchema = z.object({ code: z.string().optional(), responseCode: z.number().optional() }).catch({});

function generateCode(): string {
  return String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, "0");
}

/** Never reads Firebase Auth, so the response cannot reveal whether `email` has an account. */
export async function requestEmailCode(
  services: EmailSignInServices,
  email: string,
): Promise<{ resendDelaySeconds: number }> {
  const subject = { key: hashEmail(services, email) };
  await assertAttemptsRemain(services, email);
  await consumeRateLimit(services, RESEND_LIMIT, subject);
  await consumeRateLimit(services, DAILY_LIMIT, subject).catch(async error => {
    // `resendTooSoon` tells the phone that a code was sent, so a refused request must not start the delay.
    await releaseRateLimit(services, RESEND_LIMIT, subject);
    throw error;
  });

  const code = generateCode();
  try {
    await services.emailSender.sendEmail(createCodeEmail(email, code));
  } catch (error) {
    services.logger.logError("sendEmail failed", { ...describeError(error), smtp: smtpErrorSchema.parse(error) });
    await Promise.all([RESEND_LIMIT, DAILY_LIMIT].map(limit => releaseRateLimit(services, limit, subject)));
    throw createEmailSignInError("unavailable", "SMTP delivery failed", { reason: "deliveryFailed" });
  }

  // Stored after delivery, so that a failed resend leaves the previous code valid.
  await storeCode(services, email, code);
  return { resendDelaySeconds: RESEND_LIMIT.windowMs / 1_000 };
}
