export { createAppleSignInFunctions } from "./createAppleSignInFunctions";
export { createAppleSignInAdapters, readAppleSignInSettings } from "./releaseAdapters";
export type { AppleGrant, AppleSignInAdapters } from "./services";
