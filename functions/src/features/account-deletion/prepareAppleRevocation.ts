import { isAxiosError } from "axios";
import type { UserRecord } from "firebase-admin/auth";
import { HttpsError } from "firebase-functions/https";

import type { Logger } from "../../shared/coreServices";
import { describeError } from "../../shared/createCallable";
import { findAppleUserId } from "../apple-sign-in";
import { createDeletionError } from "./createDeletionError";
import type { AccountDeletionServices } from "./services";

function throwAppleUnavailable(logger: Logger, error: unknown): never {
  if (error instanceof HttpsError) throw error;
  logger.logError("Apple request failed", {
    status: isAxiosError(error) ? error.status : null,
    ...describeError(error),
  });
  throw createDeletionError("appleUnavailable", "Request to Apple failed");
}

/**
 * Exchanges `authorizationCode` and returns the function that revokes the resulting token,
 * or null when `user` is not linked to Apple.
 */
export async function prepareAppleRevocation(
  { exchangeAppleCode, logger }: AccountDeletionServices,
  user: UserRecord,
  authorizationCode: string | undefined,
): Promise<(() => Promise<void>) | null> {
  const appleUserId = findAppleUserId(user);
  if (appleUserId === undefined) return null;
  if (authorizationCode === undefined) {
    throw createDeletionError("appleAuthorizationRequired", "appleAuthorizationCode is missing");
  }

  const grant = await exchangeAppleCode(authorizationCode).catch(error => throwAppleUnavailable(logger, error));
  if (grant === null) {
    throw createDeletionError("appleAuthorizationRequired", "appleAuthorizationCode is expired or already used");
  }
  if (grant.appleUserId !== appleUserId) {
    throw createDeletionError("appleAccountMismatch", "appleAuthorizationCode belongs to another Apple Account");
  }
  return () => grant.revokeToken().catch(error => throwAppleUnavailable(logger, error));
}
