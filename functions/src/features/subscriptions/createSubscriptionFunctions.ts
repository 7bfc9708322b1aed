import {
  getStoreAccountTokenContract,
  refreshSubscriptionContract,
  type StoreReceipt,
  type SubscriptionErrorReason,
  verifyPurchaseContract,
} from "@steadyplate/contracts/subscription";
import { millisecondsInHour } from "date-fns/constants";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { type Callable, createAuthenticatedCallable } from "../../shared/createCallable";
import { assertAccountNotDeleted } from "../../shared/deletionMarker";
import { consumeRateLimit, type RateLimit } from "../../shared/rateLimit";
import { getOrCreateAccountToken } from "./accountTokens";
import { createSubscriptionError } from "./createSubscriptionError";
import { readSubscription, recordPurchase } from "./purchaseStore";
import { queryStore } from "./queryStore";
import { recheckDuePurchases, recheckUserPurchases } from "./recheckPurchases";
import type { SubscriptionServices } from "./services";

/** Prevents one account from exhausting the stores' API quotas. */
const REQUEST_LIMIT: RateLimit = {
  name: "subscriptionRequests",
  maxCount: 60,
  windowMs: millisecondsInHour,
  reason: "rateLimited" satisfies SubscriptionErrorReason,
};

async function authorizeRequest(services: SubscriptionServices, userId: string): Promise<void> {
  await assertAccountNotDeleted(services, userId);
  await consumeRateLimit(services, REQUEST_LIMIT, { userId });
}

async function claimPurchase(
  services: SubscriptionServices,
  userId: string,
  { store, receipt }: StoreReceipt,
): Promise<void> {
  const storePurchase = await queryStore(services, store, verifier => verifier.verifyReceipt(receipt));
  const ownerId = await recordPurchase(services, store, storePurchase, userId);
  if (ownerId !== userId) {
    throw createSubscriptionError("purchaseOwnedByOtherAccount", "receipt belongs to another account");
  }
}

export function createSubscriptionFunctions(
  services: SubscriptionServices,
): Record<string, Callable<unknown> | ScheduleFunction> {
  const { firestore, logger } = services;
  return {
    [getStoreAccountTokenContract.name]: createAuthenticatedCallable({
      contract: getStoreAccountTokenContract,
      logger,
      handleRequest: async (_request, { userId }) => {
        await authorizeRequest(services, userId);
        return { accountToken: await getOrCreateAccountToken(firestore, userId) };
      },
    }),
    [verifyPurchaseContract.name]: createAuthenticatedCallable({
      contract: verifyPurchaseContract,
      logger,
      handleRequest: async (storeReceipt, { userId }) => {
        await authorizeRequest(services, userId);
        await claimPurchase(services, userId, storeReceipt);
        return { subscription: await readSubscription(firestore, userId) };
      },
    }),
    [refreshSubscriptionContract.name]: createAuthenticatedCallable({
      contract: refreshSubscriptionContract,
      logger,
      handleRequest: async (_request, { userId }) => {
        await authorizeRequest(services, userId);
        await recheckUserPurchases(services, userId);
        return { subscription: await readSubscription(firestore, userId) };
      },
    }),
    recheckDuePurchases: onSchedule({ schedule: "every 15 minutes", timeoutSeconds: 540 }, () =>
      recheckDuePurchases(services),
    ),
  };
}
