import type { Locator, Page } from "@playwright/test";

import { expect, getButton, signInTestAccount, test } from "../support/fixtures";

async function getCenter(control: Locator) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function isGuarded(page: Page, point) {
  return page.evaluate(({ x, y }) => document.elementFromPoint(x, y).matches("[data-testid=double-tap-guard]"), point);
}

/** Keeps a guard from timing out, and the button from moving after it is measured. Returns the button's centre. */
async function pauseClockAtButton(page: Page, buttonName: string) {
  await getButton(page, buttonName).hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await page.clock.runFor(1_000);
  return getCenter(getButton(page, buttonName));
}

async function tapAndWaitForGuard(page: Page, point) {
  await page.mouse.click(point.x, point.y);
  await page.getByTestId("double-tap-guard").filter({ visible: true }).waitFor();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await signInTestAccount(page, "Subscriber");
});

for (const { title, openerName, buttonName } of [
  { title: "opening Settings", buttonName: "Settings" },
  { title: "opening Quick add", buttonName: "Quick add" },
  { title: "leaving Settings", openerName: "Settings", buttonName: "Back" },
  { title: "leaving Quick add", openerName: "Quick add", buttonName: "Close" },
]) {
  test(`${title} guards the tapped position and no distant control`, async ({ page }) => {
    const distantPoint = await getCenter(getButton(page, "Search foods"));
    if (openerName) await getButton(page, openerName).click();
    const tapPoint = await pauseClockAtButton(page, buttonName);

    await tapAndWaitForGuard(page, tapPoint);
    await page.clock.runFor(100);

    await expect.poll(() => isGuarded(page, distantPoint)).toBe(false);
    expect(await isGuarded(page, tapPoint)).toBe(true);
  });
}

test("a distant control accepts a tap 350 ms after a sheet starts to close", async ({ page }) => {
  const settingsPoint = await getCenter(getButton(page, "Settings"));
  await getButton(page, "Quick add").click();
  await tapAndWaitForGuard(page, await pauseClockAtButton(page, "Close"));
  await page.clock.runFor(350);

  await page.mouse.click(settingsPoint.x, settingsPoint.y);
  await page.clock.resume();

  await expect(page).toHaveURL(/settings/);
});

test("a double tap on a sheet's backdrop does not reach the control beneath it", async ({ page }) => {
  const settingsPoint = await getCenter(getButton(page, "Settings"));
  await getButton(page, "Quick add").click();
  await pauseClockAtButton(page, "Close");

  await page.mouse.click(settingsPoint.x, settingsPoint.y);
  await page.clock.runFor(350);

  await expect.poll(() => isGuarded(page, settingsPoint)).toBe(true);
});
