import * as z from "zod";

import {
  convertToPer100g,
  createFoodItem,
  findMillilitre,
  findServing,
  type Food,
  type FoodItem,
  mapNutrients,
  MAX_FOOD_NAME_LENGTH,
  type NutrientKey,
  type Nutrients,
  SERVING_LABEL,
} from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatDecimalInput, parseDecimalInput } from "@/shared/lib/numbers";

import { getAmountError, getNutrientError } from "./inputErrors";

/** What is already known about a food that the user completes or corrects. */
export interface FoodPrefill extends Partial<Pick<Food, "barcode" | "name" | "detail" | "portions">> {
  per100g?: Partial<Nutrients>;
  /** Defaults to the packet's serving. */
  eatenGrams?: number;
}

const REFERENCE_GRAMS = 100;

/** The nutrients are totals for `servingGrams`. An empty `eatenGrams` means one serving. */
export const foodFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, t("food.errors.nameRequired"))
      .max(MAX_FOOD_NAME_LENGTH, t("food.errors.nameTooLong", { limit: MAX_FOOD_NAME_LENGTH })),
    servingGrams: z.string(),
    eatenGrams: z.string().trim(),
    ...mapNutrients(() => z.string()),
  })
  .superRefine((values, context) => {
    const servingError = getAmountError(values.servingGrams);
    const servingGrams = servingError === null ? parseDecimalInput(values.servingGrams) : null;
    const errors = {
      servingGrams: servingError,
      eatenGrams: values.eatenGrams === "" ? null : getAmountError(values.eatenGrams),
      ...mapNutrients(key => getNutrientError(key, values[key], servingGrams)),
    };
    for (const [fieldName, message] of Object.entries(errors)) {
      if (message !== null) context.addIssue({ code: "custom", path: [fieldName], message });
    }
  });
export type FoodFormValues = z.input<typeof foodFormSchema>;

/** Returns the field text for a nutrient's total in `grams`, which is empty when `valuePer100g` is unknown. */
export function formatPrefilledNutrient(valuePer100g: number | undefined, grams: number): string {
  return valuePer100g === undefined ? "" : formatDecimalInput((valuePer100g * grams) / REFERENCE_GRAMS, 2);
}

function createFormValues({ name = "", per100g = {} }: FoodPrefill, servingGrams: number): FoodFormValues {
  return {
    name,
    servingGrams: formatDecimalInput(servingGrams, 2),
    eatenGrams: "",
    ...mapNutrients(key => formatPrefilledNutrient(per100g[key], servingGrams)),
  };
}

/** Known nutrients are shown per 100 g, as on a packet. */
export function createNewFoodValues(prefill: FoodPrefill): FoodFormValues {
  const eatenGrams = prefill.eatenGrams ?? findServing(prefill)?.grams;
  return {
    ...createFormValues(prefill, REFERENCE_GRAMS),
    eatenGrams: eatenGrams ? formatDecimalInput(eatenGrams, 2) : "",
  };
}

export function createOwnFoodValues(food: Food): FoodFormValues {
  return createFormValues(food, findServing(food)?.grams ?? REFERENCE_GRAMS);
}

function readNumber(values: FoodFormValues, fieldName: NutrientKey | "servingGrams"): number {
  const value = parseDecimalInput(values[fieldName]);
  if (value === null) throw new Error(`values.${fieldName} is not a number: validate it with foodFormSchema first`);
  return value;
}

/** A serving size of 100 g is only the reference of the nutrients, so it does not become a portion. */
export function createManualFood(foodKey: string, values: FoodFormValues, prefill: FoodPrefill): Food {
  const { barcode, detail = "", portions = [] } = prefill;
  const serving = { label: SERVING_LABEL, grams: readNumber(values, "servingGrams") };
  const otherPortions = portions.filter(portion => portion.label !== SERVING_LABEL);
  return {
    foodKey,
    name: values.name.trim(),
    detail,
    per100g: mapNutrients(key => convertToPer100g(readNumber(values, key), serving.grams)),
    portions: serving.grams === REFERENCE_GRAMS ? portions : [serving, ...otherPortions],
    barcode,
  };
}

export function createManualItem(food: Food, values: FoodFormValues): FoodItem {
  const grams = parseDecimalInput(values.eatenGrams) ?? readNumber(values, "servingGrams");
  const serving = food.portions.find(portion => portion.grams === grams) ?? findMillilitre(food);
  return createFoodItem(food, { grams, serving }, "manual");
}
