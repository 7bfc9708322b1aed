import { type GroupDocument, type GroupErrorReason,MAX_GROUPS_PER_USER } from "@steadyplate/contracts/groups";
import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";
import { type FunctionsErrorCode,HttpsError } from "firebase-functions/https";

import { queryUserGroups, readGroup, readMembership } from "./groupDocuments";

export function createGroupError(code: FunctionsErrorCode, reason: GroupErrorReason, message: string): HttpsError {
  return new HttpsError(code, message, { reason });
}

export async function assertBelowGroupLimit(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const userGroups = await transaction.get(queryUserGroups(firestore, userId).select());
  if (userGroups.size >= MAX_GROUPS_PER_USER) {
    throw createGroupError(
      "failed-precondition",
      "tooManyGroups",
      `Caller is in ${MAX_GROUPS_PER_USER} groups already`,
    );
  }
}

/** Returns the group, or throws unless `userId` has its owner role. A missing group is not revealed. */
export async function readOwnedGroup(
  transaction: Transaction,
  groupReference: DocumentReference,
  userId: string,
): Promise<GroupDocument> {
  const group = await readGroup(transaction, groupReference);
  if (!group?.memberIds.includes(userId)) {
    throw createGroupError("permission-denied", "notMember", `Caller is not a member of group ${groupReference.id}`);
  }
  const { role } = await readMembership(transaction, groupReference, userId);
  if (role !== "owner") {
    throw createGroupError("permission-denied", "notOwner", `Caller is not the owner of group ${groupReference.id}`);
  }
  return group;
}
