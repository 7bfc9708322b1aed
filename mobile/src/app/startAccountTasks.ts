import { startSubscriptionSync } from "@/features/purchase-subscription";
import type { AccountStores, AccountTask } from "@/shared/account";
import { combineUnsubscribes, type Unsubscribe } from "@/shared/lib/subscriptions";
import type { Services } from "@/shared/services";

const ACCOUNT_TASKS: AccountTask[] = [startSubscriptionSync];

export function startAccountTasks(stores: AccountStores, services: Services): Unsubscribe {
  return combineUnsubscribes(...ACCOUNT_TASKS.map(startTask => startTask(stores, services)));
}
