import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { ProgressBar, spacing, Text } from "@/shared/ui";

import type { SyncProgress } from "../model/syncRunStore";

export function SyncProgressBar({ phase, doneCount, totalCount }: SyncProgress): ReactNode {
  return (
    <View style={styles.container}>
      <ProgressBar fraction={doneCount / totalCount} color="accent" accessibilityLabel={t("sync.progressLabel")} />
      {phase !== "preparing" && (
        <Text variant="detail" color="secondaryText" align="center" style={styles.count}>
          {t("sync.progress", { done: formatNumber(doneCount), total: formatNumber(totalCount) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  count: { fontVariant: ["tabular-nums"] },
});
