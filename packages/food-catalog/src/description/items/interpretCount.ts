import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount } from "../../amounts/units";
import { usesBritishNames } from "../../text/regions";
import { createNounList } from "../../text/wordList";
import type { RegionOptions } from "../../types";
import { hasCategory, isKindOf, isPlural, isSide } from "../names";
import { hasModifier } from "../phrases/phrase";
import type { NameToken, Phrase } from "../types";
import { DRAUGHT_DRINKS } from "../words/foodNouns";
import { isBiteSized } from "./foodForms";

export const PIZZA_SLICES_PER_MEAL = 2;
/** A heavier item is a whole that several people share. */
const MAX_PORTIONS_PER_ITEM = 2.5;
const MAX_ORDER_COUNT = 4;
const MAX_TINY_ITEM_GRAMS = 2.6;

/** Nouns that name a whole dish and never one of its pieces. */
const MASS_NOUNS = createNounList(`chicken, duck, pork, beef, pork belly, brisket, london broil, tuna, tofu, tikka,
  calamari, scampi, shrimp cocktail, ravioli, tortellini, gnocchi, cauliflower, broccoli, edamame, sushi, sashimi, goldfish`);
/** Foods of which two orders are likelier than two pieces. */
const ORDERED_NOUNS = createNounList("chicken, pork, beef, fries");
/** Plurals that have no ending. */
const UNMARKED_PLURALS = createNounList("shrimp, okra, asparagus, pepperoni, jerky");

/** True for a diary's "1 pizza" and "0.5 cake", which count portions, whereas "a pizza" and "half a cake" are wholes. */
function countsPortionsOfWhole({ text }: Phrase, amount: FoodAmount, name: NameToken): boolean {
  if (!/^(0?\.\d+|1(\.\d+)?) /.test(text) || /\b(frozen|whole|inch)\b/.test(text)) return false;
  // One person eats half a chicken or a whole eggplant.
  if (amount.size !== undefined || hasCategory(name, ["poultry", "vegetable"])) return false;
  const portionCount = resolvePortion(amount, name.food).grams / resolvePortion(null, name.food).grams;
  return portionCount > MAX_PORTIONS_PER_ITEM;
}

/** True for "a fries", "1 almonds", "chips x2" and "2 orange chicken", which count orders and not their pieces. */
function countsOrders({ text }: Phrase, { quantity, size }: FoodAmount, name: NameToken): boolean {
  const hasNumber = /^(\d|one\b|two\b)|\bx \d/.test(text);
  const isMultiplier = /\bx \d/.test(text) && quantity <= MAX_ORDER_COUNT;
  if (isMultiplier && resolvePortion({ quantity: 1, unit: null }, name.food).grams <= MAX_TINY_ITEM_GRAMS) return true;
  if (quantity !== 1) return quantity === 2 && hasNumber && ORDERED_NOUNS.has(name.text) && isBiteSized(name);
  if (!hasNumber && (isPlural(name.text) || UNMARKED_PLURALS.has(name.text))) return true;
  if (size !== undefined && isPlural(name.text) && name.category === "vegetable" && isPlural(name.food.name))
    return true;
  return (isPlural(name.text) || MASS_NOUNS.has(name.text)) && isBiteSized(name);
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
  // "6 California roll" counts pieces, whereas "6 California rolls" counts rolls.
  const isCutRoll = name.text.endsWith(" roll") && name.food.portions.some(({ label }) => label === "piece");
  if (quantity > 3 && isCutRoll) return { ...amount, unit: "piece" };
  if (countsOrders(phrase, amount, name)) {
    // "Mini Oreos" and "jumbo shrimp" give the size of the pieces, and "snack size chips" are one serving.
    const isUsualServing = /^(mini|jumbo) /.test(phrase.text) || (size === "mini" && name.category === "snack");
    return isUsualServing ? { quantity, unit: "serving" } : { ...amount, unit: "serving" };
  }
  // "1 large meatball" is one piece, whereas "1 large fry" is a serving.
  return quantity === 1 && size && isBiteSized(name) && !isSide(name) ? { ...amount, unit: "piece" } : amount;
}
