import { type Subscription, subscriptionSchema } from "@steadyplate/contracts/subscription";
import * as z from "zod";

import { type AccountStores, useAccountStore } from "@/shared/account";
import { useClockValue, useIsOnline } from "@/shared/services";
import type { Clock } from "@/shared/services/system";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

import { hasPaidAccess } from "./accessRules";

/** The last subscription record from the server. Offline, it holds until its expiry. */
export function createSubscriptionStore(storage: RecordStorage): ValueStore<Subscription | null> {
  return createValueStore(storage, { key: "subscription", schema: subscriptionSchema.nullable(), defaultValue: null });
}

/** The `expiresAt` of the last record whose renewal could not be confirmed. */
export function createUnconfirmedExpiryStore(storage: RecordStorage): ValueStore<number | null> {
  return createValueStore(storage, { key: "unconfirmedExpiry", schema: z.number().nullable(), defaultValue: null });
}

export function checkIsSubscriber(stores: AccountStores, clock: Clock): boolean {
  const subscription = stores.getStore(createSubscriptionStore).getState().value;
  const unconfirmedExpiryMs = stores.getStore(createUnconfirmedExpiryStore).getState().value;
  return hasPaidAccess(subscription, unconfirmedExpiryMs, clock.getTimeMs());
}

export function useIsSubscriber(): boolean {
  const subscription = useAccountStore(createSubscriptionStore, state => state.value);
  const unconfirmedExpiryMs = useAccountStore(createUnconfirmedExpiryStore, state => state.value);
  return useClockValue(clock => hasPaidAccess(subscription, unconfirmedExpiryMs, clock.getTimeMs()));
}

/** True while the phone is online and has no answer from the server yet. It grants no access, and only hides locks. */
export function useIsSubscriptionPending(): boolean {
  const isStored = useAccountStore(createSubscriptionStore, state => state.isStored);
  return useIsOnline() && !isStored;
}
