import { usesBritishNames } from "../text/regions";
import type { FoodPortion, RegionOptions } from "../types";
import { findBritishMl } from "./findBritishMl";
import type { PortionedFood } from "./findTypicalPortions";
import { getLabelUnit, hasSmallItems, listPortionSources, type PortionSources } from "./listPortionSources";
import type { FoodAmount, PortionSize, Unit, UnitTable } from "./units";
import { CUP_ML, GRAMS_BY_MASS_UNIT, ML_BY_VOLUME_UNIT } from "./units";
import { findWholeGrams } from "./wholeFoods";

export interface ResolvedPortion {
  grams: number;
  /** The one household unit that `grams` is a multiple of. Null for a mass. */
  serving: FoodPortion | null;
  isGuess: boolean;
}

interface UnitWeight extends FoodPortion {
  isGuess: boolean;
}

const RETAIL_CONTAINER_GRAMS = 350;
const SIZE_FACTORS: Record<PortionSize, number> = { mini: 0.35, small: 0.72, medium: 1, large: 1.35 };
const SERVINGS_BY_UNIT: UnitTable = { plate: 1.2, side: 0.8, footlong: 2, bucket: 5 };
const DEFAULT_GRAMS_BY_UNIT: UnitTable = {
  bite: 18,
  tube: 100,
  "sharing bag": 200,
  rack: 560,
  loaf: 700,
  pitcher: 1_500,
  head: 450,
  block: 300,
};
const ML_BY_INFORMAL_UNIT: UnitTable = {
  bowl: 340,
  mug: 300,
  glass: CUP_ML,
  ladle: 150,
  scoop: 120,
  handful: 80,
  dollop: 30,
  splash: 25,
  square: 20,
  sprinkle: 15,
  spoonful: 15,
  knob: 12,
  drizzle: 8,
  pat: 5,
  pinch: 0.5,
};

/** A typical portion counts as a known weight for a food whose serving is one item. */
function createTypicalWeight(portion: FoodPortion, { countPortion }: PortionSources): UnitWeight {
  return { ...portion, isGuess: portion.grams !== countPortion?.grams };
}

function calculateServingWeight(sources: PortionSources): UnitWeight {
  const ownServing = sources.ownPortions.find(({ label }) => label.endsWith("serving"));
  return createTypicalWeight(ownServing ?? sources.defaultPortion, sources);
}

function calculateItemWeight(sources: PortionSources, count: number): UnitWeight {
  // "Half the fries" is half a serving, not half of one fry.
  if (count < 1 && hasSmallItems(sources)) return calculateServingWeight(sources);
  if (sources.countPortion) return { ...sources.countPortion, isGuess: false };
  // "10 pretzels" are pieces, not servings.
  const { piece } = sources.kind;
  return count > 2 && piece !== undefined
    ? { label: "piece", grams: piece, isGuess: true }
    : calculateServingWeight(sources);
}

function findGramsPerMl({ ownPortions, kind }: PortionSources): number | null {
  for (const portion of ownPortions) {
    const unit = getLabelUnit(portion);
    // The size of a pint or a shot depends on the country.
    const volumeMl = unit && unit !== "pint" && unit !== "shot" && ML_BY_VOLUME_UNIT[unit];
    if (volumeMl) return portion.grams / volumeMl;
  }
  return kind.cup === undefined ? null : kind.cup / CUP_ML;
}

function calculateVolumeWeight(label: string, volumeMl: number, sources: PortionSources): UnitWeight {
  const gramsPerMl = findGramsPerMl(sources);
  return {
    label,
    grams: volumeMl * (gramsPerMl ?? (sources.group.cup ?? CUP_ML) / CUP_ML),
    isGuess: gramsPerMl === null,
  };
}

/** A piece of bread, cake or pizza is its slice. A piece of sausage is a link, unless its kind has a `piece` weight. */
function findOwnPortion(unit: Unit, { ownPortions, kind }: PortionSources): FoodPortion | undefined {
  const findByUnits = (...units: (Unit | null)[]): FoodPortion | undefined =>
    ownPortions.find(portion => units.includes(getLabelUnit(portion)));
  if (unit !== "piece") return findByUnits(unit);
  if (kind.piece === undefined) return findByUnits(unit, "link");
  return findByUnits(unit) ?? (kind.piece === kind.slice ? findByUnits("slice") : undefined);
}

