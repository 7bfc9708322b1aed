import { type ReactNode, useState } from "react";

import type { GoalSource } from "@/entities/targets";
import { GoalChoice } from "@/features/choose-goal";
import { useAccountStores } from "@/shared/account";
import { findStoreLabel, formatDate, t } from "@/shared/i18n";
import { groupItems } from "@/shared/lib/groupItems";
import { formatNumber, sumBy } from "@/shared/lib/numbers";
import { Button, ListRow, Notice, RowGroup, Screen, ScreenHeader, SectionLabel, SwitchRow, Text } from "@/shared/ui";

import {
  type BackupPreview,
  countChangedItems,
  countMissingItems,
  countRestoredItems,
  type RestoreChoices,
} from "../model/previewBackup";

interface RestorePreviewScreenProps {
  preview: BackupPreview;
  onRestore: (choices: RestoreChoices) => void;
}

export function RestorePreviewScreen({ preview, onRestore }: RestorePreviewScreenProps): ReactNode {
  const { manifest, storeCounts, conflictingGoal } = preview;
  const { userId } = useAccountStores();
  const [goalSource, setGoalSource] = useState<GoalSource | null>(conflictingGoal ? null : "phone");
  const [replacesChangedItems, setReplacesChangedItems] = useState(false);
  const changedCount = countChangedItems(storeCounts);
  const keptCount = sumBy(storeCounts, counts => counts.keptCount) - changedCount;
  const hasWrites = conflictingGoal !== null || countRestoredItems(preview, replacesChangedItems) > 0;
  const countsByLabel = groupItems(
    storeCounts.filter(counts => counts.missingCount > 0),
    counts => findStoreLabel(counts.storeName) ?? t("backup.otherData"),
  );
  const restoreButton = (
    <Button
      label={t(goalSource ? "backup.restore.start" : "backup.restore.chooseGoal")}
      isDisabled={goalSource === null || !hasWrites}
      onPress={() => goalSource && onRestore({ goalSource, replacesChangedItems })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t("backup.restore.title")} />} footer={restoreButton}>
      <Text role="heading" variant="title">
        {t("backup.restore.previewTitle", { date: formatDate(manifest.date, "shortDate") })}
      </Text>
      {manifest.userId !== userId && <Notice message={t("backup.restore.otherAccount")} />}
      {conflictingGoal && (
        <GoalChoice
          otherTitle={t("backup.restore.backupGoal")}
          otherHistory={conflictingGoal}
          selectedSource={goalSource}
          onSelect={setGoalSource}
        />
      )}
      {countsByLabel.size > 0 && (
        <>
          <SectionLabel label={t("backup.restore.additions")} />
          <RowGroup>
            {[...countsByLabel].map(([label, counts]) => (
              <ListRow key={label} title={label} value={formatNumber(countMissingItems(counts))} />
            ))}
          </RowGroup>
        </>
      )}
      {changedCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t("backup.restore.replaceChanged")}
            detail={t("backup.restore.changed", { count: changedCount, formattedCount: formatNumber(changedCount) })}
            isOn={replacesChangedItems}
            onChange={setReplacesChangedItems}
          />
        </RowGroup>
      )}
      {keptCount > 0 && (
        <Text variant="detail" color="secondaryText">
          {t("backup.restore.kept", { count: keptCount, formattedCount: formatNumber(keptCount) })}
        </Text>
      )}
    </Screen>
  );
}
