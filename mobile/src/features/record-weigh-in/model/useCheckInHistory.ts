import { createProgressPhotoStore, selectHasPhoto } from "@/entities/progress-photo";
import { type CheckInHistory, useIsSubscriber } from "@/entities/subscription";
import { createWeighInStore, selectWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";

export function useCheckInHistory(): CheckInHistory {
  const weighInState = useAccountStore(createWeighInStore, state => state);
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  return {
    isSubscriber: useIsSubscriber(),
    hasWeighIn: date => selectWeighIn(weighInState, date) !== null,
    hasPhoto: date => selectHasPhoto(photoState, date),
  };
}
