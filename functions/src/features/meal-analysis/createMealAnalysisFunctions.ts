import { randomUUID } from "node:crypto";

import {
  ANALYZE_MEAL_TIMEOUT_SECONDS,
  analyzeMealContract,
  type AnalyzeMealRequest,
  type AnalyzeMealResponse,
  refreshScanQuotaContract,
  type ScanQuota,
} from "@steadyplate/contracts/mealAnalysis";
import { isSubscriptionActive, subscriptionDocumentSchema } from "@steadyplate/contracts/subscription";

import type { CoreServices } from "../../shared/coreServices";
import { type Callable, createAuthenticatedCallable } from "../../shared/createCallable";
import { createMealAnalysisError } from "./createMealAnalysisError";
import { type MealEstimate, MealEstimationError, type MealEstimator } from "./mealEstimator";
import { omitPartialItems } from "./omitPartialItems";
import { refreshQuota, releaseScan, reserveScan } from "./scanQuota";

export interface MealAnalysisServices extends CoreServices {
  mealEstimator: MealEstimator;
}

async function requireSubscription({ firestore, clock }: CoreServices, userId: string): Promise<void> {
  const snapshot = await firestore.collection("subscriptions").doc(userId).get();
  const subscription = snapshot.exists ? subscriptionDocumentSchema.parse(snapshot.data()) : null;
  if (!isSubscriptionActive(subscription, clock.getTimeMs())) {
    throw createMealAnalysisError("analyzeMeal requires an active subscription", { reason: "subscriptionRequired" });
  }
}

async function analyzeMeal(
  services: MealAnalysisServices,
  userId: string,
  { timeZone, acceptsPartialItems, scanId = randomUUID(), lostScanIds = [], ...input }: AnalyzeMealRequest,
): Promise<AnalyzeMealResponse> {
  await requireSubscription(services, userId);
  const reservation = await reserveScan(services, userId, { timeZone, scanId, lostScanIds });

  let estimate: MealEstimate;
  try {
    estimate = await services.mealEstimator.estimateMeal(input);
  } catch (error) {
    await releaseScan(services, userId, reservation);
    if (!(error instanceof MealEstimationError)) throw error;
    services.logger.logError(error.message, { reason: error.reason });
    throw createMealAnalysisError(error.message, { reason: error.reason });
  }

  if (!acceptsPartialItems) estimate = omitPartialItems(estimate);
  const hasFood = estimate.items.length > 0;
  return { ...estimate, quota: hasFood ? reservation.quota : await releaseScan(services, userId, reservation) };
}

export function createMealAnalysisFunctions(services: MealAnalysisServices): {
  analyzeMeal: Callable<AnalyzeMealResponse>;
  refreshScanQuota: Callable<ScanQuota>;
} {
  return {
    analyzeMeal: createAuthenticatedCallable({
      contract: analyzeMealContract,
      logger: services.logger,
      // An instance holds the catalog index and several copies of each concurrent photo.
      options: { timeoutSeconds: ANALYZE_MEAL_TIMEOUT_SECONDS, memory: "512MiB", concurrency: 20 },
      handleRequest: (request, { userId }) => analyzeMeal(services, userId, request),
    }),
    refreshScanQuota: createAuthenticatedCallable({
      contract: refreshScanQuotaContract,
      logger: services.logger,
      handleRequest: (request, { userId }) => refreshQuota(services, userId, request),
    }),
  };
}
