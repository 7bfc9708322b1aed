import * as z from "zod";

import { defineContract } from "./callable";

/** The `details.reason` of a refusal. After any failure the call can be repeated. */
export type AccountDeletionErrorReason =
  "recentSignInRequired" | "appleAuthorizationRequired" | "appleAccountMismatch" | "appleUnavailable";

export const deleteAccountContract = defineContract({
  name: "deleteAccount",
  requestSchema: z.strictObject({
    /** The single-use `code` of a new Sign in with Apple. Required when the account is linked to Apple. */
    appleAuthorizationCode: z.string().min(1).max(512).optional(),
  }),
  responseSchema: z.object({}),
});
