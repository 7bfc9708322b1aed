import { createProgressPhotoStore, selectHasPhoto } from "@/entities/progress-photo";
import { createWeighInStore, selectHasWeighIn } from "@/entities/weight";
import { type AccountStores, useAccountStore } from "@/shared/account";
import type { Clock } from "@/shared/services/system";

import type { CheckInHistory } from "./accessRules";
import { checkIsSubscriber, useIsSubscriber } from "./subscriptionStore";

/** Returns the inputs of the free-tier rules, for a task that runs without React. */
export function getCheckInHistory(stores: AccountStores, clock: Clock): CheckInHistory {
  return {
    isSubscriber: checkIsSubscriber(stores, clock),
    hasWeighIn: date => selectHasWeighIn(stores.getStore(createWeighInStore).getState(), date),
    hasPhoto: date => selectHasPhoto(stores.getStore(createProgressPhotoStore).getState(), date),
  };
}

export function useCheckInHistory(): CheckInHistory {
  const weighInState = useAccountStore(createWeighInStore, state => state);
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  return {
    isSubscriber: useIsSubscriber(),
    hasWeighIn: date => selectHasWeighIn(weighInState, date),
    hasPhoto: date => selectHasPhoto(photoState, date),
  };
}
