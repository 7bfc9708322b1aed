import * as z from "zod";

import { timestampSchema } from "./primitives";

export const subscriptionSchema = z.object({
  status: z.enum(["trial", "active", "expired", "none"]),
  plan: z.enum(["week", "month", "year"]),
  /** Epoch milliseconds. */
  expiresAt: z.number(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** `subscriptions/{userId}`, written only by the server. */
export const subscriptionDocumentSchema = subscriptionSchema.extend({ expiresAt: timestampSchema });

export function isSubscriptionActive(subscription: Subscription | null, currentTimeMs: number): boolean {
  if (subscription === null) return false;
  const hasPaidStatus = subscription.status === "trial" || subscription.status === "active";
  return hasPaidStatus && subscription.expiresAt > currentTimeMs;
}
