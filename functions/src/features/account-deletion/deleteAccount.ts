import type { Caller } from "../../shared/createCallable";
import { deleteRateLimits } from "../../shared/rateLimit";
import { deleteEmailSignInData } from "../email-sign-in";
import { deletePartnerData } from "../groups";
import { deleteSubscriptionData } from "../subscriptions";
import { createDeletionError } from "./createDeletionError";
import { prepareAppleRevocation } from "./prepareAppleRevocation";
import type { AccountDeletionServices } from "./services";

const MAX_SIGN_IN_AGE_SECONDS = 300;

async function deleteDocuments(services: AccountDeletionServices, userId: string): Promise<void> {
  const { firestore } = services;
  await deletePartnerData(services, userId);
  await firestore.recursiveDelete(firestore.collection("users").doc(userId));
  await deleteSubscriptionData(services, userId);
  await firestore.collection("scanQuotas").doc(userId).delete();
  await deleteRateLimits(services, { userId });
}

/** Every step is idempotent and the Auth user is deleted last, so a repeated call resumes a failed one. */
export async function deleteAccount(
  services: AccountDeletionServices,
  { userId, token }: Caller,
  appleAuthorizationCode: string | undefined,
): Promise<void> {
  const [user] = (await services.auth.getUsers([{ uid: userId }])).users;
  // The response of a completed deletion was lost. The caller cannot sign in again, so no recent sign-in is required.
  if (user === undefined) return deleteDocuments(services, userId);

  const isRecentSignIn = services.clock.getTimeMs() / 1_000 - token.auth_time <= MAX_SIGN_IN_AGE_SECONDS;
  if (!isRecentSignIn) {
    throw createDeletionError("recentSignInRequired", `auth_time is older than ${MAX_SIGN_IN_AGE_SECONDS} seconds`);
  }
  // Before any deletion, so that a refused code leaves the account intact.
  const revokeAppleToken = await prepareAppleRevocation(services, user, appleAuthorizationCode);

  await deleteDocuments(services, userId);
  if (user.email !== undefined) await deleteEmailSignInData(services, user.email);
  await revokeAppleToken?.();
  await services.auth.deleteUser(userId);
}
