import { formatSignedNumber, roundTo } from "@/shared/lib/numbers";
import { convertFromKg, type WeightUnit } from "@/shared/lib/weightUnits";

/** Returns a signed number such as "−0.4". It subtracts the rounded weights, so that it agrees with them on screen. */
export function formatWeightChange(startKg: number, endKg: number, unit: WeightUnit): string {
  return formatSignedNumber(roundTo(convertFromKg(endKg, unit), 1) - roundTo(convertFromKg(startKg, unit), 1), 1);
}
