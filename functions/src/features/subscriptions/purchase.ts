import { timestampSchema } from "@steadyplate/contracts/primitives";
import {
  isSubscriptionActive,
  storeSchema,
  type Subscription,
  subscriptionSchema,
} from "@steadyplate/contracts/subscription";
import { millisecondsInDay } from "date-fns/constants";
import * as z from "zod";

/** `purchases/{store}_{hash of the store's purchase id}`. Times are epoch milliseconds. */
export const purchaseDocumentSchema = z.object({
  userId: z.string(),
  store: storeSchema,
  /** The value that `PurchaseVerifier.fetchPurchase` needs. Never a plaintext token. */
  lookupKey: z.string(),
  /** `suspended` (billing retry, account hold or pause) can resume without a new receipt. */
  state: z.enum(["trial", "active", "gracePeriod", "suspended", "expired", "refunded", "replaced"]),
  plan: subscriptionSchema.shape.plan,
  renewal: subscriptionSchema.shape.renewal.unwrap(),
  expiresAt: timestampSchema,
  /** When the store reported `state`. An earlier report never overwrites a later one. */
  reportedAt: timestampSchema,
});
export type Purchase = z.infer<typeof purchaseDocumentSchema>;

const STATUS_BY_STATE: Record<Purchase["state"], Subscription["status"]> = {
  trial: "trial",
  active: "active",
  gracePeriod: "active",
  suspended: "expired",
  expired: "expired",
  refunded: "expired",
  replaced: "expired",
};

/** A store can record a renewal after `expiresAt`. The status stays for a day, so that the phone keeps checking. */
function isRenewalPending({ renewal, expiresAt }: Subscription, currentTimeMs: number): boolean {
  return renewal === "automatic" && currentTimeMs - expiresAt < millisecondsInDay;
}

/** Returns the active subscription that lasts longest, or else the one that ended last. */
export function selectSubscription(purchases: Purchase[], currentTimeMs: number): Subscription | null {
  const subscriptions = purchases
    .filter(({ state }) => state !== "replaced")
    .map(({ state, plan, renewal, expiresAt }) => ({ status: STATUS_BY_STATE[state], plan, renewal, expiresAt }))
    .toSorted((first, second) => second.expiresAt - first.expiresAt);
  const [latestSubscription] = subscriptions;
  if (latestSubscription === undefined) return null;
  const activeSubscription = subscriptions.find(subscription => isSubscriptionActive(subscription, currentTimeMs));
  if (activeSubscription !== undefined) return activeSubscription;
  return isRenewalPending(latestSubscription, currentTimeMs)
    ? latestSubscription
    : { ...latestSubscription, status: "expired" };
}

/** Returns the time of the next store query: at expiry for a renewal, and daily for a refund or a recovered payment. */
export function getNextCheckTimeMs({ state, expiresAt }: Purchase, currentTimeMs: number): number | null {
  const dailyCheckTimeMs = currentTimeMs + millisecondsInDay;
  if (state === "suspended") return dailyCheckTimeMs;
  return STATUS_BY_STATE[state] === "expired" ? null : Math.min(expiresAt, dailyCheckTimeMs);
}
