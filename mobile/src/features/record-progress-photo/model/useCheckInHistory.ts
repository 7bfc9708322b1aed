import { createProgressPhotoStore, selectHasPhoto } from "@/entities/progress-photo";
import { type CheckInHistory, useIsSubscriber } from "@/entities/subscription";
import { createWeighInStore, selectHasWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";

export function useCheckInHistory(): CheckInHistory {
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const weighInState = useAccountStore(createWeighInStore, state => state);
  return {
    isSubscriber: useIsSubscriber(),
    hasPhoto: date => selectHasPhoto(photoState, date),
    hasWeighIn: date => selectHasWeighIn(weighInState, date),
  };
}
