import type { FoodCategory } from "@steadyplate/contracts/foodCategories";
import type { Nutrients } from "@steadyplate/contracts/nutrients";

/** A catalog food always has the three macros. Any other nutrient is absent where USDA has no value. */
export type CatalogNutrients = Nutrients & Required<Pick<Nutrients, "proteinG" | "carbsG" | "fatG">>;

/** One household unit of a food, such as `{ label: "cup", grams: 195 }`. `label` holds no quantity. */
export interface FoodPortion {
  label: string;
  grams: number;
}

/** The ingredients of `finishedGrams` of a dish. */
export interface CatalogRecipe {
  ingredients: { food: CatalogFood; grams: number }[];
  /** The weight after cooking, which differs from the sum of the ingredients by the water lost or absorbed. */
  finishedGrams: number;
}

export interface CatalogFood {
  /** The five-digit NDB number of a USDA food, or the slug of a dish, such as "dish-chicken-tikka-masala". */
  id: string;
  /** Display name, such as "Brown rice". */
  name: string;
  /** Qualifiers, such as "Long-grain, cooked". May be empty. */
  detail: string;
  category: FoodCategory;
  /** Four-digit USDA food group, such as "2000" for grains and pasta. A dish has the group of its category. */
  foodGroupCode: string;
  /** True for the raw or dry form of a food that is normally eaten cooked. */
  isUncooked: boolean;
  per100g: CatalogNutrients;
  /** Never empty. The first portion is the default one. */
  portions: FoodPortion[];
  /** The portion that a count such as "2 eggs" multiplies. Null for a food that is not counted, such as rice. */
  countPortion: FoodPortion | null;
  /** Null for a USDA food, and for a bought food whose values are approximated from USDA's nearest ones. */
  recipe: CatalogRecipe | null;
}

/**
 * `exactName`: the query is one of the food's names. `allWords`: the food has every word of the query, as "Cheese
 * pizza" has for "cheese". `withoutCompany`: it lacks only a company's name, as "Latte" does for "Starbucks latte".
 * `someWords`: it lacks another word.
 */
export type MatchLevel = "exactName" | "allWords" | "withoutCompany" | "someWords";

export interface FoodSearchResult extends CatalogFood {
  matchLevel: MatchLevel;
}

export interface FoodMatch {
  food: CatalogFood;
  isConfident: boolean;
  unmatchedWords: string[];
}

interface NamedFood {
  food: CatalogFood;
  /** True for an everyday food or a dish. */
  isCommon: boolean;
}

export interface RegionOptions {
  /** ISO 3166-1 code, such as "GB", which decides what "biscuit" and "chips" mean. The default is "US". */
  region?: string;
}

export interface FoodCatalog {
  /** Returns foods, best first. An amount in `query` is ignored. */
  searchFoods(query: string, limit?: number, options?: RegionOptions): FoodSearchResult[];
  /** Returns the best food for `foodName`, or null when no word matches. */
  matchFood(foodName: string, options?: RegionOptions): FoodMatch | null;
  /** Looks up a whole name or alias, without ranking. "Chicken and salad" does not find "Chicken salad". */
  findFoodByName(name: string, options?: RegionOptions): NamedFood | null;
  /** Returns `word` if a food has it, else the word or words of a common food that it misspells, else null. */
  correctWord(word: string): string | null;
  /** Returns the terms that look or sound like `word`. Empty when a common food has `word` itself. */
  findSimilarTerms(word: string): string[];
  getFood(id: string): CatalogFood | null;
  /** Returns likely replacements for a food. `id` is absent when the food is not from the catalog. */
  getAlternatives(food: { id?: string; name: string }, limit?: number): CatalogFood[];
}
