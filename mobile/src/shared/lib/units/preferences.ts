import type { EnergyUnit } from "./energy";
import type { FoodUnit } from "./food";
import type { HeightUnit } from "./height";
import type { WeightUnit } from "./weight";

/** The units of display and input. Amounts are stored in kg, cm, g and kcal. */
export interface Units {
  weightUnit: WeightUnit;
  heightUnit: HeightUnit;
  foodUnit: FoodUnit;
  energyUnit: EnergyUnit;
}

export const METRIC_UNITS: Units = { weightUnit: "kg", heightUnit: "cm", foodUnit: "g", energyUnit: "kcal" };

const UNITS_BY_REGION_CODE: Record<string, Partial<Units>> = {
  AU: { energyUnit: "kJ" },
  CA: { weightUnit: "lb", heightUnit: "ft" },
  GB: { weightUnit: "st", heightUnit: "ft" },
  IE: { weightUnit: "st", heightUnit: "ft" },
  NZ: { energyUnit: "kJ" },
  US: { weightUnit: "lb", heightUnit: "ft" },
};

export function getDefaultUnits(regionCode: string | null): Units {
  return { ...METRIC_UNITS, ...UNITS_BY_REGION_CODE[regionCode ?? ""] };
}

export function getDefaultHeightUnit(weightUnit: WeightUnit): HeightUnit {
  return weightUnit === "kg" ? "cm" : "ft";
}
