import { createFoodCatalog } from "@steadyplate/food-catalog";
import { Timestamp } from "firebase-admin/firestore";

import { createMealAnalysisFunctions } from "../../src/features/meal-analysis";
import { createCatalogMealEstimator } from "../../src/features/meal-analysis/createCatalogMealEstimator";
import { createTestCoreServices, createUserId, firestore, runCallable } from "../emulators";
import { JPEG_BASE64 } from "./modelServer";

export const HOUR_MS = 3_600_000;
export const BERLIN_NOON_MS = Date.parse("2026-05-02T10:00:00Z");
export const BERLIN_MIDNIGHT_MS = BERLIN_NOON_MS + 12 * HOUR_MS;
const REQUEST = { description: "100 g banana", timeZone: "Europe/Berlin" };
export const PHOTO = { description: undefined, imageBase64: JPEG_BASE64 };
export const SUBSCRIPTION = {
  status: "active",
  plan: "month",
  expiresAt: Timestamp.fromMillis(BERLIN_NOON_MS + 99 * HOUR_MS),
};

export const foodCatalog = createFoodCatalog();

export async function createScenario({ subscription = SUBSCRIPTION, quota = null, estimator = null } = {}) {
  const userId = createUserId();
  const quotaReference = firestore.doc(`scanQuotas/${userId}`);
  if (subscription) await firestore.doc(`subscriptions/${userId}`).set(subscription);
  if (quota)
    await quotaReference.set({ date: "2026-05-02", resetsAt: Timestamp.fromMillis(BERLIN_MIDNIGHT_MS), ...quota });

  const services = createTestCoreServices(BERLIN_NOON_MS);
  const estimateMeal = jest.fn((estimator ?? createCatalogMealEstimator(foodCatalog)).estimateMeal);
  const { analyzeMeal, refreshScanQuota } = createMealAnalysisFunctions({
    ...services,
    mealEstimator: { estimateMeal },
  });
  return {
    ...services,
    estimateMeal,
    quotaReference,
    scanMeal: (overrides = {}, callerId = userId) => runCallable(analyzeMeal, callerId, { ...REQUEST, ...overrides }),
    refreshQuota: (lostScanIds = [], callerId = userId) =>
      runCallable(refreshScanQuota, callerId, { timeZone: REQUEST.timeZone, lostScanIds }),
    readQuota: async () => (await quotaReference.get()).data(),
  };
}
