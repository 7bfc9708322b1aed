import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { useServices } from "@/shared/services";
import { spacing, SwitchRow } from "@/shared/ui";

import { useHealthSync } from "../model/useHealthSync";
import { HealthNotice } from "./HealthNotice";

export function HealthSyncRow(): ReactNode {
  const { provider } = useServices().healthStore;
  const { isEnabled, isRequesting, pendingCount, noticeKind, setSyncEnabled, openHealthSettings } = useHealthSync();
  const progress = t("health.progress", { count: pendingCount, formattedCount: formatNumber(pendingCount) });
  return (
    <View>
      <SwitchRow
        icon="heart-outline"
        title={t(`health.names.${provider}`)}
        detail={pendingCount > 0 ? progress : t("health.detail")}
        isOn={isEnabled}
        isDisabled={isRequesting}
        onChange={setSyncEnabled}
      />
      {noticeKind !== null && (
        <View style={styles.notice}>
          <HealthNotice
            provider={provider}
            noticeKind={noticeKind}
            onOpenSettings={openHealthSettings}
            onRetry={() => setSyncEnabled(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
