import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { type Pose, POSE_OPTIONS, usePosePhotos, usePreloadPhotos } from "@/entities/progress-photo";
import { useVault, VaultGate } from "@/features/unlock-vault";
import { t } from "@/shared/i18n";
import { Chip, EmptyState, Screen, SegmentedPicker, spacing, TabHeader } from "@/shared/ui";

import { MissingPhotosCard } from "./MissingPhotosCard";
import { PhotoGrid } from "./PhotoGrid";
import { TakePhotosButton } from "./TakePhotosButton";
import { VaultActions } from "./VaultActions";

function UnlockedVault({ pose, onPoseChange }: { pose: Pose; onPoseChange: (pose: Pose) => void }): ReactNode {
  const { lockVault } = useVault();
  const photos = usePosePhotos(pose);
  const lockButton = (
    <Chip
      icon="lock-closed-outline"
      label={t("photos.vault.lock")}
      accessibilityLabel={t("photos.vault.lockLabel")}
      onPress={lockVault}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<TabHeader title={t("photos.title")} trailing={lockButton} />}
      footer={photos.length > 0 && <VaultActions pose={pose} />}
    >
      <View style={styles.posePicker}>
        <SegmentedPicker options={POSE_OPTIONS} value={pose} onChange={onPoseChange} />
      </View>
      {photos.length > 0 ? (
        <PhotoGrid key={pose} photos={photos} />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <MissingPhotosCard />
          <EmptyState
            icon="body-outline"
            title={t(`photos.grid.emptyTitle.${pose}`)}
            message={t("photos.grid.emptyMessage")}
          >
            <TakePhotosButton />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}

export function PhotoVaultScreen(): ReactNode {
  const [pose, setPose] = useState<Pose>("front");
  usePreloadPhotos();
  return (
    <VaultGate
      isTab
      header={<TabHeader title={t("photos.title")} />}
      secondaryAction={<TakePhotosButton variant="secondary" />}
    >
      <UnlockedVault pose={pose} onPoseChange={setPose} />
    </VaultGate>
  );
}

const styles = StyleSheet.create({
  posePicker: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  empty: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
