import { router } from "expo-router";
import type { ReactNode } from "react";

import { type Pose, type ProgressPhoto, usePosePhotos } from "@/entities/progress-photo";
import { VaultGate } from "@/features/unlock-vault";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";

export interface PhotoKey {
  pose: Pose;
  date: CalendarDate | undefined;
}

/** Renders `children` once the vault is unlocked and the photo exists: a deep link can name any photo. */
export function StoredPhotoGate({
  pose,
  date,
  children,
}: PhotoKey & { children: (photo: ProgressPhoto) => ReactNode }): ReactNode {
  const photo = usePosePhotos(pose).find(candidate => candidate.date === date);
  const header = <ScreenHeader title={t("photos.title")} />;
  return (
    <VaultGate header={header}>
      {photo ? (
        children(photo)
      ) : (
        <Screen header={header}>
          <EmptyState
            icon="image-outline"
            title={t("photos.viewer.missingTitle")}
            message={t("photos.viewer.missingMessage")}
          >
            <Button label={t("photos.viewer.showAll")} onPress={() => router.dismissTo("/photos")} />
          </EmptyState>
        </Screen>
      )}
    </VaultGate>
  );
}
