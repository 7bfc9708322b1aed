import { usesBritishNames } from "../text/regions";
import type { FoodPortion, RegionOptions } from "../types";
import { calculateSizedUnitWeight } from "./calculateSizedUnitWeight";
import { calculateVolumeWeight, createTypicalWeight, type UnitWeight } from "./calculateUnitWeight";
import { findBritishMl } from "./findBritishMl";
import type { PortionedFood } from "./findTypicalPortions";
import { listPortionSources } from "./listPortionSources";
import { CUP_ML, type FoodAmount, GRAMS_BY_MASS_UNIT } from "./units";
import { findWholeGrams } from "./wholeFoods";

export interface ResolvedPortion {
  grams: number;
  /** The one household unit that `grams` is a multiple of. Null for a mass. */
  serving: FoodPortion | null;
  isGuess: boolean;
}

const MIN_IMPLIED_GRAMS = 30;
const MAX_SMALL_ITEM_COUNT = 50;
const MAX_SMALL_ITEM_GRAMS = 35;
const MAX_COUNTED_GRAMS = 1_500;

function calculateAmountUnitWeight(amount: FoodAmount, food: PortionedFood, region: string | undefined): UnitWeight {
  const { quantity, unit } = amount;
  const sources = listPortionSources(food, quantity);
  const britishMl = usesBritishNames(region) && findBritishMl(amount, food);
  if (britishMl) return calculateVolumeWeight(unit ?? sources.defaultPortion.label, britishMl, sources);
  if (unit === "pint") return calculateVolumeWeight(unit, CUP_ML * 2, sources);

  const wholeGrams = findWholeGrams(amount, food);
  return wholeGrams
    ? { label: "whole", grams: wholeGrams, isGuess: true }
    : calculateSizedUnitWeight(amount, food, sources);
}

/** Converts `amount` of `food` to grams. Without an amount it returns the default portion. */
export function resolvePortion(
  amount: FoodAmount | null,
  food: PortionedFood,
  { region }: RegionOptions = {},
): ResolvedPortion {
  if (amount === null) {
    const sources = listPortionSources(food, 1);
    const { isGuess, ...serving } = createTypicalWeight(sources.defaultPortion, sources);
    return { grams: serving.grams, serving, isGuess };
  }

  const gramsPerUnit = amount.unit && GRAMS_BY_MASS_UNIT[amount.unit];
  if (gramsPerUnit) return { grams: amount.quantity * gramsPerUnit, serving: null, isGuess: !!amount.isApproximate };

  const { isGuess, ...serving } = calculateAmountUnitWeight(amount, food, region);
  const grams = amount.quantity * serving.grams;

  // "150 chicken" omits the unit of a mass; "150 almonds" and "50 wings" are counts.
  const isHeavyCount = amount.unit === null && amount.quantity >= MIN_IMPLIED_GRAMS && grams > MAX_COUNTED_GRAMS;
  const countsSmallItems = amount.quantity <= MAX_SMALL_ITEM_COUNT && serving.grams <= MAX_SMALL_ITEM_GRAMS && !isGuess;
  if (isHeavyCount && !countsSmallItems) return { grams: amount.quantity, serving: null, isGuess: true };
  return { grams, serving, isGuess: isGuess || !!amount.isApproximate };
}
