import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount, Unit } from "../../amounts/units";
import { findWholeGrams } from "../../amounts/wholeFoods";
import { usesBritishNames } from "../../text/regions";
import { createNounList, createWordList } from "../../text/wordList";
import type { RegionOptions } from "../../types";
import { getHeadNoun, isKindOf, isPlural, isSide } from "../names";
import { hasModifier } from "../phrases/phrase";
import type { NameToken, Phrase } from "../types";
import { DRAUGHT_DRINKS } from "../words/foodNouns";
import { isBiteSized, isPluralName } from "./foodForms";

/** A heavier item is a whole that several people share. */
const MAX_PORTIONS_PER_ITEM = 2.5;
/** Nobody logs a single item of a food that has more of them in a serving. */
const MAX_COUNTED_ITEMS_PER_SERVING = 3;
const MIN_PIECE_COUNT = 3;
const MAX_PIECE_COUNT = 19;
const MAX_TINY_ITEM_GRAMS = 5;

const LEADING_NUMERAL_PATTERN = /^[\d.]+ /;
/** Matches "1 fries" and "fries x 2", but not "a fries" or "a couple of fries". */
const EXACT_COUNT_PATTERN = /^(\d|one\b|two\b)|\bx \d/;
const MULTIPLIED_ORDER_PATTERN = /\b(chips|crisps|fries) x [1-4]$/;
const WHOLE_ITEM_PATTERN = /\b(frozen|whole)\b/;
const BABY_VEGETABLE_PATTERN = /^(baby|pearl|cocktail|cherry)$/;
/** Matches a size that describes the pieces and not the serving: "mini Oreos", "jumbo shrimp". */
const PIECE_SIZE_PATTERN = /^(mini|jumbo) /;

/** Nouns that name a whole dish and never one of its pieces. */
const MASS_NOUNS = createNounList(`chicken, duck, pork, beef, pork belly, brisket, london broil, pepperoni, pancetta,
  tuna, crab, calamari, scampi, shrimp cocktail, sushi, sashimi, tempura, karaage, char siu, dim sum, tikka,
  tofu, paneer, ravioli, tortellini, gnocchi, cauliflower, broccoli, broccolini, asparagus, okra, zucchini, eggplant,
  edamame, dried mango, goldfish, garlic shrimp, hibachi shrimp`);
/** Foods of which two orders are likelier than two pieces. */
const ORDERED_NOUNS = createNounList("chicken, pork, beef, fries");
/** Foods that one person eats in larger parts than their serving: "0.5 rotisserie chicken". */
const UNSHARED_NOUNS = createNounList("chicken, eggplant, baguette, cantaloupe, honeydew, melon, papaya, pineapple");
/** Names of a substance whose catalog item is one large form of it. */
const SUBSTANCE_NAMES = createWordList(
  "chicken, grilled chicken, baked chicken, fish, chorizo, chocolate, milk chocolate",
);

function calculateUnitGrams(unit: Unit | null, { food }: NameToken): number {
  return resolvePortion({ quantity: 1, unit }, food).grams;
}

/** True for a diary's "1 watermelon" and "0.5 cake", which count portions, whereas "half a cake" divides the whole. */
function countsPortionsOfWhole({ text }: Phrase, amount: FoodAmount, name: NameToken): boolean {
  const isDiaryCount = amount.quantity < 2 && amount.size === undefined && LEADING_NUMERAL_PATTERN.test(text);
  const isUnshared = name.category === "pizza" || UNSHARED_NOUNS.has(name.text);
  if (!isDiaryCount || isUnshared || WHOLE_ITEM_PATTERN.test(text)) return false;
  return resolvePortion(amount, name.food).grams > resolvePortion(null, name.food).grams * MAX_PORTIONS_PER_ITEM;
}

/** True for "a fries", "0.5 wings", "chips x2" and "2 orange chicken", which count orders and not their pieces. */
function countsOrders({ text }: Phrase, amount: FoodAmount, name: NameToken): boolean {
  if (MULTIPLIED_ORDER_PATTERN.test(text)) return true;
  const isExact = EXACT_COUNT_PATTERN.test(text);
  if (amount.quantity > 1) return amount.quantity === 2 && isExact && ORDERED_NOUNS.has(name.text) && isBiteSized(name);
  if (findWholeGrams(amount, name.food) !== undefined) return false;

  // The plural may follow a brand: "Nip Chee crackers".
  const namesSeveral = isPluralName(name) || (isPlural(text) && getHeadNoun(text) === getHeadNoun(name.food.name));
  if (!isExact && (namesSeveral || name.text.endsWith("shrimp"))) return true;
  if (!namesSeveral && !MASS_NOUNS.has(name.text)) return false;
  return calculateUnitGrams("serving", name) > calculateUnitGrams(null, name) * MAX_COUNTED_ITEMS_PER_SERVING;
}

/** True for "6 California roll" and "3 chocolate", whose singular shows that they count pieces and not whole items. */
function countsPieces({ quantity, size }: FoodAmount, { text, food }: NameToken): boolean {
  if (size !== undefined || quantity < MIN_PIECE_COUNT || quantity > MAX_PIECE_COUNT) return false;
  return SUBSTANCE_NAMES.has(text) || (text.endsWith(" roll") && food.portions.some(({ label }) => label === "piece"));
}

/** Returns `amount`, which has no unit, with the unit or size that its wording implies. */
export function interpretCount(
  phrase: Phrase,
  amount: FoodAmount,
  name: NameToken,
  { region }: RegionOptions,
): FoodAmount {
  const { text } = phrase;
  const { quantity, size } = amount;
  if (usesBritishNames(region) && /^half (of )?an? /.test(text) && isKindOf(name, DRAUGHT_DRINKS))
    return { ...amount, unit: "pint" };
  // "Tall" is small only in a coffee shop.
  if (name.category === "alcohol" && /\btall\b/.test(text)) return { ...amount, size: "large" };
  if (name.category === "vegetable" && hasModifier(phrase, BABY_VEGETABLE_PATTERN)) return { ...amount, size: "mini" };
  // "A few" fries are more than "a few" cookies.
  if (/\b(few|several) /.test(text) && calculateUnitGrams(null, name) <= MAX_TINY_ITEM_GRAMS)
    return { ...amount, quantity: quantity * 2 };

  if (countsPieces(amount, name)) return { ...amount, unit: "piece" };
  if (countsPortionsOfWhole(phrase, amount, name)) return { quantity, unit: "serving", isApproximate: true };
  if (countsOrders(phrase, amount, name)) {
    // "Snack size chips" are one serving too.
    const isUsualServing = PIECE_SIZE_PATTERN.test(text) || (size === "mini" && name.category === "snack");
    return isUsualServing ? { quantity, unit: "serving" } : { ...amount, unit: "serving" };
  }
  // "1 large meatball" is one piece, whereas "1 large fry" is a serving.
  return quantity === 1 && size && isBiteSized(name) && !isSide(name) ? { ...amount, unit: "piece" } : amount;
}
