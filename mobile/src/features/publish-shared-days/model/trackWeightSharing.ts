import { createMembershipEditStore } from "@/entities/group";
import { createStamp, getSyncState } from "@/entities/sync";
import type { AccountStores } from "@/shared/account";
import type { Unsubscribe } from "@/shared/lib/subscriptions";
import type { Clock } from "@/shared/services/system";

import { findLatestWeighIn, getRevocationStamp } from "./payloads";
import { readWeightSharing, updateWeightSharing } from "./weightSharingStore";

/** Sets the start date for access that was granted on another phone, or by an app version that recorded none. */
export function initializeStartDate(stores: AccountStores, clock: Clock, groupId: string): void {
  if (readWeightSharing(stores, groupId).startDate !== undefined) return;
  // After an abandoned restore, the latest reading on the phone can be years old.
  const isLogPartial = getSyncState(stores).replica?.isDownloadIncomplete;
  const startDate = isLogPartial ? clock.getCurrentDate() : findLatestWeighIn(stores, clock)?.date;
  if (startDate !== undefined) updateWeightSharing(stores, groupId, { startDate });
}

/** Records when the user changes the viewers, and which reading is the first that a new viewer may see. */
export function trackWeightSharing(stores: AccountStores, clock: Clock): Unsubscribe {
  function recordEdit(groupId: string, hasAccess: boolean): void {
    const replacedStamp = Math.max(readWeightSharing(stores, groupId).editStamp, getRevocationStamp(stores, groupId));
    const startDate = findLatestWeighIn(stores, clock)?.date ?? clock.getCurrentDate();
    updateWeightSharing(stores, groupId, {
      editStamp: createStamp(stores, clock, replacedStamp),
      ...(hasAccess && { startDate }),
    });
  }

  return stores
    .getStore(createMembershipEditStore)
    .getState()
    .subscribeBeforeWrite(({ savedItems }) => {
      for (const edit of savedItems) if (edit.kind === "weightAccess") recordEdit(edit.groupId, edit.hasAccess);
    });
}
