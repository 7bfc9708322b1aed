import { EMAIL_CODE_LIFETIME_MINUTES } from "@steadyplate/contracts/emailSignIn";

import type { EmailMessage } from "./services";

const INSTRUCTION = "Enter this code in Steadyplate to sign in:";
const EXPIRY_NOTICE = `It works once, for the next ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`;
const FOOTER = "If you didn’t ask for a code, you can ignore this email.";

export function createCodeEmail(recipient: string, code: string): EmailMessage {
  return {
    recipient,
    subject: `${code} is your Steadyplate code`,
    text: [INSTRUCTION, code, EXPIRY_NOTICE, FOOTER].join("\n\n"),
    html: `<div style="font: 16px/1.5 -apple-system, Roboto, sans-serif; max-width: 420px">
  <p>${INSTRUCTION}</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">${code}</p>
  <p>${EXPIRY_NOTICE}</p>
  <p>${FOOTER}</p>
</div>`,
  };
}
