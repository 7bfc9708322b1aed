export { createAppleSignInFunctions } from "./createAppleSignInFunctions";
export { createAppleSignInAdapters, readAppleSignInSettings } from "./releaseAdapters";
export type { AppleSignInAdapters } from "./services";
export { findAppleUserId } from "./findAppleUserId";
