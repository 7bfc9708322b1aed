import { HEAD_RECORD_ID } from "@steadyplate/contracts/syncRecords";

import type { CoreServices } from "../../shared/coreServices";
import { writeDeletionMarker } from "../../shared/deletionMarker";
import { deleteRateLimits } from "../../shared/rateLimit";
import { deletePartnerData } from "../groups";
import { deleteSubscriptionData } from "../subscriptions";

async function deleteSyncRecords({ firestore }: CoreServices, userId: string): Promise<void> {
  const records = firestore.collection("users").doc(userId).collection("records");
  // Deleted first, so that after a failure no phone reports the partly deleted copy as up to date.
  await records.doc(HEAD_RECORD_ID).delete();
  await firestore.recursiveDelete(records);
}

export async function deleteUserDocuments(services: CoreServices, userId: string): Promise<void> {
  await writeDeletionMarker(services, userId);
  await deletePartnerData(services, userId);
  await deleteSyncRecords(services, userId);
  await deleteSubscriptionData(services, userId);
  await services.firestore.collection("scanQuotas").doc(userId).delete();
  await deleteRateLimits(services, { userId });
}
