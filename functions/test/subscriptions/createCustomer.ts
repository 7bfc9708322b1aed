import { isSubscriptionActive } from "@steadyplate/contracts/subscription";

import { createSubscriptionFunctions } from "../../src/features/subscriptions";
import { readSubscription } from "../../src/features/subscriptions/purchaseStore";
import { createAuthUser } from "../accounts/helpers";
import { runCallable } from "../emulators";

/** Creates an account and binds the subscription functions to it. */
export async function createCustomer(services) {
  const functions = createSubscriptionFunctions(services);
  const { userId } = await createAuthUser();
  const getSubscription = () => readSubscription(services.firestore, userId);
  return {
    userId,
    getSubscription,
    hasAccess: async () => isSubscriptionActive(await getSubscription(), services.clock.getTimeMs()),
    getAccountToken: async () => (await runCallable(functions.getStoreAccountToken, userId, {})).accountToken,
    verifyPurchase: storeReceipt => runCallable(functions.verifyPurchase, userId, storeReceipt),
    refreshSubscription: () => runCallable(functions.refreshSubscription, userId, {}),
  };
}
