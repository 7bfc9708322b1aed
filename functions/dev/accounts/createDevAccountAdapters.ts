import type { AppleSignInAdapters } from "../../src/features/apple-sign-in";
import { createSmtpEmailSender, type EmailSignInAdapters } from "../../src/features/email-sign-in";
import type { SubscriptionAdapters } from "../../src/features/subscriptions";
import { DEV_SMTP_HOST, DEV_SMTP_PORT } from "../smtp/address";
import { createDevPurchaseVerifier } from "./createDevPurchaseVerifier";

export function createDevAccountAdapters(): EmailSignInAdapters & SubscriptionAdapters & AppleSignInAdapters {
  return {
    getEmailCodeSecret: () => "dev-email-code-secret",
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
