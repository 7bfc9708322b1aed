import * as z from "zod";

import { readSettings } from "../../shared/readSettings";
import { createSmtpEmailSender } from "./createSmtpEmailSender";
import type { EmailSignInAdapters } from "./services";

const settingsSchema = z.object({
  EMAIL_CODE_SECRET: z.string().min(32),
  EMAIL_CODES_PER_IP_PER_HOUR: z.coerce.number().int().positive().default(20),
  EMAIL_FROM: z.string().includes("@"),
  SMTP_HOST: z.string().min(1),
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535),
  SMTP_USER: z.string().min(1),
  SMTP_PASSWORD: z.string().min(1),
});

export function readEmailSignInSettings(): z.infer<typeof settingsSchema> {
  return readSettings(settingsSchema);
}

export function createEmailSignInAdapters(): EmailSignInAdapters {
  return {
    getHmacSecret: () => readEmailSignInSettings().EMAIL_CODE_SECRET,
    getMaxEmailsPerCaller: () => readEmailSignInSettings().EMAIL_CODES_PER_IP_PER_HOUR,
    emailSender: createSmtpEmailSender(() => {
      const settings = readEmailSignInSettings();
      return {
        host: settings.SMTP_HOST,
        port: settings.SMTP_PORT,
        requireTLS: true,
        auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
        from: settings.EMAIL_FROM,
      };
    }),
  };
}
