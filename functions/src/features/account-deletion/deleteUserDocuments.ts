import type { CoreServices } from "../../shared/coreServices";
import { deleteRateLimits } from "../../shared/rateLimit";
import { deletePartnerData } from "../groups";
import { deleteSubscriptionData } from "../subscriptions";

/** The limit of `auth.getUsers`. */
const USER_BATCH_SIZE = 100;

export async function deleteUserDocuments(services: CoreServices, userId: string): Promise<void> {
  const { firestore } = services;
  await deletePartnerData(services, userId);
  await firestore.recursiveDelete(firestore.collection("users").doc(userId));
  await deleteSubscriptionData(services, userId);
  await firestore.collection("scanQuotas").doc(userId).delete();
  await deleteRateLimits(services, { userId });
}

/** A second phone's ID token stays valid for up to an hour after deletion, so its private sync can write again. */
export async function deleteOrphanedRecords(services: CoreServices): Promise<void> {
  const userIds = (await services.firestore.collection("users").listDocuments()).map(({ id }) => id);
  for (let startIndex = 0; startIndex < userIds.length; startIndex += USER_BATCH_SIZE) {
    const identifiers = userIds.slice(startIndex, startIndex + USER_BATCH_SIZE).map(uid => ({ uid }));
    for (const identifier of (await services.auth.getUsers(identifiers)).notFound) {
      if ("uid" in identifier) await deleteUserDocuments(services, identifier.uid);
    }
  }
}
