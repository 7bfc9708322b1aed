import type { FoodName, Ranking } from "../data/decodeRanking";
import { isShortPrefix, type MatchType, type QueryWord, type WordRole } from "../text/interpretQuery";
import { findRelatedTerms } from "../text/synonyms";
import { stemWord } from "../text/tokenize";
import type { Candidate } from "./findCandidates";

interface WordMatch {
  wordIndex: number;
  role: WordRole;
  /** Undefined for a related term, which counts only in a food that lacks the word itself. */
  matchType: MatchType | undefined;
}

export interface IndexedQuery {
  wordMatchesByTerm: Map<string, WordMatch[]>;
  dialect: number;
  isShortPrefix: boolean;
}

export interface NameFit {
  score: number;
  /** Bit mask of the query words that spell out one of the food's names. 0 when they spell out none. */
  fullNameWords: number;
  /** True when the query contains one of the food's kinds. */
  hasKind: boolean;
}

export const ALIAS_PENALTY = 0.7;
/** For a short prefix that only an alias has: "la" lists lamb before Beer, whose alias is "lager". */
const ALIAS_PREFIX_PENALTY = 9;
/** For any other part of an alias: "honey" lists honey mustard before Wheat bread, alias "honey wheat bread". */
const PARTIAL_ALIAS_PENALTY = 4;
const NAME_WORD_BONUS = 2;
const EXTRA_NAME_TERM_PENALTY = 0.7;
const KIND_BONUS = 4;
const FULL_NAME_BONUS = 4;
const HEAD_BONUS = 1.5;
const UNTYPED_DIET_PENALTY = 12;
/** The first terms of the prefixes in dietForms.csv and of their synonyms. */
const DIET_PREFIX_TERMS = new Set("diet fat light lite low nonalcoholic nonfat reduced vegan".split(" "));

export function indexQuery(words: QueryWord[], dialect: number): IndexedQuery {
  const wordMatchesByTerm = new Map<string, WordMatch[]>();
  words.forEach(({ text, role, matchTypesByTerm }, wordIndex) => {
    function addMatch(matchType: MatchType | undefined, term: string): void {
      wordMatchesByTerm.set(term, [...(wordMatchesByTerm.get(term) ?? []), { wordIndex, role, matchType }]);
    }
    matchTypesByTerm.forEach(addMatch);
    findRelatedTerms(stemWord(text)).forEach(term => addMatch(undefined, term));
  });
  return { wordMatchesByTerm, dialect, isShortPrefix: isShortPrefix(words) };
}

/** Bonuses count only for the match type that set the penalty, so an exact "milk" gets no bonus from "milkshake". */
function isScoredMatch({ wordIndex, matchType }: WordMatch, { matchTypes }: Candidate): boolean {
  return matchType === matchTypes[wordIndex] || matchType === "cookingMethod";
}

function scoreName(name: FoodName, query: IndexedQuery, candidate: Candidate, hasKind: boolean): NameFit {
  let matchedWords = 0;
  let matchedWordCount = 0;
  let extraTermCount = 0;
  let headRole: WordRole | undefined;
  name.terms.forEach((term, termIndex) => {
    const matches = query.wordMatchesByTerm.get(term);
    const previousWords = matchedWords;
    matches?.forEach(match => {
      // One word cannot cover two terms: "ch" does not spell out "chocolate chips".
      if (matchedWords & (1 << match.wordIndex) || !isScoredMatch(match, candidate)) return;
      // One term cannot stand for itself and for a related word: "beef" does not spell out "beef and pork".
      if (!match.matchType && matches.some(other => other.matchType)) return;
      matchedWords |= 1 << match.wordIndex;
      matchedWordCount++;
      if (termIndex === name.headIndex || (termIndex > name.headIndex && match.role === "head")) headRole = match.role;
    });
    if (!matches || (matchedWords === previousWords && name.terms.indexOf(term) === termIndex)) extraTermCount++;
  });

  const score = matchedWordCount * NAME_WORD_BONUS - extraTermCount * EXTRA_NAME_TERM_PENALTY;
  // "Pasta with sauce" does not spell out "pasta sauce".
  if (extraTermCount > 0 || headRole === "accompaniment" || !(name.dialects & query.dialect)) {
    return { score: score + (hasKind ? KIND_BONUS : 0), fullNameWords: 0, hasKind };
  }
  const fullNameBonus = (FULL_NAME_BONUS * matchedWordCount) / candidate.matchTypes.length;
  // The head separates "chocolate milk" from "milk chocolate".
  const headBonus = headRole === "head" ? HEAD_BONUS : 0;
  return { score: score + KIND_BONUS + fullNameBonus + headBonus, fullNameWords: matchedWords, hasKind: true };
}

/** A diet form has the words of several foods, so it needs its prefix unless one alias has every word of the query. */
function lacksDietPrefix({ terms }: FoodName, { wordMatchesByTerm }: IndexedQuery, { matchTypes }: Candidate): boolean {
  const [prefix = ""] = terms;
  if (!DIET_PREFIX_TERMS.has(prefix) || wordMatchesByTerm.has(prefix)) return false;
  return terms.filter(term => wordMatchesByTerm.has(term)).length < matchTypes.length;
}

/** Returns the penalty for matching an alias of a food whose displayed name has no word of the query. */
function getHiddenAliasPenalty({ hasKind }: NameFit, query: IndexedQuery, { matchTypes }: Candidate): number {
  const isUnfinished = matchTypes.includes("completion") || matchTypes.includes("extension");
  if (isUnfinished) return query.isShortPrefix ? ALIAS_PREFIX_PENALTY : PARTIAL_ALIAS_PENALTY;
  return matchTypes.length === 1 && !hasKind ? PARTIAL_ALIAS_PENALTY : ALIAS_PENALTY;
}

/** Returns how well the query fits the best of a food's names. */
export function scoreNames({ names, kinds }: Ranking, query: IndexedQuery, candidate: Candidate): NameFit {
  const isTyped = (match: WordMatch): boolean =>
    match.matchType !== undefined && match.role !== "accompaniment" && isScoredMatch(match, candidate);
  const hasKind = kinds.some(terms => terms.every(term => query.wordMatchesByTerm.get(term)?.some(isTyped)));
  const isQueryTerm = (term: string): boolean => query.wordMatchesByTerm.has(term);
  let isNameUnmatched = false;
  let bestFit: NameFit = { score: -Infinity, fullNameWords: 0, hasKind };
  let bestAlias: FoodName | undefined;
  names.forEach((name, nameIndex) => {
    if (nameIndex > 0 && !name.terms.some(isQueryTerm)) return;
    const fit = scoreName(name, query, candidate, hasKind);
    if (nameIndex === 0) isNameUnmatched = fit.score < 0;
    else fit.score -= isNameUnmatched ? getHiddenAliasPenalty(fit, query, candidate) : ALIAS_PENALTY;
    if (fit.score <= bestFit.score) return;
    bestFit = fit;
    if (nameIndex > 0) bestAlias = name;
  });
  return bestAlias && lacksDietPrefix(bestAlias, query, candidate)
    ? { score: bestFit.score - UNTYPED_DIET_PENALTY, fullNameWords: 0, hasKind: false }
    : bestFit;
}
