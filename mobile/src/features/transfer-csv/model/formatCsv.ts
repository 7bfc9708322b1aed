import Papa from "papaparse";

import { type FoodEntry, getShownNutrients } from "@/entities/food";
import type { WeighIn } from "@/entities/weight";
import { roundTo } from "@/shared/lib/numbers";
import { convertFromKg, convertToKg, type WeightUnit } from "@/shared/lib/weightUnits";

/** Without it, Excel reads a UTF-8 file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Uses the fewest decimals that convert back to `weightKg`. */
function formatExactWeight(weightKg: number, unit: WeightUnit): string {
  const weight = convertFromKg(weightKg, unit);
  const fractionDigits = [1, 2].find(digits => convertToKg(roundTo(weight, digits), unit) === weightKg) ?? 3;
  return roundTo(weight, fractionDigits).toFixed(fractionDigits);
}

export function formatWeightCsv(weighIns: readonly WeighIn[], unit: WeightUnit): string {
  return Papa.unparse({
    fields: ["date", "weight", "unit"],
    data: weighIns.map(({ date, weightKg }) => [date, formatExactWeight(weightKg, unit), unit]),
  });
}

export function formatFoodCsv(entries: readonly FoodEntry[]): string {
  const data = entries.map(entry => {
    const { kcal, proteinG, carbsG, fatG } = getShownNutrients(entry);
    const grams = entry.grams === null ? null : roundTo(entry.grams, 1);
    return [
      entry.date,
      entry.slot,
      entry.name,
      entry.detail,
      grams,
      kcal,
      proteinG,
      carbsG,
      fatG,
      entry.barcode,
      entry.note,
    ];
  });
  const fields = [
    "date",
    "meal",
    "food",
    "detail",
    "grams",
    "kcal",
    "protein_g",
    "carbs_g",
    "fat_g",
    "barcode",
    "note",
  ];
  // All text is quoted, so that a spreadsheet that splits at semicolons cannot start a formula inside a name.
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN, quotes: value => typeof value === "string" })
  );
}
