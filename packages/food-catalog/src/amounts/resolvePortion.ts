import { extractTerms } from "../text/tokenize";
import type { FoodPortion } from "../types";
import { findTypicalPortions, type PortionedFood } from "./findTypicalPortions";
import type { TypicalPortions } from "./typicalPortions";
import type { FoodAmount, PortionSize, Unit, UnitTable } from "./units";
import { CUP_ML, findUnit, GRAMS_BY_MASS_UNIT, ML_BY_VOLUME_UNIT } from "./units";

export interface ResolvedPortion {
  grams: number;
  /** The one household unit that `grams` is a multiple of. Null for a mass. */
  serving: FoodPortion | null;
  isGuess: boolean;
}

interface UnitWeight extends FoodPortion {
  isGuess: boolean;
}

interface PortionSources {
  nameTerms: string[];
  ownPortions: FoodPortion[];
  kind: TypicalPortions;
  group: TypicalPortions;
}

const DEFAULT_SERVING_GRAMS = 100;
const SIZE_FACTORS: Record<PortionSize, number> = { mini: 0.3, small: 0.72, medium: 1, large: 1.35 };
const SERVINGS_BY_UNIT: UnitTable = { plate: 1.4, side: 0.8 };
const ML_BY_INFORMAL_UNIT: UnitTable = {
  bowl: 340,
  mug: 300,
  glass: CUP_ML,
  ladle: 150,
  scoop: 120,
  handful: 80,
  dollop: 30,
  splash: 25,
  bite: 25,
  square: 20,
  sprinkle: 15,
  spoonful: 15,
  knob: 12,
  drizzle: 8,
  pat: 5,
  pinch: 0.5,
};

const ITEM_LABEL_PATTERN = /^(medium|large|item|each|unit|fruit|sandwich|bar|link|patty|piece)\b/;

function getLabelUnit({ label }: FoodPortion): Unit | null {
  return findUnit(/^(fl oz|[a-z]+)/i.exec(label)?.[0] ?? "");
}

/** USDA's "fillet" of salmon is a whole side of the fish, and its "bar" of chocolate weighs 7 g. */
function isTypicalSize({ grams }: FoodPortion, typicalGrams = grams): boolean {
  return grams >= typicalGrams * 0.2 && grams <= typicalGrams * 1.8;
}

function isUsablePortion(portion: FoodPortion, kind: TypicalPortions): boolean {
  const unit = getLabelUnit(portion);
  return unit === null || unit === "serving" || unit in ML_BY_VOLUME_UNIT || isTypicalSize(portion, kind[unit]);
}

function findGramsPerMl({ ownPortions, kind }: PortionSources): number | null {
  for (const portion of ownPortions) {
    const unit = getLabelUnit(portion);
    const volumeMl = unit && ML_BY_VOLUME_UNIT[unit];
    if (volumeMl) return portion.grams / volumeMl;
  }
  return kind.cup === undefined ? null : kind.cup / CUP_ML;
}

/** Returns the portion of nearly `grams`, so that the result matches what the serving picker lists. */
function findSimilarPortion(portions: FoodPortion[], grams: number): FoodPortion | undefined {
  return portions.find(portion => Math.abs(portion.grams - grams) <= grams * 0.08);
}

function findItemPortion({ nameTerms, ownPortions, kind }: PortionSources): FoodPortion | undefined {
  const isNamedAfterFood = ({ label }: FoodPortion): boolean => nameTerms.includes(extractTerms(label)[0] ?? "");
  const itemPortions = ownPortions.filter(
    portion => ITEM_LABEL_PATTERN.test(portion.label) || isNamedAfterFood(portion),
  );
  if (kind.item === undefined) return itemPortions[0];
  const ownItem =
    findSimilarPortion(itemPortions, kind.item) ??
    itemPortions.find(portion => isNamedAfterFood(portion) && isTypicalSize(portion, kind.item));
  return ownItem ?? { label: kind.item === kind.slice ? "slice" : "whole", grams: kind.item };
}

function getTypicalServing(sources: PortionSources): FoodPortion {
  const { ownPortions, kind, group } = sources;
  const labelledServing = ownPortions.find(portion => getLabelUnit(portion) === "serving");
  // A package states a realistic serving; USDA's "serving" is often a fixed 3 oz.
  if (labelledServing && group.serving === undefined) return labelledServing;

  const ownServing = findItemPortion(sources) ?? labelledServing;
  const grams =
    kind.serving ?? kind.item ?? ownServing?.grams ?? group.serving ?? ownPortions[0]?.grams ?? DEFAULT_SERVING_GRAMS;
  return findSimilarPortion(ownPortions, grams) ?? { label: "serving", grams };
}

