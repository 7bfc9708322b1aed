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

for (const { title, openerName, buttonName } of [
  { title: "opening Settings", buttonName: "Settings" },
  { title: "leaving Settings", openerName: "Settings", buttonName: "Back" },
  { title: "leaving Quick add", openerName: "Quick add", buttonName: "Close" },
]) {
  test(`${title} guards the tapped position and no distant control`, async ({ page }) => {
    await page.clock.install();
    await signInTestAccount(page, "Subscriber");
    const distantPoint = await getCenter(getButton(page, "Search foods"));
    if (openerName) await getButton(page, openerName).click();
    await getButton(page, buttonName).hover();
    // The paused clock keeps the guard from timing out, and the control from moving after it is measured.
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
    await page.clock.runFor(1_000);
    const tapPoint = await getCenter(getButton(page, buttonName));

    await page.mouse.click(tapPoint.x, tapPoint.y);
    await page.getByTestId("double-tap-guard").filter({ visible: true }).waitFor();
    await page.clock.runFor(100);

    await expect.poll(() => isGuarded(page, distantPoint)).toBe(false);
    expect(await isGuarded(page, tapPoint)).toBe(true);
  });
}
