import { collectNutrients, mapNutrients, type NutrientKey } from "@steadyplate/contracts/nutrients";

import { removeAmountAssumptions } from "./assumptions";
import { MIN_ITEM_GRAMS } from "./foodLimits";
import { type Food, type FoodItem, foodItemSchema } from "./foodSchemas";
import { convertToPer100g } from "./nutrition";
import { getKnownGrams, GRAM, isMeasuringUnit, OUNCE, UNWEIGHED_SERVING } from "./portions";

const IMPORTED_KEY_PREFIX = "import:";

export type ItemAmount = Pick<FoodItem, "grams" | "serving">;

/** Copies only the fields of a `Food`, so the additional fields of an item or entry passed as `food` are omitted. */
function pickFoodFields(food: Food): Food {
  const { foodKey, name, detail, per100g, category, isUncooked, isWeightUnknown, portions, barcode, recipe } = food;
  return { foodKey, name, detail, per100g, category, isUncooked, isWeightUnknown, portions, barcode, recipe };
}

/** A food of unknown weight can only be counted, so a mass or volume of it becomes one serving. */
function normalizeAmount(food: Food, { grams, serving }: ItemAmount): ItemAmount {
  if (!food.isWeightUnknown) return { grams, serving };
  const [portion = UNWEIGHED_SERVING] = food.portions;
  const count = grams === null || serving === null || isMeasuringUnit(serving) ? 1 : grams / serving.grams;
  return { grams: count * portion.grams, serving: portion };
}

export function createFoodItem(food: Food, amount: ItemAmount, origin: FoodItem["origin"]): FoodItem {
  return { ...pickFoodFields(food), ...normalizeAmount(food, amount), origin, roughGuess: false, userEdited: false };
}

/** Returns one of the food's first counted portion, or 100 g when it has none. */
export function createDefaultItem(food: Food): FoodItem {
  const serving = food.portions.find(portion => !isMeasuringUnit(portion)) ?? null;
  return createFoodItem(food, { grams: serving?.grams ?? 100, serving }, "search");
}

/** Returns the key of a food that is neither in the catalog nor in the own-food store. */
export function createNameFoodKey(name: string): string {
  return `name:${name.toLowerCase()}`;
}

export function createImportedFoodKey(name: string): string {
  return IMPORTED_KEY_PREFIX + name.toLowerCase();
}

export function isImportedFood({ foodKey }: Pick<Food, "foodKey">): boolean {
  return foodKey.startsWith(IMPORTED_KEY_PREFIX);
}

export function createBarcodeFoodKey(barcode: string): string {
  return `barcode:${barcode}`;
}

export function createCaloriesOnlyItem(name: string, kcal: number): FoodItem {
  const food = { foodKey: createNameFoodKey(name), name, detail: "", per100g: { kcal }, portions: [] };
  return createFoodItem(food, { grams: null, serving: null }, "manual");
}

/** Returns a logged item without its id, date, slot and note, ready to be logged again. */
export function copyLoggedItem(entry: FoodItem): FoodItem {
  return { ...foodItemSchema.parse(entry), origin: "recent" };
}

/**
 * Sets the item's total of one nutrient, or makes it unknown for a null `total`. Later changes of amount scale from the
 * new value. The recipe is dropped, because its ingredients no longer add up to the item.
 */
export function overwriteNutrient(item: FoodItem, key: NutrientKey, total: number | null): FoodItem {
  const amounts = { ...item.per100g, [key]: total === null ? null : convertToPer100g(total, item.grams) };
  const per100g = { kcal: item.per100g.kcal, ...collectNutrients(nutrientKey => amounts[nutrientKey]) };
  return { ...item, per100g, recipe: undefined, userEdited: true };
}

/** Sets the item's amount. An estimate's assumptions about the previous amount are dropped. */
export function resizeItem(item: FoodItem, amount: ItemAmount): FoodItem {
  const resizedItem = { ...item, ...normalizeAmount(item, amount) };
  if (!item.assumptions || resizedItem.grams === item.grams) return resizedItem;
  return { ...resizedItem, assumptions: removeAmountAssumptions(item.assumptions) };
}

/** Multiplies the item's amount by `fraction`, or its totals when it has no grams. */
export function scaleItem(item: FoodItem, fraction: number): FoodItem {
  if (item.grams === null) return { ...item, per100g: mapNutrients(item.per100g, total => total * fraction) };
  return resizeItem(item, { grams: Math.max(item.grams * fraction, MIN_ITEM_GRAMS), serving: item.serving });
}

/**
 * Replaces the food and keeps the grams. A household serving is dropped, since its weight depends on the food. An item
 * without a weight becomes one portion.
 */
export function swapFood(item: FoodItem, food: Food): FoodItem {
  const grams = getKnownGrams(item);
  if (grams === null) return createDefaultItem(food);
  const serving = [GRAM, OUNCE].find(unit => unit.label === item.serving?.label) ?? null;
  return createFoodItem(food, { grams, serving }, "search");
}

/** Gives `item` the values of its corrected `food`. A number of servings stays the same when the serving size changed. */
export function applyFoodCorrection<Item extends FoodItem>(item: Item, food: Food): Item {
  const correctedItem = { ...item, ...pickFoodFields(food), userEdited: false };
  const serving = food.portions.find(portion => portion.label === item.serving?.label);
  if (serving !== undefined && item.serving !== null && item.grams !== null) {
    return { ...correctedItem, serving, grams: item.grams * (serving.grams / item.serving.grams) };
  }
  if (!item.isWeightUnknown && !food.isWeightUnknown) return correctedItem;
  // Nominal grams and real ones cannot be converted.
  const defaultItem = createDefaultItem(food);
  return { ...correctedItem, grams: defaultItem.grams, serving: defaultItem.serving };
}
