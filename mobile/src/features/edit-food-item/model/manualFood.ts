import { collectNutrients, mapNutrients, type NutrientKey, type Nutrients } from "@steadyplate/contracts/nutrients";

import {
  convertToPer100g,
  createCaloriesOnlyItem,
  createFoodItem,
  findServing,
  type Food,
  type FoodItem,
  MILLILITRE,
  type Portion,
  SERVING_LABEL,
  UNWEIGHED_SERVING,
} from "@/entities/food";
import { t } from "@/shared/i18n";
import { parseDecimalInput } from "@/shared/lib/numbers";
import type { EnergyUnit } from "@/shared/lib/units";

import { type FoodFormValues, type FoodPrefill, readServingGrams, REFERENCE_GRAMS, SIZE_UNITS } from "./foodForm";
import { parseNutrientInput } from "./nutrientFields";

type NutrientTexts = Partial<Record<NutrientKey, string>>;

/** An empty field is unknown. */
function readTotals(texts: NutrientTexts, energyUnit: EnergyUnit): Nutrients {
  const { kcal, ...otherTotals } = collectNutrients(key => parseNutrientInput(key, texts[key] ?? "", energyUnit));
  if (kcal === undefined) throw new Error("texts.kcal is not a number: validate the form first");
  return { kcal, ...otherTotals };
}

function replaceServing(portions: Portion[], grams: number): Portion[] {
  return [{ label: SERVING_LABEL, grams }, ...portions.filter(({ label }) => label !== SERVING_LABEL)];
}

/** A serving size of 100 g is only the reference of the nutrients, so it does not become a portion. */
function listPortions(values: FoodFormValues, knownPortions: Portion[]): Portion[] {
  const servingGrams = readServingGrams(values);
  if (servingGrams === null) return [UNWEIGHED_SERVING];
  const portions = knownPortions.filter(({ label }) => label !== MILLILITRE.label);
  if (values.sizeUnit === "ml") portions.unshift(MILLILITRE);
  return servingGrams === REFERENCE_GRAMS ? portions : replaceServing(portions, servingGrams);
}

export function createManualFood(
  { foodKey, barcode, category, detail = "", portions = [] }: FoodPrefill & Pick<Food, "foodKey">,
  values: FoodFormValues,
  energyUnit: EnergyUnit,
): Food {
  const servingGrams = readServingGrams(values);
  return {
    foodKey,
    name: values.name.trim(),
    detail,
    category,
    per100g: mapNutrients(readTotals(values, energyUnit), total => convertToPer100g(total, servingGrams)),
    isWeightUnknown: servingGrams === null,
    portions: listPortions(values, portions),
    barcode,
  };
}

/** The form of a food that has a serving shows that serving, so a size of 100 g replaces it like any other. */
export function createCorrectedFood(food: Food, values: FoodFormValues, energyUnit: EnergyUnit): Food {
  const portions = findServing(food) ? replaceServing(food.portions, REFERENCE_GRAMS) : food.portions;
  return createManualFood({ ...food, portions }, values, energyUnit);
}

export function createManualItem(food: Food, values: FoodFormValues): FoodItem {
  const quantity = parseDecimalInput(values.eatenAmount);
  const sizeUnit = SIZE_UNITS[values.sizeUnit];
  if (quantity !== null && values.eatenUnit === "sizeUnit") {
    return createFoodItem(food, { grams: quantity * sizeUnit.grams, serving: sizeUnit }, "manual");
  }
  const servingGrams = readServingGrams(values) ?? UNWEIGHED_SERVING.grams;
  const serving = food.portions.find(portion => portion.grams === servingGrams) ?? sizeUnit;
  return createFoodItem(food, { grams: (quantity ?? 1) * servingGrams, serving }, "manual");
}

export function createQuickAddItem(values: NutrientTexts & { name: string }, energyUnit: EnergyUnit): FoodItem {
  const totals = readTotals(values, energyUnit);
  return { ...createCaloriesOnlyItem(values.name.trim() || t("food.actions.quickAdd"), totals.kcal), per100g: totals };
}
