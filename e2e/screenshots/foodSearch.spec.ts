import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

async function captureQuery(page, query, screenName) {
  await page.getByLabel("Food to search for").fill(query);
  await captureScreen(page, `search-${screenName}`);
}

test.beforeEach(async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Search foods").click();
  await getText(page, "Your foods").waitFor();
});

test("search before typing", async ({ page }) => {
  await captureScreen(page, "search-start");
});

test("kinds of search result", async ({ page }) => {
  await captureQuery(page, "water", "best-match");
  await captureQuery(page, "chicken curry", "dishes");
  await captureQuery(page, "zorvik salad", "partial");
  await captureQuery(page, "2 eggs, 6 oz salmon, zorvik and a latte", "typed-meal");
  await getButton(page, /^Check or change/).click();
  await expect(getButton(page, "Add 3 foods")).toBeVisible();
  await captureScreen(page, "search-typed-meal-open");
  await getButton(page, "Swap Latte").click();
  await captureScreen(page, "search-typed-meal-swap");
});
