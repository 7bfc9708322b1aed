import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Button, EmptyState, ListRow, RowGroup, Screen } from "@/shared/ui";

interface NoCloudCopyScreenProps {
  isChecking: boolean;
  /** Whether the user has checked again and there was still no copy. */
  isRechecked: boolean;
  onCheck: () => void;
  onSkip: () => void;
}

/** Tells a returning account without a cloud copy how to bring its log to this phone. */
export function NoCloudCopyScreen({ isChecking, isRechecked, onCheck, onSkip }: NoCloudCopyScreenProps): ReactNode {
  return (
    <Screen
      footer={
        <>
          <Button label={t("sync.restore.checkAgain")} isLoading={isChecking} onPress={onCheck} />
          <Button
            variant="secondary"
            label={t("sync.restore.restoreBackup")}
            onPress={() => router.navigate("/restore-backup")}
          />
          <Button variant="link" label={t("sync.restore.continueAsNew")} onPress={onSkip} />
        </>
      }
    >
      <EmptyState
        icon="phone-portrait-outline"
        title={t("sync.restore.noCopy.title")}
        message={t(isRechecked ? "sync.restore.noCopy.recheckedMessage" : "sync.restore.noCopy.message")}
      />
      <RowGroup>
        <ListRow
          icon="cloud-outline"
          title={t("sync.restore.noCopy.syncTitle")}
          detail={t("sync.restore.noCopy.syncDetail")}
        />
        <ListRow
          icon="archive-outline"
          title={t("sync.restore.noCopy.backupTitle")}
          detail={t("sync.restore.noCopy.backupDetail")}
        />
      </RowGroup>
    </Screen>
  );
}
