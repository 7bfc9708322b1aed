import { expect, type Page, test as baseTest } from "@playwright/test";

export { expect };
export { captureScreen } from "./captureScreen";

/** Accepts confirmations, and fails on an uncaught error in the page. */
async function runWithPage(page: Page, runTest) {
  const pageErrors = [];
  page.on("pageerror", error => pageErrors.push(error.stack));
  page.on("dialog", dialog => dialog.accept());
  // Without this, Fast Refresh reloads the page when a file is saved during a run.
  await page.routeWebSocket(/:8081\/(hot|message)/, () => undefined);
  await runTest(page);
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend({
  page: ({ page }, runTest) => runWithPage(page, runTest),
  /** A second phone, with storage of its own. */
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runWithPage(await context.newPage(), runTest);
    await context.close();
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).filter({ visible: true });
}

export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function signInTestAccount(page: Page, account: "Subscriber" | "Free user") {
  await page.goto("/");
  await getButton(page, `Dev: ${account}`).click();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
}

/** `setOffline(false)` only ends the emulation, and a machine without a network interface then still reports offline. */
export async function restoreConnection(page: Page) {
  await page.context().setOffline(false);
  const session = await page.context().newCDPSession(page);
  await session.send("Network.enable");
  // Chromium overrides `navigator.onLine` only while some condition is set, hence the latency.
  await session.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 1,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}
