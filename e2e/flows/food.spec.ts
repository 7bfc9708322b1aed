import { expect, getButton, getText, openTab, signInTestAccount, test } from "../support/fixtures";

const WHITE_RICE_LABEL = "White rice, Long-grain, cooked, 150 g, 195 kcal";

async function swipeElement(page, locator, distanceX) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Food");
  await getButton(page, "Add to dinner").click();
  await expect(page.getByLabel("Food to search for")).toBeFocused();
  await page.keyboard.type("150g white rice");
  await getButton(page, `Add ${WHITE_RICE_LABEL}`).click();
  await getButton(page, "Done").click();
  await expect(page.getByLabel("Food to search for")).toHaveCount(0);
});

test("a searched food is swapped, and the swap survives a restart", async ({ page }) => {
  await getButton(page, WHITE_RICE_LABEL).click();
  await getButton(page, "Swap food").click();
  await getButton(page, /^Swap to Brown rice, Long-grain, cooked/).click();
  await expect(getButton(page, "Close")).toHaveCount(0);
  await page.reload();

  await expect(getButton(page, "Brown rice, Long-grain, cooked, 150 g, 185 kcal")).toBeVisible();
  await expect(getText(page, "Dinner · 185 kcal")).toBeVisible();
});

test("a swipe deletes an entry, and undo restores it", async ({ page }) => {
  await swipeElement(page, getButton(page, WHITE_RICE_LABEL), -170);
  await expect(getButton(page, WHITE_RICE_LABEL)).toHaveCount(0);

  await getButton(page, "Undo").click();

  await expect(getText(page, "Dinner · 195 kcal")).toBeVisible();
  await expect(getButton(page, "Swap food")).toHaveCount(0);
});

test("a swipe on the week strip opens the previous week", async ({ page }) => {
  const mondayButton = getButton(page, /^Monday /);
  const mondayLabel = await mondayButton.getAttribute("aria-label");

  await swipeElement(page, mondayButton, 170);

  await expect(mondayButton).not.toHaveAttribute("aria-label", mondayLabel);
  await expect(getButton(page, "Go to today")).toBeVisible();
});
