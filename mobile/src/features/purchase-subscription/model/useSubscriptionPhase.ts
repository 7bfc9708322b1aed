import { createSubscriptionStore } from "@/entities/subscription";
import { useAccountStore } from "@/shared/account";
import { useClockValue } from "@/shared/services";

import { getSubscriptionPhase, type SubscriptionPhase } from "./describeSubscription";

export function useSubscriptionPhase(): SubscriptionPhase {
  const subscription = useAccountStore(createSubscriptionStore, state => state.value);
  return useClockValue(clock => getSubscriptionPhase(subscription, clock.getTimeMs()));
}
