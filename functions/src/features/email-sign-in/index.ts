export { createEmailSignInFunctions } from "./createEmailSignInFunctions";
export { createSmtpEmailSender } from "./createSmtpEmailSender";
export { deleteEmailSignInData } from "./emailCodeStore";
export { createEmailSignInAdapters, readEmailSignInSettings } from "./releaseAdapters";
export type { EmailSignInAdapters, EmailSignInServices } from "./services";
