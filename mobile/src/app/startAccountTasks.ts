import { startSubscriptionSync } from "@/features/purchase-subscription";
import { startReminderScheduling } from "@/features/schedule-reminders";
import { startHealthSync } from "@/features/sync-health";
import { startWidgetUpdates } from "@/features/update-native-widgets";
import type { AccountStores, AccountTask } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import type { Services } from "@/shared/services";

const ACCOUNT_TASKS: AccountTask[] = [
  startSubscriptionSync,
  startReminderScheduling,
  startHealthSync,
  startWidgetUpdates,
];

export function startAccountTasks(stores: AccountStores, services: Services): Unsubscribe {
  return combineUnsubscribes(...ACCOUNT_TASKS.map(startTask => startTask(stores, services)));
}
