export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

/** One household unit of a food, such as `{ label: "cup", grams: 195 }`. `label` holds no quantity. */
export interface FoodPortion {
  label: string;
  grams: number;
}

export interface CatalogFood {
  /** Five-digit USDA NDB number. */
  id: string;
  /** Display name, such as "Brown rice". */
  name: string;
  /** Qualifiers, such as "Long-grain, cooked". May be empty. */
  detail: string;
  /** USDA's own description, such as "Rice, brown, long-grain, cooked". */
  usdaDescription: string;
  /** Four-digit USDA food group, such as "2000" for grains and pasta. */
  foodGroupCode: string;
  /** True for the raw or dry form of a food that is normally eaten cooked. */
  isUncooked: boolean;
  per100g: Nutrients;
  /** The first portion is the typical one. */
  portions: FoodPortion[];
}

export interface FoodMatch {
  food: CatalogFood;
  isConfident: boolean;
  unmatchedWords: string[];
}

export interface FoodCatalog {
  /** Returns foods, best first. An amount in `query` is ignored. */
  searchFoods(query: string, limit?: number): CatalogFood[];
  /** Returns the best food for `foodName`, or null when no word matches. */
  matchFood(foodName: string): FoodMatch | null;
  getFood(id: string): CatalogFood | null;
  /** Returns likely replacements for a food. `id` is absent when the food is not from the catalog. */
  getAlternatives(food: { id?: string; name: string }, limit?: number): CatalogFood[];
}
