import { startGroupListener } from "@/entities/group";
import { suspendDuringDeletion } from "@/features/delete-account";
import { startPartnerPublishing } from "@/features/publish-shared-days";
import { startPurchaseRecovery, startSubscriptionSync } from "@/features/purchase-subscription";
import { startTemporaryFileCleanup } from "@/features/record-progress-photo";
import { startReminderScheduling } from "@/features/schedule-reminders";
import { startNudgeListener } from "@/features/send-nudge";
import { startCloudSync } from "@/features/sync-cloud";
import { startHealthSync } from "@/features/sync-health";
import { startVaultLock } from "@/features/unlock-vault";
import { startWidgetUpdates } from "@/features/update-native-widgets";
import type { AccountTask } from "@/shared/account";
import { combineUnsubscribes } from "@/shared/lib/subscriptions";

const ACCOUNT_TASKS: AccountTask[] = [
  // First, so that it tracks the writes of the other tasks.
  startCloudSync,
  startSubscriptionSync,
  startPurchaseRecovery,
  startReminderScheduling,
  startHealthSync,
  startWidgetUpdates,
  startTemporaryFileCleanup,
  startVaultLock,
  startGroupListener,
  startPartnerPublishing,
  startNudgeListener,
];

export const startAccountTasks: AccountTask = suspendDuringDeletion((stores, services) =>
  combineUnsubscribes(...ACCOUNT_TASKS.map(startTask => startTask(stores, services))),
);
