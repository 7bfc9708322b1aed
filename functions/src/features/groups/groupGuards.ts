import type { GroupDocument, GroupErrorReason } from "@steadyplate/contracts/groups";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";

import { readGroup, readMembership } from "./groupDocuments";

export function createGroupError(code: FunctionsErrorCode, reason: GroupErrorReason, message: string): HttpsError {
  return new HttpsError(code, message, { reason });
}

/** Returns the group, or throws unless `userId` is its member. A missing group is not revealed. */
export async function readJoinedGroup(
  transaction: Transaction,
  groupReference: DocumentReference,
  userId: string,
): Promise<GroupDocument> {
  const group = await readGroup(transaction, groupReference);
  if (!group?.memberIds.includes(userId)) {
    throw createGroupError("permission-denied", "notMember", `Caller is not a member of group ${groupReference.id}`);
  }
  return group;
}

/** Returns the group, or throws unless `userId` has its owner role. */
export async function readOwnedGroup(
  transaction: Transaction,
  groupReference: DocumentReference,
  userId: string,
): Promise<GroupDocument> {
  const group = await readJoinedGroup(transaction, groupReference, userId);
  const { role } = await readMembership(transaction, groupReference, userId);
  if (role !== "owner") {
    throw createGroupError("permission-denied", "notOwner", `Caller is not the owner of group ${groupReference.id}`);
  }
  return group;
}
