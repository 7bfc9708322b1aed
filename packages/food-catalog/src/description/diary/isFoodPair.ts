import { canBeVarietyOf } from "../../text/productKinds";
import { hasCategory, isDish, isFlavor, isFlavoredBrand, isPlural, mentionsName } from "../names";
import type { NameToken } from "../types";
import { AMBIGUOUS_FLAVORS, WHOLE_FRUITS } from "../words/foodNouns";
import type { ParsedLine } from "./parseLine";
import { isProduct } from "./selectMainName";

/** True for "Soup, Cookie" and "Cheese, Yogurt". */
function isDessertAfter(first: NameToken, second: NameToken): boolean {
  const isDessert = hasCategory(second, ["sweet", "dessert"]) || mentionsName("yogurt", second);
  return isDessert && (isDish(first) || first.text === "cheese");
}

/** A variety is named in the singular: "Bagel, Blueberry" is one food and "Bagel, Blueberries" is two. */
function isSideAfter(first: NameToken, second: NameToken): boolean {
  if (WHOLE_FRUITS.has(second.text)) return first.category === "cereal";
  const isOtherFood = isPlural(second.text) && !isDish(second) && first.category !== second.category;
  return isOtherFood && (isProduct(first) || canBeVarietyOf(second, first));
}

/** True for a typed line of only two names, neither of which describes the other: "1 Greek Yogurt Grapes". */
export function isFoodPair({ nameTokens, fields, isCopied, isExported }: ParsedLine): boolean {
  const [first, second, thirdToken] = nameTokens.filter(({ text }) => text !== ",");
  if (isCopied || isExported || first?.type !== "name" || second?.type !== "name" || thirdToken) return false;
  if ([first, second].some(name => isFlavor(name) || AMBIGUOUS_FLAVORS.has(name.text))) return false;
  if (isFlavoredBrand(first) || canBeVarietyOf(first, second) || mentionsName(first.food.name, second)) return false;
  return isSideAfter(first, second) || (fields.length > 1 && isDessertAfter(first, second));
}
