import { parseFoodQuery } from "./amounts";
import { interpretQuery, type MatchType } from "./text/interpretQuery";
import { expandSynonyms } from "./text/synonyms";
import { extractTerms, splitWords, stemWord } from "./text/tokenize";
import { createVocabulary, type Vocabulary } from "./text/vocabulary";

interface OwnFoodIndex {
  key: string;
  vocabulary: Vocabulary;
  termsByFood: string[][];
}

/** The list is the same from one keystroke to the next, so the latest index is kept. */
let cachedIndex: OwnFoodIndex | undefined;

function getIndex(texts: string[]): OwnFoodIndex {
  const key = JSON.stringify(texts);
  if (cachedIndex?.key !== key) {
    const termsByFood = texts.map(text => [...new Set(expandSynonyms(extractTerms(text)).flat())]);
    const termsByWord = new Map(termsByFood.flat().map(term => [term, term]));
    for (const word of new Set(splitWords(texts.join(" ")))) termsByWord.set(word, stemWord(word));
    cachedIndex = { key, vocabulary: createVocabulary(termsByWord), termsByFood };
  }
  return cachedIndex;
}

/**
 * Returns the `foods` that match every required word of `query`, in their input order. An amount in `query` is
 * ignored, and typos are corrected only when no food matches the words as typed.
 */
export function searchOwnFoods<Food extends { name: string; detail?: string | null }>(
  foods: readonly Food[],
  query: string,
): Food[] {
  const { foodName } = parseFoodQuery(query);
  if (foodName === "") return [...foods];

  const { vocabulary, termsByFood } = getIndex(foods.map(({ name, detail }) => `${name} ${detail ?? ""}`));
  const requiredWords = interpretQuery(vocabulary, foodName).filter(word => !word.isOptional);

  function filterFoods(allowedTypes: (MatchType | undefined)[]): Food[] {
    return foods.filter((_, foodIndex) =>
      requiredWords.every(word =>
        termsByFood[foodIndex]?.some(term => allowedTypes.includes(word.matchTypesByTerm.get(term))),
      ),
    );
  }

  const literalTypes: MatchType[] = ["exact", "completion", "extension"];
  const literalMatches = filterFoods(literalTypes);
  return literalMatches.length > 0 ? literalMatches : filterFoods([...literalTypes, "closeTypo", "distantTypo"]);
}
