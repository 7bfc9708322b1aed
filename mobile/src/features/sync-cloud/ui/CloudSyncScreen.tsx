import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionLabel,
  Sheet,
  SwitchRow,
  Text,
} from "@/shared/ui";

import { useSyncControls } from "../model/useSyncControls";
import { useSyncSummary } from "../model/useSyncSummary";
import { GoalConflictSection } from "./GoalConflictSection";
import { SyncStatusCard } from "./SyncStatusCard";

export function CloudSyncScreen({ partnerPendingCount }: { partnerPendingCount: number }): ReactNode {
  const {
    status,
    progress,
    isOn,
    isDeleting,
    hasCloudCopy,
    hasGoalConflict,
    isCopyIncomplete,
    lastSyncLabel,
    pendingCount,
  } = useSyncSummary();
  const controls = useSyncControls();

  return (
    <Screen header={<ScreenHeader title={t("sync.title")} />}>
      <SyncStatusCard status={status} progress={progress} />
      {hasGoalConflict && <GoalConflictSection onKeep={controls.keepGoal} />}
      {isCopyIncomplete && <Notice message={t("sync.restore.copyIncomplete.message")} />}
      <RowGroup>
        <SwitchRow title={t("sync.toggle")} isOn={isOn} isDisabled={isDeleting} onChange={controls.toggleSync} />
        {(isOn || hasCloudCopy) && <ListRow title={t("sync.lastSync")} value={lastSyncLabel ?? t("sync.notYet")} />}
        {isOn && (
          <ListRow
            title={t("sync.pending")}
            value={pendingCount > 0 ? formatNumber(pendingCount) : t("sync.noPending")}
          />
        )}
        {partnerPendingCount > 0 && (
          <ListRow
            title={t("sync.partnerPending")}
            detail={t("sync.partnerPendingDetail")}
            value={formatNumber(partnerPendingCount)}
          />
        )}
      </RowGroup>
      {isOn && (
        <Button
          variant="secondary"
          icon="sync-outline"
          label={t("sync.syncNow")}
          isLoading={status === "running" || progress !== null}
          onPress={controls.syncNow}
        />
      )}
      {status === "off" && (
        <Text variant="detail" color="secondaryText">
          {t("sync.mergeHint")}
        </Text>
      )}

      <SectionLabel label={t("sync.scope.section")} />
      <RowGroup>
        <ListRow icon="lock-closed-outline" title={t("sync.scope.logTitle")} detail={t("sync.scope.logDetail")} />
        <ListRow icon="eye-off-outline" title={t("sync.scope.photosTitle")} detail={t("sync.scope.photosDetail")} />
      </RowGroup>

      {isOn && lastSyncLabel !== null && (
        <Notice
          icon="cloud-download-outline"
          message={t("sync.downloadAgainHint")}
          action={{ label: t("sync.downloadAgain"), onPress: controls.downloadAllRecords }}
        />
      )}
      {!isOn && hasCloudCopy && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t("sync.deleteCopy.action")}
          onPress={controls.deleteCloudCopy}
        />
      )}

      {controls.isTurnOffSheetOpen && (
        <Sheet title={t("sync.turnOff.title")} onClose={controls.closeTurnOffSheet}>
          <Text color="secondaryText">{t("sync.turnOff.message")}</Text>
          <Button label={t("sync.turnOff.keep")} onPress={controls.keepCloudCopy} />
          <Button variant="destructive" label={t("sync.turnOff.delete")} onPress={controls.deleteCloudCopy} />
        </Sheet>
      )}
    </Screen>
  );
}
