import { convertItemToIngredient, createDefaultItem, createOwnFoodStore, createRecipeFood } from "@/entities/food";
import { listAllItems } from "@/shared/storage";

import { openStores } from "./createTestAccount";
import { createTestEntry, createTestFood, createTestItem } from "./foodFixtures";

/** Two portions, each of 150 g of white rice (195 kcal) and 100 g of tofu (120 kcal). */
export const RICE_BOWL = createRecipeFood("recipe:rice-bowl", {
  name: "Rice bowl",
  ingredients: [
    createTestItem({ grams: 300 }),
    createTestItem({ ...createTestFood("Tofu", { kcal: 120 }), grams: 200 }),
  ].map(convertItemToIngredient),
  portionCount: 2,
  cookedGrams: null,
});

export function createRiceBowlEntry() {
  return createTestEntry(createDefaultItem(RICE_BOWL));
}

export const USUAL_BREAKFAST = {
  id: "usual-breakfast",
  name: "Usual breakfast",
  items: [
    createTestItem({ ...createTestFood("Porridge", { kcal: 70 }), grams: 300 }),
    createTestItem({ ...createTestFood("Latte", { kcal: 40 }), grams: 250 }),
  ],
};

export function readOwnFoods(services) {
  return listAllItems(openStores(services).getStore(createOwnFoodStore).getState());
}
