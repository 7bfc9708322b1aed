import { parseName } from "../../src/text/parseName";
import type { CatalogEntry } from "../catalogEntry";
import type { Dish } from "../dishes/types";

interface DishProfile {
  dish: Dish;
  prior: number;
  terms: string[];
  headTerm: string | undefined;
  /** Each ingredient's share of the dish's energy. */
  sharesById: Map<string, number>;
}

const SIMILAR_DISH_COUNT = 8;
const PRIOR_WEIGHT = 0.2;
const SAME_HEAD_SCORE = 1.5;
const SHARED_TERMS_SCORE = 1.5;

function createProfile(dish: Dish, prior: number): DishProfile {
  const { terms, headIndex } = parseName(dish.name);
  const totalEnergy = dish.per100g.kcal * dish.finishedGrams || 1;
  const sharesById = new Map(
    dish.ingredients.map(({ food, grams }) => [food.id, (food.per100g.kcal * grams) / totalEnergy]),
  );
  return { dish, prior, terms, headTerm: terms[headIndex], sharesById };
}

function scoreSimilarity(first: DishProfile, second: DishProfile): number {
  const sharedTermCount = first.terms.filter(term => second.terms.includes(term)).length;
  let score = (SHARED_TERMS_SCORE * sharedTermCount) / Math.max(first.terms.length, second.terms.length);
  first.sharesById.forEach((share, id) => (score += Math.min(share, second.sharesById.get(id) ?? 0)));
  return score + (first.headTerm === second.headTerm ? SAME_HEAD_SCORE : 0);
}

/** Maps each dish's id to the ids of the dishes of its kind that are closest in name and ingredients. */
export function findSimilarDishes(entries: CatalogEntry[]): Map<string, string[]> {
  const profiles = entries.flatMap(({ dish, prior }) =>
    dish && dish.kind !== "ingredient" ? createProfile(dish, prior) : [],
  );
  return new Map(
    profiles.map(profile => [
      profile.dish.id,
      profiles
        .filter(other => other !== profile && other.dish.kind === profile.dish.kind)
        .map(other => ({ id: other.dish.id, score: scoreSimilarity(profile, other) + other.prior * PRIOR_WEIGHT }))
        .sort((first, second) => second.score - first.score)
        .slice(0, SIMILAR_DISH_COUNT)
        .map(({ id }) => id),
    ]),
  );
}
