import type { SharedWeightDocument } from "@steadyplate/contracts/groups";

import type { AccountStores } from "@/shared/account";
import { getIsoWeekStart } from "@/shared/lib/calendarDate";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import { type Services, subscribeToForeground } from "@/shared/services";
import type { GroupRecord } from "@/shared/services/partnerDatabase";

import { createKeyedSubscriptions } from "./createKeyedSubscriptions";
import { createGroupStore, findGroup, listPartners, saveGroups, saveMemberships, saveSharedDays } from "./groupStore";
import { createListenerStatusStore, createObserver, reopenListeners, subscribeWithRetry } from "./listenerStatus";
import { getDateInTimeZone } from "./memberWeek";

function subscribeToGroupList(stores: AccountStores, services: Services): Unsubscribe {
  const statusStore = stores.getStore(createListenerStatusStore);
  let hasLoaded = false;
  const observer = createObserver(stores, services, (records: GroupRecord[]) => {
    hasLoaded = true;
    statusStore.setState({ isStale: false });
    saveGroups(stores, records);
  });
  return services.partnerDatabase.subscribeToGroups(stores.userId, {
    ...observer,
    onStale: () => statusStore.setState({ isStale: true }),
    // Reopening a query that is denied from the start would loop.
    onAccessDenied: () => (hasLoaded ? observer.onAccessDenied() : statusStore.setState({ hasFailed: true })),
  });
}

/** Keeps the list of groups current. Any denied listener can mean a removal, so the list is then read again. */
export function startGroupListener(stores: AccountStores, services: Services): Unsubscribe {
  return combineUnsubscribes(
    subscribeWithRetry(
      stores,
      () => subscribeToGroupList(stores, services),
      status => status.reopenCount + status.accessDeniedCount,
    ),
    subscribeToForeground(services, () => {
      if (stores.getStore(createListenerStatusStore).getState().hasFailed) reopenListeners(stores);
    }),
  );
}

/**
 * Keeps a group's stored memberships and week current. Partners' weights go only to `onWeight`, never to storage.
 * It receives null as soon as the user loses access to a weight, and on unsubscribing.
 */
export function subscribeToGroupDetails(
  stores: AccountStores,
  services: Services,
  groupId: string,
  onWeight: (partnerId: string, weight: SharedWeightDocument | null) => void,
): Unsubscribe {
  const { clock, partnerDatabase } = services;
  const setStartDates = createKeyedSubscriptions(startDate =>
    partnerDatabase.subscribeToSharedDays(
      groupId,
      startDate,
      createObserver(stores, services, sharedDays => saveSharedDays(stores, groupId, sharedDays)),
    ),
  );
  const setSharingPartnerIds = createKeyedSubscriptions(userId => {
    const observer = createObserver<SharedWeightDocument | null>(stores, services, weight => onWeight(userId, weight));
    function onAccessDenied(): void {
      onWeight(userId, null);
      observer.onAccessDenied();
    }
    return combineUnsubscribes(
      partnerDatabase.subscribeToSharedWeight({ groupId, userId }, { ...observer, onAccessDenied }),
      () => onWeight(userId, null),
    );
  });

  function updateSubscriptions(): void {
    const group = findGroup(stores, groupId);
    const partners = group ? listPartners(group, stores.userId) : [];
    const weekStarts = partners.map(({ timeZone }) => getIsoWeekStart(getDateInTimeZone(clock.getTimeMs(), timeZone)));
    // One query from the earliest Monday covers every partner's own week.
    setStartDates(weekStarts.sort().slice(0, 1));
    setSharingPartnerIds(
      partners.filter(partner => partner.weightViewerIds.includes(stores.userId)).map(partner => partner.userId),
    );
  }

  return subscribeWithRetry(stores, () => {
    updateSubscriptions();
    return combineUnsubscribes(
      stores.getStore(createGroupStore).subscribe(updateSubscriptions),
      partnerDatabase.subscribeToMemberships(
        groupId,
        createObserver(stores, services, memberships => saveMemberships(stores, groupId, memberships)),
      ),
      () => setStartDates([]),
      () => setSharingPartnerIds([]),
    );
  });
}
