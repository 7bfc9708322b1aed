import { saveMembership } from "@/entities/group";
import { getSyncState, isRestoreIncomplete } from "@/entities/sync";
import type { AccountStores } from "@/shared/account";
import { ConnectionError, type Services, waitForReply } from "@/shared/services";

import { buildMembershipUpdate, buildSharedDay, buildSharedWeight, calculateFingerprint } from "./payloads";
import { sendMembershipEdits } from "./sendMembershipEdits";
import { completeWrite, type DocumentTarget, getTargetKey, markWriteRefused, readQueue } from "./writeQueueStore";

function writePayload(
  stores: AccountStores,
  { clock, partnerDatabase }: Services,
  target: DocumentTarget,
): Promise<void> {
  const member = { groupId: target.groupId, userId: stores.userId };
  switch (target.kind) {
    case "membership":
      return partnerDatabase.updateMembership(member, buildMembershipUpdate(stores, clock));
    case "sharedDay":
      return partnerDatabase.writeSharedDay(member, target.date, buildSharedDay(stores, target.date));
    case "sharedWeight":
      return partnerDatabase.writeSharedWeight(member, buildSharedWeight(stores, clock, target.groupId));
  }
}

/**
 * Tries each queued item once, in order. A refused item stays queued and the next one is sent. A `ConnectionError`
 * ends the pass. Nothing is stored once `signal` is aborted, because the account's storage may have been cleared.
 */
export async function sendQueuedWrites(
  stores: AccountStores,
  services: Services,
  signal: AbortSignal,
  onRefusal: () => void,
): Promise<void> {
  const isMemberByGroupId = new Map<string, boolean>();
  const refusedKeys = new Set<string>();

  function findNextTarget(): DocumentTarget | undefined {
    return readQueue(stores)
      .items.map(item => item.target)
      .filter(target => target.kind === "membership" || !isRestoreIncomplete(getSyncState(stores)))
      .find(target => isMemberByGroupId.get(target.groupId) !== false && !refusedKeys.has(getTargetKey(target)));
  }

  // The user may have been removed, or the viewer list changed by the server or by another phone.
  async function refreshMembership(groupId: string): Promise<void> {
    const membership = await waitForReply(services.partnerDatabase.getMembership({ groupId, userId: stores.userId }));
    isMemberByGroupId.set(groupId, membership !== null);
    if (membership !== null && !signal.aborted) saveMembership(stores, groupId, membership);
  }

  async function sendTarget(target: DocumentTarget): Promise<void> {
    if (target.kind === "membership")
      await sendMembershipEdits(stores, services.partnerDatabase, target.groupId, signal);
    if (signal.aborted) return;
    const fingerprint = calculateFingerprint(stores, services.clock, target);
    await waitForReply(writePayload(stores, services, target));
    if (!signal.aborted) completeWrite(stores, target, fingerprint);
  }

  for (let target = findNextTarget(); target && !signal.aborted; target = findNextTarget()) {
    try {
      if (isMemberByGroupId.has(target.groupId)) await sendTarget(target);
      else await refreshMembership(target.groupId);
    } catch (error) {
      if (signal.aborted) return;
      if (error instanceof ConnectionError) throw error;
      refusedKeys.add(getTargetKey(target));
      if (!markWriteRefused(stores, target)) continue;
      services.crashReporter.reportError(error);
      onRefusal();
    }
  }
}