function calculateUnitWeight(unit: Unit, sources: PortionSources, count: number): UnitWeight {
  const { countPortion, kind, group } = sources;
  if (unit === "serving") return calculateServingWeight(sources);

  const kindGrams = kind[unit];
  const ownPortion = findOwnPortion(unit, sources);
  const standardMl = ML_BY_VOLUME_UNIT[unit];
  if (ownPortion) return { ...ownPortion, isGuess: unit === "bowl" || unit === "plate" };
  if (kindGrams !== undefined) return { label: unit, grams: kindGrams, isGuess: !standardMl && unit !== "slice" };
  if (standardMl) return calculateVolumeWeight(unit, standardMl, sources);
  if (unit === "half") return { label: unit, grams: calculateItemWeight(sources, 1).grams / 2, isGuess: !countPortion };
  if (unit === "link") return calculateItemWeight(sources, 1);
  // A pretzel stick is one pretzel, and a whole egg is one egg.
  const itemUnits: Unit[] = hasSmallItems(sources) ? ["piece", "stick", "square"] : ["piece", "whole"];
  // A piece of an uncounted food, such as roasted vegetables, is less than its serving.
  if (itemUnits.includes(unit) && (countPortion || group[unit] === undefined)) return calculateItemWeight(sources, 1);

  const informalMl = ML_BY_INFORMAL_UNIT[unit];
  if (informalMl && group[unit] === undefined)
    return { ...calculateVolumeWeight(unit, informalMl, sources), isGuess: true };
  // A whole container is one serving, but "half a jar" is part of a retail size.
  if (unit === "container" && count < 1) return { label: unit, grams: RETAIL_CONTAINER_GRAMS, isGuess: true };
  const grams =
    group[unit] ?? DEFAULT_GRAMS_BY_UNIT[unit] ?? calculateServingWeight(sources).grams * (SERVINGS_BY_UNIT[unit] ?? 1);
  return { label: unit, grams, isGuess: true };
}

function calculateSizedUnitWeight({ quantity, unit, size }: FoodAmount, sources: PortionSources): UnitWeight {
  if (size === undefined)
    return unit === null ? calculateItemWeight(sources, quantity) : calculateUnitWeight(unit, sources, quantity);

  const labeledPortion = sources.ownPortions.find(({ label }) => label === `${size} ${unit}`);
  if (labeledPortion) return { ...labeledPortion, isGuess: false };

  // "A large fries" is a large serving, not one large fry.
  const sizedUnit = unit ?? (quantity === 1 && hasSmallItems(sources) ? "serving" : null);
  const ownPortion = sources.ownPortions.find(({ label }) => label.startsWith(size));
  const isServingSize =
    (sizedUnit === "serving" || sizedUnit === "glass") && (ownPortion?.grams ?? 0) * 2 > sources.defaultPortion.grams;
  if (ownPortion && (sizedUnit === null || isServingSize)) return { ...ownPortion, isGuess: false };

  const weight = calculateSizedUnitWeight({ quantity, unit: sizedUnit }, sources);
  if (size === "medium") return weight;
  return { label: sizedUnit ? `${size} ${sizedUnit}` : size, grams: weight.grams * SIZE_FACTORS[size], isGuess: true };
}

function calculateAmountUnitWeight(amount: FoodAmount, food: PortionedFood, region: string | undefined): UnitWeight {
  const { quantity, unit } = amount;
  const sources = listPortionSources(food, quantity);
  const britishMl = usesBritishNames(region) && findBritishMl(amount, food);
  if (britishMl) return calculateVolumeWeight(unit ?? sources.defaultPortion.label, britishMl, sources);
  if (unit === "pint") return calculateVolumeWeight(unit, CUP_ML * 2, sources);

  const wholeGrams = findWholeGrams(amount, food);
  return wholeGrams ? { label: "whole", grams: wholeGrams, isGuess: true } : calculateSizedUnitWeight(amount, sources);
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

  // "150 chicken" omits the unit of a mass; "50 almonds" is a count.
  const isImplausibleCount = amount.unit === null && amount.quantity >= 30 && grams > 1_500;
  if (isImplausibleCount) return { grams: amount.quantity, serving: null, isGuess: true };
  return { grams, serving, isGuess: isGuess || !!amount.isApproximate };
}
