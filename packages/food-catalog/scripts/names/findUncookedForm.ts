import { COOKED_TERM } from "../../src/text/interpretQuery";
import { extractTerms } from "../../src/text/tokenize";
import type { CatalogEntry } from "../catalogEntry";
import { FOOD_GROUPS } from "../foodGroups";

const DRY_FOOD_GROUPS = [FOOD_GROUPS.grains, FOOD_GROUPS.legumes, FOOD_GROUPS.cereals];
const SHARED_TERM_SCORE = 10;
/** USDA's "Lentils, mature seeds, cooked" is "Lentils, raw" when uncooked. */
const OPTIONAL_TERMS = [COOKED_TERM, "mature", "seed"];

/** Returns the words that people use for the state of an uncooked food. */
export function listUncookedWords({ foodGroupCode }: CatalogEntry): string[] {
  return DRY_FOOD_GROUPS.includes(foodGroupCode) ? ["raw", "dry"] : ["raw"];
}

/** Creates a function that returns the uncooked one of `entries` whose description is closest to a cooked food's. */
export function createUncookedFormFinder(entries: CatalogEntry[]): (cooked: CatalogEntry) => CatalogEntry | undefined {
  const candidates = entries
    .filter(({ isUncooked }) => isUncooked)
    .map(entry => ({ entry, terms: extractTerms(entry.description) }));
  return ({ description, foodGroupCode }) => {
    const cookedTerms = extractTerms(description);
    const requiredTerms = extractTerms(description.split(",", 2).join()).filter(term => !OPTIONAL_TERMS.includes(term));
    return candidates
      .filter(
        ({ entry, terms }) =>
          entry.foodGroupCode === foodGroupCode && requiredTerms.every(term => terms.includes(term)),
      )
      .map(({ entry, terms }) => {
        const sharedCount = terms.filter(term => cookedTerms.includes(term)).length;
        return { entry, score: sharedCount * SHARED_TERM_SCORE - terms.length + entry.prior };
      })
      .sort((first, second) => second.score - first.score)[0]?.entry;
  };
}
