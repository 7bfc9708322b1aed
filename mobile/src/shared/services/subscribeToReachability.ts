import { combineUnsubscribes, type Unsubscribe } from "../lib/subscriptions";
import { subscribeToForeground } from "./clockSubscription";
import type { Services } from "./services";

/** Calls `listener` now, on resume and when the connection changes. */
export function subscribeToReachability(services: Services, listener: () => void): Unsubscribe {
  listener();
  return combineUnsubscribes(subscribeToForeground(services, listener), services.network.subscribe(listener));
}
