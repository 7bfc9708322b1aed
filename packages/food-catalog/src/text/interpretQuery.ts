import { findPhoneticCorrections } from "./findPhoneticCorrections";
import { DIET_TERM, normalizeDietWords } from "./normalizeDietWords";
import { findRelatedTerms } from "./synonyms";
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
export const MATCH_TYPES = ["exact", "cookingMethod", "completion", "extension", "closeTypo", "distantTypo"] as const;
export type MatchType = (typeof MATCH_TYPES)[number];

/**
 * In "fresh apple pie with cream", the roles are `optional`, `modifier`, `head` and `accompaniment`. An optional word
 * improves the rank of a food that has it and excludes no food. A `variety` word names a food that only flavors the main one.
 */
export type WordRole = "optional" | "modifier" | "head" | "accompaniment" | "variety";

export interface QueryWord {
  text: string;
  role: WordRole;
  /** In order of match quality. */
  matchTypesByTerm: Map<string, MatchType>;
}

export const COOKED_TERM = "cooked";

export const COOKING_METHODS = new Set(
  `baked barbecued blanched boiled braised broiled chargrilled grilled microwaved poached roast roasted sauteed seared
  simmered steamed stewed wilted`.split(/\s+/),
);

const OPTIONAL_TERMS = new Set(
  `authentic boneless chilled chopped chunk classic cold crumbled cubed diced flavor flavored flavour flavoured fresh
  freshly grated home homemade hot large leftover made medium mixed natural organic original peeled piece plain
  prepared recipe regular ripe shredded skinless slice sliced small style takeaway takeout traditional type warm weight
  whole`.split(/\s+/),
);

/** Kinds of food that a database names before their main ingredient: "cookie, pumpkin". */
const LEADING_KINDS = new Set(
  `bagel bread cake casserole cobbler cookies cracker crisp doughnut fritter juice muffin pancake pie pudding ravioli
  roll sauce scone smoothie soup tea tortellini turnover waffle yogurt`
    .split(/\s+/)
    .map(stemWord),
);

const ACCOMPANIMENT_PREPOSITIONS = new Set(["with", "in", "on"]);
const NEGATIONS = new Set(["no", "without"]);
const MAX_WORD_COUNT = 12;
const MAX_WORD_LENGTH = 30;
const MIN_PHONETIC_TYPO_LENGTH = 6;
const MAX_SHORT_PREFIX_LENGTH = 3;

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

function interpretWord(vocabulary: Vocabulary, word: string, compounds: string[], role: WordRole): QueryWord[] {
  const matchTypesByTerm = findMatchTypes(vocabulary, word, compounds);
  if (matchTypesByTerm.size === 0) {
    const parts = splitCompound(vocabulary, word);
    if (parts) return parts.flatMap(part => interpretWord(vocabulary, part, [], role));
    const terms = [
      ...findDistantCorrections(vocabulary, word),
      ...(word.length >= MIN_PHONETIC_TYPO_LENGTH ? findPhoneticCorrections(vocabulary, word) : []),
    ];
    for (const term of terms) matchTypesByTerm.set(term, "distantTypo");
  }
  return [{ text: word, role: OPTIONAL_TERMS.has(stemWord(word)) ? "optional" : role, matchTypesByTerm }];
}

/** Drops stop words and repeated words. */
function selectContentWords(words: string[]): string[] {
  // A lone stop word is the start of a name: "to" of "tomato".
  if (words.length === 1) return words;
  return [...new Set(words.filter(word => !isStopWord(word)))].slice(0, MAX_WORD_COUNT);
}

/** Returns the last of `modifiers`, or the first if that is a kind of food and the last is an ingredient. */
function selectHead(modifiers: QueryWord[]): QueryWord | undefined {
  const [first, last] = [modifiers[0], modifiers.at(-1)];
  if (!first || !last) return undefined;
  return LEADING_KINDS.has(stemWord(first.text)) && findRelatedTerms(stemWord(last.text)).length > 0 ? first : last;
}

/** Makes one modifier that is no state the head. If every word is optional, they all become required. */
function assignHead(words: QueryWord[]): QueryWord[] {
  const hasRequiredWord = words.some(({ role }) => role !== "optional");
  const requiredWords = hasRequiredWord ? words : words.map((word): QueryWord => ({ ...word, role: "modifier" }));
  const head = selectHead(requiredWords.filter(({ role, text }) => role === "modifier" && !isStateWord(text)));
  return requiredWords.map(word => (word === head ? { ...word, role: "head" } : word));
}

function isStateWord(word: string): boolean {
  return COOKING_METHODS.has(word) || /^(cooked|uncooked|raw|dry|dried|fried|frozen|canned|diet)$/.test(word);
}

/** Resolves each word of `query` to the terms of `vocabulary` that it can stand for. At least one is required. */
export function interpretQuery(vocabulary: Vocabulary, query: string): QueryWord[] {
  const allWords = splitWords(normalizeDietWords(query)).map(word => word.slice(0, MAX_WORD_LENGTH));
  const negationIndex = allWords.slice(0, -1).findIndex((word, index) => index > 0 && NEGATIONS.has(word));
  // The negated tail is dropped: "tea with no sugar" must not find sweetened tea.
  const words = selectContentWords(negationIndex === -1 ? allWords : allWords.slice(0, negationIndex));
  const prepositionIndex = allWords.findIndex(word => ACCOMPANIMENT_PREPOSITIONS.has(word));
  const mainWords = prepositionIndex > 0 ? allWords.slice(0, prepositionIndex) : allWords;
  const queryWords = words.flatMap((word, index) => {
    // "water melon" also stands for "watermelon".
    const compounds = [joinCompound(words[index - 1], word), joinCompound(word, words[index + 1])].flat();
    return interpretWord(vocabulary, word, compounds, mainWords.includes(word) ? "modifier" : "accompaniment");
  });
  const excludesSugar = negationIndex !== -1 && allWords.includes("sugar", negationIndex);
  return [...assignHead(queryWords), ...(excludesSugar ? interpretWord(vocabulary, DIET_TERM, [], "optional") : [])];
}

/** True for a query of one word that is short enough to start many unrelated words. */
export function isShortPrefix(words: QueryWord[]): boolean {
  return words.length === 1 && words.every(({ text }) => text.length <= MAX_SHORT_PREFIX_LENGTH);
}

/** Returns `word` with its extensions as completions, although it is a term itself. */
export function markUnfinished(word: QueryWord): QueryWord {
  const matchTypesByTerm = new Map(word.matchTypesByTerm);
  for (const [term, matchType] of matchTypesByTerm) {
    if (matchType === "extension") matchTypesByTerm.set(term, "completion");
  }
  return { ...word, matchTypesByTerm };
}
