import type { Page } from "@playwright/test";
import { lightFormat } from "date-fns/lightFormat";
import { subDays } from "date-fns/subDays";

import { createTestEntry, createTestFood } from "../../mobile/test/foodFixtures";
import { getButton, signInTestAccount } from "./fixtures";

/** A 390 × 844 phone without its status bar and home indicator. */
const SAFE_AREA_SIZE = { width: 390, height: 844 - 47 - 34 };

function createEntry(slot, name, grams, [kcal, proteinG, carbsG, fatG, fiberG], overrides = {}) {
  const food = createTestFood(name, { kcal, proteinG, carbsG, fatG, fiberG });
  return createTestEntry({ ...food, slot, grams, date: lightFormat(new Date(), "yyyy-MM-dd"), ...overrides });
}

function createRecords() {
  const portion = { label: "portion", grams: 380 };
  const chilli = createEntry("dinner", "Sunday chilli", portion.grams, [128, 9, 10, 5, 3], {
    foodKey: "recipe:chilli",
    category: "mainDish",
    date: lightFormat(subDays(new Date(), 1), "yyyy-MM-dd"),
    serving: portion,
    portions: [portion],
    recipe: { ingredients: [{ ...createTestFood("Beans", { kcal: 128 }), grams: 2280 }], finishedGrams: 2280 },
  });
  const entries = [
    createEntry("breakfast", "Oatmeal", 234, [71, 2.5, 12, 1.5, 1.7], { category: "cereal" }),
    createEntry("breakfast", "Banana", 118, [89, 1.1, 23, 0.3, 2.6], { category: "fruit" }),
    createEntry("breakfast", "Latte", 360, [38, 2.5, 3.6, 1.5, 0], { category: "hotDrink" }),
    createEntry("lunch", "Chicken burrito bowl", 480, [133, 11, 14.5, 3.4, 2.4], { category: "mainDish" }),
    createEntry("lunch", "Apple", 182, [52, 0.3, 14, 0.2, 2.4], { category: "fruit" }),
  ];
  return {
    [`foodEntries/${entries[0].date}`]: entries,
    [`foodEntries/${chilli.date}`]: [chilli],
    [`ownFoods/${chilli.foodKey}`]: [chilli],
  };
}

/** Opens a day of five foods, after a dinner of an own recipe, in a phone's safe area. */
export async function openSampleFoodDay(page: Page) {
  await signInTestAccount(page, "Subscriber");
  await page.evaluate(records => {
    const profileKey = Object.keys(localStorage).find(key => key.endsWith("profile/current"));
    for (const [key, value] of Object.entries(records)) {
      localStorage.setItem(profileKey.replace("profile/current", key), JSON.stringify({ version: 2, value }));
    }
  }, createRecords());
  const panelHeight = (await page.getByTestId("dev-panel").boundingBox()).height;
  await page.setViewportSize({ ...SAFE_AREA_SIZE, height: SAFE_AREA_SIZE.height + Math.round(panelHeight) });
  await page.goto("/food");
  // A phone's list does not compensate for rows that are inserted above its viewport.
  await page.addStyleTag({ content: "* { overflow-anchor: none }" });
  await getButton(page, /^Oatmeal, /).waitFor();
}
