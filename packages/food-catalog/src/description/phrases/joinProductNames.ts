import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { createNounList } from "../../text/wordList";
import { FLAVOR_CATEGORIES, hasCategory, isDrink, isFlavor, isFlavoredBrand, isKindOf, isPlural } from "../names";
import { splitRuns } from "../splitRuns";
import type { NameToken, Phrase } from "../types";
import { AMBIGUOUS_FLAVORS, CLASS_NOUNS, COMPOUND_HEADS } from "../words/foodNouns";
import { mergePhrases } from "./phrase";

const PRODUCT_KINDS: FoodCategory[][] = [["snack", "sweet", "dessert"], ["cereal"], ["coldDrink"], ["hotDrink"]];
const SPOONED_NOUNS = createNounList("sauce, dressing, dip, salsa, relish, chutney");
const MAX_NAME_COUNT = 5;

/** True for the start of a diary line that names a maker: "1 cup Trader Joe's mandarin orange chicken". */
function isBrandedProduct({ text, head, modifiers }: Phrase): boolean {
  const isMenuItem = head !== null && hasCategory(head, ["sandwich", "pizza", "poultry", "hotDrink"]);
  return /^\d/.test(text) && !isMenuItem && modifiers.some(({ type }) => type === "company");
}

/** Returns the head name when the amount of `phrase` covers all of `names`, or null. */
function findProductHead(phrase: Phrase, names: NameToken[]): NameToken | null {
  const { amount } = phrase;
  const [first, last] = [names[0], names.at(-1)];
  if (!first || !last || amount === null || names.some(({ category }) => category === null)) return null;

  const endsWithFlavor = isBrandedProduct(phrase)
    ? isFlavoredBrand(first) || isDrink(first)
    : isFlavoredBrand(first) && hasCategory(last, ["dessert", "sweet"]);
  if (endsWithFlavor) return first;

  const isCount = amount.unit === null;
  if (PRODUCT_KINDS.some(kind => hasCategory(first, kind) && hasCategory(last, kind))) {
    if (isCount && isPlural(first.text) && !CLASS_NOUNS.has(last.text)) return null;
    return isFlavoredBrand(last) || (first.category !== last.category && COMPOUND_HEADS.has(last.text)) ? last : first;
  }
  if (isBrandedProduct(phrase)) return isFlavor(last) || AMBIGUOUS_FLAVORS.has(last.text) ? first : last;
  if (names.slice(0, -1).some(name => isPlural(name.text) || hasCategory(name, ["bread", "sandwich", "pizza"])))
    return null;
  const agreesWithCount =
    isCount &&
    amount.quantity > 1 &&
    isPlural(last.text) &&
    first.text !== "bacon" &&
    !hasCategory(first, ["sweet", "dessert"]);
  const isWeighedProduct =
    !isCount &&
    hasCategory(last, ["snack", "alcohol"]) &&
    !hasCategory(first, ["alcohol", "coldDrink", "hotDrink", "soup"]);
  const isFlavoredProduct =
    hasCategory(first, FLAVOR_CATEGORIES) &&
    (last.category === "dessert" || (hasCategory(last, ["sweet", "coldDrink"]) && isKindOf(last, COMPOUND_HEADS)));
  const isSpoonedCondiment = (amount.unit === "tbsp" || amount.unit === "tsp") && isKindOf(last, SPOONED_NOUNS);
  return isSpoonedCondiment || agreesWithCount || isWeighedProduct || isFlavoredProduct ? last : null;
}

function continuesName(first: Phrase, { link, amount, text }: Phrase): boolean {
  const hasLeadingAmount = first.head !== null && !first.text.startsWith(first.head.text) && first.link !== "negation";
  const isLinked = link === "adjacent" || (link === "filler" && isBrandedProduct(first));
  const endsWithPackage = /^\D+ (pouch|bag|bar|can|bottle|square)$/.test(text);
  return hasLeadingAmount && isLinked && (amount === null || endsWithPackage);
}

function joinRun(run: Phrase[]): Phrase[] {
  const [first] = run;
  const names = run.flatMap(({ head }) => head ?? []);
  const head = first && names.length > 1 && names.length <= MAX_NAME_COUNT ? findProductHead(first, names) : null;
  if (head === null) return run;
  const phrase = run.reduce(mergePhrases);
  return [{ ...phrase, head, modifiers: [...phrase.modifiers, ...names.filter(({ food }) => food !== head.food)] }];
}

/** Joins the names that directly follow one amount when they name one product: "25 Wheat Thins ranch crackers". */
export function joinProductNames(phrases: Phrase[]): Phrase[] {
  return splitRuns(phrases, (phrase, [first]) => continuesName(first, phrase)).flatMap(joinRun);
}
