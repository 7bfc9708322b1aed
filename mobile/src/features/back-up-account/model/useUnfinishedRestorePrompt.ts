import { router } from "expo-router";
import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";
import { type Prompt, useRunSave } from "@/shared/ui";

/** Holds true from the start of a restore until it succeeds, and so also after the process was killed during one. */
export function createUnfinishedRestoreStore(storage: RecordStorage): ValueStore<boolean> {
  return createValueStore(storage, { key: "unfinishedRestore", schema: z.boolean(), defaultValue: false });
}

export function useUnfinishedRestorePrompt(): Prompt | null {
  const { value: isUnfinished, setValue } = useAccountStore(createUnfinishedRestoreStore, state => state);
  const runSave = useRunSave();
  if (!isUnfinished) return null;
  return {
    title: t("backup.restore.stoppedTitle"),
    message: t("backup.restore.unfinished.message"),
    action: { label: t("backup.restore.unfinished.resume"), onPress: () => router.navigate("/restore-backup") },
    dismissAction: { label: t("storage.fault.dismiss"), onPress: () => runSave(() => setValue(false)) },
  };
}
