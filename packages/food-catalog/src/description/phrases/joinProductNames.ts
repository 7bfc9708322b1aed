import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { createNounList } from "../../text/wordList";
import { FLAVOR_CATEGORIES, hasCategory, isDrink, isFlavoredBrand, isKindOf, isPlural } from "../names";
import { splitRuns } from "../splitRuns";
import type { NameToken, Phrase } from "../types";
import { AMBIGUOUS_FLAVORS, CLASS_NOUNS, COMPOUND_HEADS } from "../words/foodNouns";
import { hasHead, hasLeadingAmount, mergeNames } from "./phrase";

const PRODUCT_KINDS: FoodCategory[][] = [["snack", "sweet", "dessert"], ["cereal"], ["coldDrink"], ["hotDrink"]];
const MENU_CATEGORIES: FoodCategory[] = ["sandwich", "pizza", "poultry", "hotDrink"];
const SPOONED_NOUNS = createNounList("sauce, dressing, dip, salsa, relish, chutney");
const MAX_NAME_COUNT = 5;

/** Returns the head name when `amount` covers all of `names`, or null. */
function findProductHead({ amount, modifiers, text }: Phrase, names: NameToken[]): NameToken | null {
  const [first, last] = [names[0], names.at(-1)];
  if (!first || !last || amount === null || names.some(({ category }) => category === null)) return null;

  if (isFlavoredBrand(first) && hasCategory(last, ["dessert", "sweet"])) return first;
  const isCount = amount.unit === null;
  if (PRODUCT_KINDS.some(kind => hasCategory(first, kind) && hasCategory(last, kind))) {
    if (isCount && isPlural(first.text) && !CLASS_NOUNS.has(last.text)) return null;
    return first.category !== last.category && COMPOUND_HEADS.has(last.text) ? last : first;
  }

  // A maker after a number starts one name: "1 cup Trader Joe's mandarin orange chicken".
  const hasMaker = /^\d/.test(text) && modifiers.some(({ type }) => type === "company");
  if (hasMaker && !hasCategory(first, MENU_CATEGORIES)) return AMBIGUOUS_FLAVORS.has(last.text) ? first : last;
  if (names.slice(0, -1).some(name => isPlural(name.text) || hasCategory(name, ["bread", "sandwich", "pizza"])))
    return null;
  const isCountedInSingular = first.text === "bacon" || hasCategory(first, ["sweet", "dessert"]);
  const agreesWithCount = isCount && amount.quantity > 1 && isPlural(last.text) && !isCountedInSingular;
  const isLiquid = isDrink(first) || first.category === "soup";
  const isWeighedProduct = !isCount && hasCategory(last, ["snack", "alcohol"]) && !isLiquid;
  const isFlavoredProduct =
    hasCategory(first, FLAVOR_CATEGORIES) &&
    (last.category === "dessert" || (hasCategory(last, ["sweet", "coldDrink"]) && isKindOf(last, COMPOUND_HEADS)));
  const isSpoonedCondiment = (amount.unit === "tbsp" || amount.unit === "tsp") && isKindOf(last, SPOONED_NOUNS);
  return isSpoonedCondiment || agreesWithCount || isWeighedProduct || isFlavoredProduct ? last : null;
}

function continuesName(first: Phrase, { link, amount }: Phrase): boolean {
  const startsName = hasHead(first) && hasLeadingAmount(first) && first.link !== "negation";
  return startsName && link === "adjacent" && amount === null;
}

function joinRun(run: Phrase[]): Phrase[] {
  const [first] = run;
  const names = run.flatMap(({ head }) => head ?? []);
  const head = first && names.length > 1 && names.length <= MAX_NAME_COUNT ? findProductHead(first, names) : null;
  return head ? [mergeNames(run, head)] : run;
}

/** Joins the names that directly follow one amount when they name one product: "25 Wheat Thins ranch crackers". */
export function joinProductNames(phrases: Phrase[]): Phrase[] {
  return splitRuns(phrases, (phrase, [first]) => continuesName(first, phrase)).flatMap(joinRun);
}
