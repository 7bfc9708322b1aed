import { NUTRIENT_KEYS, type NutrientKey, SODIUM_MG_PER_SALT_GRAM } from "@steadyplate/contracts/nutrients";

import { formatDecimalInput, parseDecimalInput } from "@/shared/lib/numbers";
import { type EnergyUnit, KJ_PER_KCAL, parseEnergyInput } from "@/shared/lib/units";

export function mapNutrientFields<Value>(getValue: (key: NutrientKey) => Value): Record<NutrientKey, Value> {
  return Object.fromEntries(NUTRIENT_KEYS.map(key => [key, getValue(key)])) as Record<NutrientKey, Value>;
}

/** Returns the total in its stored unit, or null when `text` is not a number. */
export function parseNutrientInput(key: NutrientKey, text: string, energyUnit: EnergyUnit): number | null {
  return key === "kcal" ? parseEnergyInput(text, energyUnit) : parseDecimalInput(text);
}

/** Returns the text that `parseNutrientInput` reads back, which is empty for an unknown `total`. */
export function formatNutrientInput(
  key: NutrientKey,
  total: number | undefined,
  energyUnit: EnergyUnit,
  maxFractionDigits: number,
): string {
  if (total === undefined) return "";
  return formatDecimalInput(key === "kcal" && energyUnit === "kJ" ? total * KJ_PER_KCAL : total, maxFractionDigits);
}

/** Text that is not a number is returned unchanged, so that the sodium field reports it. */
export function convertSaltToSodiumText(saltText: string): string {
  const saltG = parseDecimalInput(saltText);
  return saltG === null ? saltText : formatDecimalInput(saltG * SODIUM_MG_PER_SALT_GRAM, 0);
}

export function convertSodiumToSaltText(sodiumText: string): string {
  const sodiumMg = parseDecimalInput(sodiumText);
  return sodiumMg === null ? "" : formatDecimalInput(sodiumMg / SODIUM_MG_PER_SALT_GRAM, 2);
}
