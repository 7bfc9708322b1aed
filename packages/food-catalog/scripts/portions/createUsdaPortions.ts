import { findTypicalPortions } from "../../src/amounts/findTypicalPortions";
import type { TypicalPortions } from "../../src/amounts/typicalPortions";
import { findUnit, ML_BY_VOLUME_UNIT } from "../../src/amounts/units";
import { extractTerms, getNameKey, splitWords } from "../../src/text/tokenize";
import type { FoodPortion } from "../../src/types";
import { FOOD_GROUPS, MEAT_GROUPS } from "../foodGroups";
import type { EverydayFood } from "../readEverydayFoods";
import { convertMeasures, singularize } from "./convertMeasures";
import { isPlausiblePortion } from "./findPortionErrors";
import { findUsdaKind, type NamedFood } from "./findUsdaKind";
import { type FoodPortions, isBiteSized, isCountable, orderPortions } from "./orderPortions";

const DEFAULT_SERVING_GRAMS = 100;
/** USDA's reference amount of meat and fish, 3 oz, which is not a realistic portion. */
const REFERENCE_SERVING_GRAMS = 85;
/** A household measure, such as "1 cup", replaces the typical serving when it is within this factor of it. */
const MAX_MEASURE_RATIO = 1.27;
const ITEM_LABEL =
  /^(medium|large|regular|item|fruit|sandwich|burger|6-inch sub|bar|cookie|cracker|link|patty|piece|fillet|steak|chop|entr[eé]e)\b/;
const UNUSUAL_SIZE_LABEL = /^(mini|small|jumbo|king)$/;
const COPIED_UNITS = ["slice", "cup"] as const;

/** USDA's "fillet" of salmon is a whole side of the fish, and its "bar" of chocolate weighs 7 g. */
function isTypicalSize({ grams }: FoodPortion, typicalGrams = grams): boolean {
  return grams >= typicalGrams * 0.2 && grams <= typicalGrams * 1.8;
}

function isUsable(portion: FoodPortion, food: NamedFood, kind: TypicalPortions): boolean {
  const unit = findUnit(/^(fl oz|[a-z]+)/.exec(portion.label)?.[0] ?? "");
  if (unit && unit in ML_BY_VOLUME_UNIT) return true;
  if (unit === "serving") {
    const isMeatOrFish = [...MEAT_GROUPS, FOOD_GROUPS.seafood].includes(food.foodGroupCode);
    return isPlausiblePortion(food, portion) && !(isMeatOrFish && portion.grams === REFERENCE_SERVING_GRAMS);
  }
  return isTypicalSize(portion, unit ? kind[unit] : undefined);
}

/** Labels an item that USDA does not list with the noun that gave its weight: "steak" for "Ribeye steak". */
function nameItem({ name }: NamedFood, grams: number): string {
  const lastWords = splitWords(name).slice(-2);
  const { kind } = findTypicalPortions({ name: lastWords.join(" "), portions: [] });
  return kind.item === grams ? singularize(lastWords.at(-1) ?? "") : "piece";
}

/** USDA lists a full-size candy bar as a serving or package, and often its fun size as the bar. */
function findBar(food: NamedFood, portions: FoodPortion[]): FoodPortion | undefined {
  const weights = portions
    .filter(portion => /^(bar|serving|package)$/.test(portion.label) && isPlausiblePortion(food, portion))
    .map(({ grams }) => grams);
  return / bar$/i.test(food.name) && weights.length > 0 ? { label: "bar", grams: Math.max(...weights) } : undefined;
}

function findItem(
  food: NamedFood,
  portions: FoodPortion[],
  { item: typicalGrams, slice }: TypicalPortions,
): FoodPortion | undefined {
  const nameTerms = extractTerms(`${food.name} ${food.description.split(",")[0]}`);
  const isNamedAfterFood = ({ label }: FoodPortion): boolean => nameTerms.includes(getNameKey(label));
  const items = portions
    .filter(portion => isCountable(portion) && (ITEM_LABEL.test(portion.label) || isNamedAfterFood(portion)))
    .filter(
      portion =>
        portion.grams < DEFAULT_SERVING_GRAMS || portion.label === "pizza" || isPlausiblePortion(food, portion),
    );
  if (typicalGrams === undefined) return items[0];
  if (typicalGrams === slice)
    return portions.find(({ label }) => /^(slice|piece)\b/.test(label)) ?? { label: "slice", grams: slice };
  return (
    items.find(item => isNamedAfterFood(item) && isTypicalSize(item, typicalGrams)) ??
    findClosestPortion(items, typicalGrams) ?? {
      label: nameItem(food, typicalGrams),
      grams: typicalGrams,
    }
  );
}

function findClosestPortion(portions: FoodPortion[], grams: number): FoodPortion | undefined {
  const getRatio = (portion: FoodPortion): number => Math.max(portion.grams / grams, grams / portion.grams);
  return portions
    .filter(portion => portion.label !== "fl oz" && getRatio(portion) <= MAX_MEASURE_RATIO)
    .sort((first, second) => getRatio(first) - getRatio(second))[0];
}

/** Chooses a food's default portion and item from its everyday row, USDA's two measures and the portions of its kind. */
export function createUsdaPortions(food: NamedFood, everydayFood: EverydayFood | undefined): FoodPortions {
  const measures = convertMeasures(food.measures);
  const { kind, group } = findUsdaKind(food, measures);
  const curatedPortions = everydayFood?.portions ?? [];
  const portions = [
    ...curatedPortions,
    ...measures.filter(
      portion => isUsable(portion, food, kind) && !curatedPortions.some(({ label }) => label === portion.label),
    ),
  ];
  const curatedItem = curatedPortions.find(portion => isCountable(portion) && !UNUSUAL_SIZE_LABEL.test(portion.label));
  const item = curatedItem ?? findBar(food, portions) ?? findItem(food, portions, kind);

  const isServing = ({ label }: FoodPortion): boolean => label.endsWith("serving");
  const statedServing = (everydayFood && kind.serving ? curatedPortions : portions).find(isServing);
  const servingGrams = kind.serving ?? kind.item ?? group.serving ?? DEFAULT_SERVING_GRAMS;
  const itemServing =
    item && !kind.serving && !isBiteSized(item, servingGrams) && isPlausiblePortion(food, item) ? item : undefined;
  const serving = statedServing ??
    itemServing ??
    findClosestPortion(portions, servingGrams) ?? { label: "serving", grams: servingGrams };

  const copiedPortions = COPIED_UNITS.flatMap(label => {
    const grams = kind[label];
    return grams === undefined || portions.some(portion => portion.label.startsWith(label)) ? [] : { label, grams };
  });
  return orderPortions(serving, item, [
    ...curatedPortions,
    ...portions.filter(portion => !isServing(portion)),
    ...copiedPortions,
  ]);
}
