import path from "node:path";

import { expect, type Page, test as baseTest } from "@playwright/test";

export { expect };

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

const EXTRA_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 880 },
];

/** Writes `screenshots/{name}.{dark,light,320,430}.png`, without the dev panel. */
export async function captureScreen(page: Page, name: string) {
  const defaultViewport = page.viewportSize();
  const panelHeight = (await page.getByTestId("dev-panel").boundingBox()).height;

  async function captureVariant(variantName, colorScheme, viewport) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    // Sheets and transitions animate from JavaScript, which Playwright cannot finish early.
    await page.waitForTimeout(600);
    await page.screenshot({
      path: path.resolve(__dirname, `../../screenshots/${name}.${variantName}.png`),
      clip: { x: 0, y: panelHeight, width: viewport.width, height: viewport.height - panelHeight },
    });
  }

  await captureVariant("light", "light", defaultViewport);
  for (const viewport of EXTRA_VIEWPORTS) await captureVariant(viewport.width, "dark", viewport);
  await captureVariant("dark", "dark", defaultViewport);
}
