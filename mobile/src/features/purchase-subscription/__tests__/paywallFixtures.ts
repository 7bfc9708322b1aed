import { getStoreAccountTokenContract, verifyPurchaseContract } from "@steadyplate/contracts/subscription";

import { ACTIVE_SUBSCRIPTION, createTestAccount } from "../../../../test/createTestAccount";

export const ACCOUNT_TOKEN = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b";
export const PURCHASE_LABEL = "Start my free week";

export function setVerificationResult(services, result) {
  services.cloudFunctions.setHandler(verifyPurchaseContract, () =>
    result instanceof Error ? Promise.reject(result) : { subscription: result },
  );
}

/** The week's free check-in is used. */
export function createFreeAccount() {
  const { services } = createTestAccount({ isSubscriber: false, weights: { "2027-01-05": 70 } });
  services.cloudFunctions.setHandler(getStoreAccountTokenContract, () => ({ accountToken: ACCOUNT_TOKEN }));
  setVerificationResult(services, ACTIVE_SUBSCRIPTION);
  return services;
}
