import { consumeRateLimit, releaseRateLimit } from "../../src/shared/rateLimit";
import { createTestCoreServices, createUserId } from "../emulators";
import { expectErrorReason } from "./expectErrorReason";

const LIMIT = { name: "testCalls", maxCount: 2, windowMs: 60_000, reason: "rateLimited" };

function setUpLimit() {
  const services = createTestCoreServices();
  const subject = { userId: createUserId() };
  return {
    clock: services.clock,
    consumeCall: () => consumeRateLimit(services, LIMIT, subject),
    releaseCall: () => releaseRateLimit(services, LIMIT, subject),
  };
}

test("allows maxCount of 6 parallel calls", async () => {
  const results = await Promise.allSettled(Array.from({ length: 6 }, setUpLimit().consumeCall));
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(2);
});

async function exhaustLimitIn50Seconds() {
  const { clock, consumeCall } = setUpLimit();
  await consumeCall();
  clock.advanceTime(50_000);
  await consumeCall();
  return { clock, consumeCall };
}

test("counts retryAfterSeconds from the window's first call", async () => {
  const { consumeCall } = await exhaustLimitIn50Seconds();
  await expectErrorReason(consumeCall(), "rateLimited", { retryAfterSeconds: 10 });
});

test("ends the window windowMs after its first call", async () => {
  const { clock, consumeCall } = await exhaustLimitIn50Seconds();
  clock.advanceTime(10_000);
  await expect(consumeCall()).resolves.toBeUndefined();
});

test("releases no more calls than were consumed", async () => {
  const { consumeCall, releaseCall } = setUpLimit();
  await consumeCall();
  await releaseCall();
  await releaseCall();
  await consumeCall();
  await consumeCall();
  await expectErrorReason(consumeCall(), "rateLimited");
});
