import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { Card, type ColorRole, createStyleSheetHook, Icon, type IconName, radii, spacing, Text } from "@/shared/ui";

import type { SyncProgress } from "../model/syncRunStore";
import type { SyncStatus } from "../model/useSyncSummary";
import { SyncProgressBar } from "./SyncProgressBar";

const ICONS: Record<SyncStatus, { name: IconName; color: ColorRole }> = {
  off: { name: "phone-portrait-outline", color: "accentText" },
  paused: { name: "pause-outline", color: "secondaryText" },
  deletedRemotely: { name: "cloud-offline-outline", color: "secondaryText" },
  stateLost: { name: "alert-circle-outline", color: "error" },
  goalConflict: { name: "flag-outline", color: "accentText" },
  updateRequired: { name: "arrow-up-circle-outline", color: "accentText" },
  running: { name: "sync-outline", color: "accentText" },
  preparing: { name: "sync-outline", color: "accentText" },
  uploading: { name: "cloud-upload-outline", color: "accentText" },
  downloading: { name: "cloud-download-outline", color: "accentText" },
  deleting: { name: "trash-outline", color: "secondaryText" },
  deletionPending: { name: "time-outline", color: "secondaryText" },
  succeeded: { name: "cloud-done-outline", color: "success" },
  offline: { name: "cloud-offline-outline", color: "secondaryText" },
  failed: { name: "alert-circle-outline", color: "error" },
};

export function SyncStatusCard({ status, progress }: { status: SyncStatus; progress: SyncProgress | null }): ReactNode {
  const styles = useStyleSheet();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.iconCircle}>
          <Icon {...ICONS[status]} size={26} />
        </View>
        <View style={styles.texts}>
          <Text role="heading" aria-live="polite" variant="heading">
            {t(`sync.status.${status}.title`)}
          </Text>
          <Text variant="detail" color="secondaryText">
            {t(`sync.status.${status}.message`)}
          </Text>
        </View>
      </View>
      {progress && <SyncProgressBar {...progress} />}
    </Card>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  // The minimum height keeps the switch below in place when the message changes.
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg, minHeight: 88 },
  iconCircle: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
