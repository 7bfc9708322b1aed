import { inspect } from "node:util";

import {
  analyzeMealContract,
  MAX_DESCRIPTION_LENGTH,
  MAX_IMAGE_BASE64_LENGTH,
  MAX_NOTE_LENGTH,
} from "@steadyplate/contracts/mealAnalysis";
import { Timestamp } from "firebase-admin/firestore";

import { createModelMealEstimator } from "../../src/features/meal-analysis/model-estimator/createModelMealEstimator";
import { firestore } from "../emulators";
import {
  BERLIN_MIDNIGHT_MS,
  BERLIN_NOON_MS,
  createScenario,
  foodCatalog,
  PHOTO,
  SUBSCRIPTION,
} from "./analysisScenario";
import { JPEG_BASE64, MODEL_ITEM, replyWithContent, replyWithItems, startModelServer } from "./modelServer";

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
