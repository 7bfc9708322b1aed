import { applyLargeText } from "../support/captureScreen";
import { expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

const SMALL_VIEWPORT = { width: 320, height: 568 };
// The heights of the header and the dock depend on the date and the meal. At this hour the dock has its two-line chip.
const START_TIME = new Date(2026, 0, 9, 16);

test.beforeEach(({ page }) => page.clock.install({ time: START_TIME }));

for (const { account, unitText } of [
  { account: "Subscriber", unitText: /^kcal (left|over)/ },
  { account: "Free user", unitText: "kcal a day" },
] as const) {
  test(`${account}: a small phone with large text shows the calories without scrolling`, async ({ page }) => {
    await signInTestAccount(page, account);

    await applyLargeText(page, SMALL_VIEWPORT);

    await expect(getText(page, unitText)).toBeInViewport({ ratio: 1 });
  });
}

test("a small phone with large text shows the whole search label", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");

  await applyLargeText(page, SMALL_VIEWPORT);

  expect(await getText(page, "Search").evaluate(label => label.scrollWidth - label.clientWidth)).toBe(0);
});

test("an unfinished restore's action shows without scrolling", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await page.evaluate(() => {
    const profileKey = Object.keys(localStorage).find(key => key.endsWith("profile/current"));
    localStorage.setItem(profileKey.replace("profile/current", "unfinishedRestore"), '{"version":1,"value":true}');
  });

  await page.reload();

  await expect(getButton(page, "Finish the restore")).toBeInViewport({ ratio: 1 });
});
