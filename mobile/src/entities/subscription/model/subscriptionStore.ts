import { isSubscriptionActive, type Subscription, subscriptionSchema } from "@steadyplate/contracts/subscription";

import { type AccountStores, useAccountStore } from "@/shared/account";
import { useClockValue } from "@/shared/services";
import type { Clock } from "@/shared/services/system";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

/** The last subscription record from the server. Offline, it holds until its expiry. */
export function createSubscriptionStore(storage: RecordStorage): ValueStore<Subscription | null> {
  return createValueStore(storage, { key: "subscription", schema: subscriptionSchema.nullable(), defaultValue: null });
}

export function checkIsSubscriber(stores: AccountStores, clock: Clock): boolean {
  return isSubscriptionActive(stores.getStore(createSubscriptionStore).getState().value, clock.getTimeMs());
}

export function useIsSubscriber(): boolean {
  const subscription = useAccountStore(createSubscriptionStore, state => state.value);
  return useClockValue(clock => isSubscriptionActive(subscription, clock.getTimeMs()));
}
