import { createGroupStore, listGroups } from "@/entities/group";
import { createProgressPhotoStore, selectHasPhoto } from "@/entities/progress-photo";
import {
  canStartCheckIn,
  type CheckInHistory,
  checkIsSubscriber,
  createSubscriptionStore,
} from "@/entities/subscription";
import { createWeighInStore, selectHasWeighIn } from "@/entities/weight";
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
  const history: CheckInHistory = {
    isSubscriber: checkIsSubscriber(stores, clock),
    hasWeighIn: weekDate => selectHasWeighIn(stores.getStore(createWeighInStore).getState(), weekDate),
    hasPhoto: weekDate => selectHasPhoto(stores.getStore(createProgressPhotoStore).getState(), weekDate),
  };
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
