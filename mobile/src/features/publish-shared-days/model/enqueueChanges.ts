import { createGroupStore, createMembershipEditStore, selectMembershipEdits } from "@/entities/group";
import type { AccountStores } from "@/shared/account";
import { type CalendarDate, listIsoWeekDates } from "@/shared/lib/calendarDate";
import type { Clock } from "@/shared/services/system";

import { calculateFingerprint, listPendingEdits, listPlans } from "./payloads";
import { type DocumentTarget, enqueueWrites, getTargetKey, readQueue, updateQueue } from "./writeQueueStore";

/** Partners see only the current week, so earlier days are never queued. */
function listTargets(groupId: string, currentDate: CalendarDate): DocumentTarget[] {
  return [
    { kind: "membership", groupId },
    ...listIsoWeekDates(currentDate).map(date => ({ kind: "sharedDay" as const, groupId, date })),
    { kind: "sharedWeight", groupId },
  ];
}

function deleteWritesOfFormerGroups(stores: AccountStores, groupIds: string[]): void {
  updateQueue(stores, { items: readQueue(stores).items.filter(item => groupIds.includes(item.target.groupId)) });
  const editState = stores.getStore(createMembershipEditStore).getState();
  const obsoleteEdits = selectMembershipEdits(editState).filter(edit => !groupIds.includes(edit.groupId));
  if (obsoleteEdits.length > 0) editState.deleteItems(obsoleteEdits);
}

/**
 * Queues each document that differs from what the server last accepted, and returns the count of new items.
 * It compares state instead of following events, so a save just before a crash is queued at the next start.
 */
export function enqueueChanges(stores: AccountStores, clock: Clock): number {
  const groups = stores.getStore(createGroupStore).getState().value;
  // A new phone can learn its groups before onboarding or private sync has stored a plan.
  if (groups === null || listPlans(stores).length === 0) return 0;
  const groupIds = groups.map(group => group.id);
  deleteWritesOfFormerGroups(stores, groupIds);

  const targets = groupIds.flatMap(groupId => listTargets(groupId, clock.getCurrentDate()));
  const targetKeys = new Set(targets.map(getTargetKey));
  const acceptedFingerprints = Object.fromEntries(
    Object.entries(readQueue(stores).acceptedFingerprints).filter(([key]) => targetKeys.has(key)),
  );
  updateQueue(stores, { acceptedFingerprints });

  function hasChanged(target: DocumentTarget): boolean {
    if (target.kind === "membership" && listPendingEdits(stores, target.groupId).length > 0) return true;
    return calculateFingerprint(stores, clock, target) !== (acceptedFingerprints[getTargetKey(target)] ?? null);
  }

  return enqueueWrites(stores, targets.filter(hasChanged));
}
