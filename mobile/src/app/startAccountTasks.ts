import { startGroupListener } from "@/entities/group";
import { startDeletionRecovery, suspendDuringDeletion } from "@/features/delete-account";
import { startLostScanReporting } from "@/features/estimate-meal";
import { startPartnerPublishing } from "@/features/publish-shared-days";
import { startPurchaseRecovery, startSubscriptionSync } from "@/features/purchase-subscription";
import { startTemporaryFileCleanup } from "@/features/record-progress-photo";
import { startReminderScheduling } from "@/features/schedule-reminders";
import { startNudgeListener } from "@/features/send-nudge";
import { createCloudSyncTask } from "@/features/sync-cloud";
import { startHealthSync } from "@/features/sync-health";
import { startVaultLock } from "@/features/unlock-vault";
import { startWidgetUpdates } from "@/features/update-native-widgets";
import type { AccountTask } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";

import { PERSISTED_STORES } from "./persistedStores";

/** Starts `startTask` after the first frame. It must not depend on seeing every write. */
function deferTask(startTask: AccountTask): AccountTask {
  return (stores, services) => {
    let stopTask: Unsubscribe | undefined;
    const timeoutId = setTimeout(() => (stopTask = startTask(stores, services)), 0);
    return () => {
      clearTimeout(timeoutId);
      stopTask?.();
    };
  };
}

const ACCOUNT_TASKS: AccountTask[] = [
  // First, so that it tracks the writes of the other tasks.
  createCloudSyncTask(PERSISTED_STORES.synced),
  startSubscriptionSync,
  startPurchaseRecovery,
  startLostScanReporting,
  startReminderScheduling,
  startHealthSync,
  deferTask(startWidgetUpdates),
  deferTask(startTemporaryFileCleanup),
  startVaultLock,
  startGroupListener,
  startPartnerPublishing,
  startNudgeListener,
  startDeletionRecovery,
];

export const startAccountTasks: AccountTask = suspendDuringDeletion((stores, services) =>
  combineUnsubscribes(...ACCOUNT_TASKS.map(startTask => startTask(stores, services))),
);
