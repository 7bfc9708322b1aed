import { MAX_MEAL_ITEM_COUNT, MAX_MEAL_ITEM_GRAMS } from "@steadyplate/contracts/mealAnalysis";
import { NUTRIENTS } from "@steadyplate/contracts/nutrients";

import { OUNCE_GRAMS } from "../../amounts/units";
import { listUnusedWords } from "../phrases/phrase";
import type { DescribedItem, ParsedDescription } from "../types";
import type { Entry } from "./applyStatedNutrients";
import { joinSentences } from "./assumptions";
import { scaleItem } from "./scaleItem";

const OUNCE = { label: "oz", grams: OUNCE_GRAMS };
const MIN_ITEM_GRAMS = 0.1;

function applyShare(item: DescribedItem, share: number): DescribedItem {
  if (share === 1) return item;
  const assumptions = joinSentences(item.assumptions, `Counted ${Math.round(share * 100)}% as eaten.`);
  return { ...scaleItem(item, share), assumptions };
}

function isWithinLimits({ grams, nutrients }: DescribedItem): boolean {
  return grams === null ? nutrients.kcal <= NUTRIENTS.kcal.maxWithoutGrams : grams <= MAX_MEAL_ITEM_GRAMS;
}

/** Returns the eaten share of each item, and as unmatched every unknown word and every food past a limit. */
export function collectResult(entries: Entry[]): ParsedDescription {
  const result: ParsedDescription = { items: [], unmatchedPhrases: [] };
  for (const { phrase, item: servedItem } of entries) {
    const item = servedItem && applyShare(servedItem, phrase.share);
    if (item === null || !isWithinLimits(item) || result.items.length === MAX_MEAL_ITEM_COUNT) {
      result.unmatchedPhrases.push(phrase.text);
      continue;
    }
    const grams = item.grams === null ? null : Math.max(MIN_ITEM_GRAMS, Math.round(item.grams * 10) / 10);
    const isInOunces = grams !== null && (item.amount?.unit === "oz" || item.amount?.unit === "lb");
    result.items.push({ ...item, grams, serving: isInOunces ? OUNCE : item.serving });
    const unusedWords = listUnusedWords(phrase);
    if (item.food !== null && unusedWords.length > 0) result.unmatchedPhrases.push(unusedWords.join(" "));
  }
  return result;
}
