import { useState } from "react";

import { getSyncState, type SyncState } from "@/entities/sync";
import type { GoalSource } from "@/entities/targets";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { useRunSave } from "@/shared/ui";

import { keepSetup } from "./reconcileSetups";
import { requestFullDownload, requestSync, setSyncMode } from "./syncActions";

interface SyncControls {
  isTurnOffSheetOpen: boolean;
  closeTurnOffSheet(): void;
  /** Switching off first asks what should happen to the cloud copy. */
  toggleSync(isOn: boolean): void;
  keepCloudCopy(): void;
  deleteCloudCopy(): Promise<void>;
  keepGoal(source: GoalSource): void;
  syncNow(): void;
  downloadAllRecords(): void;
}

export function useSyncControls(): SyncControls {
  const stores = useAccountStores();
  const services = useServices();
  const runSave = useRunSave();
  const [isTurnOffSheetOpen, setIsTurnOffSheetOpen] = useState(false);

  function saveMode(mode: SyncState["mode"]): void {
    setIsTurnOffSheetOpen(false);
    runSave(() => setSyncMode(stores, mode));
  }

  return {
    isTurnOffSheetOpen,
    closeTurnOffSheet: () => setIsTurnOffSheetOpen(false),
    toggleSync: isOn => {
      if (!isOn && getSyncState(stores).replica !== null) setIsTurnOffSheetOpen(true);
      else saveMode(isOn ? "on" : "off");
    },
    keepCloudCopy: () => saveMode("off"),
    deleteCloudCopy: async () => {
      const isConfirmed = await services.dialogs.requestConfirmation({
        title: t("sync.deleteCopy.title"),
        message: t("sync.deleteCopy.message"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (isConfirmed) saveMode("deleting");
    },
    keepGoal: source => void runSave(() => keepSetup({ stores, services }, source)),
    syncNow: () => requestSync(stores),
    downloadAllRecords: () => void runSave(() => requestFullDownload(stores)),
  };
}
