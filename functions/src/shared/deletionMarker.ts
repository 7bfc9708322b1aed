import { createHash } from "node:crypto";

import { timestampSchema } from "@steadyplate/contracts/primitives";
import { millisecondsInHour } from "date-fns/constants";
import { type DocumentReference, type Firestore, Timestamp } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";

import type { CoreServices } from "./coreServices";

/** Exceeds the timeout of `deleteAccount` plus the hour for which an ID token outlives its Auth user. */
const WRITE_BLOCK_DURATION_MS = 1.5 * millisecondsInHour;

/** The id is a hash, so that no document holds the user id after deletion. firestore.rules reads the same path. */
function getMarkerReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("deletionMarkers").doc(createHash("sha256").update(userId).digest("hex"));
}

/** Stops the unexpired ID tokens of `userId` from creating documents. The marker stays after its `expiresAt`. */
export async function writeDeletionMarker({ firestore, clock }: CoreServices, userId: string): Promise<void> {
  const expiresAt = Timestamp.fromMillis(clock.getTimeMs() + WRITE_BLOCK_DURATION_MS);
  await getMarkerReference(firestore, userId).set({ expiresAt });
}

/** Call it in each function that can create a document for a caller who has no group and no subscription. */
export async function assertAccountNotDeleted({ firestore, clock }: CoreServices, userId: string): Promise<void> {
  const marker = await getMarkerReference(firestore, userId).get();
  if (marker.exists && timestampSchema.parse(marker.get("expiresAt")) > clock.getTimeMs()) {
    throw new HttpsError("unauthenticated", "The ID token belongs to a deleted account");
  }
}

/**
 * Phones erase an account's data on this result, so it needs both facts. A failed deletion leaves only the marker, and
 * an Auth user can be missing through an operator's mistake.
 */
export async function checkIsAccountDeleted({ auth, firestore }: CoreServices, userId: string): Promise<boolean> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.length === 0 && (await getMarkerReference(firestore, userId).get()).exists;
}
