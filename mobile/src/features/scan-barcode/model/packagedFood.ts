import { collectNutrients, NUTRIENTS, type Nutrients } from "@steadyplate/contracts/nutrients";

import {
  createBarcodeFoodKey,
  createFoodItem,
  findMillilitre,
  findServing,
  type Food,
  type FoodItem,
  isValidItemGrams,
  MAX_FOOD_NAME_LENGTH,
  MILLILITRE,
  type Portion,
  selectOwnFood,
  SERVING_LABEL,
} from "@/entities/food";
import type { FoodPrefill } from "@/features/edit-food-item";
import type { PackagedProduct } from "@/shared/services/openFoodFacts";
import type { CollectionState } from "@/shared/storage";

import { parseBarcode } from "./barcodes";

export type ProductPrefill = FoodPrefill & { barcode: string };

/** A food that can be logged, or what is known of a product that the user must complete. */
export type ProductMatch = { food: Food; prefill?: undefined } | { food?: undefined; prefill: ProductPrefill };

const DEFAULT_GRAMS = 100;

function hasCalories(per100g: Partial<Nutrients>): per100g is Nutrients {
  return per100g.kcal !== undefined;
}

export function listPortions({ servingSize = 0, packSize = 0, isLiquid }: PackagedProduct): Portion[] {
  const portions = [{ label: SERVING_LABEL, grams: servingSize }];
  if (packSize !== servingSize) portions.push({ label: "pack", grams: packSize });
  if (isLiquid) portions.unshift(MILLILITRE);
  return portions.filter(portion => isValidItemGrams(portion.grams));
}

/** An impossible nutrient counts as unknown. Only calories and a name or brand are required. */
export function convertProduct(product: PackagedProduct): ProductMatch {
  const barcode = parseBarcode(product.barcode).candidates?.[0] ?? product.barcode;
  const name = product.name.slice(0, MAX_FOOD_NAME_LENGTH);
  const brand = product.brand.slice(0, MAX_FOOD_NAME_LENGTH);
  const portions = listPortions(product);
  const per100g = collectNutrients(key => {
    const value = product.per100g[key];
    return value !== undefined && value <= NUTRIENTS[key].maxPer100g ? value : undefined;
  });

  if (!hasCalories(per100g) || (name === "" && brand === "")) {
    return { prefill: { barcode, name, detail: brand, per100g, portions } };
  }
  const names = name === "" ? { name: brand, detail: "" } : { name, detail: brand };
  return { food: { foodKey: createBarcodeFoodKey(barcode), barcode, ...names, per100g, portions } };
}

export function findStoredFood(ownFoods: CollectionState<Food>, barcodes: readonly string[]): Food | null {
  return barcodes.map(barcode => selectOwnFood(ownFoods, createBarcodeFoodKey(barcode))).find(Boolean) ?? null;
}

/** Splits search results, one for each barcode. A stored food replaces its result, so that corrections apply. */
export function splitSearchResults(
  products: readonly PackagedProduct[],
  ownFoods: CollectionState<Food>,
): { foods: Food[]; prefills: ProductPrefill[] } {
  const matchesByBarcode = new Map<string, ProductMatch>();
  for (const product of products) {
    const candidates = parseBarcode(product.barcode).candidates ?? ([product.barcode] as const);
    if (matchesByBarcode.has(candidates[0])) continue;
    const food = findStoredFood(ownFoods, candidates);
    matchesByBarcode.set(candidates[0], food ? { food } : convertProduct(product));
  }
  const matches = [...matchesByBarcode.values()];
  return {
    foods: matches.flatMap(({ food }) => food ?? []),
    prefills: matches.flatMap(({ prefill }) => prefill ?? []),
  };
}

/** Returns one serving, expressed in grams or millilitres so that a custom amount needs no change of unit. */
export function createScannedItem(food: Food): FoodItem {
  const grams = findServing(food)?.grams ?? DEFAULT_GRAMS;
  return createFoodItem(food, { grams, serving: findMillilitre(food) }, "barcode");
}
