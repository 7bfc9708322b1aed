import { expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

test.beforeEach(async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Search foods").click();
});

test("a double tap on a result's add button adds that food only", async ({ page }) => {
  await page.getByLabel("Food to search for").fill("mango");

  await getButton(page, /^Add .*mango/i)
    .last()
    .dblclick({ delay: 80 });

  await expect(getText(page, /^Added .*mango/i)).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(getButton(page, "Undo")).toHaveCount(0);
});

test("a query without an exact match is taken to Describe", async ({ page }) => {
  await page.getByLabel("Food to search for").fill("zorvik salad");

  await getButton(page, "Estimate it").click();
  await getButton(page, "Estimate meal").click();

  await expect(getText(page, "Review meal")).toBeVisible();
});
