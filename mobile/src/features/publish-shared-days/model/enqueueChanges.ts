import { SHARED_DAY_RETENTION_DAYS } from "@steadyplate/contracts/groups";

import { createGroupStore, createMembershipEditStore, selectMembershipEdits } from "@/entities/group";
import { getSyncState, isRestoreIncomplete } from "@/entities/sync";
import type { AccountStores } from "@/shared/account";
import { addDays, type CalendarDate, getIsoWeekStart, listIsoWeekDates } from "@/shared/lib/calendarDate";
import type { Clock } from "@/shared/services/system";

import { calculateFingerprint, listPendingEdits, listPlans } from "./payloads";
import { initializeStartDate } from "./trackWeightSharing";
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

/** The rules refuse a day that is past its retention, or one queued while the phone's clock was ahead. */
function deleteOutOfRangeDays(stores: AccountStores, currentDate: CalendarDate): void {
  // One day short of the retention period, because the date in UTC can be ahead of `currentDate`.
  const firstDate = addDays(currentDate, 2 - SHARED_DAY_RETENTION_DAYS);
  const lastDate = addDays(getIsoWeekStart(currentDate), 6);
  const items = readQueue(stores).items.filter(
    ({ target }) => target.kind !== "sharedDay" || (target.date >= firstDate && target.date <= lastDate),
  );
  updateQueue(stores, { items });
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
  deleteOutOfRangeDays(stores, clock.getCurrentDate());
  // Only the user's membership edits are sent during a restore, since they may end a viewer's access.
  if (isRestoreIncomplete(getSyncState(stores))) {
    const editedGroupIds = groupIds.filter(groupId => listPendingEdits(stores, groupId).length > 0);
    return enqueueWrites(
      stores,
      editedGroupIds.map(groupId => ({ kind: "membership", groupId })),
    );
  }
  groupIds.forEach(groupId => initializeStartDate(stores, clock, groupId));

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
