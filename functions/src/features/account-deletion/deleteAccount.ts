import type { Caller } from "../../shared/createCallable";
import { deleteEmailSignInData } from "../email-sign-in";
import { createDeletionError } from "./createDeletionError";
import { deleteUserDocuments } from "./deleteUserDocuments";
import { prepareAppleRevocation } from "./prepareAppleRevocation";
import type { AccountDeletionServices } from "./services";

const MAX_SIGN_IN_AGE_SECONDS = 300;

/** Every step is idempotent and the Auth user is deleted last, so a repeated call resumes a failed one. */
export async function deleteAccount(
  services: AccountDeletionServices,
  { userId, token }: Caller,
  appleAuthorizationCode: string | undefined,
): Promise<void> {
  const [user] = (await services.auth.getUsers([{ uid: userId }])).users;
  // The response of a completed deletion was lost. The caller cannot sign in again, so no recent sign-in is required.
  if (user === undefined) return deleteUserDocuments(services, userId);

  const isRecentSignIn = services.clock.getTimeMs() / 1_000 - token.auth_time <= MAX_SIGN_IN_AGE_SECONDS;
  if (!isRecentSignIn) {
    throw createDeletionError("recentSignInRequired", `auth_time is older than ${MAX_SIGN_IN_AGE_SECONDS} seconds`);
  }
  // Before any deletion, so that a refused code leaves the account intact.
  const revokeAppleToken = await prepareAppleRevocation(services, user, appleAuthorizationCode);

  await deleteUserDocuments(services, userId);
  if (user.email !== undefined) await deleteEmailSignInData(services, user.email);
  await revokeAppleToken?.();
  await services.auth.deleteUser(userId);
}
