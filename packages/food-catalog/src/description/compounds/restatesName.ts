import { extractTerms } from "../../text/tokenize";
import {
  getHeadNoun,
  hasCategory,
  isBrand,
  isCheese,
  isDish,
  isFlavor,
  isFlavoredBrand,
  isPlural,
  isProtein,
} from "../names";
import type { NameToken } from "../types";
import { CLASS_NOUNS, COMPOUND_HEADS } from "../words/foodNouns";

/** Nouns for the form of a food, and a test for the foods that already have that form: "Snickers bar", "Reuben melt". */
const FORM_NOUNS: [noun: RegExp, hasForm: (name: NameToken) => boolean][] = [
  [/^bars?$/, ({ category, food }) => category === "sweet" && food.portions.some(({ label }) => label.endsWith("bar"))],
  [/^bread$/, ({ category, text }) => category === "bread" && !isPlural(text)],
  [/^(low fat |reduced fat )?cheese$/, isCheese],
  [/^(wrap|melt|sub|panini|burrito)$/, ({ category, text }) => category === "sandwich" && !COMPOUND_HEADS.has(text)],
];

/** True when `second` only repeats what `first` is, as in "Cheerios cereal". */
export function restatesName(first: NameToken, second: NameToken): boolean {
  if (first.food.name === second.food.name || getHeadNoun(first.food.name) === second.text) return true;
  const hasSameNoun = [second.food.name, second.text].map(getHeadNoun).includes(getHeadNoun(first.food.name));
  if (hasSameNoun && isBrand(first) && (second.text.includes(" ") || !isBrand(second))) return true;
  if (FORM_NOUNS.some(([noun, hasForm]) => noun.test(second.text) && hasForm(first))) return true;
  // A plain food is listed before the next one, or is its ingredient: "apple orange", "milk cheese", "pork steak".
  const isPlainFood =
    hasCategory(first, ["fruit", "vegetable", "dairy", "meat", "grain", "bread"]) ||
    isFlavor(first) ||
    first.text === "honey";
  const isSameKind = first.category === null || first.category === second.category;
  return isSameKind && CLASS_NOUNS.has(second.text) && !CLASS_NOUNS.has(first.text) && !isPlainFood;
}

/** Of a brand and its class, the class is the more exact only when it names a variety: "Ritz cheese crackers". */
export function selectMoreExactName(brand: NameToken, foodClass: NameToken): NameToken {
  // An own food or a branded sweet is counted in its own pieces.
  if (brand.category === null || brand.category === "sweet" || isProtein(foodClass)) return brand;
  if (isFlavoredBrand(brand) && isDish(foodClass)) return brand;
  if (!extractTerms(foodClass.food.name).includes(getHeadNoun(foodClass.text))) return brand;
  const brandTerms = extractTerms(brand.food.name);
  const varietyTerms = extractTerms(foodClass.text).slice(0, -1);
  return varietyTerms.every(term => brandTerms.includes(term)) ? brand : foodClass;
}
