import { expect, getButton, openTab, test } from "../support/fixtures";
import { openSampleFoodDay } from "../support/foodDay";

test.beforeEach(({ page }) => openSampleFoodDay(page));

test("five foods show without scrolling", async ({ page }) => {
  await expect(getButton(page, /^Apple, /)).toBeInViewport({ ratio: 1 });
});

test("Today shows the weight status and the calories left without scrolling", async ({ page }) => {
  await openTab(page, "Today");

  await expect(page.getByTestId("status-banner")).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /kcal left$/)).toBeInViewport({ ratio: 1 });
});

test("logging a chip does not move its neighbour", async ({ page }) => {
  const chips = getButton(page, /^Log .* again/);
  const neighbor = getButton(page, await chips.nth(1).getAttribute("aria-label"));
  await chips.first().scrollIntoViewIfNeeded();
  const expectedBox = await neighbor.boundingBox();

  await chips.first().click();
  await getButton(page, "Undo").waitFor();

  expect(await neighbor.boundingBox()).toEqual(expectedBox);
});

test("a tap on the camera just after logging opens the camera", async ({ page }) => {
  const { x, y, width, height } = await getButton(page, "Scan meal").boundingBox();
  await getButton(page, /^Log .* again/)
    .first()
    .click();
  await getButton(page, "Undo").hover();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(page).toHaveURL(/scan-meal/);
});
