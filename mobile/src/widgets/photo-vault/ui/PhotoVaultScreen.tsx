import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { type Pose, POSE_OPTIONS, usePosePhotos } from "@/entities/progress-photo";
import { useVault, VaultGate } from "@/features/unlock-vault";
import { t } from "@/shared/i18n";
import { Chip, EmptyState, Screen, SegmentedPicker, spacing, TabHeader } from "@/shared/ui";

import { MissingPhotosCard } from "./MissingPhotosCard";
import { PhotoGrid } from "./PhotoGrid";
import { TakePhotosButton } from "./TakePhotosButton";
import { VaultActions } from "./VaultActions";

export function PhotoVaultScreen(): ReactNode {
  const { lockVault } = useVault();
  const [pose, setPose] = useState<Pose>("front");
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
    <VaultGate
      isTab
      header={<TabHeader title={t("photos.title")} />}
      secondaryAction={<TakePhotosButton variant="secondary" />}
    >
      <Screen
        isTab
        isScrollable={false}
        header={<TabHeader title={t("photos.title")} trailing={lockButton} />}
        footer={photos.length > 0 && <VaultActions pose={pose} />}
      >
        <View style={styles.posePicker}>
          <SegmentedPicker options={POSE_OPTIONS} value={pose} onChange={setPose} />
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
    </VaultGate>
  );
}

const styles = StyleSheet.create({
  posePicker: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  empty: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
