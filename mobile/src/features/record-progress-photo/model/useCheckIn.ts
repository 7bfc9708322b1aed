import { useRef, useState } from "react";

import {
  createProgressPhotoStore,
  type Pose,
  POSES,
  type ProgressPhoto,
  saveProgressPhoto,
  selectPhoto,
  selectReferencePhoto,
} from "@/entities/progress-photo";
import { getCheckInLockReason, useRunWhenUnlocked } from "@/entities/subscription";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { formatDayLabel, t } from "@/shared/i18n";
import { type CalendarDate, listIsoWeekDates } from "@/shared/lib/calendarDate";
import type { Alignment } from "@/shared/lib/photoAlignment";
import { useCurrentDate, useServices } from "@/shared/services";
import { showToast, useUnsavedChangesGuard } from "@/shared/ui";

import { useCheckInHistory } from "./useCheckInHistory";
import { type PhotoDraft, type PhotoDraftState, usePhotoDraft } from "./usePhotoDraft";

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
  saveDraft: (draft: PhotoDraft, alignment: Alignment) => void;
}

/** Without `requestedDate`, or with a future one, the check-in follows the current date. */
export function useCheckIn(requestedDate: CalendarDate | undefined): CheckIn {
  const services = useServices();
  const stores = useAccountStores();
  const runWhenUnlocked = useRunWhenUnlocked();
  const history = useCheckInHistory();
  const photoState = useAccountStore(createProgressPhotoStore, state => state);

  const currentDate = useCurrentDate();
  const [selectedDate, selectDate] = useState(requestedDate);
  const date = selectedDate !== undefined && selectedDate < currentDate ? selectedDate : currentDate;
  const completedPoses = POSES.filter(pose => selectPhoto(photoState, date, pose) !== null);
  const [pose, selectPose] = useState(() => POSES.find(candidate => !completedPoses.includes(candidate)) ?? POSES[0]);
  const unlockedDates = listIsoWeekDates(date).filter(weekDate => getCheckInLockReason(history, weekDate) === null);

  const draftState = usePhotoDraft(date);
  const leaveScreen = useUnsavedChangesGuard(draftState.draft !== null);
  const [isSaving, setIsSaving] = useState(false);
  const savedCountRef = useRef(0);

  function advancePose(): void {
    const nextPose = POSES[POSES.indexOf(pose) + 1];
    if (nextPose !== undefined) return selectPose(nextPose);
    if (savedCountRef.current > 0) showToast({ message: t("photos.checkIn.saved", { count: savedCountRef.current }) });
    leaveScreen();
  }

  function confirmReplacement(photoDate: CalendarDate): Promise<boolean> {
    return services.dialogs.requestConfirmation({
      title: t("photos.checkIn.replaceTitle"),
      message: t("photos.checkIn.replaceMessage", { date: formatDayLabel(photoDate, currentDate) }),
      confirmLabel: t("photos.checkIn.replace"),
      isDestructive: true,
    });
  }

  async function saveDraft(draft: PhotoDraft, alignment: Alignment): Promise<void> {
    setIsSaving(true);
    try {
      if (selectPhoto(photoState, draft.date, pose) !== null && !(await confirmReplacement(draft.date))) return;
      await saveProgressPhoto(stores, services, { ...draft, pose, alignment });
      savedCountRef.current += 1;
      services.haptics.playSuccess();
      draftState.discardDraft();
      advancePose();
    } catch (error) {
      services.crashReporter.reportError(error);
      showToast({ message: t("photos.checkIn.saveFailed"), isError: true, position: "top" });
    } finally {
      setIsSaving(false);
    }
  }

  return {
    ...draftState,
    date,
    pose,
    completedPoses,
    referencePhoto: selectReferencePhoto(photoState, { date: draftState.draft?.date ?? date, pose }),
    usedDate: unlockedDates.includes(date) ? null : (unlockedDates.at(-1) ?? null),
    isSaving,
    selectDate,
    selectPose,
    advancePose,
    saveDraft: (draft, alignment) =>
      runWhenUnlocked(getCheckInLockReason(history, draft.date), () => void saveDraft(draft, alignment)),
  };
}
