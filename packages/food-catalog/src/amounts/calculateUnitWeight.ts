import type { FoodPortion } from "../types";
import { findPieceGrams, MIN_BITE_COUNT } from "./findPieceGrams";
import { getLabelUnit, hasSmallItems, type PortionSources } from "./listPortionSources";
import { CUP_ML, ML_BY_VOLUME_UNIT, type Unit, type UnitTable } from "./units";

export interface UnitWeight extends FoodPortion {
  isGuess: boolean;
}

const RETAIL_CONTAINER_GRAMS = 350;
const MIN_WHOLE_ITEM_GRAMS = 10;
const MAX_SAME_UNIT_RATIO = 1.4;
const MAX_SIDE_GRAMS = 160;
const SERVINGS_BY_UNIT: UnitTable = { side: 0.8, plate: 1.2, footlong: 2, bucket: 5 };
const DEFAULT_GRAMS_BY_UNIT: UnitTable = {
  bite: 18,
  chunk: 20,
  tube: 100,
  "sharing bag": 200,
  rack: 480,
  loaf: 700,
  pitcher: 1_500,
  head: 500,
  block: 300,
};
const ML_BY_INFORMAL_UNIT: UnitTable = {
  bowl: 340,
  mug: 300,
  glass: CUP_ML,
  ladle: 150,
  scoop: 120,
  "serving spoon": 90,
  handful: 80,
  ramekin: 45,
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
/** Shapes that mean a piece where the food has no weight for them. */
const SHAPE_UNITS: Unit[] = ["slice", "stick", "square", "ring"];

/** A typical portion counts as a known weight for a food whose serving is one item. */
export function createTypicalWeight(portion: FoodPortion, { countPortion }: PortionSources): UnitWeight {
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
  const countsPieces = sources.kind.piece === undefined ? count >= MIN_BITE_COUNT : count > 2;
  const grams = countsPieces ? findPieceGrams(sources, count) : undefined;
  return grams === undefined ? calculateServingWeight(sources) : { label: "piece", grams, isGuess: true };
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

export function calculateVolumeWeight(label: string, volumeMl: number, sources: PortionSources): UnitWeight {
  const gramsPerMl = findGramsPerMl(sources);
  return {
    label,
    grams: volumeMl * (gramsPerMl ?? (sources.group.cup ?? CUP_ML) / CUP_ML),
    isGuess: gramsPerMl === null,
  };
}

function findOwnPortion({ ownPortions }: PortionSources, ...units: (Unit | null)[]): FoodPortion | undefined {
  return ownPortions.find(portion => units.includes(getLabelUnit(portion)));
}

/** A piece of bread, cake or pizza is its slice. A piece of sausage is a link, unless its kind has a `piece` weight. */
function calculatePieceWeight(sources: PortionSources, count: number): UnitWeight {
  const { piece, slice } = sources.kind;
  const equalUnits: Unit[] = piece === undefined ? ["link", "patty"] : piece === slice ? ["slice"] : [];
  const ownPortion = findOwnPortion(sources, "piece") ?? findOwnPortion(sources, ...equalUnits);
  if (ownPortion) return { ...ownPortion, isGuess: false };
  const grams = findPieceGrams(sources, count);
  return grams === undefined
    ? calculateItemWeight(sources, 1)
    : createTypicalWeight({ label: "piece", grams }, sources);
}

/** Estimates a unit that neither the food nor its kind has a weight for. */
function estimateUnitWeight(unit: Unit, sources: PortionSources, count: number): UnitWeight {
  const createGuess = (grams: number): UnitWeight => ({ label: unit, grams, isGuess: true });
  const item = calculateItemWeight(sources, 1);
  // "10 whole almonds" and "a whole wing" are items, but "the whole fries" is a serving.
  if (unit === "whole" && (count > 1 || item.grams >= MIN_WHOLE_ITEM_GRAMS)) return item;
  // A pretzel stick is one pretzel.
  if (unit === "link" || (SHAPE_UNITS.includes(unit) && hasSmallItems(sources))) return item;
  if (unit === "patty") return calculatePieceWeight(sources, 1);
  if (unit === "half") return { label: unit, grams: item.grams / 2, isGuess: !sources.countPortion };
  // A whole container is one serving, but "half a jar" is part of a retail size.
  if (unit === "container" && count < 1) return createGuess(RETAIL_CONTAINER_GRAMS);

  const grams = sources.group[unit] ?? DEFAULT_GRAMS_BY_UNIT[unit];
  const informalMl = ML_BY_INFORMAL_UNIT[unit];
  if (grams !== undefined) return createGuess(grams);
  const minGrams = unit === "bowl" && sources.category === "mainDish" ? sources.defaultPortion.grams : 0;
  if (informalMl) return createGuess(Math.max(minGrams, calculateVolumeWeight(unit, informalMl, sources).grams));
  if (SHAPE_UNITS.includes(unit)) return createGuess(calculatePieceWeight(sources, count).grams);

  const servedGrams = calculateServingWeight(sources).grams * (SERVINGS_BY_UNIT[unit] ?? 1);
  return createGuess(unit === "side" ? Math.min(servedGrams, MAX_SIDE_GRAMS) : servedGrams);
}

/** True when the serving of a food from outside the catalog is about one typical slice or stick, and so is that unit. */
function isOwnServing(typicalGrams: number, { category, ownPortions, defaultPortion }: PortionSources): boolean {
  const ratio = Math.max(typicalGrams / defaultPortion.grams, defaultPortion.grams / typicalGrams);
  return category === undefined && ownPortions.includes(defaultPortion) && ratio <= MAX_SAME_UNIT_RATIO;
}

/** Returns the weight of one of `count` units. A null `unit` is a counted item. */
export function calculateUnitWeight(unit: Unit | null, sources: PortionSources, count: number): UnitWeight {
  if (unit === null) return calculateItemWeight(sources, count);
  if (unit === "serving") return calculateServingWeight(sources);
  if (unit === "piece") return calculatePieceWeight(sources, count);

  const isWholeContainer = unit === "container" && count >= 1;
  const ownPortion =
    findOwnPortion(sources, unit) ?? sources.ownPortions.find(({ label }) => isWholeContainer && label === "snack cup");
  const kindGrams = sources.kind[unit];
  const standardMl = ML_BY_VOLUME_UNIT[unit];
  if (ownPortion) return { ...ownPortion, isGuess: unit === "bowl" || unit === "plate" };
  if (kindGrams !== undefined && !standardMl && isOwnServing(kindGrams, sources))
    return calculateServingWeight(sources);
  if (kindGrams !== undefined) return { label: unit, grams: kindGrams, isGuess: !standardMl && unit !== "slice" };
  return standardMl ? calculateVolumeWeight(unit, standardMl, sources) : estimateUnitWeight(unit, sources, count);
}
