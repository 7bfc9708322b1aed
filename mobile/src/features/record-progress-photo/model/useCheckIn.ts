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
} from "@/entities/progress-photo";
import { getCheckInLockReason, useRunWhenUnlocked } from "@/entities/subscription";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { formatDayLabel, t } from "@/shared/i18n";
import { type CalendarDate, formatDate, listIsoWeekDates } from "@/shared/lib/calendarDate";
import { useServices } from "@/shared/services";
import { showToast, useUnsavedChangesGuard } from "@/shared/ui";

import { useCheckInDate } from "./useCheckInDate";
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
  saveDraft: (draft: PhotoDraft) => void;
}

export function useCheckIn(requestedDate: CalendarDate | undefined): CheckIn {
  const services = useServices();
  const stores = useAccountStores();
  const runWhenUnlocked = useRunWhenUnlocked();
  const history = useCheckInHistory();
  const photoState = useAccountStore(createProgressPhotoStore, state => state);

  function hasPhoto(photoDate: CalendarDate, photoPose: Pose): boolean {
    return selectPhoto(photoState, photoDate, photoPose) !== null;
  }

  function findMissingPose(photoDate: CalendarDate): Pose | undefined {
    return POSES.find(candidate => !hasPhoto(photoDate, candidate));
  }

  const [date, setDate] = useCheckInDate(requestedDate);
  const [pose, selectPose] = useState(() => findMissingPose(date) ?? POSES[0]);
  const unlockedDates = listIsoWeekDates(date).filter(weekDate => getCheckInLockReason(history, weekDate) === null);

  const draftState = usePhotoDraft(date);
  const leaveScreen = useUnsavedChangesGuard(draftState.draft !== null);
  const [isSaving, setIsSaving] = useState(false);
  const savedCountRef = useRef(0);

  function selectDate(newDate: CalendarDate): void {
    setDate(newDate);
    if (hasPhoto(newDate, pose)) selectPose(findMissingPose(newDate) ?? pose);
  }

  function advancePose(): void {
    const nextPose = POSES[POSES.indexOf(pose) + 1];
    if (nextPose !== undefined) return selectPose(nextPose);
    if (savedCountRef.current > 0) showToast({ message: t("photos.checkIn.saved", { count: savedCountRef.current }) });
    leaveScreen();
  }

  /** A photo of another date, such as an old library photo, does not complete this check-in's pose. */
  function handleSaved(photoDate: CalendarDate): void {
    if (photoDate === date) {
      savedCountRef.current += 1;
      advancePose();
    } else {
      const parameters = { pose: formatPose(pose), date: formatDate(photoDate, "d MMMM yyyy") };
      showToast({ message: t("photos.checkIn.savedToOtherDate", parameters), position: "top" });
    }
  }

  function confirmReplacement(photoDate: CalendarDate): Promise<boolean> {
    return services.dialogs.requestConfirmation({
      title: t("photos.checkIn.replaceTitle"),
      message: t("photos.checkIn.replaceMessage", { date: formatDayLabel(photoDate, services.clock.getCurrentDate()) }),
      confirmLabel: t("photos.checkIn.replace"),
      isDestructive: true,
    });
  }

  async function saveDraft(draft: PhotoDraft): Promise<void> {
    setIsSaving(true);
    try {
      if (hasPhoto(draft.date, pose) && !(await confirmReplacement(draft.date))) return;
      await saveProgressPhoto(stores, services, { ...draft, pose, alignment: draftState.draftAlignment.get() });
      services.haptics.playSuccess();
      draftState.discardDraft();
      handleSaved(draft.date);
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
    completedPoses: POSES.filter(candidate => hasPhoto(date, candidate)),
    referencePhoto: selectReferencePhoto(photoState, { date: draftState.draft?.date ?? date, pose }),
    usedDate: unlockedDates.includes(date) ? null : (unlockedDates.at(-1) ?? null),
    isSaving,
    selectDate,
    selectPose,
    advancePose,
    saveDraft: draft => runWhenUnlocked(getCheckInLockReason(history, draft.date), () => void saveDraft(draft)),
  };
}
