import { captureScreen, getButton, getText, openTab, test } from "../support/fixtures";
import { openSampleFoodDay } from "../support/foodDay";

test.beforeEach(({ page }) => openSampleFoodDay(page));

test("day, leftovers and calendar", async ({ page }) => {
  await captureScreen(page, "food-day");
  await getButton(page, "Add to snacks").scrollIntoViewIfNeeded();
  await captureScreen(page, "food-day-leftovers");
  await openTab(page, "Today");
  await captureScreen(page, "food-today");
  await openTab(page, "Food");
  await getButton(page, /choose a day$/).click();
  await getButton(page, "Previous month").click();
  await captureScreen(page, "food-month");
});

test("menus and copying", async ({ page }) => {
  await getButton(page, "Breakfast options").click();
  await captureScreen(page, "food-meal-menu");
  await getButton(page, "Copy to other days").click();
  await page.getByRole("checkbox", { name: "Tomorrow" }).click();
  await captureScreen(page, "food-copy");
  await getButton(page, "Copy to Tomorrow").click();
  await getButton(page, "Day options").click();
  await captureScreen(page, "food-day-menu");
});

test("saving a meal and a recipe", async ({ page }) => {
  await getButton(page, "Breakfast options").click();
  await getButton(page, "Save as recipe").click();
  await captureScreen(page, "food-save-as-recipe");
  await getButton(page, "Close").click();
  await getButton(page, "Breakfast options").click();
  await getButton(page, "Save as meal").click();
  await page.getByLabel("Name", { exact: true }).fill("Weekday breakfast");
  await captureScreen(page, "food-save-as-meal");
  await getButton(page, "Save meal").click();
  await page.goto("/your-foods");
  await getText(page, "Foods").click();
  await captureScreen(page, "food-own-foods-empty");
  await getText(page, "Meals").click();
  await getButton(page, /^Weekday breakfast/).click();
  await captureScreen(page, "food-saved-meal");
});

test("nutrients and the fibre bar", async ({ page }) => {
  await getButton(page, "Nutrients of this day").click();
  await page.getByLabel("Show a fibre bar").click();
  await captureScreen(page, "food-day-nutrients");
  await getButton(page, "Close").click();
  await captureScreen(page, "food-day-fibre");
});
