import { createGroupStore, listGroups } from "@/entities/group";
import { createProgressPhotoStore } from "@/entities/progress-photo";
import { canStartCheckIn, createSubscriptionStore, getCheckInHistory } from "@/entities/subscription";
import { createWeighInStore } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import { type Services, subscribeToDateChange } from "@/shared/services";

/**
 * Returns today while a nudge can still prompt a check-in. The server applies the same rule, but to the last published
 * state, which lacks an offline check-in or a subscription that expired while the app was closed.
 */
export function getNudgeableDate(stores: AccountStores, { clock }: Services): CalendarDate | null {
  if (listGroups(stores).length === 0) return null;
  const date = clock.getCurrentDate();
  const history = getCheckInHistory(stores, clock);
  return !history.hasWeighIn(date) && canStartCheckIn(history, date) ? date : null;
}

/** Calls `listener` whenever an input of `getNudgeableDate` changes. */
export function subscribeToNudgeableDate(stores: AccountStores, services: Services, listener: () => void): Unsubscribe {
  return combineUnsubscribes(
    stores.getStore(createGroupStore).subscribe(listener),
    stores.getStore(createWeighInStore).subscribe(listener),
    stores.getStore(createProgressPhotoStore).subscribe(listener),
    stores.getStore(createSubscriptionStore).subscribe(listener),
    subscribeToDateChange(services, listener),
  );
}
