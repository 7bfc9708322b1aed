import { resolvePortion } from "../../amounts/resolvePortion";
import type { FoodAmount, Unit } from "../../amounts/units";
import { usesBritishNames } from "../../text/regions";
import type { RegionOptions } from "../../types";
import { hasCategory } from "../names";
import { hasModifier } from "../phrases/phrase";
import type { NameToken, Phrase } from "../types";
import { interpretCount } from "./interpretCount";
import { interpretUnit } from "./interpretUnit";

const MAX_BITE_GRAMS = 70;
const BITE_PATTERN = /\b(balls|bites|poppers|pearls|minis|tips|toothpicks?)\b/;
const MULTIPLIED_UNITS: Unit[] = ["scoop", "serving"];

/** True for "10 mozzarella balls" and "3 salmon bites", which are smaller than the food's usual item. */
function countsBites({ text }: Phrase, amount: FoodAmount, { food }: NameToken): boolean {
  if ((amount.unit ?? "piece") !== "piece" || amount.quantity < 2 || !BITE_PATTERN.test(text)) return false;
  return !BITE_PATTERN.test(food.name) && resolvePortion({ ...amount, quantity: 1 }, food).grams > MAX_BITE_GRAMS;
}

/** Returns the amount of "double vodka" and "a triple scoop", or null when the phrase has no such multiplier. */
function findMultipliedAmount(phrase: Phrase, name: NameToken, { region }: RegionOptions): FoodAmount | null {
  const multiplier = hasModifier(phrase, /^triple$/) ? 3 : hasModifier(phrase, /^double$/) ? 2 : 1;
  if (multiplier === 1) return null;
  const { quantity = 1, unit = null } = phrase.amount ?? {};
  if (unit !== null) {
    const precedesUnit = MULTIPLIED_UNITS.includes(unit) && /^(an? |1 )?(double|triple) /.test(phrase.text);
    return precedesUnit ? { quantity: multiplier, unit } : null;
  }
  if (!hasCategory(name, ["alcohol", "meat", "poultry"])) return null;
  // The US shot in a mixed drink's recipe is about two British measures.
  const isMixedDrink = name.category === "alcohol" && name.food.name.includes(" and ");
  const measuresPerServing = isMixedDrink && usesBritishNames(region) ? 2 : 1;
  return { quantity: (quantity * multiplier) / measuresPerServing, unit: "serving" };
}

/** Returns the amount that the wording implies: "a fries" is a serving, "double vodka" is two. */
export function interpretAmount(phrase: Phrase, name: NameToken, options: RegionOptions): FoodAmount | null {
  const { amount } = phrase;
  const multipliedAmount = findMultipliedAmount(phrase, name, options);
  if (multipliedAmount) return multipliedAmount;
  if (amount === null && name.text.startsWith("side ")) return { quantity: 1, unit: "side" };
  if (amount === null) return hasModifier(phrase, /^whole$/) ? { quantity: 1, unit: "whole" } : null;
  if (countsBites(phrase, amount, name)) return { ...amount, unit: "bite" };
  return amount.unit === null ? interpretCount(phrase, amount, name, options) : interpretUnit(phrase, amount, name);
}
