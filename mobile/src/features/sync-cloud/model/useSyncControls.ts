import { useState } from "react";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { useRunSave } from "@/shared/ui";

import { requestFullDownload, requestSync, setSyncMode } from "./syncActions";
import { getSyncState, type SyncState } from "./syncStateStore";

interface SyncControls {
  isTurnOffSheetOpen: boolean;
  closeTurnOffSheet(): void;
  /** Switching off first asks what should happen to the cloud copy. */
  toggleSync(isOn: boolean): void;
  keepCloudCopy(): void;
  deleteCloudCopy(): Promise<void>;
  syncNow(): void;
  downloadEverything(): void;
}

export function useSyncControls(): SyncControls {
  const stores = useAccountStores();
  const { dialogs } = useServices();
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
      const isConfirmed = await dialogs.requestConfirmation({
        title: t("sync.deleteCopy.title"),
        message: t("sync.deleteCopy.message"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      });
      if (isConfirmed) saveMode("deleting");
    },
    syncNow: () => requestSync(stores),
    downloadEverything: () => void runSave(() => requestFullDownload(stores)),
  };
}
