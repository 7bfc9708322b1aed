import { inflectPortionLabel } from "@steadyplate/contracts/portionLabels";

import type { CatalogFood } from "../../types";
import { isCatalogFood } from "../names";
import type { OwnFood } from "../types";
import type { Weight } from "./calculateFoodWeight";

export function formatNumber(value: number): string {
  return String(value >= 10 ? Math.round(value) : Number(value.toPrecision(3)));
}

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(" ");
}

export function describeWeight({ amount, grams, serving, isGuess, warning }: Weight): string {
  const mass = `${formatNumber(grams)} g`;
  if (amount === null) return `No amount given, so a typical serving of ${mass}.`;
  if (serving === null) return isGuess || warning ? `Read as ${mass}.` : "Weight as you described it.";
  return `${formatNumber(amount.quantity)} ${inflectPortionLabel(serving.label, amount.quantity)}, about ${mass}.`;
}

export function describeNutritionSource(food: CatalogFood | OwnFood): string {
  if (!isCatalogFood(food)) return "Nutrition from your own food.";
  if (food.recipe !== null) return `Nutrition from a typical recipe for ${food.name}.`;
  return `Nutrition from the USDA entry for ${food.name}${food.detail === "" ? "" : ` (${food.detail})`}.`;
}
