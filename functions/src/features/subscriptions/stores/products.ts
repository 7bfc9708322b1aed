import { PLAN_PRODUCT_IDS, type Subscription, subscriptionSchema } from "@steadyplate/contracts/subscription";

import { createSubscriptionError } from "../createSubscriptionError";

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = "com.steadyplate.app";

export function getPlan(productId: string): Subscription["plan"] {
  const plan = subscriptionSchema.shape.plan.options.find(option => PLAN_PRODUCT_IDS[option] === productId);
  if (plan === undefined) throw createSubscriptionError("invalidReceipt", `productId ${productId} has no plan`);
  return plan;
}
