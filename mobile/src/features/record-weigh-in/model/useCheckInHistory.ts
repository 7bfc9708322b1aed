import { createProgressPhotoStore, selectHasPhoto } from "@/entities/progress-photo";
import { type CheckInHistory, useIsSubscriber } from "@/entities/subscription";
import { createWeighInStore, selectHasWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";

export function useCheckInHistory(): CheckInHistory {
  const weighInState = useAccountStore(createWeighInStore, state => state);
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  return {
    isSubscriber: useIsSubscriber(),
    hasWeighIn: date => selectHasWeighIn(weighInState, date),
    hasPhoto: date => selectHasPhoto(photoState, date),
  };
}