function hasSmallItems({ item = Infinity, serving = 0 }: TypicalPortions): boolean {
  return item * 10 < serving;
}

function weighItem(sources: PortionSources, count: number): UnitWeight {
  // "Half the fries" is half a serving, not half of one fry.
  if (count < 1 && hasSmallItems(sources.kind)) return { ...getTypicalServing(sources), isGuess: true };
  const portion = findItemPortion(sources);
  if (portion) return { ...portion, isGuess: false };
  // "10 pretzels" are pieces, not servings.
  const { piece } = sources.kind;
  if (count > 2 && piece !== undefined) return { label: "piece", grams: piece, isGuess: true };
  return { ...getTypicalServing(sources), isGuess: true };
}

function weighUnit(unit: Unit, sources: PortionSources): UnitWeight {
  const { ownPortions, kind, group } = sources;
  if (unit === "serving") return { ...getTypicalServing(sources), isGuess: true };

  const kindGrams = kind[unit];
  const ownPortion = ownPortions.find(portion => getLabelUnit(portion) === unit);
  const isStandardVolume = unit in ML_BY_VOLUME_UNIT;
  if (ownPortion) return { ...ownPortion, isGuess: false };
  if (kindGrams !== undefined) return { label: unit, grams: kindGrams, isGuess: !isStandardVolume && unit !== "slice" };
  if (unit === "piece") return weighItem(sources, 1);

  const volumeMl = ML_BY_VOLUME_UNIT[unit] ?? ML_BY_INFORMAL_UNIT[unit];
  if (volumeMl !== undefined && (isStandardVolume || group[unit] === undefined)) {
    const gramsPerMl = findGramsPerMl(sources);
    const grams = volumeMl * (gramsPerMl ?? (group.cup ?? CUP_ML) / CUP_ML);
    return { label: unit, grams, isGuess: !isStandardVolume || gramsPerMl === null };
  }
  const grams = group[unit] ?? getTypicalServing(sources).grams * (SERVINGS_BY_UNIT[unit] ?? 1);
  return { label: unit, grams, isGuess: true };
}

function weighSizedUnit({ quantity, unit, size }: FoodAmount, sources: PortionSources): UnitWeight {
  if (size === undefined) return unit === null ? weighItem(sources, quantity) : weighUnit(unit, sources);

  // "A large fries" is a large serving, not one large fry.
  const sizedUnit = unit ?? (quantity === 1 && hasSmallItems(sources.kind) ? "serving" : null);
  const ownPortion = sources.ownPortions.find(({ label }) => label.startsWith(size));
  if (sizedUnit === null && ownPortion) return { ...ownPortion, isGuess: false };

  const weight = weighSizedUnit({ quantity, unit: sizedUnit }, sources);
  if (size === "medium") return weight;
  return { label: sizedUnit ? `${size} ${sizedUnit}` : size, grams: weight.grams * SIZE_FACTORS[size], isGuess: true };
}

/** Converts `amount` of `food` to grams. Without an amount it returns a typical serving, marked as a guess. */
export function resolvePortion(amount: FoodAmount | null, food: PortionedFood): ResolvedPortion {
  if (amount === null) return resolvePortion({ quantity: 1, unit: "serving" }, food);

  const gramsPerUnit = amount.unit && GRAMS_BY_MASS_UNIT[amount.unit];
  if (gramsPerUnit) return { grams: amount.quantity * gramsPerUnit, serving: null, isGuess: !!amount.isApproximate };

  const { kind, group } = findTypicalPortions(food);
  const { isGuess, ...serving } = weighSizedUnit(amount, {
    nameTerms: extractTerms(`${food.name} ${food.usdaDescription?.split(",")[0] ?? ""}`),
    ownPortions: food.portions.filter(portion => isUsablePortion(portion, kind)),
    kind,
    group,
  });
  const grams = amount.quantity * serving.grams;

  // "150 chicken" omits the unit of a mass; "50 almonds" is a count.
  const isImplausibleCount = amount.unit === null && amount.quantity >= 30 && grams > 1_500;
  if (isImplausibleCount) return { grams: amount.quantity, serving: null, isGuess: true };
  return { grams, serving, isGuess: isGuess || !!amount.isApproximate };
}
