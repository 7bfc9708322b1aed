import { applyMembershipEdit, createMembershipEditStore, type MembershipEdit, saveMembership } from "@/entities/group";
import type { AccountStores } from "@/shared/account";
import { waitForReply } from "@/shared/services";
import type { MembershipUpdate, PartnerDatabase } from "@/shared/services/partnerDatabase";

import { findOwnMembership, getRevocationStamp, isRevocation, listPendingEdits } from "./payloads";
import { readWeightSharing } from "./weightSharingStore";
import { enqueueWrites } from "./writeQueueStore";

function isPending(stores: AccountStores, edit: MembershipEdit): boolean {
  return listPendingEdits(stores, edit.groupId).includes(edit);
}

/** Resolves to null when the grant no longer applies: the viewer has left, or access was ended after it was made. */
async function buildGrantUpdate(
  stores: AccountStores,
  database: PartnerDatabase,
  edit: MembershipEdit & { kind: "weightAccess" },
): Promise<MembershipUpdate | null> {
  const viewer = await waitForReply(database.getMembership({ groupId: edit.groupId, userId: edit.viewerId }));
  const weightRevocationStamp = getRevocationStamp(stores, edit.groupId);
  const { startDate, editStamp } = readWeightSharing(stores, edit.groupId);
  if (viewer?.joinedAt !== edit.viewerJoinedAt || !isPending(stores, edit) || editStamp < weightRevocationStamp)
    return null;
  // The rules refuse the repeated stamp if a revocation reaches the server first.
  return { weightRevocationStamp, ...(startDate && { weightStartDate: startDate }) };
}

function buildRevocationUpdate(stores: AccountStores, groupId: string): MembershipUpdate {
  const { editStamp } = readWeightSharing(stores, groupId);
  return { weightRevocationStamp: Math.max(getRevocationStamp(stores, groupId), editStamp) };
}

/** Resolves to the fields written beside the edit's own, or to null when `edit` no longer applies. */
async function sendEdit(
  stores: AccountStores,
  database: PartnerDatabase,
  edit: MembershipEdit,
): Promise<MembershipUpdate | null> {
  const member = { groupId: edit.groupId, userId: stores.userId };
  if (!isRevocation(edit) && findOwnMembership(stores, edit.groupId)?.joinedAt !== edit.joinedAt) return null;
  if (edit.kind === "displayName") {
    await waitForReply(database.updateMembership(member, { displayName: edit.displayName }));
    return {};
  }
  const update = edit.hasAccess
    ? await buildGrantUpdate(stores, database, edit)
    : buildRevocationUpdate(stores, edit.groupId);
  if (update !== null) await waitForReply(database.setWeightAccess(member, edit.viewerId, edit.hasAccess, update));
  return update;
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
    const update = await sendEdit(stores, database, edit);
    if (signal.aborted) return;

    const membership = findOwnMembership(stores, groupId);
    if (update && membership) saveMembership(stores, groupId, applyMembershipEdit({ ...membership, ...update }, edit));
    // The fingerprint cannot tell whether the server or another phone has changed the weight document.
    if (update && edit.kind === "weightAccess") enqueueWrites(stores, [{ kind: "sharedWeight", groupId }]);
    if (isPending(stores, edit)) stores.getStore(createMembershipEditStore).getState().deleteItems([edit]);
  }
}
