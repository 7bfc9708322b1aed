import { analyzeMealContract } from "@steadyplate/contracts/mealAnalysis";
import { screen } from "@testing-library/react-native";

import { createScanConsentStore } from "@/features/estimate-meal/model/scanConsent";
import { createScanQuotaStore } from "@/features/estimate-meal/model/scanQuotaStore";
import { toLocalInstant } from "@/shared/lib/calendarDate";

import { createTestAccount } from "./createTestAccount";
import { pressControl, renderApp, selectSegment, typeText } from "./renderApp";

const PLATE_ITEMS = [
  { name: "White rice", grams: 150, kcal: 195, p: 4, c: 42.3, f: 0.4, assumptions: "Boiled", catalogFoodId: "20045" },
  { name: "Chicken breast", grams: 140, kcal: 231, p: 43.4, c: 0, f: 5, assumptions: "Grilled, no skin" },
  { name: "Broccoli", grams: 85, kcal: 87, p: 2, c: 6, f: 8, assumptions: "With some oil", roughGuess: true },
].map(item => ({ roughGuess: false, ...item }));

/** Returns the quota of the test clock's date. */
export function createScanQuota(count: number) {
  return { date: "2027-01-07", count, resetsAt: toLocalInstant("2027-01-08", "00:00").getTime() };
}

/** Returns an estimate of 513 kcal: rice, chicken and broccoli. */
export function createAnalysisResponse(overrides = {}) {
  return { items: PLATE_ITEMS, unmatchedPhrases: [], quota: createScanQuota(1), ...overrides };
}

/** Starts the app at `url`, with `handleRequest` as the `analyzeMeal` function. */
export async function startMealScan({
  url = "/scan-meal",
  usedScanCount = 0,
  hasConsent = true,
  handleRequest = () => createAnalysisResponse(),
  ...accountOptions
} = {}) {
  const { services, stores } = createTestAccount(accountOptions);
  stores.getStore(createScanQuotaStore).getState().setValue(createScanQuota(usedScanCount));
  if (hasConsent) stores.getStore(createScanConsentStore).getState().setValue(true);
  services.cloudFunctions.setHandler(analyzeMealContract, handleRequest);
  return { services, app: await renderApp(services, url) };
}

export async function submitDescription(description = "rice, chicken and broccoli") {
  await selectSegment("Describe");
  await typeText("What did you eat?", description);
  await pressControl("Estimate meal");
}

export function listAnalysisRequests(services) {
  return services.cloudFunctions.calls.filter(call => call.name === "analyzeMeal").map(call => call.request);
}

export function queryReviewHeading() {
  return screen.queryByRole("heading", { name: "Review meal" });
}

export function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
