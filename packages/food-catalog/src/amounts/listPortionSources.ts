import type { FoodPortion } from "../types";
import { findTypicalPortions, type PortionedFood } from "./findTypicalPortions";
import type { TypicalPortions } from "./typicalPortions";
import { findUnit, ML_BY_VOLUME_UNIT, type Unit } from "./units";

/** The portion data of one food, from every source. */
export interface PortionSources {
  category: PortionedFood["category"];
  ownPortions: FoodPortion[];
  defaultPortion: FoodPortion;
  /** One counted item. Null for a food that is not counted, such as rice. */
  countPortion: FoodPortion | null;
  kind: TypicalPortions;
  group: TypicalPortions;
}

const MAX_LOOSE_ITEM_GRAMS = 20;
const DEFAULT_SERVING_GRAMS = 100;
/** A packet's serving of this many typical items is of a food that is counted in items: "20 almonds". */
const MIN_ITEM_COUNT_PER_SERVING = 10;

export function getLabelUnit({ label }: FoodPortion): Unit | null {
  return findUnit(/^(fl oz|[a-z]+)/i.exec(label)?.[0] ?? "");
}

export function hasSmallItems({ countPortion, defaultPortion }: PortionSources): boolean {
  return countPortion !== null && countPortion.grams * 3 < defaultPortion.grams;
}

function findStatedServing(portions: FoodPortion[]): FoodPortion | undefined {
  const isVolume = (portion: FoodPortion): boolean => (getLabelUnit(portion) ?? "") in ML_BY_VOLUME_UNIT;
  return portions.find(portion => getLabelUnit(portion) === "serving") ?? portions.find(portion => !isVolume(portion));
}

/** Limits the cuts of a kind to one portion of the food: a piece of an oatmeal creme pie is no slice of a large pie. */
function fitKind(kind: TypicalPortions, { portions, countPortion }: PortionedFood): TypicalPortions {
  const maxGrams = Math.max(...portions.slice(0, 2).map(({ grams }) => grams));
  // Curly fries have no item of their own, but fries do.
  const {
    slice,
    item = Infinity,
    piece = countPortion === null && item <= MAX_LOOSE_ITEM_GRAMS ? item : undefined,
  } = kind;
  return { ...kind, slice: slice && Math.min(slice, maxGrams), piece: piece && Math.min(piece, maxGrams) };
}

/** A food from outside the catalog is counted in its own serving, and only without one like others of its kind. */
export function listPortionSources(food: PortionedFood, count: number): PortionSources {
  const { kind, group } = findTypicalPortions(food);
  const { category, portions: ownPortions, countPortion } = food;
  const tables = { category, ownPortions, kind, group };
  const [defaultPortion] = ownPortions;
  if (countPortion !== undefined && defaultPortion)
    return { ...tables, kind: fitKind(kind, food), defaultPortion, countPortion };

  const item =
    kind.item === undefined ? null : { label: kind.item === kind.slice ? "slice" : "whole", grams: kind.item };
  const serving = findStatedServing(ownPortions);
  if (serving === undefined) {
    const grams = kind.serving ?? kind.item ?? group.serving ?? DEFAULT_SERVING_GRAMS;
    return { ...tables, defaultPortion: { label: "serving", grams }, countPortion: item };
  }
  const countsItems = item !== null && count > 2 && item.grams * MIN_ITEM_COUNT_PER_SERVING <= serving.grams;
  return { ...tables, defaultPortion: serving, countPortion: countsItems ? item : serving };
}
