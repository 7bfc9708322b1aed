import { useMemo } from "react";

import {
  createOwnFoodStore,
  type Food,
  isOwnRecipe,
  listSavedMealItems,
  type SavedMeal,
  useSavedMeals,
} from "@/entities/food";
import { useAccountStore } from "@/shared/account";
import { listAllItems } from "@/shared/storage";

/** `name` and `detail` are searched. */
export type OwnFoodRow = { key: string; name: string; detail: string } & (
  { kind: "food" | "recipe"; food: Food } | { kind: "meal"; meal: SavedMeal }
);

function createFoodRow(food: Food): OwnFoodRow {
  return { key: food.foodKey, name: food.name, detail: food.detail, kind: isOwnRecipe(food) ? "recipe" : "food", food };
}

function createMealRow(meal: SavedMeal): OwnFoodRow {
  return { key: meal.id, name: meal.name, detail: meal.items.map(item => item.name).join(", "), kind: "meal", meal };
}

/** Returns the own foods, recipes and saved meals, ordered by name. */
export function useOwnFoodRows(): OwnFoodRow[] {
  const ownFoods = useAccountStore(createOwnFoodStore, state => state);
  const savedMeals = useSavedMeals();
  return useMemo(() => {
    const mealRows = savedMeals.map(meal => createMealRow({ ...meal, items: listSavedMealItems(meal, ownFoods) }));
    // On Hermes, localeCompare calls native code for each comparison, which is too slow for thousands of foods.
    return [...listAllItems(ownFoods).map(createFoodRow), ...mealRows].sort((first, second) =>
      first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
    );
  }, [ownFoods, savedMeals]);
}
