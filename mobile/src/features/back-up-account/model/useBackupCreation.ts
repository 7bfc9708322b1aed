import { useState } from "react";

import { createVaultStore, useVault } from "@/features/unlock-vault";
import { type PersistedStores, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useServices } from "@/shared/services";

import { type BackupFile, createBackup } from "./createBackup";
import { useBackupJob } from "./useBackupJob";

interface BackupCreation {
  file: BackupFile | null;
  progress: number | null;
  errorMessage: string | null;
  startBackup(includePhotos: boolean): Promise<void>;
  shareBackup(file: BackupFile): void;
  cancelJob(): void;
}

export function useBackupCreation(persistedStores: PersistedStores): BackupCreation {
  const { crashReporter, fileSharing } = useServices();
  const { unlockVault } = useVault();
  const vaultStore = useAccountStores().getStore(createVaultStore);
  const { progress, runJob, cancelJob } = useBackupJob(persistedStores);
  const [file, setFile] = useState<BackupFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { mutate: shareBackup } = useExclusiveMutation({
    mutationFn: ({ uri }: BackupFile) => fileSharing.shareFile(uri, "application/zip"),
    onMutate: () => setErrorMessage(null),
    onError: error => {
      crashReporter.reportError(error);
      setErrorMessage(t("common.unexpectedError"));
    },
  });

  async function startBackup(includePhotos: boolean): Promise<void> {
    setErrorMessage(null);
    if (includePhotos) {
      const failure = await unlockVault();
      if (failure !== null) setErrorMessage(t(`photos.vault.${failure}`));
      if (!vaultStore.getState().isUnlocked) return;
    }

    const result = await runJob(job => createBackup(job, { includePhotos }));
    if (result.status === "succeeded") {
      setFile(result.value);
      shareBackup(result.value);
    } else if (result.status !== "cancelled") {
      setErrorMessage(t(result.status === "oversized" ? "backup.create.tooLarge" : "backup.create.failed"));
    }
  }

  return { file, progress, errorMessage, startBackup, shareBackup, cancelJob };
}
