import { getSharedDayId, groupDocumentSchema } from "@steadyplate/contracts/groups";
import { isCheckInDue, type NudgeErrorReason } from "@steadyplate/contracts/nudges";
import {
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  Timestamp,
  type Transaction,
} from "firebase-admin/firestore";
import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

import type { CoreServices } from "../../shared/coreServices";
import { getLocalDate } from "../../shared/getLocalDate";
import { queryUserGroups, readMembership } from "../groups";

function createNudgeError(code: FunctionsErrorCode, reason: NudgeErrorReason, message: string): HttpsError {
  return new HttpsError(code, message, { reason });
}

/** The query takes no locks. Its matches are read again in `transaction`, so that neither user can leave meanwhile. */
async function findCommonGroups(
  transaction: Transaction,
  firestore: Firestore,
  fromUserId: string,
  toUserId: string,
): Promise<DocumentReference[]> {
  function hasBothUsers(snapshot: DocumentSnapshot): boolean {
    const memberIds = groupDocumentSchema.optional().parse(snapshot.data())?.memberIds ?? [];
    return memberIds.includes(fromUserId) && memberIds.includes(toUserId);
  }

  const { docs } = await queryUserGroups(firestore, fromUserId).get();
  const lockedGroups = await Promise.all(docs.filter(hasBothUsers).map(snapshot => transaction.get(snapshot.ref)));
  return lockedGroups.filter(hasBothUsers).map(snapshot => snapshot.ref);
}

/** Every group that the two users have in common is checked, because a phone updates its groups one at a time. */
export async function sendNudge(
  { firestore, clock }: CoreServices,
  fromUserId: string,
  toUserId: string,
): Promise<{ date: string }> {
  if (toUserId === fromUserId) throw createNudgeError("invalid-argument", "cannotNudgeSelf", "toUserId is the caller");

  return firestore.runTransaction(async transaction => {
    const groupReferences = await findCommonGroups(transaction, firestore, fromUserId, toUserId);
    const memberships = await Promise.all(
      groupReferences.map(reference => readMembership(transaction, reference, toUserId)),
    );
    const [firstMembership] = memberships;
    if (firstMembership === undefined) {
      throw createNudgeError("permission-denied", "notPartner", "toUserId is in none of the caller's groups");
    }

    const currentTimeMs = clock.getTimeMs();
    const date = getLocalDate(currentTimeMs, firstMembership.timeZone);
    const sharedDays = await transaction.getAll(
      ...groupReferences.map(reference => reference.collection("sharedDays").doc(getSharedDayId(toUserId, date))),
    );
    if (sharedDays.some(sharedDay => sharedDay.get("checkedIn") === true)) {
      throw createNudgeError("failed-precondition", "alreadyCheckedIn", `toUserId has checked in on ${date}`);
    }
    if (!memberships.every(({ nextCheckInDate }) => isCheckInDue(nextCheckInDate, date))) {
      throw createNudgeError("failed-precondition", "checkInNotDue", `nextCheckInDate of toUserId is after ${date}`);
    }

    const nudgeReference = firestore.collection("nudges").doc(`${fromUserId}_${toUserId}_${date}`);
    if ((await transaction.get(nudgeReference)).exists) {
      throw createNudgeError("already-exists", "alreadyNudged", `Caller has nudged toUserId on ${date} already`);
    }
    transaction.create(nudgeReference, { fromUserId, toUserId, date, sentAt: Timestamp.fromMillis(currentTimeMs) });
    return { date };
  });
}
