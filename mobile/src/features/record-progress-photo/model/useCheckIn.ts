import { useRef, useState } from "react";

import {
  createProgressPhotoStore,
  formatPose,
  type Pose,
  POSES,
  type ProgressPhoto,
  saveProgressPhoto,
  selectPhoto,
  selectReferencePhoto,
  useHasPhotoFile,
} from "@/entities/progress-photo";
import { getCheckInLockReason, useCheckInHistory, useRunWhenUnlocked } from "@/entities/subscription";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { formatDate, t } from "@/shared/i18n";
import { type CalendarDate, listIsoWeekDates } from "@/shared/lib/calendarDate";
import { useServices } from "@/shared/services";
import { showToast, useUnsavedChangesGuard } from "@/shared/ui";

import { confirmPhotoReplacement } from "./confirmPhotoReplacement";
import { useCheckInDate } from "./useCheckInDate";
import { type PhotoDraft, type PhotoDraftState, usePhotoDraft } from "./usePhotoDraft";
import { usePhotoDraftRecovery } from "./usePhotoDraftRecovery";

export interface CheckIn extends PhotoDraftState {
  date: CalendarDate;
  pose: Pose;
  /** The poses that have a photo on `date`. */
  completedPoses: Pose[];
  referencePhoto: ProgressPhoto | null;
  /** The date that a free user has already used in the week of `date`, when it is not `date` itself. */
  usedDate: CalendarDate | null;
  isSaving: boolean;
  selectDate: (date: CalendarDate) => void;
  selectPose: (pose: Pose) => void;
  /** Goes to the next pose, or closes the screen after the last one. */
  advancePose: () => void;
  saveDraft: (draft: PhotoDraft) => void;
}

export function useCheckIn(requestedDate: CalendarDate | undefined): CheckIn {
  const services = useServices();
  const stores = useAccountStores();
  const runWhenUnlocked = useRunWhenUnlocked();
  const history = useCheckInHistory();
  const photoState = useAccountStore(createProgressPhotoStore, state => state);
  const hasFile = useHasPhotoFile();

  function hasPhoto(photoDate: CalendarDate, photoPose: Pose): boolean {
    return hasFile(selectPhoto(photoState, photoDate, photoPose));
  }

  function getDefaultPose(photoDate: CalendarDate): Pose {
    return POSES.find(candidate => !hasPhoto(photoDate, candidate)) ?? POSES[0];
  }

  const { date, isDateChosen, setDate } = useCheckInDate(requestedDate);
  const [pose, setPose] = useState(() => getDefaultPose(date));
  const [isPoseChosen, setIsPoseChosen] = useState(false);
  const unlockedDates = listIsoWeekDates(date).filter(weekDate => getCheckInLockReason(history, weekDate) === null);

  // Nothing can be saved to a locked date, so there a library photo keeps its own.
  const draftState = usePhotoDraft(date, { usesCaptureDate: !isDateChosen || !unlockedDates.includes(date) });
  const leaveScreen = useUnsavedChangesGuard(draftState.draft !== null);
  const [isSaving, setIsSaving] = useState(false);
  const savedCountRef = useRef(0);

  function selectDate(newDate: CalendarDate): void {
    setDate(newDate);
    if (newDate !== date && (!isPoseChosen || hasPhoto(newDate, pose))) setPose(getDefaultPose(newDate));
  }

  function selectPose(newPose: Pose): void {
    setPose(newPose);
    setIsPoseChosen(true);
  }

  usePhotoDraftRecovery(draftState, pose, selectPose);

  function advancePose(): void {
    const nextPose = POSES[POSES.indexOf(pose) + 1];
    setIsPoseChosen(false);
    if (nextPose !== undefined) return setPose(nextPose);
    if (savedCountRef.current > 0) showToast({ message: t("photos.checkIn.saved", { count: savedCountRef.current }) });
    leaveScreen();
  }

  /** A photo of another date, such as an old library photo, does not complete this check-in's pose. */
  function handleSaved(photoDate: CalendarDate): void {
    if (photoDate === date) {
      savedCountRef.current += 1;
      advancePose();
    } else {
      const parameters = { pose: formatPose(pose), date: formatDate(photoDate, "longDate") };
      showToast({ message: t("photos.checkIn.savedToOtherDate", parameters) });
    }
  }

  async function saveDraft(draft: PhotoDraft): Promise<void> {
    setIsSaving(true);
    try {
      if (hasPhoto(draft.date, pose) && !(await confirmPhotoReplacement(services, draft.date))) return;
      await saveProgressPhoto(stores, services, { ...draft, pose, alignment: draftState.draftAlignment.get() });
      services.haptics.playSuccess();
      draftState.discardDraft();
      handleSaved(draft.date);
    } catch (error) {
      services.crashReporter.reportError(error);
      showToast({ message: t("photos.checkIn.saveFailed"), isError: true });
    } finally {
      setIsSaving(false);
    }
  }

  return {
    ...draftState,
    date,
    pose,
    completedPoses: POSES.filter(candidate => hasPhoto(date, candidate)),
    referencePhoto: selectReferencePhoto(photoState, { date: draftState.draft?.date ?? date, pose }, hasFile),
    usedDate: unlockedDates.includes(date) ? null : (unlockedDates.at(-1) ?? null),
    isSaving,
    selectDate,
    selectPose,
    advancePose,
    saveDraft: draft => runWhenUnlocked(getCheckInLockReason(history, draft.date), () => void saveDraft(draft)),
  };
}
