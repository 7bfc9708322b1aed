import { isDryForm } from "../../amounts/findTypicalPortions";
import { hasSmallItems, listPortionSources } from "../../amounts/listPortionSources";
import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount } from "../../amounts/units";
import { usesBritishNames } from "../../text/regions";
import { createNounList } from "../../text/wordList";
import type { RegionOptions } from "../../types";
import { getHeadNoun, hasCategory, isDrink, isKindOf, isPlural, isSide } from "../names";
import { hasModifier, isArticle } from "../phrases/phrase";
import type { NameToken, Phrase } from "../types";
import { DRAUGHT_DRINKS, MASS_NOUNS } from "../words/foodNouns";

const QUARTERED_NOUNS = createNounList("sandwich, tortilla, pita bread, naan");
const MAX_BITE_GRAMS = 70;
const BITE_PATTERN = /\b(balls|bites|poppers|pearls|minis|tips|toothpicks?)\b/;

function isBiteSized({ food }: NameToken): boolean {
  return hasSmallItems(listPortionSources(food, 1));
}

/** True for "10 mozzarella balls" and "3 salmon bites", which are smaller than the food's usual item. */
function countsBites({ text }: Phrase, amount: FoodAmount, { food }: NameToken): boolean {
  if ((amount.unit ?? "piece") !== "piece" || amount.quantity < 3 || !BITE_PATTERN.test(text)) return false;
  return resolvePortion(amount, food).grams > amount.quantity * MAX_BITE_GRAMS;
}

/** Returns the amount that the wording implies: "a fries" is a serving, "double vodka" is two. */
export function interpretAmount(phrase: Phrase, name: NameToken, { region }: RegionOptions): FoodAmount | null {
  const { amount } = phrase;
  const multiplier = hasModifier(phrase, /^triple$/) ? 3 : hasModifier(phrase, /^double$/) ? 2 : 1;
  if (multiplier > 1 && hasCategory(name, ["alcohol", "meat", "poultry"]) && !amount?.unit) {
    // The US shot in a mixed drink's recipe is about two British measures.
    const isMixedDrink = name.category === "alcohol" && name.food.name.includes(" and ");
    const measuresPerServing = isMixedDrink && usesBritishNames(region) ? 2 : 1;
    return { quantity: ((amount?.quantity ?? 1) * multiplier) / measuresPerServing, unit: "serving" };
  }
  if (amount === null) return hasModifier(phrase, /^whole$/) ? { quantity: 1, unit: "whole" } : null;
  if (
    usesBritishNames(region) &&
    /^half (of )?an? /.test(phrase.text) &&
    amount.unit === null &&
    isKindOf(name, DRAUGHT_DRINKS)
  )
    return { ...amount, unit: "pint" };
  // A British packet of crisps is the size of a small US bag.
  if (amount.unit === "bag" && name.text.endsWith("crisps")) return { size: "small", ...amount };
  // "A bunch of cookies" is many, whereas fruit and vegetables are sold by the bunch.
  if (amount.unit === "bunch" && isPlural(name.text) && !hasCategory(name, ["fruit", "vegetable", "condiment"]))
    return { quantity: amount.quantity * 2, unit: "serving", isApproximate: true };
  if (countsBites(phrase, amount, name)) return { ...amount, unit: "bite" };
  // "Half a cake" is of the whole cake, but a diary's "0.5 cake" counts servings.
  if (amount.unit === null && name.category === "dessert" && /^0?\.[2-9]/.test(phrase.text))
    return { ...amount, unit: "serving" };
  // In "2 Reese's cups" and "a yogurt cup" the cup is the product, not a measure.
  if (amount.unit === "cup" && (phrase.text.includes(`${name.text} cup`) || getHeadNoun(name.text) === "cup"))
    return { ...amount, unit: null };
  if (QUARTERED_NOUNS.has(name.food.name) && /\b(triangle|square|wedge)s?\b/.test(phrase.text))
    return { ...amount, quantity: amount.quantity / 4, unit: null };
  if (amount.unit === "square" && hasCategory(name, ["pizza", "mainDish", "dessert", "bread"]))
    return { ...amount, unit: "piece", size: amount.size ?? "small" };
  if (amount.unit === null && name.category === "vegetable" && hasModifier(phrase, /^(baby|pearl|cocktail|cherry)$/))
    return { ...amount, size: "mini" };
  // "6 California roll" counts pieces, whereas "6 California rolls" counts rolls.
  const isCutRoll = name.text.endsWith(" roll") && name.food.portions.some(({ label }) => label === "piece");
  if (amount.unit === null && amount.quantity > 3 && isCutRoll) return { ...amount, unit: "piece" };
  // A scoop of a shake is the powder for one serving.
  if (amount.unit === "scoop" && name.text.endsWith("shake")) return { ...amount, unit: "serving" };
  if (isArticle(amount) && isPlural(name.text) && (!/^(1|one)\b/.test(phrase.text) || isBiteSized(name)))
    return { ...amount, unit: "serving" };
  // "1 orange chicken" is an order of the dish, not one of its pieces.
  if (isArticle(amount) && MASS_NOUNS.has(name.text) && isBiteSized(name)) return { ...amount, unit: "serving" };
  // "1 large meatball" is one piece, whereas "1 large fry" is a serving.
  if (isArticle(amount) && amount.size && isBiteSized(name) && !isSide(name)) return { ...amount, unit: "piece" };
  const isLiquid = (isDrink(name) && !isDryForm(name.food)) || name.text.endsWith("milk");
  return amount.unit === "oz" && isLiquid ? { ...amount, unit: "fl oz" } : amount;
}
