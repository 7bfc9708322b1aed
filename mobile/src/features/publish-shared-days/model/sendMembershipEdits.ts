import { applyMembershipEdit, createMembershipEditStore, type MembershipEdit, saveMembership } from "@/entities/group";
import type { AccountStores } from "@/shared/account";
import type { PartnerDatabase } from "@/shared/services/partnerDatabase";

import { findOwnMembership, isRevocation, listPendingEdits } from "./payloads";
import { enqueueWrites } from "./writeQueueStore";

function isPending(stores: AccountStores, edit: MembershipEdit): boolean {
  return listPendingEdits(stores, edit.groupId).includes(edit);
}

/** Resolves to false when `edit` no longer applies: one of its members has left, or a later edit replaced it. */
async function sendEdit(stores: AccountStores, database: PartnerDatabase, edit: MembershipEdit): Promise<boolean> {
  const member = { groupId: edit.groupId, userId: stores.userId };
  if (!isRevocation(edit) && findOwnMembership(stores, edit.groupId)?.joinedAt !== edit.joinedAt) return false;
  if (edit.kind === "displayName") {
    await database.updateMembership(member, { displayName: edit.displayName });
    return true;
  }
  if (edit.hasAccess) {
    const viewer = await database.getMembership({ groupId: edit.groupId, userId: edit.viewerId });
    if (viewer?.joinedAt !== edit.viewerJoinedAt || !isPending(stores, edit)) return false;
  }
  await database.setWeightAccess(member, edit.viewerId, edit.hasAccess);
  return true;
}

/** Revocations come first, so that the refusal of another edit cannot delay one. */
function findNextEdit(stores: AccountStores, groupId: string): MembershipEdit | undefined {
  const edits = listPendingEdits(stores, groupId);
  return edits.find(isRevocation) ?? edits[0];
}

export async function sendMembershipEdits(
  stores: AccountStores,
  database: PartnerDatabase,
  groupId: string,
  signal: AbortSignal,
): Promise<void> {
  for (let edit = findNextEdit(stores, groupId); edit; edit = findNextEdit(stores, groupId)) {
    const isApplied = await sendEdit(stores, database, edit);
    if (signal.aborted) return;

    const membership = findOwnMembership(stores, groupId);
    if (isApplied && membership) saveMembership(stores, groupId, applyMembershipEdit(membership, edit));
    // The fingerprint cannot tell whether the server or another phone has changed the weight document.
    if (isApplied && edit.kind === "weightAccess") enqueueWrites(stores, [{ kind: "sharedWeight", groupId }]);
    if (isPending(stores, edit)) stores.getStore(createMembershipEditStore).getState().deleteItems([edit]);
  }
}
