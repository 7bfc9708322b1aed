import { useState } from "react";

import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { showToast, useRunSave } from "@/shared/ui";

import { enableHealthSync } from "./enableHealthSync";
import {
  createPendingDateStore,
  createSyncResultStore,
  createSyncSettingStore,
  type SyncResult,
  type SyncSetting,
} from "./healthSyncStores";

export type HealthNoticeKind = Exclude<SyncSetting | SyncResult, "on" | "off" | "synced">;

interface HealthSyncModel {
  isEnabled: boolean;
  isRequesting: boolean;
  /** The number of weigh-ins that are being written. */
  pendingCount: number;
  noticeKind: HealthNoticeKind | null;
  setSyncEnabled: (isEnabled: boolean) => void;
  openHealthSettings: () => void;
}

export function useHealthSync(): HealthSyncModel {
  const services = useServices();
  const stores = useAccountStores();
  const { value: setting, setValue: saveSetting } = useAccountStore(createSyncSettingStore, state => state);
  const result = useAccountStore(createSyncResultStore, state => state.result);
  const pendingCount = useAccountStore(createPendingDateStore, state => state.value.length);
  const [requestState, setRequestState] = useState<"idle" | "pending" | "settled">("idle");
  const runSave = useRunSave();

  function showFailure(error: unknown): void {
    services.crashReporter.reportError(error);
    showToast({ message: t("common.unexpectedError"), isError: true });
  }

  async function enableSync(): Promise<void> {
    setRequestState("pending");
    await enableHealthSync(stores, services).catch(showFailure);
    setRequestState("settled");
  }

  function getNoticeKind(): HealthNoticeKind | null {
    if (setting === "off" || requestState === "pending") return null;
    if (setting !== "on") return setting;
    if (result === "failed") return result;
    // Many users have no other source, so an empty read is explained only after they turn sync on.
    return result === "noOtherSamples" && requestState === "settled" ? result : null;
  }

  return {
    isEnabled: setting === "on" || requestState === "pending",
    isRequesting: requestState === "pending",
    pendingCount: setting === "on" && result !== "failed" ? pendingCount : 0,
    noticeKind: getNoticeKind(),
    setSyncEnabled: isEnabled => void (isEnabled ? enableSync() : runSave(() => saveSetting("off"))),
    openHealthSettings: () => void services.healthStore.openSettings().catch(showFailure),
  };
}
