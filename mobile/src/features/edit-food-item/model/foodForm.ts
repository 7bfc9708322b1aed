import type { NutrientKey, Nutrients } from "@steadyplate/contracts/nutrients";

import {
  findMillilitre,
  findServing,
  type Food,
  getNameError,
  GRAM,
  MILLILITRE,
  OUNCE,
  UNWEIGHED_SERVING,
} from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatDecimalInput, parseDecimalInput } from "@/shared/lib/numbers";
import type { EnergyUnit, Units } from "@/shared/lib/units";

import { getAmountError, getNutrientError, getServingCountError } from "./inputErrors";
import { formatNutrientInput, mapNutrientFields } from "./nutrientFields";

export const REFERENCE_GRAMS = 100;
export const SIZE_UNITS = { g: GRAM, oz: OUNCE, ml: MILLILITRE };
export type SizeUnit = keyof typeof SIZE_UNITS;

/** The initial values of a food that the user completes or corrects. */
export interface FoodPrefill extends Partial<Pick<Food, "barcode" | "name" | "detail" | "category" | "portions">> {
  per100g?: Partial<Nutrients>;
  /** Defaults to the packet's serving. */
  eatenGrams?: number;
}

/** The nutrients are the totals of one serving. */
export interface FoodFormValues extends Record<NutrientKey, string> {
  name: string;
  /** A quantity of `sizeUnit`, or empty for a serving of unknown weight. */
  servingSize: string;
  sizeUnit: SizeUnit;
  /** Empty means one serving. */
  eatenAmount: string;
  eatenUnit: "serving" | "sizeUnit";
}

/** Returns null when the serving size is empty or not a number. */
export function readServingGrams({ servingSize, sizeUnit }: FoodFormValues): number | null {
  const quantity = parseDecimalInput(servingSize);
  return quantity === null ? null : quantity * SIZE_UNITS[sizeUnit].grams;
}

function getServingSizeError(
  { servingSize, sizeUnit, eatenAmount, eatenUnit }: FoodFormValues,
  units: Units,
): string | null {
  if (servingSize.trim() !== "") return getAmountError(servingSize, SIZE_UNITS[sizeUnit].grams, units.foodUnit);
  return eatenUnit === "sizeUnit" && eatenAmount.trim() !== "" ? t("foodEditor.errors.servingSizeRequired") : null;
}

function getEatenAmountError(values: FoodFormValues, servingGrams: number | null, units: Units): string | null {
  const { eatenAmount, eatenUnit, sizeUnit } = values;
  if (eatenAmount.trim() === "") return null;
  return eatenUnit === "serving"
    ? getServingCountError(eatenAmount, servingGrams ?? UNWEIGHED_SERVING.grams)
    : getAmountError(eatenAmount, SIZE_UNITS[sizeUnit].grams, units.foodUnit);
}

/** Returns the message of each invalid field, or undefined when all are valid. */
export function validateFoodForm(
  values: FoodFormValues,
  units: Units,
): { fields: Partial<Record<keyof FoodFormValues, string>> } | undefined {
  const servingSizeError = getServingSizeError(values, units);
  const servingGrams = servingSizeError === null ? readServingGrams(values) : null;
  const errors = Object.entries({
    name: getNameError(values.name),
    servingSize: servingSizeError,
    eatenAmount: getEatenAmountError(values, servingGrams, units),
    ...mapNutrientFields(key => getNutrientError(key, values[key], servingGrams, units)),
  }).filter(([, message]) => message !== null);
  return errors.length === 0 ? undefined : { fields: Object.fromEntries(errors) };
}

/** Returns the text of each nutrient field for `grams` of a food. */
export function formatNutrientFields(
  per100g: Partial<Nutrients>,
  grams: number,
  energyUnit: EnergyUnit,
): Record<NutrientKey, string> {
  return mapNutrientFields(key => {
    const amount = per100g[key];
    return formatNutrientInput(key, amount && (amount * grams) / REFERENCE_GRAMS, energyUnit, 2);
  });
}

/** A packaged or weighed food starts per 100 g, as on a label. Any other starts as one serving without a weight. */
export function createNewFoodValues(prefill: FoodPrefill, { foodUnit, energyUnit }: Units): FoodFormValues {
  const { name = "", per100g = {}, portions = [], eatenGrams = findServing(prefill)?.grams } = prefill;
  const isPer100g = [prefill.barcode, prefill.per100g, eatenGrams].some(value => value !== undefined);
  const referenceUnit = findMillilitre({ portions }) ? "ml" : "g";
  return {
    name,
    servingSize: isPer100g ? String(REFERENCE_GRAMS) : "",
    sizeUnit: isPer100g ? referenceUnit : foodUnit,
    eatenAmount: eatenGrams ? formatDecimalInput(eatenGrams, 2) : "",
    eatenUnit: eatenGrams ? "sizeUnit" : "serving",
    ...formatNutrientFields(per100g, REFERENCE_GRAMS, energyUnit),
  };
}

export function createOwnFoodValues(food: Food, { foodUnit, energyUnit }: Units): FoodFormValues {
  const grams = findServing(food)?.grams ?? REFERENCE_GRAMS;
  // Whole grams were entered as grams, and would change on a round trip through ounces.
  const massUnit = Number.isInteger(grams) && !food.isWeightUnknown ? "g" : foodUnit;
  const sizeUnit = findMillilitre(food) ? "ml" : massUnit;
  return {
    name: food.name,
    servingSize: food.isWeightUnknown ? "" : formatDecimalInput(grams / SIZE_UNITS[sizeUnit].grams, 2),
    sizeUnit,
    eatenAmount: "",
    eatenUnit: "serving",
    ...formatNutrientFields(food.per100g, grams, energyUnit),
  };
}
