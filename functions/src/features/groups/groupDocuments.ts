import {
  type GroupDocument,
  groupDocumentSchema,
  type MembershipDocument,
  membershipDocumentSchema,
} from "@steadyplate/contracts/groups";
import type { DocumentReference, Firestore, Query, Transaction } from "firebase-admin/firestore";

export function getGroupReference(firestore: Firestore, groupId: string): DocumentReference {
  return firestore.collection("groups").doc(groupId);
}

export function getMembershipReference(groupReference: DocumentReference, userId: string): DocumentReference {
  return groupReference.collection("memberships").doc(userId);
}

export function queryUserGroups(firestore: Firestore, userId: string): Query {
  return firestore.collection("groups").where("memberIds", "array-contains", userId);
}

export async function readGroup(
  transaction: Transaction,
  groupReference: DocumentReference,
): Promise<GroupDocument | undefined> {
  const snapshot = await transaction.get(groupReference);
  return groupDocumentSchema.optional().parse(snapshot.data());
}

export async function readMembership(
  transaction: Transaction,
  groupReference: DocumentReference,
  userId: string,
): Promise<MembershipDocument> {
  const snapshot = await transaction.get(getMembershipReference(groupReference, userId));
  return membershipDocumentSchema.parse(snapshot.data());
}
