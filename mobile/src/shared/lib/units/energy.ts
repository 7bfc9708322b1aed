import { formatNumber, parseDecimalInput, roundTo } from "../numbers";
import { type AmountFigure, formatFigure } from "./amount";

export const ENERGY_UNITS = ["kcal", "kJ"] as const;
export type EnergyUnit = (typeof ENERGY_UNITS)[number];

export const KJ_PER_KCAL = 4.184;
const UNITS_PER_KCAL: Record<EnergyUnit, number> = { kcal: 1, kJ: KJ_PER_KCAL };

/** Keeps three decimals, so that every whole number of kilojoules converts back unchanged. */
export function convertToKcal(energy: number, unit: EnergyUnit): number {
  return roundTo(energy / UNITS_PER_KCAL[unit], 3);
}

/** Returns the displayed whole number in `unit`. Add and compare these, so that totals agree with their parts. */
export function getDisplayedEnergy(kcal: number, unit: EnergyUnit): number {
  return roundTo(kcal * UNITS_PER_KCAL[unit], 0);
}

/** Returns the difference of the displayed values, in kilocalories. */
export function subtractEnergy(firstKcal: number, secondKcal: number, unit: EnergyUnit): number {
  return convertToKcal(getDisplayedEnergy(firstKcal, unit) - getDisplayedEnergy(secondKcal, unit), unit);
}

export function getEnergyFigure(kcal: number, unit: EnergyUnit): AmountFigure {
  return { value: formatNumber(getDisplayedEnergy(kcal, unit)), unit };
}

/** Returns "1,403 kcal" or "5,870 kJ". */
export function formatEnergy(kcal: number, unit: EnergyUnit): string {
  return formatFigure(getEnergyFigure(kcal, unit));
}

/** Returns the text that `parseEnergyInput` reads back. */
export function formatEnergyInput(kcal: number, unit: EnergyUnit): string {
  return String(getDisplayedEnergy(kcal, unit));
}

/** Returns kilocalories, or null when `text` is not a number. */
export function parseEnergyInput(text: string, unit: EnergyUnit): number | null {
  const energy = parseDecimalInput(text);
  return energy === null ? null : convertToKcal(energy, unit);
}
