import type { Subscription } from "@steadyplate/contracts/subscription";

import type { Unsubscribe } from "../lib/subscriptions";

export interface SubscriptionSource {
  /** Calls `listener` with each record that the server confirms, so never offline. `null` means no record. */
  subscribe(userId: string, listener: (subscription: Subscription | null) => void): Unsubscribe;
}
