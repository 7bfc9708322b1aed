import type { AppleSignInAdapters } from "../../src/features/apple-sign-in";
import { createSmtpEmailSender, type EmailSignInAdapters } from "../../src/features/email-sign-in";
import type { SubscriptionAdapters } from "../../src/features/subscriptions";
import { DEV_SMTP_HOST, DEV_SMTP_PORT } from "../smtp/address";
import { createDevPurchaseVerifier } from "./createDevPurchaseVerifier";

export function createDevAccountAdapters(): EmailSignInAdapters & SubscriptionAdapters & AppleSignInAdapters {
  return {
    getHmacSecret: () => "dev-email-code-secret",
    // The emulator sets no X-Forwarded-For, so all of its callers count as one.
    getMaxEmailsPerCaller: () => 1_000,
    emailSender: createSmtpEmailSender(() => ({
      host: DEV_SMTP_HOST,
      port: DEV_SMTP_PORT,
      requireTLS: false,
      from: "Steadyplate <sign-in@example.com>",
    })),
    getPurchaseVerifier: () => createDevPurchaseVerifier({ getTimeMs: Date.now }),
    // A dev authorization code is the Apple user id itself.
    exchangeAppleCode: async authorizationCode => ({ appleUserId: authorizationCode, revokeToken: async () => {} }),
  };
}
