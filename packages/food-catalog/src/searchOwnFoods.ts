import { parseFoodQuery } from "./amounts";
import { loadCatalogData } from "./search/catalogData";
import { interpretQuery, type MatchType, type QueryWord } from "./text/interpretQuery";
import { expandSynonyms } from "./text/synonyms";
import { extractTerms, splitWords, stemWord } from "./text/tokenize";
import { createVocabulary, type Vocabulary } from "./text/vocabulary";

interface OwnFoodIndex {
  key: string;
  vocabulary: Vocabulary;
  termsByFood: string[][];
}

const LITERAL_MATCH_TYPES: MatchType[] = ["exact", "completion", "extension"];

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

/** A word counts as a typo only if it matches no own food as typed and is no catalog word: "beef" is not "beer". */
function selectAcceptedTerms({ text, matchTypesByTerm }: QueryWord): Set<string> {
  const literalTerms = [...matchTypesByTerm]
    .filter(([, type]) => LITERAL_MATCH_TYPES.includes(type))
    .map(([term]) => term);
  const isTypo = literalTerms.length === 0 && !loadCatalogData().vocabulary.has(text);
  return new Set(isTypo ? matchTypesByTerm.keys() : literalTerms);
}

/** Returns the `foods` that match every required word of `query`, in input order. An amount in `query` is ignored. */
export function searchOwnFoods<Food extends { name: string; detail?: string | null }>(
  foods: readonly Food[],
  query: string,
): Food[] {
  const { foodName } = parseFoodQuery(query);
  if (foodName === "") return [...foods];

  const { vocabulary, termsByFood } = getIndex(foods.map(({ name, detail }) => `${name} ${detail ?? ""}`));
  const requiredWords = interpretQuery(vocabulary, foodName).filter(word => !word.isOptional);
  const acceptedTermsByWord = requiredWords.map(selectAcceptedTerms);
  return foods.filter((_, foodIndex) =>
    acceptedTermsByWord.every(acceptedTerms => termsByFood[foodIndex]?.some(term => acceptedTerms.has(term))),
  );
}
