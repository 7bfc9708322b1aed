import type { FoodPortion } from "../../src/types";
import type { UsdaMeasure } from "../readUsdaFoods";

/** Masses, which the serving picker offers itself, and laboratory yields. */
const NON_HOUSEHOLD_UNIT =
  /^(oz|ounce|lb|g|gram|ml|milliliter|raw|set|unit|recipe|cubic inch|inch|quart|portion|roast|bird)s?\b/;
const CUP_FORM = /\b(chopped|diced|sliced|slices|shredded|cubes|mashed|halves|pieces|crumbled|grated|whole|chunks)\b/;
const SIZE = /\b(extra large|large|medium|small|thin|thick)\b/;
const FL_OZ_PER_CUP = 8;

export function singularize(unit: string): string {
  return unit
    .replace(/\b(lea|hal)ves$/, "$1f")
    .replace(/(berr|cherr|pastr|cand|fr)ies$/, "$1y")
    .replace(/(ch|sh|to)es$/, "$1")
    .replace(/([^su])s$/, "$1");
}

function parseMeasure({ description, grams }: UsdaMeasure): FoodPortion | null {
  const [, quantity, text = ""] = /^(\d*\.?\d+) +(.+)/.exec(description.toLowerCase()) ?? [];
  if (text.startsWith("inch, sub")) return { label: `${quantity}-inch sub`, grams };

  const [unitText = "", ...qualifiers] = text.replace(/\(.*/, "").split(",");
  const unit = singularize(
    unitText
      .replace(/\s(\d|about\b|approx|yield|with|per\b|from\b|of\b).*/, "")
      .replace("tablespoon", "tbsp")
      .replace("teaspoon", "tsp")
      .replace(/patties?/, "patty")
      .replace("bscuit", "biscuit")
      .replace(/^nlea | cooked|(?<=^envelope).*/, "")
      .replace(/^each\b.*/, "item")
      .trim(),
  );
  if (!/^[a-z]/.test(unit) || NON_HOUSEHOLD_UNIT.test(unit) || /yield from 1 lb/.test(text)) return null;

  const [qualifier] = (/^(cup|tbsp)$/.test(unit) ? CUP_FORM : SIZE).exec(qualifiers.join()) ?? [];
  return { label: qualifier ? `${unit}, ${qualifier}` : unit, grams: grams / Number(quantity) };
}

/** Converts USDA's measures to portions of one unit each. */
export function convertMeasures(measures: UsdaMeasure[]): FoodPortion[] {
  const portions = [
    ...measures.flatMap(measure => parseMeasure(measure) ?? []),
    // As in ".75 cup, (1 NLEA serving)", the serving on the package.
    ...measures.flatMap(({ description, grams }) =>
      /.1 (NLEA )?serving/.test(description) ? { label: "serving", grams } : [],
    ),
  ];
  const fluidOunce = portions.find(({ label }) => label === "fl oz");
  return fluidOunce ? [...portions, { label: "cup", grams: fluidOunce.grams * FL_OZ_PER_CUP }] : portions;
}
