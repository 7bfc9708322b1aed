import { MIN_ITEM_GRAMS } from "./foodLimits";
import { type Food, type FoodItem, foodItemSchema, type NutrientKey } from "./foodSchemas";
import { convertToPer100g, mapNutrients } from "./nutrition";
import { OUNCE } from "./portions";

export type ItemAmount = Pick<FoodItem, "grams" | "serving">;

/** Copies only the fields of a `Food`, so that an item or entry passed as `food` leaves its own fields behind. */
export function createFoodItem(food: Food, { grams, serving }: ItemAmount, origin: FoodItem["origin"]): FoodItem {
  const { foodKey, name, detail, per100g, portions, barcode, isUncooked } = food;
  const foodFields = { foodKey, name, detail, per100g, portions, barcode, isUncooked };
  return { ...foodFields, grams, serving, origin, roughGuess: false, userEdited: false };
}

/** Returns the key of a food that is neither in the catalog nor in the own-food store. */
export function createNameFoodKey(name: string): string {
  return `name:${name.toLowerCase()}`;
}

export function createBarcodeFoodKey(barcode: string): string {
  return `barcode:${barcode}`;
}

export function createCaloriesOnlyItem(name: string, kcal: number): FoodItem {
  const per100g = { kcal, proteinG: 0, carbsG: 0, fatG: 0 };
  const food = { foodKey: createNameFoodKey(name), name, detail: "", per100g, portions: [] };
  return createFoodItem(food, { grams: null, serving: null }, "manual");
}

/** Returns a logged item without its id, date, slot and note, ready to be logged again. */
export function copyLoggedItem(entry: FoodItem): FoodItem {
  return { ...foodItemSchema.parse(entry), origin: "recent" };
}

/** Sets the item's total of one nutrient. Later changes of amount scale from the new value. */
export function overwriteNutrient(item: FoodItem, key: NutrientKey, total: number): FoodItem {
  return { ...item, per100g: { ...item.per100g, [key]: convertToPer100g(total, item.grams) }, userEdited: true };
}

/** Multiplies the item's amount by `fraction`, or its totals when it has no grams. */
export function scaleItem(item: FoodItem, fraction: number): FoodItem {
  if (item.grams === null) return { ...item, per100g: mapNutrients(key => item.per100g[key] * fraction) };
  return { ...item, grams: Math.max(item.grams * fraction, MIN_ITEM_GRAMS) };
}

/** Replaces the food and keeps the grams. A household serving is dropped, since its weight depends on the food. */
export function swapFood(item: FoodItem, food: Food): FoodItem {
  const serving = item.serving?.label === OUNCE.label ? OUNCE : null;
  return createFoodItem(food, { grams: item.grams, serving }, "search");
}

/** Gives `item` the values of its corrected `food`. A number of servings stays the same when the serving size changed. */
export function applyFoodCorrection<Item extends FoodItem>(item: Item, food: Food): Item {
  const correctedItem = { ...item, ...food, userEdited: false };
  const serving = food.portions.find(portion => portion.label === item.serving?.label);
  if (serving === undefined || item.serving === null || item.grams === null) return correctedItem;
  return { ...correctedItem, serving, grams: item.grams * (serving.grams / item.serving.grams) };
}
