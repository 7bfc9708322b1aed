import { lightFormat } from "date-fns/lightFormat";

import { createTestEntry } from "../../mobile/test/foodFixtures";
import { captureScreen, expect, getButton, getText, openTab, signInTestAccount, test } from "../support/fixtures";

const LONG_NAME = "Slow-roasted Mediterranean vegetable and halloumi flatbreads";

function getField(page, label) {
  return page.getByLabel(label, { exact: true });
}

async function openFoodDay(page) {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Food");
}

test("quick add over target", async ({ page }) => {
  await openFoodDay(page);
  await getButton(page, "Quick add").click();
  await getField(page, "Calories").fill("1200");
  await captureScreen(page, "food-quick-add");
  await getButton(page, "Add").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await expect(getButton(page, "Undo")).toBeHidden();
  await captureScreen(page, "food-day-over-target");
  await openTab(page, "Today");
  await getButton(page, "Change meal").click();
  await captureScreen(page, "food-today-over-target");
});

test("search", async ({ page }) => {
  await openFoodDay(page);
  await getButton(page, "Add to lunch").click();
  await getText(page, "Your foods").waitFor();
  await captureScreen(page, "food-search-recent");
  await getField(page, "Food to search for").fill("150g rice");
  await captureScreen(page, "food-search-results");
  await getButton(page, /^White rice, Long-grain, cooked, 150 g/).click();
  await captureScreen(page, "food-serving");
  await getButton(page, "Add").click();
  await captureScreen(page, "food-search-added");
  await getField(page, "Food to search for").fill("xqzvw");
  await captureScreen(page, "food-search-no-match");
});

test("editor and swap", async ({ page }) => {
  await openFoodDay(page);
  await getButton(page, "Add to dinner").click();
  await getField(page, "Food to search for").fill("150g white rice");
  await getButton(page, /^Add White rice, Long-grain, cooked, 150 g/).click();
  await getButton(page, "Done").click();
  await getField(page, "Food to search for").waitFor({ state: "detached" });
  await getButton(page, /^White rice, Long-grain, cooked, 150 g/).click();
  await captureScreen(page, "food-editor");
  await getButton(page, "Change the numbers").click();
  await getField(page, "Protein").fill("400");
  await captureScreen(page, "food-editor-error");
  await getButton(page, "Swap food").click();
  await captureScreen(page, "food-swap-alternatives");
  await getField(page, "Food to search for").fill("brown rice");
  await captureScreen(page, "food-swap-results");
});

test("meal editor and a past day", async ({ page }) => {
  await openFoodDay(page);
  await getButton(page, "Lunch options").click();
  await getButton(page, "Reduce or move").click();
  await page.getByRole("radio", { name: "½" }).click();
  await captureScreen(page, "food-meal-editor");
  await getButton(page, "Close").click();
  await getButton(page, /choose a day$/).click();
  await getButton(page, "Previous month").click();
  await getButton(page, /^\w+ 15 /)
    .last()
    .click();
  await getButton(page, "Quick add").click();
  await captureScreen(page, "food-quick-add-past-day");
});

test("manual entry", async ({ page }) => {
  await openFoodDay(page);
  await getButton(page, "Manual entry").click();
  await captureScreen(page, "food-manual");
  await getButton(page, "Add").click();
  await captureScreen(page, "food-manual-errors");
  const values = { Name: LONG_NAME, "Serving size": "240", Calories: "1220", Protein: "113,5", Carbs: "58", Fat: "24" };
  for (const [label, text] of Object.entries(values)) await getField(page, label).fill(text);
  await page.getByRole("radio", { name: "Breakfast" }).click();
  await getButton(page, "Add").click();
  await getButton(page, new RegExp(`^${LONG_NAME}`)).scrollIntoViewIfNeeded();
  await captureScreen(page, "food-day-long-name");
  await getButton(page, "Search foods").click();
  await getField(page, "Food to search for").fill("halloumi");
  await captureScreen(page, "food-search-long-name");
  await getButton(page, new RegExp(`^${LONG_NAME}`))
    .last()
    .click();
  await captureScreen(page, "food-serving-own-food");
  await getButton(page, "Edit this food").click();
  await captureScreen(page, "food-own-food");
});

test("first use", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter(key => /foodEntries\/|ownFoods\//.test(key)))
      localStorage.removeItem(key);
  });
  await page.goto("/food");
  await getButton(page, "Add food to breakfast").waitFor();
  await captureScreen(page, "food-day-empty");
  await getButton(page, "Add food to breakfast").click();
  await captureScreen(page, "food-search-empty");
});

test("free user", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await getButton(page, "See plans").scrollIntoViewIfNeeded();
  await captureScreen(page, "food-today-locked");
  await openTab(page, "Food");
  await captureScreen(page, "food-day-locked");

  const entry = createTestEntry({ date: lightFormat(new Date(), "yyyy-MM-dd") });
  await page.evaluate(entry => {
    const profileKey = Object.keys(localStorage).find(key => key.endsWith("profile/current"));
    const entriesKey = profileKey.replace("profile/current", `foodEntries/${entry.date}`);
    localStorage.setItem(entriesKey, JSON.stringify({ version: 1, value: [entry] }));
  }, entry);
  await page.reload();
  await getButton(page, /^White rice/).waitFor();
  await captureScreen(page, "food-day-read-only");
});
