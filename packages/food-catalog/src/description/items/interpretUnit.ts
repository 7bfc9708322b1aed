import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount } from "../../amounts/units";
import { createNounList } from "../../text/wordList";
import { getHeadNoun, hasCategory, isKindOf, isPlural } from "../names";
import type { NameToken, Phrase } from "../types";
import { isLiquid, isUncounted } from "./foodForms";

const QUARTERED_NOUNS = createNounList("sandwich, tortilla, pita bread, naan");
const ESPRESSO_DRINKS = createNounList("latte, cappuccino, mocha, macchiato, flat white, americano");
const MIN_PACK_SIZE = 4;
const BURGERS = createNounList("burger, hamburger, cheeseburger");
const COOKED_PATTY_RATIO = 0.72;
const BUN_AND_TOPPINGS_GRAMS = 110;
/** Snacks whose bag is the size for sharing when only half of it is eaten. */
const SHARED_SNACKS = createNounList("chips, pretzel, cheese puff, cookie, marshmallow, baby carrot");
const PART_OF_BAG_PATTERN = /^(half|most) (of )?(an? |the )?(bag|pack)/;

/** Estimates of the edible share of foods that are ordered by the pound with their bones or shells. */
const EDIBLE_RATIOS = Object.entries({
  "wing, rib, crab leg, snow crab, king crab": 0.5,
  "lobster, mussel, clam": 0.28,
  "crayfish, crawfish": 0.15,
}).map(([nouns, ratio]) => ({ nouns: createNounList(nouns), ratio }));
const EDIBLE_PART_PATTERN = /\b(boneless|prime|meat|tails?)\b/;

/** The pounds of "1/3 lb burger" are its raw meat, and those of "1 lb wings" include the bones. */
function interpretPounds({ text }: Phrase, amount: FoodAmount, name: NameToken): FoodAmount {
  const { grams } = resolvePortion(amount, name.food);
  const createMass = (quantity: number): FoodAmount => ({
    quantity: Math.round(quantity),
    unit: "g",
    isApproximate: true,
  });
  if (name.category === "sandwich" && isKindOf(name, BURGERS))
    return createMass(grams * COOKED_PATTY_RATIO + BUN_AND_TOPPINGS_GRAMS);
  const edibleRatio = EDIBLE_RATIOS.find(({ nouns }) => nouns.has(name.text))?.ratio;
  return edibleRatio && !EDIBLE_PART_PATTERN.test(text) ? createMass(grams * edibleRatio) : amount;
}

/** True when the number in "6 pack of nuggets" or "2 pack Pop-Tarts" counts the items of one pack. */
function isPackSize(text: string, { quantity }: FoodAmount, name: NameToken): boolean {
  if (quantity < 2 || !/ (pack|pk)\b/.test(text) || (isUncounted(name) && !isLiquid(name))) return false;
  const packGrams = resolvePortion({ quantity: 1, unit: "bag" }, name.food).grams;
  const itemGrams = resolvePortion({ quantity: 1, unit: null }, name.food).grams;
  return quantity >= MIN_PACK_SIZE || Math.round(packGrams / itemGrams) === quantity;
}

function interpretBag({ text }: Phrase, amount: FoodAmount, name: NameToken): FoodAmount {
  if (isPackSize(text, amount, name)) return { ...amount, unit: null };
  // A British packet of crisps is the size of a small US bag.
  if (name.text.endsWith("crisps")) return { size: "small", ...amount };
  const isShared = PART_OF_BAG_PATTERN.test(text) && isKindOf(name, SHARED_SNACKS);
  return isShared ? { ...amount, unit: "sharing bag" } : amount;
}

/** Returns `amount` in the unit that its own unit stands for with this food. */
export function interpretUnit(phrase: Phrase, amount: FoodAmount, name: NameToken): FoodAmount {
  const { quantity, unit, size } = amount;
  if (QUARTERED_NOUNS.has(name.food.name) && /\b(triangle|square|wedge)s?\b/.test(phrase.text))
    return { ...amount, quantity: quantity / 4, unit: null };
  // In "2 Reese's cups" and "a yogurt cup" the cup is the product, not a measure.
  if (unit === "cup" && (phrase.text.includes(`${name.text} cup`) || getHeadNoun(name.text) === "cup"))
    return { ...amount, unit: name.food.portions.some(({ label }) => label === "snack cup") ? "container" : null };
  // The shots of "triple shot latte" are in one drink.
  if (unit === "shot" && isKindOf(name, ESPRESSO_DRINKS)) return { quantity: 1, unit: "serving", size };
  // A scoop of a shake is the powder for one serving.
  if (unit === "scoop" && getHeadNoun(name.text) === "shake") return { ...amount, unit: "serving" };
  // "A bunch of cookies" is many, whereas fruit and vegetables are sold by the bunch.
  if (unit === "bunch" && isPlural(name.text) && !hasCategory(name, ["fruit", "vegetable", "condiment"]))
    return { quantity: quantity * 2, unit: "serving", isApproximate: true };
  // An own food has no category, and states its own weights.
  if (name.category === null) return amount;
  if (unit === "bag") return interpretBag(phrase, amount, name);
  if (unit === "lb") return interpretPounds(phrase, amount, name);
  if (unit === "square" && hasCategory(name, ["pizza", "mainDish", "dessert", "bread"]))
    return { ...amount, unit: "piece", size: size ?? "small" };
  return unit === "oz" && isLiquid(name) ? { ...amount, unit: "fl oz" } : amount;
}
