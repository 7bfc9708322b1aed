import type { CatalogNutrients, FoodPortion } from "../../src/types";
import type { DishKind } from "./dishKinds";

/** One line of a file in data/dishes. Lists are separated by ";". */
export interface DishRow {
  name: string;
  kind: string;
  aliases: string;
  /** Entries are "label=grams". A label without grams is the whole recipe. */
  portions: string;
  /** Empty when it equals the total weight of the ingredients. */
  finishedGrams: string;
  /** Entries are "name=grams". */
  ingredients: string;
  /** Not a column: true for the rows of approximations.csv. */
  isApproximation: boolean;
}

/** A USDA food or a dish that a recipe can name. */
export interface IngredientFood {
  id: string;
  name: string;
  per100g: CatalogNutrients;
}

export interface DishIngredient {
  food: IngredientFood;
  grams: number;
}

export interface Dish extends IngredientFood {
  kind: DishKind;
  aliases: string[];
  /** The first portion is the usual one. */
  portions: FoodPortion[];
  /** The weight of `ingredients` after cooking has removed or added water. */
  finishedGrams: number;
  ingredients: DishIngredient[];
  /** True when `ingredients` are only the USDA foods with the closest nutrients, so they must not be displayed. */
  isApproximation: boolean;
}
