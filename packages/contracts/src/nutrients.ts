import * as z from "zod";

interface NutrientDefinition {
  unit: "kcal" | "g" | "mg";
  /** The number of decimals that an amount is shown and added with. */
  precision: number;
  /** The largest possible amount in 100 g of food. Pure fat has 902 kcal, and table salt 38,758 mg of sodium. */
  maxPer100g: number;
  /** The largest total of an item whose weight is unknown. */
  maxWithoutGrams: number;
}

export const NUTRIENTS = {
  kcal: { unit: "kcal", precision: 0, maxPer100g: 902, maxWithoutGrams: 10_000 },
  proteinG: { unit: "g", precision: 0, maxPer100g: 100, maxWithoutGrams: 1_000 },
  carbsG: { unit: "g", precision: 0, maxPer100g: 100, maxWithoutGrams: 2_500 },
  fatG: { unit: "g", precision: 0, maxPer100g: 100, maxWithoutGrams: 1_000 },
  fiberG: { unit: "g", precision: 1, maxPer100g: 100, maxWithoutGrams: 500 },
  sugarG: { unit: "g", precision: 1, maxPer100g: 100, maxWithoutGrams: 2_500 },
  saturatedFatG: { unit: "g", precision: 1, maxPer100g: 100, maxWithoutGrams: 1_000 },
  sodiumMg: { unit: "mg", precision: 0, maxPer100g: 40_000, maxWithoutGrams: 40_000 },
} as const satisfies Record<string, NutrientDefinition>;

export type NutrientKey = keyof typeof NUTRIENTS;
export const NUTRIENT_KEYS = Object.keys(NUTRIENTS) as NutrientKey[];
export const MACRO_KEYS = ["proteinG", "carbsG", "fatG"] as const;
export type MacroKey = (typeof MACRO_KEYS)[number];
export const MAIN_NUTRIENT_KEYS = ["kcal", ...MACRO_KEYS] as const;

/** Labels state salt as 2.5 times the mass of sodium. */
export const SODIUM_MG_PER_SALT_GRAM = 400;

/** Only `kcal` is required. An absent nutrient is unknown, which differs from 0. */
export type Nutrients = { kcal: number } & Partial<Record<NutrientKey, number>>;

/** Returns the nutrients for which `getAmount` returns a number. */
export function collectNutrients(getAmount: (key: NutrientKey) => number | null | undefined): Partial<Nutrients> {
  const nutrients: Partial<Nutrients> = {};
  for (const key of NUTRIENT_KEYS) {
    const amount = getAmount(key);
    if (typeof amount === "number") nutrients[key] = amount;
  }
  return nutrients;
}

/** Converts each known amount. An unknown one stays absent. */
export function mapNutrients<Amounts extends Partial<Nutrients>>(
  nutrients: Amounts,
  convertAmount: (amount: number, key: NutrientKey) => number,
): Pick<Amounts, NutrientKey> {
  return collectNutrients(key => {
    const amount = nutrients[key];
    return amount === undefined ? undefined : convertAmount(amount, key);
  }) as Pick<Amounts, NutrientKey>;
}

const amountSchema = z.number().nonnegative();

export const nutrientsSchema: z.ZodType<Nutrients> = z.object({
  ...Object.fromEntries(NUTRIENT_KEYS.map(key => [key, amountSchema.optional()])),
  kcal: amountSchema,
});
