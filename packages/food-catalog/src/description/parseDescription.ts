import type { FoodCatalog } from "../types";
import { applyVenueMenus } from "./applyVenueMenus";
import { applyStatedNutrients } from "./items/applyStatedNutrients";
import { calculateFoodWeight } from "./items/calculateFoodWeight";
import { collectResult } from "./items/collectResult";
import { createItem } from "./items/createItem";
import { divideMixtureWeights } from "./items/divideMixtureWeights";
import { combineAdditions } from "./phrases/combineAdditions";
import { completeSandwiches } from "./phrases/completeSandwiches";
import { readPhrases } from "./phrases/readPhrases";
import { refineFood } from "./phrases/refineFood";
import { selectDryForm } from "./phrases/selectDryForm";
import type { DescriptionOptions, OwnFood, ParsedDescription } from "./types";

/** Reads an English description of a meal, such as "2 eggs, 150g rice and a latte". */
export function parseDescription<Food extends OwnFood = never>(
  catalog: FoodCatalog,
  description: string,
  options: DescriptionOptions<Food> = {},
): ParsedDescription<Food> {
  const context = { ...options, catalog: applyVenueMenus(catalog, description) };
  const phrases = completeSandwiches(readPhrases(description, context), context).map(phrase =>
    refineFood(selectDryForm(phrase, context), context),
  );
  const entries = divideMixtureWeights(combineAdditions(phrases, context), context).map(phrase => ({
    phrase,
    item: phrase.head && createItem(phrase, phrase.head, calculateFoodWeight(phrase, phrase.head, options)),
  }));
  return collectResult(applyStatedNutrients(entries)) as ParsedDescription<Food>;
}
