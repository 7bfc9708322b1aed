import { inspect } from "node:util";

import {
  analyzeMealContract,
  MAX_DESCRIPTION_LENGTH,
  MAX_IMAGE_BASE64_LENGTH,
  MAX_NOTE_LENGTH,
  scanQuotaDocumentSchema,
} from "@steadyplate/contracts/mealAnalysis";
import { createFoodCatalog } from "@steadyplate/food-catalog";
import { Timestamp } from "firebase-admin/firestore";

import { createMealAnalysisFunctions } from "../../src/features/meal-analysis";
import { createCatalogMealEstimator } from "../../src/features/meal-analysis/createCatalogMealEstimator";
import { createModelMealEstimator } from "../../src/features/meal-analysis/model-estimator/createModelMealEstimator";
import { createTestCoreServices, createUserId, firestore, runCallable } from "../emulators";
import { JPEG_BASE64, MODEL_ITEM, replyWithContent, replyWithItems, startModelServer } from "./modelServer";

const HOUR_MS = 3_600_000;
const BERLIN_NOON_MS = Date.parse("2026-05-02T10:00:00Z");
const BERLIN_MIDNIGHT_MS = BERLIN_NOON_MS + 12 * HOUR_MS;
const REQUEST = { description: "100 g banana", timeZone: "Europe/Berlin" };
const PHOTO = { description: undefined, imageBase64: JPEG_BASE64 };
const SUBSCRIPTION = {
  status: "active",
  plan: "month",
  expiresAt: Timestamp.fromMillis(BERLIN_NOON_MS + 99 * HOUR_MS),
};

const foodCatalog = createFoodCatalog();

