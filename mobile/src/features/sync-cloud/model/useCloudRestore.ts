import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { createSyncStateStore, getSyncState } from "@/entities/sync";
import { useIsOnboarded } from "@/entities/targets";
import { inferRestartAnswered } from "@/entities/weight";
import { type AccountStores, useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { ConnectionError, type Services, useCurrentUser, useServices, waitForReply } from "@/shared/services";
import { showToast } from "@/shared/ui";

import { readHead } from "./cloudHead";
import { requestSync, resetSync, setSyncMode, startRestore } from "./syncActions";
import { createSyncRunStore, type SyncProgress } from "./syncRunStore";

interface CloudRestore {
  step: "checking" | "checkFailed" | "noCopy" | "running" | "interrupted" | "copyIncomplete" | "finished";
  progress: SyncProgress | null;
  /** Whether the restored records suffice to open the app without onboarding. */
  isOnboarded: boolean;
  isChecking: boolean;
  /** Whether the user has checked for a cloud copy again. */
  isRechecked: boolean;
  retryRestore(): void;
  skipRestore(): void;
}

/** True until a restore has finished, which is later than the arrival of the profile, plan and targets. */
export function useIsRestoring(): boolean {
  return useAccountStore(createSyncStateStore, state => state.value.mode === "restoring");
}

/** False on a phone where the user has switched sync off, because a restore would switch it on. */
function canStartRestore(stores: AccountStores): boolean {
  const { mode, replica } = getSyncState(stores);
  return mode === "on" || replica === null;
}

/** Returns whether the account has a cloud copy. */
async function restoreIfCopyExists(stores: AccountStores, services: Services, signal: AbortSignal): Promise<boolean> {
  if (!services.network.isOnline()) throw new ConnectionError("The phone is offline");
  const head = await waitForReply(readHead(services.syncDatabase.openRecords(stores.userId)));
  const hasCopy = head !== null && !head.isDeleted;
  if (hasCopy && !signal.aborted) startRestore(stores, head.copyId);
  return hasCopy;
}

/** Sync is off during onboarding, so that its answers cannot replace the profile in the cloud. */
function endRestore(stores: AccountStores, isOnboarded: boolean): void {
  if (isOnboarded) setSyncMode(stores, "on");
  else resetSync(stores);
}

export function useCloudRestore(): CloudRestore {
  const stores = useAccountStores();
  const services = useServices();
  const isOnboarded = useIsOnboarded();
  const isRestoring = useIsRestoring();
  const { status, progress } = useAccountStore(createSyncRunStore, state => state);
  const [isCheckEnabled, setIsCheckEnabled] = useState(() => canStartRestore(stores));
  const [isRechecked, setIsRechecked] = useState(false);
  const isCopyIncomplete = useAccountStore(createSyncStateStore, state => state.value.replica?.isCopyIncomplete);
  // A storage fault means that the log is on this phone, although its goal cannot be read.
  const hasLogOnOtherPhone = useCurrentUser()?.isReturning && stores.faultStore.getState().listFaults().length === 0;
  const {
    data: hasCopy,
    isSuccess,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["cloudRestore"],
    queryFn: ({ signal }) => restoreIfCopyExists(stores, services, signal),
    enabled: isCheckEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });

  function getStep(): CloudRestore["step"] {
    if (isRestoring && status === "succeeded" && isCopyIncomplete) return "copyIncomplete";
    if (isRestoring) return status === "offline" || status === "failed" ? "interrupted" : "running";
    if (!isCheckEnabled) return "finished";
    if (isSuccess) return !hasCopy && hasLogOnOtherPhone ? "noCopy" : "finished";
    return isFetching ? "checking" : "checkFailed";
  }
  const step = getStep();

  useEffect(() => {
    if (step === "checkFailed") return services.network.subscribe(() => void refetch());
  }, [step, services, refetch]);

  const isRestored = isRestoring && status === "succeeded" && !isCopyIncomplete;
  useEffect(() => {
    if (!isRestored) return;
    const isComplete = isOnboarded && getSyncState(stores).replica?.skippedInVersion === null;
    inferRestartAnswered(stores);
    endRestore(stores, isOnboarded);
    showToast({ message: t(isComplete ? "sync.toast.restored" : "sync.toast.partlyRestored"), isError: !isComplete });
  }, [isRestored, isOnboarded, stores]);

  return {
    step,
    progress,
    isOnboarded,
    isChecking: isFetching,
    isRechecked,
    retryRestore: () => (isRestoring ? requestSync(stores) : void refetch().then(() => setIsRechecked(true))),
    skipRestore: () => {
      setIsCheckEnabled(false);
      endRestore(stores, isOnboarded);
    },
  };
}
