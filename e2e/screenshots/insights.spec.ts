import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

/** Merges `fields` into each item of the stored record `recordKey`. */
function updateRecord(page, recordKey, fields) {
  return page.evaluate(
    ({ recordKey, fields }) => {
      const key = Object.keys(localStorage).find(storedKey => storedKey.endsWith(`\\${recordKey}`));
      const { version, value } = JSON.parse(localStorage.getItem(key));
      localStorage.setItem(key, JSON.stringify({ version, value: value.map(item => ({ ...item, ...fields })) }));
    },
    { recordKey, fields },
  );
}

async function signInSubscriber(page) {
  await signInTestAccount(page, "Subscriber");
  await page.waitForFunction(() => Object.keys(localStorage).some(key => key.endsWith("\\subscription")));
}

test("Insights", async ({ page }) => {
  await signInSubscriber(page);
  await getButton(page, "Insights").click();
  await captureScreen(page, "insights");
  await getText(page, "1y").click();
  await captureScreen(page, "insights-year");
  await getButton(page, "Your week").scrollIntoViewIfNeeded();
  await captureScreen(page, "insights-foods");
  await getButton(page, "How this is measured").click();
  await captureScreen(page, "insights-explanation");
  await getButton(page, "Close").click();
  await getButton(page, "All days").click();
  await captureScreen(page, "insights-days");
});

test("the weekly review", async ({ page }) => {
  await signInSubscriber(page);
  await captureScreen(page, "review-card");
  await getButton(page, "See your review").click();
  await captureScreen(page, "weekly-review");
  await getButton(page, /^Use /).click();
  await expect(getButton(page, "Undo")).toBeVisible();
});

test("behind plan, in stone and kilojoules", async ({ page }) => {
  await signInSubscriber(page);
  // Keeps these records out of the test account's shared days.
  await page.route(/google\.firestore|\/databases\//, route => route.abort());
  await updateRecord(page, "profile/current", { unit: "st", energyUnit: "kJ" });
  await updateRecord(page, "plans/all", { ratePerWeekKg: 0.5, chosenRatePerWeekKg: 0.5 });
  await page.goto("/insights");
  await getText(page, "30d").click();
  await captureScreen(page, "insights-kilojoules");
  await getButton(page, "Your week").click();
  await page.getByRole("switch").click();
  await captureScreen(page, "weekly-review-behind");
});

test("a free user", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await getButton(page, "Insights").click();
  await captureScreen(page, "insights-free");
  await getButton(page, "Your week").click();
  await captureScreen(page, "weekly-review-free");
});

test("before there is enough data", async ({ page }) => {
  await signInSubscriber(page);
  await page.evaluate(() => {
    const dayKeys = Object.keys(localStorage).filter(key => key.includes("\\foodEntries/"));
    for (const key of dayKeys.sort().slice(0, -7)) localStorage.removeItem(key);
  });
  await page.goto("/insights");
  await getText(page, "Measuring what you burn").waitFor();
  await captureScreen(page, "insights-measuring");
});
