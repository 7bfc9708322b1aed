import type { Page } from "@playwright/test";

import { expect, getButton } from "./fixtures";

/** Starts on Today and ends in Settings. */
export async function startTrial(page: Page) {
  for (const name of ["Settings", "Free plan, See plans", "Start my free week"]) await getButton(page, name).click();
  await expect(getButton(page, "Yearly plan, Manage")).toBeVisible();
}

/** Requires `page.clock.install`. */
export async function expireTrialOffline(page: Page) {
  await page.context().setOffline(true);
  await page.clock.fastForward(8 * 86_400_000);
}

/** Opens the paywall from Today, whose rendering then throws a RangeError with `message`. */
export async function triggerRenderError(page: Page, message: string) {
  await page.evaluate(errorMessage => {
    // Expo's development overlay opens for an error that React logs.
    console.error = () => undefined;
    // The paywall creates a NumberFormat for its prices.
    Intl.NumberFormat = function () {
      throw new RangeError(errorMessage);
    };
  }, message);
  await getButton(page, "Scan meal").click();
}
