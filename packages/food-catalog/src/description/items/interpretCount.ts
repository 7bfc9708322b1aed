import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount, Unit } from "../../amounts/units";
import { findWholeGrams } from "../../amounts/wholeFoods";
import { usesBritishNames } from "../../text/regions";
import { createNounList, createWordList } from "../../text/wordList";
import type { RegionOptions } from "../../types";
import { isCatalogFood, isKindOf, isPlural, isSide } from "../names";
import { hasModifier } from "../phrases/phrase";
import type { NameToken, Phrase } from "../types";
import { DRAUGHT_DRINKS } from "../words/foodNouns";
import { isBiteSized, isPluralName } from "./foodForms";

export const PIZZA_SLICES_PER_MEAL = 2;
/** A heavier item is a whole that several people share. */
const MAX_PORTIONS_PER_ITEM = 2.5;
const MAX_ORDER_COUNT = 4;
const MAX_PIECE_COUNT = 12;
const MAX_COUNTED_ITEMS_PER_SERVING = 3;
const MIN_ITEM_COUNT_PER_MIXED_DISH = 10;
const MAX_TINY_ITEM_GRAMS = 2.6;
const MAX_UNCOUNTED_ITEM_GRAMS = 5;
const NUMBER_PATTERN = /^(\d|one\b|two\b)|\bx \d/;

/** Nouns that name a whole dish and never one of its pieces. */
const MASS_NOUNS = createNounList(`chicken, duck, pork, beef, pork belly, brisket, london broil, tuna, tofu, tikka,
  calamari, scampi, shrimp cocktail, ravioli, tortellini, gnocchi, cauliflower, broccoli, edamame, sushi, sashimi,
  goldfish, paneer, char siu, dim sum, karaage, tempura, zucchini, eggplant, broccolini, pancetta, crab, dried mango`);
/** Foods of which two orders are likelier than two pieces. */
const ORDERED_NOUNS = createNounList("chicken, pork, beef, fries");
/** Names of a substance whose catalog item is one large form of it. */
const DIVIDED_NAMES = createWordList(
  "chicken, grilled chicken, baked chicken, fish, chocolate, milk chocolate, baguette",
);
/** Plurals that have no ending. */
const UNMARKED_PLURALS = createNounList("shrimp, okra, asparagus, pepperoni, jerky");

/** True for a diary's "1 pizza" and "0.5 cake", which count portions, whereas "a pizza" and "half a cake" are wholes. */
function countsPortionsOfWhole({ text }: Phrase, amount: FoodAmount, name: NameToken): boolean {
  if (amount.quantity >= 2 || !/^[\d.]+ /.test(text) || /\b(frozen|whole|inch)\b/.test(text)) return false;
  // One person eats half a chicken or a whole eggplant.
  const isCountedVegetable =
    name.category === "vegetable" && isCatalogFood(name.food) && name.food.countPortion !== null;
  if (amount.size !== undefined || isCountedVegetable || name.text.endsWith("chicken")) return false;
  const portionCount = resolvePortion(amount, name.food).grams / resolvePortion(null, name.food).grams;
  return portionCount > MAX_PORTIONS_PER_ITEM;
}

function calculateUnitGrams(unit: Unit | null, { food }: NameToken): number {
  return resolvePortion({ quantity: 1, unit }, food).grams;
}

/** True for "a fries", "1 wings" and "1 garlic shrimp", which are one order and not one of its pieces. */
function isOneOrder({ text }: Phrase, { size }: FoodAmount, name: NameToken): boolean {
  const hasNumber = NUMBER_PATTERN.test(text);
  const itemCountPerServing = calculateUnitGrams("serving", name) / calculateUnitGrams(null, name);
  const hasManyItems = itemCountPerServing > MAX_COUNTED_ITEMS_PER_SERVING;
  const isSizedSide = size !== undefined && name.category === "vegetable" && isPlural(name.food.name);
  const isMixedDish = itemCountPerServing >= MIN_ITEM_COUNT_PER_MIXED_DISH;
  if (isPluralName(name)) return !hasNumber || hasManyItems || isSizedSide;
  if (UNMARKED_PLURALS.has(name.text))
    return !hasNumber || ((isMixedDish || name.category === "vegetable") && name.food.name.includes(" "));
  return hasManyItems && MASS_NOUNS.has(name.text);
}

/** True for "chips x2" and "2 orange chicken", which count orders and not their pieces. */
function countsOrders(phrase: Phrase, amount: FoodAmount, name: NameToken): boolean {
  const { quantity } = amount;
  if (quantity <= 1) return findWholeGrams(amount, name.food) === undefined && isOneOrder(phrase, amount, name);
  if (quantity > MAX_ORDER_COUNT || !NUMBER_PATTERN.test(phrase.text) || !isBiteSized(name)) return false;
  const multipliesTinyItem = /\bx \d/.test(phrase.text) && calculateUnitGrams(null, name) <= MAX_TINY_ITEM_GRAMS;
  return multipliesTinyItem || (quantity === 2 && ORDERED_NOUNS.has(name.text));
}

/** True for "6 California roll" and "3 chocolate", whose singular shows that they count pieces and not whole items. */
function countsPieces({ quantity, size }: FoodAmount, { text, food }: NameToken): boolean {
  const isCutRoll = text.endsWith(" roll") && food.portions.some(({ label }) => label === "piece");
  return isCutRoll
    ? quantity > 3
    : quantity > 2 && quantity <= MAX_PIECE_COUNT && size === undefined && DIVIDED_NAMES.has(text);
}

/** Returns `amount`, which has no unit, with the unit or size that its wording implies. */
export function interpretCount(
  phrase: Phrase,
  amount: FoodAmount,
  name: NameToken,
  { region }: RegionOptions,
): FoodAmount {
  const { quantity, size } = amount;
  if (usesBritishNames(region) && /^half (of )?an? /.test(phrase.text) && isKindOf(name, DRAUGHT_DRINKS))
    return { ...amount, unit: "pint" };
  if (countsPortionsOfWhole(phrase, amount, name)) {
    return name.category === "pizza"
      ? { quantity: quantity * PIZZA_SLICES_PER_MEAL, unit: "slice", isApproximate: true }
      : { quantity, unit: "serving", isApproximate: true };
  }
  if (name.category === "vegetable" && hasModifier(phrase, /^(baby|pearl|cocktail|cherry)$/))
    return { ...amount, size: "mini" };
  // "Tall" is small only in a coffee shop.
  if (name.category === "alcohol" && /\btall\b/.test(phrase.text)) return { ...amount, size: "large" };
  // "A few" fries are more than "a few" cookies.
  if (/\b(few|several) /.test(phrase.text) && calculateUnitGrams(null, name) <= MAX_UNCOUNTED_ITEM_GRAMS)
    return { ...amount, quantity: quantity * 2 };
  if (countsPieces(amount, name)) return { ...amount, unit: "piece" };
  if (countsOrders(phrase, amount, name)) {
    // "Mini Oreos" and "jumbo shrimp" give the size of the pieces, and "snack size chips" are one serving.
    const isUsualServing = /^(mini|jumbo) /.test(phrase.text) || (size === "mini" && name.category === "snack");
    return isUsualServing ? { quantity, unit: "serving" } : { ...amount, unit: "serving" };
  }
  // "1 large meatball" is one piece, whereas "1 large fry" is a serving.
  return quantity === 1 && size && isBiteSized(name) && !isSide(name) ? { ...amount, unit: "piece" } : amount;
}
