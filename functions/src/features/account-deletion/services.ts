import type { AppleSignInAdapters } from "../apple-sign-in";
import type { EmailSignInServices } from "../email-sign-in";

export interface AccountDeletionServices extends EmailSignInServices, AppleSignInAdapters {}
