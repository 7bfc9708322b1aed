import { findImpliedProduct } from "../../text/findImpliedProduct";
import { canBeVarietyOf } from "../../text/productKinds";
import { createName, findName, hasCategory, isFlavor, mentionsName } from "../names";
import type { NameToken, ParseContext } from "../types";
import type { ParsedLine } from "./parseLine";

/** Returns the product that a maker or a shape implies when the line names only its variety: "(Edy's) Mint Chip". */
export function findImpliedHead(
  { name, maker, nameTokens: tokens }: ParsedLine,
  context: ParseContext,
): NameToken | null {
  const names = tokens.filter(token => token.type === "name");
  const indicators = tokens.filter(({ type }, index) => type === "company" || index === tokens.length - 1);
  const productText = [maker, ...indicators.map(({ text }) => text)].map(findImpliedProduct).find(Boolean);
  const product = findName(context, productText ?? "");
  if (product === null) return null;
  // A maker also sells products that have names of their own: "(Quaker) Rice Cake", "(Sabra) Guacamole".
  const isVariety = (other: NameToken): boolean =>
    canBeVarietyOf(other, product) &&
    !hasCategory(other, ["cereal", "snack"]) &&
    !canBeVarietyOf(product, other) &&
    !mentionsName(other.food.name, product);
  if (!names.every(other => isFlavor(other) || isVariety(other))) return null;

  // USDA may have the product itself: "(Post) Honeycomb".
  const match = context.catalog.matchFood(name, context);
  if (match === null || match.unmatchedWords.length > 0 || match.food.category !== product.category) return product;
  const isSameProduct = product.category === "cereal" || mentionsName(match.food.name, product);
  return isSameProduct ? createName(match.food.name.toLowerCase(), match.food) : product;
}
