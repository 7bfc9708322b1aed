import type { ReactNode } from "react";

import type { PersistedStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { Button, EmptyState, JobProgressScreen, navigateBack, Screen, ScreenHeader } from "@/shared/ui";

import { countRestoredItems } from "../model/previewBackup";
import { useBackupRestore } from "../model/useBackupRestore";
import { RestorePreviewScreen } from "./RestorePreviewScreen";

export function RestoreBackupScreen({ persistedStores }: { persistedStores: PersistedStores }): ReactNode {
  const { state, progress, chooseFile, startRestore, cancelJob } = useBackupRestore(persistedStores);
  const title = t("backup.restore.title");
  const header = <ScreenHeader title={title} />;
  const anotherFileButton = (
    <Button variant="secondary" label={t("backup.restore.chooseAnotherFile")} onPress={chooseFile} />
  );

  if (progress !== null) {
    const jobTitle = t("preview" in state ? "backup.restore.running" : "backup.restore.checking");
    return <JobProgressScreen screenTitle={title} jobTitle={jobTitle} progress={progress} onCancel={cancelJob} />;
  }

  switch (state.step) {
    case "start":
      return (
        <Screen header={header} footer={<Button label={t("backup.restore.chooseFile")} onPress={chooseFile} />}>
          <EmptyState
            icon="archive-outline"
            title={t("backup.restore.heading")}
            message={t("backup.restore.message")}
          />
        </Screen>
      );
    case "refused":
      return (
        <Screen header={header} footer={<Button label={t("backup.restore.chooseAnotherFile")} onPress={chooseFile} />}>
          <EmptyState
            icon="alert-circle-outline"
            title={t("backup.restore.refusedTitle")}
            message={t("backup.restore.unchanged", { reason: t(`backup.restore.errors.${state.reason}`) })}
          />
        </Screen>
      );
    case "upToDate":
      return (
        <Screen header={header} footer={anotherFileButton}>
          <EmptyState
            icon="checkmark-circle-outline"
            title={t("backup.restore.nothingNewTitle")}
            message={t("backup.restore.nothingNewMessage")}
          />
        </Screen>
      );
    case "preview":
      return (
        <RestorePreviewScreen preview={state.preview} onRestore={choices => startRestore(state.preview, choices)} />
      );
    case "cancelled":
    case "failed":
      return (
        <Screen
          header={header}
          footer={<Button label={t("common.continue")} onPress={() => startRestore(state.preview, state.choices)} />}
        >
          <EmptyState
            icon="pause-circle-outline"
            title={t("backup.restore.stoppedTitle")}
            message={t(`backup.restore.${state.step}`)}
          />
        </Screen>
      );
    case "done": {
      const count = countRestoredItems(state.preview, state.choices.replacesChangedItems);
      return (
        <Screen header={header}>
          <EmptyState
            icon="checkmark-circle-outline"
            title={t("backup.restore.doneTitle")}
            message={t("backup.restore.doneMessage", { count, formattedCount: formatNumber(count) })}
          >
            <Button label={t("common.done")} onPress={navigateBack} />
          </EmptyState>
        </Screen>
      );
    }
  }
}
