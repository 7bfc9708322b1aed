import { NUTRIENTS, type Nutrients } from "@steadyplate/contracts/nutrients";

import { resolvePortion } from "../../amounts/resolvePortion";
import { isMeasuredAmount } from "../../amounts/units";
import { getTypedName } from "../phrases/phrase";
import type { DescribedItem, Phrase } from "../types";
import { formatNumber } from "./assumptions";
import { scaleItem, scaleNutrients } from "./scaleItem";

export interface Entry {
  phrase: Phrase;
  /** Null for an unknown food. */
  item: DescribedItem | null;
}

/** When the stated calories differ from the estimate by a larger factor, the matched food is not the one eaten. */
const MAX_PORTION_FACTOR = 4;
const MAX_DENSITY_FACTOR = 1.5;
const MAX_NEAR_FACTOR = 2;
const MAX_COVERED_FOOD_COUNT = 12;

function calculateFactor(first: number, second: number): number {
  return Math.max(first / second, second / first);
}

function sumKcal(entries: Entry[]): number {
  return entries.reduce((sum, { item }) => sum + (item?.nutrients.kcal ?? 0), 0);
}

function findStatedGrams({ phrase: { amount }, item }: Entry): number | null {
  if (amount === null || !isMeasuredAmount(amount)) return null;
  return item?.grams ?? resolvePortion(amount, { name: "", portions: [] }).grams;
}

function calculateStatedTotals(entry: Entry): Partial<Nutrients> {
  const { statedNutrients, nutrientBasis, amount } = entry.phrase;
  if (typeof nutrientBasis === "number") {
    const grams = entry.item?.grams ?? findStatedGrams(entry) ?? nutrientBasis;
    return scaleNutrients(statedNutrients, grams / nutrientBasis);
  }
  const isPerItem = nutrientBasis === "each" && amount !== null && !isMeasuredAmount(amount);
  return scaleNutrients(statedNutrients, isPerItem ? amount.quantity : 1);
}

function fitsWeight({ kcal, proteinG = 0, carbsG = 0, fatG = 0 }: Nutrients, grams: number): boolean {
  return kcal * 100 <= grams * NUTRIENTS.kcal.maxPer100g && proteinG + carbsG + fatG <= grams * 1.01;
}

/** Returns an item that has only the stated numbers. */
function createStatedItem(entry: Entry, nutrients: Nutrients): DescribedItem {
  const { text, amount } = entry.phrase;
  const name = getTypedName(entry.phrase) || "food";
  const grams = findStatedGrams(entry);
  return {
    text,
    name: name.charAt(0).toUpperCase() + name.slice(1),
    food: null,
    amount,
    grams: grams !== null && fitsWeight(nutrients, grams) ? grams : null,
    serving: null,
    nutrients,
    assumptions: "Numbers as you stated them. The rest are unknown.",
    roughGuess: false,
  };
}

/** Fits the weight of a known food to the stated calories or, if its weight is stated too, its other nutrients. */
function fitItem(entry: Entry, totals: Nutrients): DescribedItem {
  const { item, phrase } = entry;
  const isWeighed = findStatedGrams(entry) !== null;
  const isUnknown = item === null || phrase.modifiers.some(({ type }) => type === "word");
  if (
    isUnknown ||
    !(calculateFactor(totals.kcal, item.nutrients.kcal) <= (isWeighed ? MAX_DENSITY_FACTOR : MAX_PORTION_FACTOR))
  ) {
    return createStatedItem(entry, totals);
  }

  const scaledItem = scaleItem(item, totals.kcal / item.nutrients.kcal);
  const grams = (isWeighed ? item.grams : scaledItem.grams) ?? 0;
  const nutrients = { ...scaledItem.nutrients, ...totals };
  if (!fitsWeight(nutrients, grams)) return createStatedItem(entry, totals);

  const estimatedValues = isWeighed
    ? "The other numbers"
    : `The weight of ${formatNumber(grams)} g and the other numbers`;
  const assumptions = `Calories as you stated them. ${estimatedValues} are typical for ${item.name.toLowerCase()}.`;
  return {
    ...item,
    ...(!isWeighed && { amount: null, serving: null }),
    grams,
    nutrients,
    assumptions,
    roughGuess: false,
  };
}

/** Returns how many of the last `entries` the calories of the last one cover: the count whose estimate is nearest. */
function countCoveredFoods(entries: Entry[], kcal: number): number {
  const isTotal = entries.at(-1)?.phrase.nutrientBasis === "total";
  const counts: number[] = [];
  for (let count = 1; count <= entries.length; count += 1) {
    const entry = entries[entries.length - count];
    if (!entry?.item || (count > 1 && "kcal" in entry.phrase.statedNutrients)) break;
    const { link, amount } = entry.phrase;
    if (link === "with" || link === "contents") continue;
    counts.push(count);
    if (!isTotal && (amount !== null || link === "clause")) break;
    // A comma ends the covered foods too, if their estimate is near.
    if (!isTotal && link === "comma" && calculateFactor(kcal, sumKcal(entries.slice(-count))) <= MAX_NEAR_FACTOR) break;
  }
  const getError = (count: number): number =>
    isTotal ? -count : calculateFactor(kcal, sumKcal(entries.slice(-count)));
  return counts.sort((first, second) => getError(first) - getError(second))[0] ?? 1;
}

/** Makes the items agree with the calories and macros that the text states. */
export function applyStatedNutrients(entries: Entry[]): Entry[] {
  const result: Entry[] = [];
  for (const entry of entries) {
    const { item, phrase } = entry;
    const { kcal, ...macros } = calculateStatedTotals(entry);
    if (kcal === undefined) {
      const nutrients = item && { ...item.nutrients, ...macros };
      result.push(
        item && nutrients && fitsWeight(nutrients, item.grams ?? 0) ? { phrase, item: { ...item, nutrients } } : entry,
      );
      continue;
    }
    result.push(entry);
    const coveredEntries = result.splice(-countCoveredFoods(result.slice(-MAX_COVERED_FOOD_COUNT), kcal));
    const estimatedKcal = sumKcal(coveredEntries);
    for (const part of coveredEntries) {
      const ratio = estimatedKcal > 0 ? sumKcal([part]) / estimatedKcal : 1 / coveredEntries.length;
      const totals = { ...scaleNutrients(macros, ratio), kcal: kcal * ratio };
      result.push(ratio === 0 ? part : { ...part, item: fitItem(part, totals) });
    }
  }
  return result;
}
