import { parseFoodQuery } from "../amounts";
import { loadCatalogData } from "../data/catalogData";
import { interpretQuery, type MatchType, type QueryWord } from "../text/interpretQuery";
import { getOwnFoodIndex, type NamedOwnFood } from "./ownFoodIndex";

const LITERAL_MATCH_TYPES: MatchType[] = ["exact", "completion", "extension"];

/** A word counts as a typo only if it matches no own food as typed and is no catalog word: "beef" is not "beer". */
function selectAcceptedTerms({ text, matchTypesByTerm }: QueryWord): string[] {
  const literalTerms = [...matchTypesByTerm]
    .filter(([, type]) => LITERAL_MATCH_TYPES.includes(type))
    .map(([term]) => term);
  const isTypo = literalTerms.length === 0 && !loadCatalogData().vocabulary.has(text);
  return isTypo ? [...matchTypesByTerm.keys()] : literalTerms;
}

/** Returns the `foods` that match every required word of `query`, in input order. An amount in `query` is ignored. */
export function searchOwnFoods<Food extends NamedOwnFood>(foods: readonly Food[], query: string): Food[] {
  const { foodName } = parseFoodQuery(query);
  if (foodName === "") return [...foods];

  const { vocabulary, foodIndexesByTerm } = getOwnFoodIndex(foods);
  const requiredWords = interpretQuery(vocabulary, foodName).filter(({ role }) => role !== "optional");
  const matchedWordCounts = new Uint8Array(foods.length);
  requiredWords.forEach((word, wordIndex) => {
    for (const term of selectAcceptedTerms(word)) {
      foodIndexesByTerm.get(term)?.forEach(foodIndex => {
        if (matchedWordCounts[foodIndex] === wordIndex) matchedWordCounts[foodIndex] = wordIndex + 1;
      });
    }
  });
  return foods.filter((_, foodIndex) => matchedWordCounts[foodIndex] === requiredWords.length);
}
