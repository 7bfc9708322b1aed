import type { AccountDeletionErrorReason } from "@steadyplate/contracts/accountDeletion";
import { HttpsError } from "firebase-functions/https";

export function createDeletionError(reason: AccountDeletionErrorReason, message: string): HttpsError {
  return new HttpsError(reason === "appleUnavailable" ? "unavailable" : "failed-precondition", message, { reason });
}
