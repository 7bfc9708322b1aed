import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { ListRow } from "@/shared/ui";

import { useSyncSummary } from "../model/useSyncSummary";

export function CloudSyncRow({ partnerPendingCount }: { partnerPendingCount: number }): ReactNode {
  const { isOn, isDeleting, status, lastSyncLabel, pendingCount } = useSyncSummary();
  const count = pendingCount + partnerPendingCount;
  const isNormalStatus = status === "succeeded" || status === "running";
  const detailLines = [
    (isDeleting || (isOn && !isNormalStatus)) && t(`sync.status.${status}.title`),
    isOn && lastSyncLabel && t("sync.lastSyncSummary", { time: lastSyncLabel }),
    count > 0 && t("sync.pendingSummary", { count, formattedCount: formatNumber(count) }),
  ];
  return (
    <ListRow
      icon="cloud-outline"
      title={t("sync.title")}
      detail={detailLines.filter(Boolean).join("\n")}
      value={isOn ? t("sync.on") : t("sync.off")}
      onPress={() => router.navigate("/cloud-sync")}
    />
  );
}
