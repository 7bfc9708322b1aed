import { createSmtpEmailSender, type EmailSignInAdapters } from "../../src/features/email-sign-in";
import { DEV_SMTP_HOST, DEV_SMTP_PORT } from "../smtp/address";

export function createDevAccountAdapters(): EmailSignInAdapters {
  return {
    getEmailCodeSecret: () => "dev-email-code-secret",
    emailSender: createSmtpEmailSender(() => ({
      host: DEV_SMTP_HOST,
      port: DEV_SMTP_PORT,
      requireTLS: false,
      from: "Steadyplate <sign-in@example.com>",
    })),
  };
}
