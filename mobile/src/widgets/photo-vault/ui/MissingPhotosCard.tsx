import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { deleteProgressPhotos, useMissingPhotos } from "@/entities/progress-photo";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { PromptCard, showToast, spacing } from "@/shared/ui";

/** Reports the records without a file, which a restore from Android's cloud backup leaves. */
export function MissingPhotosCard(): ReactNode {
  const { crashReporter, photoStore } = useServices();
  const stores = useAccountStores();
  const photos = useMissingPhotos();
  if (photos.length === 0) return null;

  // A backup file holds these records too, so no confirmation is needed.
  async function deleteRecords(): Promise<void> {
    try {
      await deleteProgressPhotos(stores, photoStore, photos);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t("common.saveFailed"), isError: true });
    }
  }

  return (
    <View style={styles.card}>
      <PromptCard
        title={t("photos.missingFiles.title", { count: photos.length })}
        message={t("photos.missingFiles.message")}
        action={{ label: t("backup.restore.title"), onPress: () => router.navigate("/restore-backup") }}
        dismissAction={{ label: t("photos.missingFiles.dismiss"), onPress: deleteRecords }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
