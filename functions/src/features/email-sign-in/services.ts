import type { HmacServices } from "../../shared/calculateHmac";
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

export interface EmailSignInAdapters extends HmacServices {
  emailSender: EmailSender;
  /** Returns how many emails one IP address can request in an hour. */
  getMaxEmailsPerCaller(): number;
}

export interface EmailSignInServices extends CoreServices, EmailSignInAdapters {}
