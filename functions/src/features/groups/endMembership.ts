import type { MemberRequest, MembershipDocument } from "@steadyplate/contracts/groups";
import { type DocumentReference, FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";

import type { CoreServices } from "../../shared/coreServices";
import { deleteQueryResults } from "../../shared/deleteQueryResults";
import { getGroupReference, getMembershipReference, readGroup, readMembership } from "./groupDocuments";
import { createGroupError, readOwnedGroup } from "./groupGuards";
import { getJoinCodeReference, replaceJoinCode } from "./joinCodes";

type MembershipsByUserId = Map<string, MembershipDocument>;

async function readMemberships(
  transaction: Transaction,
  groupReference: DocumentReference,
  memberIds: string[],
): Promise<MembershipsByUserId> {
  const entries = memberIds.map(
    async memberId => [memberId, await readMembership(transaction, groupReference, memberId)] as const,
  );
  return new Map(await Promise.all(entries));
}

/** Deletes the membership of `userId` and ends weight sharing in both directions. */
function deleteMembership(
  transaction: Transaction,
  groupReference: DocumentReference,
  memberships: MembershipsByUserId,
  userId: string,
): void {
  const sharedWeights = groupReference.collection("sharedWeights");
  transaction.delete(getMembershipReference(groupReference, userId));
  transaction.delete(sharedWeights.doc(userId));

  for (const [partnerId, partner] of memberships) {
    if (!partner.weightViewerIds.includes(userId)) continue;
    const weightViewerIds = partner.weightViewerIds.filter(viewerId => viewerId !== userId);
    transaction.update(getMembershipReference(groupReference, partnerId), { weightViewerIds });
    if (weightViewerIds.length === 0) transaction.delete(sharedWeights.doc(partnerId));
  }
}

/**
 * Shared days are deleted after the transaction that ends access, so that the user cannot add one meanwhile.
 * This also runs for a user who is no longer a member, so that a retry completes an interrupted call.
 */
function deleteSharedDays(groupReference: DocumentReference, userId: string): Promise<void> {
  return deleteQueryResults(groupReference.collection("sharedDays").where("userId", "==", userId));
}

/**
 * The owner role passes to the earliest remaining member. The last member's leaving deletes the group.
 * Leaving a pair revokes its code, which would otherwise admit anyone who has seen it.
 */
export async function leaveGroup(firestore: Firestore, userId: string, groupId: string): Promise<null> {
  const groupReference = getGroupReference(firestore, groupId);
  await firestore.runTransaction(async transaction => {
    const group = await readGroup(transaction, groupReference);
    if (!group?.memberIds.includes(userId)) return;
    const memberships = await readMemberships(transaction, groupReference, group.memberIds);
    deleteMembership(transaction, groupReference, memberships, userId);

    const successorId = group.memberIds.find(memberId => memberId !== userId);
    if (successorId === undefined) {
      transaction.delete(groupReference);
      if (group.code !== null) transaction.delete(getJoinCodeReference(firestore, group.code));
      return;
    }
    transaction.update(groupReference, { memberIds: FieldValue.arrayRemove(userId) });
    if (group.kind === "pair" && group.code !== null) {
      transaction.update(groupReference, { code: null, codeExpiresAt: null });
      transaction.delete(getJoinCodeReference(firestore, group.code));
    }
    if (memberships.get(userId)?.role === "owner") {
      transaction.update(getMembershipReference(groupReference, successorId), { role: "owner" });
    }
  });
  await deleteSharedDays(groupReference, userId);
  return null;
}

/** Also replaces the join code, which the removed member knows. */
export async function removeGroupMember(
  services: CoreServices,
  userId: string,
  { groupId, memberId }: MemberRequest,
): Promise<null> {
  if (memberId === userId) {
    throw createGroupError("invalid-argument", "cannotRemoveSelf", "memberId is the caller: use leaveGroup");
  }
  const groupReference = getGroupReference(services.firestore, groupId);
  await services.firestore.runTransaction(async transaction => {
    const group = await readOwnedGroup(transaction, groupReference, userId);
    if (!group.memberIds.includes(memberId)) return;
    const memberships = await readMemberships(transaction, groupReference, group.memberIds);
    await replaceJoinCode(services, transaction, groupId, group.code);
    deleteMembership(transaction, groupReference, memberships, memberId);
    transaction.update(groupReference, { memberIds: FieldValue.arrayRemove(memberId) });
  });
  await deleteSharedDays(groupReference, memberId);
  return null;
}
