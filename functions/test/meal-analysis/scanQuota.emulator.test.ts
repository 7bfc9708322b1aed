import { scanQuotaDocumentSchema } from "@steadyplate/contracts/mealAnalysis";

import { createUserId } from "../emulators";
import { BERLIN_MIDNIGHT_MS, createScenario, HOUR_MS, PHOTO } from "./analysisScenario";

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

  test("an exhausted quota lasts until the user's midnight", async () => {
    const { scanMeal, clock } = await createScenario({ quota: { count: 20, failedCount: 40 } });
    clock.advanceTime(12 * HOUR_MS - 1);
    await expect(scanMeal()).rejects.toMatchObject({ code: "resource-exhausted" });
  });

  test("both counts reset at the user's midnight", async () => {
    const { scanMeal, clock, readQuota } = await createScenario({ quota: { count: 20, failedCount: 40 } });
    clock.advanceTime(12 * HOUR_MS);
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
