import * as z from "zod";

import { amountSchema, type ProductFields, textSchema } from "./productSchema";

/** In the service's own order of priority. Its "estimate" source is computed from the ingredient list. */
const DECLARED_SOURCES = ["manufacturer", "packaging", "usda"];
/** An input set keeps the units of the label, whereas `nutriments` has every mass in grams. */
const UNIT_FACTORS: Partial<Record<string, number>> = { kcal: 1, kJ: 1, g: 1, mg: 0.001 };

const asSoldSetSchema = z.object({
  preparation: z.literal("as_sold"),
  source: z.string(),
  /** "100g", "100ml" or "serving". */
  per: z.string(),
  per_quantity: amountSchema.pipe(z.number().positive()),
  per_unit: z.enum(["g", "ml"]),
  nutrients: z.record(z.string(), z.object({ value: amountSchema, unit: textSchema })),
});
type AsSoldSet = z.infer<typeof asSoldSetSchema>;

const nutritionReplySchema = z.object({
  product: z.object({ nutrition: z.object({ input_sets: z.array(z.unknown()) }) }),
});

function listAsSoldSets(reply: unknown): AsSoldSet[] {
  const inputSets = nutritionReplySchema.safeParse(reply).data?.product.nutrition.input_sets ?? [];
  const asSoldSets = inputSets.flatMap(inputSet => asSoldSetSchema.safeParse(inputSet).data ?? []);
  return DECLARED_SOURCES.flatMap(source => asSoldSets.filter(asSoldSet => asSoldSet.source === source));
}

function hasEnergy({ nutrients }: AsSoldSet): boolean {
  return ["energy-kcal", "energy-kj"].some(name => nutrients[name]?.value !== undefined);
}

function convertToNutriments({ nutrients, per_quantity }: AsSoldSet): ProductFields["nutriments"] {
  const nutriments: ProductFields["nutriments"] = {};
  for (const [name, { value, unit }] of Object.entries(nutrients)) {
    const unitFactor = UNIT_FACTORS[unit];
    if (value === undefined || unitFactor === undefined) continue;
    nutriments[`${name}_100g`] = value * unitFactor * (100 / per_quantity);
  }
  return nutriments;
}

/**
 * Replaces the nutrients of `fields` with the as-sold values in an API v3.5 `reply`, when it has any. The serving is
 * replaced too, because the one in `fields` can include the added water or milk.
 */
export function applyAsSoldValues(fields: ProductFields, reply: unknown): ProductFields {
  const asSoldSets = listAsSoldSets(reply);
  const bestSet = asSoldSets.find(hasEnergy);
  if (bestSet === undefined) return fields;
  const servingSet = asSoldSets.find(({ per, per_unit }) => per === "serving" && per_unit === bestSet.per_unit);
  return {
    ...fields,
    nutriments: convertToNutriments(bestSet),
    nutrition_data_per: `100${bestSet.per_unit}`,
    serving_quantity: servingSet?.per_quantity,
    serving_quantity_unit: bestSet.per_unit,
  };
}
