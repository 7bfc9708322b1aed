import { isStopWord, splitWords, stemWord } from "./tokenize";
import {
  findCloseCorrections,
  findCompletions,
  findDistantCorrections,
  joinCompound,
  splitCompound,
  type Vocabulary,
} from "./vocabulary";

/**
 * How a query word relates to a term. `completion` extends an unfinished word ("chick" to "chicken"); `extension`
 * extends a word that is already a term ("egg" to "eggplant"); `cookingMethod` relates "grilled" to "cooked".
 */
export type MatchType = "exact" | "cookingMethod" | "completion" | "extension" | "closeTypo" | "distantTypo";

export interface QueryWord {
  text: string;
  /** An optional word improves the rank of a food that has it and excludes no food. */
  isOptional: boolean;
  /** True for "milk" in "tea with milk": the word to give up first when no food has them all. */
  isAccompaniment: boolean;
  matchTypesByTerm: Map<string, MatchType>;
}

export const COOKED_TERM = "cooked";

export const COOKING_METHODS = new Set(
  `baked barbecued blanched boiled braised broiled chargrilled grilled microwaved poached roast roasted sauteed seared
  simmered steamed stewed wilted`.split(/\s+/),
);

const OPTIONAL_TERMS = new Set(
  `boneless chilled chopped chunk classic cold crumbled cubed diced fresh freshly grated homemade hot large
  leftover medium mixed natural organic peeled piece plain regular ripe shredded skinless slice sliced small warm
  whole`.split(/\s+/),
);

const ACCOMPANIMENT_PREPOSITIONS = new Set(["with", "in", "on"]);
const NEGATIONS = new Set(["no", "without"]);
const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 30;

function findMatchTypes(vocabulary: Vocabulary, word: string, compounds: string[]): Map<string, MatchType> {
  const matchTypesByTerm = new Map<string, MatchType>();
  function addTerms(terms: string[], matchType: MatchType): void {
    for (const term of terms) if (!matchTypesByTerm.has(term)) matchTypesByTerm.set(term, matchType);
  }

  const exactTerms = [word, ...compounds].map(stemWord).filter(term => vocabulary.has(term));
  const isKnown = exactTerms.length > 0 || COOKING_METHODS.has(word) || OPTIONAL_TERMS.has(word);
  addTerms(exactTerms, "exact");
  if (COOKING_METHODS.has(word)) addTerms([COOKED_TERM], "cookingMethod");
  addTerms(findCompletions(vocabulary, word), isKnown ? "extension" : "completion");
  if (!isKnown) addTerms(findCloseCorrections(vocabulary, word), "closeTypo");
  return matchTypesByTerm;
}

function interpretWord(
  vocabulary: Vocabulary,
  word: string,
  compounds: string[],
  isAccompaniment: boolean,
): QueryWord[] {
  const matchTypesByTerm = findMatchTypes(vocabulary, word, compounds);
  if (matchTypesByTerm.size === 0) {
    const parts = splitCompound(vocabulary, word);
    if (parts) return parts.flatMap(part => interpretWord(vocabulary, part, [], isAccompaniment));
    for (const term of findDistantCorrections(vocabulary, word)) matchTypesByTerm.set(term, "distantTypo");
  }
  return [{ text: word, isOptional: OPTIONAL_TERMS.has(stemWord(word)), isAccompaniment, matchTypesByTerm }];
}

/** Drops stop words, repeated words and a negated tail: "tea with no sugar" must not find sweetened tea. */
function selectContentWords(words: string[]): string[] {
  // A lone stop word is the start of a name: "to" of "tomato".
  if (words.length === 1) return words;
  const negationIndex = words.findIndex((word, index) => index > 0 && index < words.length - 1 && NEGATIONS.has(word));
  const positiveWords = negationIndex === -1 ? words : words.slice(0, negationIndex);
  return [...new Set(positiveWords.filter(word => !isStopWord(word)))].slice(0, MAX_WORD_COUNT);
}

/** Resolves each word of `query` to the terms of `vocabulary` that it can stand for. At least one is required. */
export function interpretQuery(vocabulary: Vocabulary, query: string): QueryWord[] {
  const allWords = splitWords(query).map(word => word.slice(0, MAX_WORD_LENGTH));
  const prepositionIndex = allWords.findIndex(word => ACCOMPANIMENT_PREPOSITIONS.has(word));
  const words = selectContentWords(allWords);
  const queryWords = words.flatMap((word, index) => {
    // "water melon" also stands for "watermelon".
    const compounds = [joinCompound(words[index - 1], word), joinCompound(word, words[index + 1])].flat();
    return interpretWord(
      vocabulary,
      word,
      compounds,
      prepositionIndex > 0 && allWords.indexOf(word) > prepositionIndex,
    );
  });
  return queryWords.every(word => word.isOptional)
    ? queryWords.map(word => ({ ...word, isOptional: false }))
    : queryWords;
}
