import Papa from "papaparse";

import { findMillilitre, type FoodEntry, getKnownGrams, getShownNutrients } from "@/entities/food";
import type { WeighIn } from "@/entities/weight";
import { roundTo } from "@/shared/lib/numbers";
import {
  convertFromKg,
  convertToKg,
  type EnergyUnit,
  getDecimalWeightUnit,
  POUNDS_PER_STONE,
  type WeightUnit,
} from "@/shared/lib/units";
import type { CollectionState } from "@/shared/storage";

import type { Steps } from "./steps";

/** Without it, Excel reads a UTF-8 file in a legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const FOOD_HEADER =
  "date,meal,food,detail,grams,kcal,protein_g,carbs_g,fat_g,barcode,note,fiber_g,sugar_g,saturated_fat_g,sodium_mg,quantity,unit";

/** Uses the fewest decimals that convert back to `weightKg`. */
function formatExactWeight(weightKg: number, unit: WeightUnit): string {
  const decimalUnit = getDecimalWeightUnit(unit);
  const exactWeight = convertFromKg(weightKg, decimalUnit);
  const fractionDigits =
    [1, 2].find(digits => convertToKg(roundTo(exactWeight, digits), decimalUnit) === weightKg) ?? 3;
  const weight = roundTo(exactWeight, fractionDigits);
  if (unit !== "st") return weight.toFixed(fractionDigits);
  return `${Math.floor(weight / POUNDS_PER_STONE)} st ${(weight % POUNDS_PER_STONE).toFixed(fractionDigits)} lb`;
}

export function formatWeightCsv(weighIns: readonly WeighIn[], unit: WeightUnit): string {
  return Papa.unparse({
    fields: ["date", "weight", "unit"],
    data: weighIns.map(({ date, weightKg }) => [date, formatExactWeight(weightKg, unit), unit]),
  });
}

/** Numbers never have three decimals, which a spreadsheet or an import could take for a thousands separator. */
function listFoodCells(entry: FoodEntry, energyUnit: EnergyUnit): unknown[] {
  const { kcal, proteinG, carbsG, fatG, fiberG, sugarG, saturatedFatG, sodiumMg } = getShownNutrients(
    entry,
    energyUnit,
  );
  const grams = getKnownGrams(entry);
  const serving = entry.serving ?? findMillilitre(entry);
  const quantity = serving && entry.grams && roundTo(entry.grams / serving.grams, 2);
  return [
    ...[entry.date, entry.slot, entry.name, entry.detail, grams && roundTo(grams, 1)],
    ...[roundTo(kcal, 2), proteinG, carbsG, fatG, entry.barcode, entry.note],
    ...[fiberG, sugarG, saturatedFatG, sodiumMg, quantity, serving?.label],
  ];
}

/** The totals are those that the app shows in `energyUnit`, converted to kcal. */
export function* formatFoodCsv(
  log: Pick<CollectionState<FoodEntry>, "listPartitionNames" | "peekPartition">,
  energyUnit: EnergyUnit,
): Steps<string> {
  // All text is quoted, so that a spreadsheet that splits at semicolons cannot start a formula inside a name.
  const options = { escapeFormulae: FORMULA_PATTERN, quotes: (value: unknown) => typeof value === "string" };
  const dates = log.listPartitionNames();
  const lines = [BYTE_ORDER_MARK + FOOD_HEADER];
  for (const [index, date] of dates.entries()) {
    lines.push(
      Papa.unparse(
        log.peekPartition(date).map(entry => listFoodCells(entry, energyUnit)),
        options,
      ),
    );
    yield index / dates.length;
  }
  return lines.join("\r\n");
}
