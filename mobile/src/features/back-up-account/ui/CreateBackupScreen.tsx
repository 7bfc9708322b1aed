import { type ReactNode, useState } from "react";

import { createProgressPhotoStore, type ProgressPhoto } from "@/entities/progress-photo";
import { type PersistedStores, useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { listAllItems, memoizeSelector } from "@/shared/storage";
import {
  Button,
  EmptyState,
  JobProgressScreen,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
  SwitchRow,
} from "@/shared/ui";

import { useBackupCreation } from "../model/useBackupCreation";

const selectAllPhotos = memoizeSelector(listAllItems<ProgressPhoto>);

function formatFileSize(byteCount: number): string {
  return byteCount < 1e6
    ? t("backup.kilobytes", { size: formatNumber(Math.ceil(byteCount / 1e3)) })
    : t("backup.megabytes", { size: formatNumber(byteCount / 1e6, 1) });
}

export function CreateBackupScreen({ persistedStores }: { persistedStores: PersistedStores }): ReactNode {
  const { file, progress, errorMessage, startBackup, shareBackup, cancelJob } = useBackupCreation(persistedStores);
  const photoCount = useAccountStore(createProgressPhotoStore, selectAllPhotos).length;
  const [includePhotos, setIncludePhotos] = useState(photoCount > 0);
  const title = t("backup.create.title");
  const errorNotice = errorMessage && <Notice isError message={errorMessage} />;

  if (progress !== null) {
    return (
      <JobProgressScreen
        screenTitle={title}
        jobTitle={t("backup.create.running")}
        progress={progress}
        onCancel={cancelJob}
      />
    );
  }

  if (file !== null) {
    const shareButton = (
      <Button icon="share-outline" label={t("backup.create.share")} onPress={() => shareBackup(file)} />
    );
    return (
      <Screen
        header={<ScreenHeader title={title} />}
        footer={
          <>
            {errorNotice}
            {shareButton}
          </>
        }
      >
        <EmptyState
          icon="checkmark-circle-outline"
          title={t("backup.create.readyTitle")}
          message={t("backup.create.readyMessage")}
        />
        <RowGroup>
          <ListRow icon="archive-outline" title={file.fileName} detail={formatFileSize(file.byteCount)} />
        </RowGroup>
        {!file.isComplete && <Notice message={t("backup.create.incomplete")} />}
      </Screen>
    );
  }

  const startButton = <Button label={t("backup.create.start")} onPress={() => startBackup(includePhotos)} />;
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          {errorNotice}
          {startButton}
        </>
      }
    >
      <EmptyState icon="archive-outline" title={t("backup.create.heading")} message={t("backup.create.message")} />
      {photoCount > 0 && (
        <RowGroup>
          <SwitchRow
            icon="images-outline"
            title={t("backup.create.includePhotos")}
            detail={t("backup.create.photoCount", { count: photoCount, formattedCount: formatNumber(photoCount) })}
            isOn={includePhotos}
            onChange={setIncludePhotos}
          />
        </RowGroup>
      )}
      <Notice icon="lock-open-outline" message={t("backup.create.privacy")} />
    </Screen>
  );
}
