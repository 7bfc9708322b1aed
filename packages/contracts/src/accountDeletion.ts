import * as z from "zod";

import { defineContract } from "./callable";
import { documentIdSchema } from "./primitives";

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

/** Works signed out. `isDeleted` is true only after `deleteAccount` has completed, and false for an unknown `userId`. */
export const getAccountStatusContract = defineContract({
  name: "getAccountStatus",
  requestSchema: z.strictObject({ userId: documentIdSchema }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
});
