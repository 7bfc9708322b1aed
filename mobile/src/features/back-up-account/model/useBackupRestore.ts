import { useEffect, useState } from "react";

import { type PersistedStores, useAccountStore } from "@/shared/account";
import { useServices } from "@/shared/services";

import { type BackupPreview, countRestoredItems, previewBackup, type RestoreChoices } from "./previewBackup";
import { restoreBackup } from "./restoreBackup";
import { type JobFailure, useBackupJob } from "./useBackupJob";
import { createUnfinishedRestoreStore } from "./useUnfinishedRestorePrompt";

type RestoreState =
  | { step: "start" | "upToDate" }
  | { step: "refused"; reason: JobFailure }
  | { step: "preview"; preview: BackupPreview }
  | { step: "done" | "cancelled" | "failed"; preview: BackupPreview; choices: RestoreChoices };

interface BackupRestore {
  state: RestoreState;
  progress: number | null;
  chooseFile(): Promise<void>;
  startRestore(preview: BackupPreview, choices: RestoreChoices): Promise<void>;
  cancelJob(): void;
}

export function useBackupRestore(persistedStores: PersistedStores): BackupRestore {
  const { documentPicker, haptics, temporaryFiles } = useServices();
  const { progress, runJob, cancelJob } = useBackupJob(persistedStores);
  const setIsUnfinished = useAccountStore(createUnfinishedRestoreStore, store => store.setValue);
  const [state, setState] = useState<RestoreState>({ step: "start" });
  const [pickedUri, setPickedUri] = useState<string | null>(null);
  useEffect(() => {
    if (pickedUri !== null) return () => temporaryFiles.deleteFile(pickedUri);
  }, [pickedUri, temporaryFiles]);

  async function chooseFile(): Promise<void> {
    // The picker is part of the job, because it copies the file, which takes long for a large one.
    const result = await runJob(async (job): Promise<RestoreState> => {
      const document = await documentPicker.pickDocument();
      if (document === null) return { step: "start" };
      setPickedUri(document.uri);
      const preview = await previewBackup(job, document);
      const isUpToDate = preview.conflictingGoal === null && countRestoredItems(preview, true) === 0;
      return isUpToDate ? { step: "upToDate" } : { step: "preview", preview };
    });
    if (result.status === "succeeded") setState(result.value);
    else if (result.status === "cancelled") setState({ step: "start" });
    else setState({ step: "refused", reason: result.status });
  }

  async function startRestore(preview: BackupPreview, choices: RestoreChoices): Promise<void> {
    const { status } = await runJob(async job => {
      setIsUnfinished(true);
      await restoreBackup(job, preview, choices);
      setIsUnfinished(false);
    });
    if (status !== "succeeded") return setState({ step: status === "cancelled" ? status : "failed", preview, choices });
    haptics.playSuccess();
    setState({ step: "done", preview, choices });
  }

  return { state, progress, chooseFile, startRestore, cancelJob };
}
