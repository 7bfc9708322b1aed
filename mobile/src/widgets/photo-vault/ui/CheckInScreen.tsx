import { type ReactNode, useEffect, useEffectEvent } from "react";

import { CheckInStep, useCheckIn } from "@/features/record-progress-photo";
import { AppSwitcherCover, LockedScreen, useVault } from "@/features/unlock-vault";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { Button, ScreenHeader, showToast, TransitionTapGuard } from "@/shared/ui";

/**
 * Taking a photo works while the vault is locked. Seeing a stored photo as the overlay needs it unlocked,
 * and so does returning to an unsaved photo from the background.
 */
export function CheckInScreen({ date }: { date: CalendarDate | undefined }): ReactNode {
  const checkIn = useCheckIn(date);
  const { isUnlocked, unlockVault } = useVault();
  const { draft, referencePhoto, usedDate, wasInBackground } = checkIn;

  const promptForOverlay = useEffectEvent(() => {
    if (referencePhoto !== null && usedDate === null) void unlockVault();
  });
  useEffect(() => promptForOverlay(), []);

  async function unlockOverlay(): Promise<void> {
    const failure = await unlockVault();
    if (failure !== null) showToast({ message: t(`photos.vault.${failure}`), isError: true });
  }

  const overlay = referencePhoto && (isUnlocked ? { photo: referencePhoto } : { onUnlock: unlockOverlay });
  return (
    <AppSwitcherCover>
      {draft !== null && wasInBackground && !isUnlocked ? (
        <LockedScreen
          header={<ScreenHeader title={t("photos.checkIn.title")} isModal />}
          secondaryAction={
            <Button variant="secondary" label={t("photos.checkIn.discardLockedDraft")} onPress={checkIn.discardDraft} />
          }
        />
      ) : (
        <CheckInStep checkIn={checkIn} overlay={overlay} />
      )}
      {/* Save replaces the shutter, and the shutter Save, at the same position. */}
      <TransitionTapGuard contentKey={draft === null} />
    </AppSwitcherCover>
  );
}