async function createScenario({ subscription = SUBSCRIPTION, quota = null, estimator = null } = {}) {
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

describe("an item with only calories", () => {
  const description = "100 g banana, xqzv 320 kcal";

  test("is returned to a phone that accepts it", async () => {
    const { scanMeal } = await createScenario();
    const { items } = await scanMeal({ description, acceptsPartialItems: true });
    expect(items).toMatchObject([{ name: "Banana" }, { kcal: 320, grams: null }]);
  });

  test("is listed as unmatched for version 1.0", async () => {
    const { scanMeal } = await createScenario();
    expect(await scanMeal({ description })).toMatchObject({ items: [{ name: "Banana" }], unmatchedPhrases: ["Xqzv"] });
  });
});

describe("access", () => {
  test.each(["active", "trial"])("a subscriber with status %s gets the items and the quota", async status => {
    const { scanMeal } = await createScenario({ subscription: { ...SUBSCRIPTION, status } });
    expect(analyzeMealContract.responseSchema.parse(await scanMeal())).toMatchObject({
      items: [{ name: "Banana", grams: 100, kcal: 89 }],
      quota: { date: "2026-05-02", count: 1, resetsAt: BERLIN_MIDNIGHT_MS },
    });
  });

  test("a signed-out caller is refused", async () => {
    const { scanMeal } = await createScenario();
    await expect(scanMeal({}, null)).rejects.toMatchObject({ code: "unauthenticated" });
  });

  test.each([
    ["a free user", null],
    ["an expired subscriber", { ...SUBSCRIPTION, status: "expired" }],
    ["a subscriber past expiresAt", { ...SUBSCRIPTION, expiresAt: Timestamp.fromMillis(BERLIN_NOON_MS - 1) }],
  ])("%s never reaches the estimator", async (_, subscription) => {
    const { scanMeal, estimateMeal } = await createScenario({ subscription });
    await expect(scanMeal()).rejects.toMatchObject({ details: { reason: "subscriptionRequired" } });
    expect(estimateMeal).not.toHaveBeenCalled();
  });

  test.each([
    ["no photo or description", { description: undefined }, "invalidRequest"],
    ["both a photo and a description", { imageBase64: JPEG_BASE64 }, "invalidRequest"],
    ["a blank description", { description: " " }, "invalidRequest"],
    ["a long description", { description: "a".repeat(MAX_DESCRIPTION_LENGTH + 1) }, "invalidRequest"],
    ["a long note", { note: "a".repeat(MAX_NOTE_LENGTH + 1) }, "invalidRequest"],
    ["a PNG image", { ...PHOTO, imageBase64: "iVBORw0KGgo=" }, "invalidRequest"],
    ["an unknown time zone", { timeZone: "Mars/Olympus" }, "invalidRequest"],
    ["a large photo", { ...PHOTO, imageBase64: "/9j/".repeat(MAX_IMAGE_BASE64_LENGTH / 2) }, "requestTooLarge"],
  ])("a request with %s never reaches the estimator", async (_, overrides, reason) => {
    const { scanMeal, estimateMeal } = await createScenario();
    await expect(scanMeal(overrides)).rejects.toMatchObject({ details: { reason } });
    expect(estimateMeal).not.toHaveBeenCalled();
  });

  test("a photo of the maximum size is estimated", async () => {
    const { settings } = await startModelServer(replyWithItems(MODEL_ITEM));
    const { scanMeal } = await createScenario({ estimator: createModelMealEstimator(foodCatalog, settings) });
    const { items } = await scanMeal({ ...PHOTO, imageBase64: "/9j/".repeat(MAX_IMAGE_BASE64_LENGTH / 4) });
    expect(items).toHaveLength(1);
  });
});

describe("scan quota", () => {
  test("the stored quota equals the returned one", async () => {
    const { scanMeal, readQuota } = await createScenario();
    const { quota } = await scanMeal();
    expect(scanQuotaDocumentSchema.parse(await readQuota())).toEqual(quota);
  });

  test("the 20th scan is allowed and the 21st is refused", async () => {
    const { scanMeal, estimateMeal } = await createScenario({ quota: { count: 19 } });
    await scanMeal();
    await expect(scanMeal()).rejects.toMatchObject({ details: { reason: "scanLimitReached", quota: { count: 20 } } });
    expect(estimateMeal).toHaveBeenCalledTimes(1);
  });

  test("at 19 used, 10 parallel calls reach the estimator once", async () => {
    const { scanMeal, estimateMeal, readQuota } = await createScenario({ quota: { count: 19 } });
    await Promise.allSettled(Array.from({ length: 10 }, () => scanMeal()));
    expect(estimateMeal).toHaveBeenCalledTimes(1);
    expect(await readQuota()).toMatchObject({ count: 20 });
  });

  test("a refused photo releases the scan", async () => {
    const { scanMeal, readQuota } = await createScenario({ quota: { count: 5 } });
    await expect(scanMeal(PHOTO)).rejects.toMatchObject({ details: { reason: "photoNotSupported" } });
    expect(await readQuota()).toMatchObject({ count: 5, failedCount: 1 });
  });

  test("an unexpected error releases the scan", async () => {
    const { scanMeal, estimateMeal, readQuota } = await createScenario({ quota: { count: 5 } });
    estimateMeal.mockRejectedValue(new TypeError("unexpected"));
    await expect(scanMeal()).rejects.toMatchObject({ code: "internal" });
    expect(await readQuota()).toMatchObject({ count: 5, failedCount: 1 });
  });

  test("a result with no food releases the scan", async () => {
    const { scanMeal } = await createScenario({ quota: { count: 5 } });
    expect(await scanMeal({ description: "xqzv" })).toMatchObject({ items: [], quota: { count: 5 } });
  });

  test("failed attempts stop at 40", async () => {
    const { scanMeal } = await createScenario({ quota: { count: 0, failedCount: 39 } });
    await expect(scanMeal(PHOTO)).rejects.toMatchObject({ details: { reason: "photoNotSupported" } });
    await expect(scanMeal(PHOTO)).rejects.toMatchObject({ details: { reason: "tooManyFailedScans" } });
  });

  test("both counts reset at the user's midnight", async () => {
    const { scanMeal, clock, readQuota } = await createScenario({ quota: { count: 20, failedCount: 40 } });
    clock.advanceTime(12 * HOUR_MS - 1);
    await expect(scanMeal()).rejects.toMatchObject({ code: "resource-exhausted" });
    clock.advanceTime(1);
    await scanMeal();
    expect(await readQuota()).toMatchObject({ date: "2026-05-03", count: 1, failedCount: 0 });
  });

  test("the date is the one in the user's time zone", async () => {
    const { scanMeal } = await createScenario();
    expect((await scanMeal({ timeZone: "Pacific/Kiritimati" })).quota.date).toBe("2026-05-03");
  });

  test("a time zone in which it is already tomorrow does not open a new day", async () => {
    const { scanMeal } = await createScenario({ quota: { count: 20 } });
    const scan = scanMeal({ timeZone: "Pacific/Kiritimati" });
    await expect(scan).rejects.toMatchObject({ details: { reason: "scanLimitReached" } });
  });

  test("a scan that fails after midnight does not reduce the new day's count", async () => {
    const { scanMeal, estimateMeal, clock, readQuota } = await createScenario();
    estimateMeal.mockImplementationOnce(async () => {
      clock.advanceTime(12 * HOUR_MS);
      await scanMeal();
      throw new Error("late failure");
    });
    await expect(scanMeal()).rejects.toMatchObject({ code: "internal" });
    expect(await readQuota()).toMatchObject({ date: "2026-05-03", count: 1 });
  });

  test("a release does not recreate the quota of a deleted account", async () => {
    const { scanMeal, estimateMeal, quotaReference, readQuota } = await createScenario();
    estimateMeal.mockImplementationOnce(async () => {
      await quotaReference.delete();
      return { items: [], unmatchedPhrases: [] };
    });
    await scanMeal();
    expect(await readQuota()).toBeUndefined();
  });
});

describe("lost estimates", () => {
  test("a reported scan is refunded once", async () => {
    const { scanMeal, refreshQuota, readQuota } = await createScenario({ quota: { count: 5 } });
    await scanMeal({ scanId: "lost" });
    await Promise.all([refreshQuota(["lost", "lost"]), refreshQuota(["lost"])]);
    expect(await readQuota()).toMatchObject({ count: 5 });
  });

  test("a retry of the 20th scan replaces it", async () => {
    const { scanMeal } = await createScenario({ quota: { count: 19 } });
    await scanMeal({ scanId: "lost" });
    expect((await scanMeal({ scanId: "retry", lostScanIds: ["lost"] })).quota.count).toBe(20);
  });

  test("refunds stop at 5 a day", async () => {
    const { scanMeal, refreshQuota } = await createScenario();
    const scanIds = ["a", "b", "c", "d", "e", "f", "g"];
    for (const scanId of scanIds) await scanMeal({ scanId, lostScanIds: scanIds });
    expect((await refreshQuota(scanIds)).count).toBe(2);
  });

  test("a scan that is cancelled and then fails is released once, and uses no refund", async () => {
    const { scanMeal, estimateMeal, refreshQuota, readQuota } = await createScenario({ quota: { count: 5 } });
    estimateMeal.mockImplementationOnce(async () => {
      await refreshQuota(["lost"]);
      return { items: [], unmatchedPhrases: [] };
    });
    await scanMeal({ scanId: "lost" });
    expect(await readQuota()).toMatchObject({ count: 5, failedCount: 1, refundedScanIds: [] });
  });

  test("yesterday's scan does not reduce today's count", async () => {
    const { scanMeal, clock } = await createScenario();
    await scanMeal({ scanId: "lost" });
    clock.advanceTime(12 * HOUR_MS);
    expect((await scanMeal({ lostScanIds: ["lost"] })).quota).toMatchObject({ date: "2026-05-03", count: 1 });
  });

  test("a reused scan id never reaches the estimator", async () => {
    const { scanMeal, estimateMeal } = await createScenario();
    await scanMeal({ scanId: "used" });
    await expect(scanMeal({ scanId: "used" })).rejects.toMatchObject({ code: "already-exists" });
    expect(estimateMeal).toHaveBeenCalledTimes(1);
  });

  test("another user's report refunds nothing", async () => {
    const { scanMeal, refreshQuota } = await createScenario();
    await scanMeal({ scanId: "lost" });
    await refreshQuota(["lost"], createUserId());
    expect(await refreshQuota()).toEqual({ date: "2026-05-02", count: 1, resetsAt: BERLIN_MIDNIGHT_MS });
  });

  test("a refresh creates no document", async () => {
    const { refreshQuota, readQuota } = await createScenario();
    await refreshQuota(["unknown"]);
    expect(await readQuota()).toBeUndefined();
  });

  test("a signed-out caller cannot refresh", async () => {
    const { refreshQuota } = await createScenario();
    await expect(refreshQuota([], null)).rejects.toMatchObject({ code: "unauthenticated" });
  });
});

describe("retention", () => {
  const PRIVATE_TEXT = "private-meal-text";

  async function readAllDocuments() {
    const collections = await firestore.listCollections();
    const snapshots = await Promise.all(collections.map(collection => collection.get()));
    return snapshots.flatMap(snapshot => snapshot.docs.map(document => document.data()));
  }

  test.each([
    ["succeeds", replyWithItems({ ...MODEL_ITEM, assumptions: PRIVATE_TEXT })],
    ["quotes the request in an error", (response, body) => response.writeHead(400).end(JSON.stringify(body))],
    ["quotes the request in a malformed reply", replyWithContent(PRIVATE_TEXT)],
  ])("no photo, description or note reaches a log, error or document when the model %s", async (_, sendReply) => {
    const { settings, requests } = await startModelServer(sendReply);
    const { scanMeal, logger } = await createScenario({ estimator: createModelMealEstimator(foodCatalog, settings) });
    const errors = [];

    await scanMeal({ ...PHOTO, note: PRIVATE_TEXT }).catch(error => errors.push(error));
    await scanMeal({ description: PRIVATE_TEXT }).catch(error => errors.push(error));

    const retainedText =
      JSON.stringify(await readAllDocuments()) + inspect([logger.logError.mock.calls, errors], { depth: 9 });
    expect(requests).toHaveLength(2);
    expect(retainedText).not.toContain(PRIVATE_TEXT);
    expect(retainedText).not.toContain(JPEG_BASE64);
  });

  test("an unexpected error that quotes the description is logged without it", async () => {
    const { scanMeal, estimateMeal, logger } = await createScenario();
    estimateMeal.mockRejectedValue(new SyntaxError(`Cannot parse ${PRIVATE_TEXT}`));
    await expect(scanMeal({ description: PRIVATE_TEXT })).rejects.toThrow("analyzeMeal failed");
    expect(logger.logError).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(logger.logError.mock.calls)).not.toContain(PRIVATE_TEXT);
  });
});
