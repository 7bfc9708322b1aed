import { isSubscriptionActive } from "@steadyplate/contracts/subscription";
import { millisecondsInHour } from "date-fns/constants";
import fc from "fast-check";

import { getNextCheckTimeMs, purchaseDocumentSchema, selectSubscription } from "../purchase";

const CURRENT_TIME_MS = 1_000_000_000;
const OPTIONS = { seed: 6 };

const purchaseArbitrary = fc.record({
  state: fc.constantFrom(...purchaseDocumentSchema.shape.state.options),
  plan: fc.constantFrom("week", "month", "year"),
  expiresAt: fc.oneof(fc.constant(CURRENT_TIME_MS), fc.nat(2 * CURRENT_TIME_MS)),
});

function isPaid({ state, expiresAt }) {
  return ["trial", "active", "gracePeriod"].includes(state) && expiresAt > CURRENT_TIME_MS;
}

test("the subscription is active exactly when a purchase is paid and unexpired", () => {
  const property = fc.property(fc.array(purchaseArbitrary), purchases => {
    const subscription = selectSubscription(purchases, CURRENT_TIME_MS);
    expect(isSubscriptionActive(subscription, CURRENT_TIME_MS)).toBe(purchases.some(isPaid));
  });
  fc.assert(property, OPTIONS);
});

test("the subscription ends with the paid purchase that lasts longest", () => {
  const property = fc.property(fc.array(purchaseArbitrary), purchases => {
    fc.pre(purchases.some(isPaid));
    const expected = Math.max(...purchases.filter(isPaid).map(({ expiresAt }) => expiresAt));
    expect(selectSubscription(purchases, CURRENT_TIME_MS).expiresAt).toBe(expected);
  });
  fc.assert(property, OPTIONS);
});

test.each([
  [23, "automatic", "active"],
  [24, "automatic", "expired"],
  [0, "cancelled", "expired"],
])(
  "an active purchase %i hours past its expiry with renewal %s has the status %s",
  (hourCount, renewal, expectedStatus) => {
    const purchase = {
      state: "active",
      plan: "week",
      renewal,
      expiresAt: CURRENT_TIME_MS - hourCount * millisecondsInHour,
    };
    expect(selectSubscription([purchase], CURRENT_TIME_MS).status).toBe(expectedStatus);
  },
);

test("a paid purchase is checked again in the future, no later than its expiry", () => {
  const property = fc.property(purchaseArbitrary.filter(isPaid), purchase => {
    const nextCheckTimeMs = getNextCheckTimeMs(purchase, CURRENT_TIME_MS);
    expect(nextCheckTimeMs).toBeGreaterThan(CURRENT_TIME_MS);
    expect(nextCheckTimeMs).toBeLessThanOrEqual(purchase.expiresAt);
  });
  fc.assert(property, OPTIONS);
});
