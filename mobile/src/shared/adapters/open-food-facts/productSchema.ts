import {
  collectNutrients,
  MAIN_NUTRIENT_KEYS,
  type NutrientKey,
  SODIUM_MG_PER_SALT_GRAM,
} from "@steadyplate/contracts/nutrients";
import * as z from "zod";

import { roundTo } from "../../lib/numbers";
import { KJ_PER_KCAL } from "../../lib/units";
import type { PackagedProduct } from "../../services/openFoodFacts";

const MG_PER_G = 1_000;
const VOLUME_PATTERN = /\d\s*(ml|cl|l)\b/i;
const LANGUAGE_PREFIX_PATTERN = /^[a-z]{2}:/;

export const textSchema = z.string().trim().catch("");
// `z.coerce.number()` would read null and "" as 0.
const numericTextSchema = z
  .string()
  .regex(/^\d+(\.\d+)?$/)
  .transform(Number);
export const amountSchema = z.union([z.number().nonnegative(), numericTextSchema]).optional().catch(undefined);
const sizeSchema = amountSchema.transform(size => (size === 0 ? undefined : size));

/** A malformed field counts as absent. */
export const productSchema = z.object({
  code: textSchema,
  product_name: textSchema,
  product_name_en: textSchema,
  generic_name: textSchema,
  /** Comma-separated names, or in search hits an array of tags such as "xx:brand". */
  brands: z.union([z.string().transform(names => names.split(",")), z.array(z.string())]).catch([]),
  /** Every mass is in grams, sodium included. */
  nutriments: z.record(z.string(), amountSchema).catch({}),
  nutrition_data_per: textSchema,
  serving_size: textSchema,
  serving_quantity: sizeSchema,
  serving_quantity_unit: textSchema,
  product_quantity: sizeSchema,
  product_quantity_unit: textSchema,
});
export type ProductFields = z.infer<typeof productSchema>;

function readNutrients({ nutriments }: ProductFields, keySuffix: string, factor = 1): PackagedProduct["per100g"] {
  function readValue(name: string, unitFactor = 1): number | undefined {
    const value = nutriments[name + keySuffix];
    return value === undefined ? undefined : value * factor * unitFactor;
  }
  const kilojoules = readValue("energy-kj") ?? readValue("energy");
  const amounts: Record<NutrientKey, number | undefined> = {
    kcal: readValue("energy-kcal") ?? (kilojoules === undefined ? undefined : roundTo(kilojoules / KJ_PER_KCAL, 1)),
    proteinG: readValue("proteins"),
    carbsG: readValue("carbohydrates"),
    fatG: readValue("fat"),
    fiberG: readValue("fiber"),
    sugarG: readValue("sugars"),
    saturatedFatG: readValue("saturated-fat"),
    sodiumMg: readValue("sodium", MG_PER_G) ?? readValue("salt", SODIUM_MG_PER_SALT_GRAM),
  };
  return collectNutrients(key => amounts[key]);
}

function readPer100g(fields: ProductFields): PackagedProduct["per100g"] {
  const candidates = [readNutrients(fields, "_100g")];
  if (fields.serving_quantity !== undefined) {
    candidates.push(readNutrients(fields, "_serving", 100 / fields.serving_quantity));
  }
  // Prepared values include added water or milk, so they apply to the product as sold only when they are all 0.
  const prepared = readNutrients(fields, "_prepared_100g");
  if (MAIN_NUTRIENT_KEYS.every(key => prepared[key] === 0)) candidates.push(prepared);
  return (
    candidates.find(({ kcal }) => kcal !== undefined) ??
    candidates.find(nutrients => Object.keys(nutrients).length > 0) ??
    {}
  );
}

export function hasOnlyPreparedEnergy(fields: ProductFields): boolean {
  return readPer100g(fields).kcal === undefined && readNutrients(fields, "_prepared_100g").kcal !== undefined;
}

function checkIsLiquid(fields: ProductFields): boolean {
  if (fields.nutrition_data_per === "100ml") return true;
  if (fields.serving_quantity === undefined) return fields.product_quantity_unit === "ml";
  return fields.serving_quantity_unit === ""
    ? VOLUME_PATTERN.test(fields.serving_size)
    : fields.serving_quantity_unit === "ml";
}

export function convertProductFields(fields: ProductFields): PackagedProduct {
  const isLiquid = checkIsLiquid(fields);
  return {
    barcode: fields.code,
    name: fields.product_name || fields.product_name_en || fields.generic_name,
    brand: fields.brands[0]?.replace(LANGUAGE_PREFIX_PATTERN, "").trim() ?? "",
    per100g: readPer100g(fields),
    isLiquid,
    servingSize: fields.serving_quantity,
    // Ice cream is sold in millilitres and labelled in grams; a pack size in the other unit would give wrong totals.
    packSize: fields.product_quantity_unit === (isLiquid ? "ml" : "g") ? fields.product_quantity : undefined,
  };
}
