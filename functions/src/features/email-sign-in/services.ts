import type { CoreServices } from "../../shared/coreServices";

export interface EmailMessage {
  recipient: string;
  subject: string;
  text: string;
  html: string;
}

export interface EmailSender {
  sendEmail(message: EmailMessage): Promise<void>;
}

export interface EmailSignInAdapters {
  emailSender: EmailSender;
  /** Returns the HMAC key of stored codes and addresses. */
  getEmailCodeSecret(): string;
}

export interface EmailSignInServices extends CoreServices, EmailSignInAdapters {}
