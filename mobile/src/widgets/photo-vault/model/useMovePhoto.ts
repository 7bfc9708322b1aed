import { useRef } from "react";

import {
  createProgressPhotoStore,
  deleteProgressPhotos,
  type Pose,
  POSES,
  type ProgressPhoto,
  selectPhoto,
  useHasPhotoFile,
} from "@/entities/progress-photo";
import { getCheckInLockReason, useCheckInHistory, useRunWhenUnlocked } from "@/entities/subscription";
import { confirmPhotoReplacement } from "@/features/record-progress-photo";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useServices } from "@/shared/services";
import { showToast } from "@/shared/ui";

interface PhotoMove {
  /** Whether the target pose has another photo on the same date, which then takes the pose of `photo`. */
  isSwap: boolean;
  saveMove: () => void;
}

/** Moves `photo` to the date and pose of `target`. A photo that another date has in that pose is replaced. */
export function useMovePhoto(
  photo: ProgressPhoto,
  target: { date: CalendarDate; pose: Pose },
  onMoved: () => void,
): PhotoMove {
  const services = useServices();
  const stores = useAccountStores();
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const hasFile = useHasPhotoFile();
  const history = useCheckInHistory();
  const runWhenUnlocked = useRunWhenUnlocked();
  const isSubmittedRef = useRef(false);

  function findOtherPhoto(date: CalendarDate, pose: Pose): ProgressPhoto | null {
    const storedPhoto = selectPhoto(photoState, date, pose);
    return storedPhoto?.id === photo.id ? null : storedPhoto;
  }

  const targetPhoto = findOtherPhoto(target.date, target.pose);
  const swappedPhotos = targetPhoto?.date === photo.date ? [{ ...targetPhoto, pose: photo.pose }] : [];
  const isSwap = swappedPhotos.length > 0;

  async function movePhoto(): Promise<boolean> {
    if (targetPhoto !== null && !isSwap) {
      if (hasFile(targetPhoto) && !(await confirmPhotoReplacement(services, target.date))) return false;
      await deleteProgressPhotos(stores, services.photoStore, [targetPhoto]);
    }
    photoState.changeItems({ deletedItems: [photo], savedItems: [{ ...photo, ...target }, ...swappedPhotos] });
    services.haptics.playSuccess();
    onMoved();
    return true;
  }

  async function submitMove(): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    isSubmittedRef.current = await movePhoto().catch(error => {
      services.crashReporter.reportError(error);
      showToast({ message: t("common.saveFailed"), isError: true });
      return false;
    });
  }

  const hasPhoto = (date: CalendarDate): boolean => POSES.some(pose => findOtherPhoto(date, pose) !== null);
  const lockReason = target.date === photo.date ? null : getCheckInLockReason({ ...history, hasPhoto }, target.date);
  return { isSwap, saveMove: () => runWhenUnlocked(lockReason, () => void submitMove()) };
}
