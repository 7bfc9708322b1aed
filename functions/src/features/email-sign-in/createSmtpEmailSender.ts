import { createTransport } from "nodemailer";

import type { EmailSender } from "./services";

const SMTP_TIMEOUT_MS = 10_000;

interface SmtpOptions {
  host: string;
  /** Port 465 uses implicit TLS; the others use STARTTLS. */
  port: number;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
  from: string;
}

export function createSmtpEmailSender(getOptions: () => SmtpOptions): EmailSender {
  return {
    async sendEmail({ recipient, subject, text, html }) {
      const { from, ...connectionOptions } = getOptions();
      const transport = createTransport({
        ...connectionOptions,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      // nodemailer parses a string as an address list, and an object as one address.
      await transport.sendMail({ from, to: { name: "", address: recipient }, subject, text, html });
    },
  };
}
