import { format, subDays } from "date-fns";

import { expect, getButton, getText, openTab, test } from "../support/fixtures";
import { completeOnboarding, createEmail, signInWithEmail } from "../support/signUp";

async function recordWeighIn(page, digits: string, daysAgo: number) {
  await getButton(page, "Weigh in").first().click();
  await getButton(page, /^Date: /).click();
  await page.locator("input[type=date]").fill(format(subDays(Date.now(), daysAgo), "yyyy-MM-dd"));
  await getButton(page, "Done").click();
  for (const digit of digits) await getButton(page, digit).click();
  await getButton(page, "Save").click();
}

test("a new user signs up, sets a goal, weighs in, logs a food and finds it all after a reload", async ({ page }) => {
  await signInWithEmail(page, createEmail());
  await completeOnboarding(page, async stepName => {
    if (stepName === "targets") await expect(getText(page, "1,403 kcal")).toBeVisible();
  });
  await getButton(page, "Dev: Upgrade").click();
  await getButton(page, "Settings").click();
  await expect(getButton(page, /^Yearly plan/)).toBeVisible();
  await getButton(page, "Back").click();

  await recordWeighIn(page, "70", 2);
  await recordWeighIn(page, "71", 1);
  await recordWeighIn(page, "69", 0);
  await expect(getText(page, "70.0")).toBeVisible();

  await getButton(page, "Search foods").click();
  await page.getByLabel("Food to search for").fill("brown rice");
  await getButton(page, /^Brown rice, Long-grain, cooked/).click();
  await page.getByRole("radio", { name: "g", exact: true }).click();
  await page.getByRole("textbox", { name: "Amount" }).fill("150");
  await getButton(page, "Add").click();
  await getButton(page, "Done").click();
  await expect(getText(page, "1,218")).toBeVisible();

  await page.reload();
  await expect(getText(page, "70.0")).toBeVisible();
  await expect(getText(page, "1,218")).toBeVisible();
  await openTab(page, "Food");
  await expect(getButton(page, "Brown rice, Long-grain, cooked, 150 g, 185 kcal")).toBeVisible();
});
