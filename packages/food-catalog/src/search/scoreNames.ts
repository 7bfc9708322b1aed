import type { CatalogData } from "../data/catalogData";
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
  matchesByTermIndex: Map<number, WordMatch[]>;
  hasTerm(termIndex: number): boolean;
  /** Term indexes of the diet prefixes that the query lacks. */
  untypedDietPrefixes: number[];
  dialect: number;
  isShortPrefix: boolean;
}

export interface NameFit {
  score: number;
  /** Bit mask of the query words that spell out one of the food's names. 0 when they spell out none. */
  fullNameWords: number;
  /** True when the query contains one of the food's kinds. */
  hasKind: boolean;
  /** True when an alias fits better than the displayed name. */
  isAlias?: boolean;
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
const DIET_PREFIX_TERMS = "diet fat light lite low nonalcoholic nonfat reduced vegan".split(" ");

export function indexQuery({ getTermIndex }: CatalogData, words: QueryWord[], dialect: number): IndexedQuery {
  const matchesByTermIndex = new Map<number, WordMatch[]>();
  function getMatches(term: string): WordMatch[] {
    const termIndex = getTermIndex(term);
    const matches = matchesByTermIndex.get(termIndex) ?? [];
    matchesByTermIndex.set(termIndex, matches);
    return matches;
  }

  words.forEach(({ role, matchTypesByTerm }, wordIndex) => {
    matchTypesByTerm.forEach((matchType, term) => getMatches(term).push({ wordIndex, role, matchType }));
  });
  words.forEach(({ text, role }, wordIndex) => {
    for (const matches of findRelatedTerms(stemWord(text)).map(getMatches)) {
      // One term cannot stand for itself and for a related word: "beef" does not spell out "beef and pork".
      if (!matches[0]?.matchType) matches.push({ wordIndex, role, matchType: undefined });
    }
  });
  const hasTerm = matchesByTermIndex.has.bind(matchesByTermIndex);
  const untypedDietPrefixes = DIET_PREFIX_TERMS.map(getTermIndex).filter(termIndex => !hasTerm(termIndex));
  return { matchesByTermIndex, hasTerm, untypedDietPrefixes, dialect, isShortPrefix: isShortPrefix(words) };
}

function isSecondary(role: WordRole | undefined): boolean {
  return role === "accompaniment" || role === "variety";
}

/** Bonuses count only for the match type that set the penalty, so an exact "milk" gets no bonus from "milkshake". */
function isScoredMatch({ wordIndex, matchType }: WordMatch, { matchTypes }: Candidate): boolean {
  return matchType === matchTypes[wordIndex] || matchType === "cookingMethod";
}

function scoreName(name: FoodName, query: IndexedQuery, candidate: Candidate, hasKind: boolean): NameFit {
  const { termIndexes, headIndex } = name;
  let matchedWords = 0;
  let matchedWordCount = 0;
  let extraTermCount = 0;
  let headRole: WordRole | undefined;
  // Indexed loops, because an interpreter allocates a closure or an iterator for each name and term otherwise.
  for (let index = 0; index < termIndexes.length; index++) {
    const termIndex = termIndexes[index] ?? 0;
    const matches = query.matchesByTermIndex.get(termIndex);
    if (!matches) {
      extraTermCount++;
      continue;
    }
    const previousWords = matchedWords;
    for (let matchIndex = 0; matchIndex < matches.length; matchIndex++) {
      const match = matches[matchIndex];
      // One word cannot cover two terms: "ch" does not spell out "chocolate chips".
      if (!match || matchedWords & (1 << match.wordIndex) || !isScoredMatch(match, candidate)) continue;
      matchedWords |= 1 << match.wordIndex;
      matchedWordCount++;
      if (index === headIndex || (index > headIndex && match.role === "head")) headRole = match.role;
    }
    if (matchedWords === previousWords && termIndexes.indexOf(termIndex) === index) extraTermCount++;
  }

  const score = matchedWordCount * NAME_WORD_BONUS - extraTermCount * EXTRA_NAME_TERM_PENALTY;
  // "Pasta with sauce" does not spell out "pasta sauce".
  if (extraTermCount > 0 || isSecondary(headRole) || !(name.dialects & query.dialect)) {
    return { score: score + (hasKind ? KIND_BONUS : 0), fullNameWords: 0, hasKind };
  }
  const fullNameBonus = (FULL_NAME_BONUS * matchedWordCount) / candidate.matchTypes.length;
  // The head separates "chocolate milk" from "milk chocolate".
  const headBonus = headRole === "head" ? HEAD_BONUS : 0;
  return { score: score + KIND_BONUS + fullNameBonus + headBonus, fullNameWords: matchedWords, hasKind: true };
}

/** A diet form has the words of several foods, so it needs its prefix unless one alias has every word of the query. */
function lacksDietPrefix({ termIndexes }: FoodName, query: IndexedQuery, { matchTypes }: Candidate): boolean {
  if (!query.untypedDietPrefixes.includes(termIndexes[0] ?? -1)) return false;
  return termIndexes.filter(query.hasTerm).length < matchTypes.length;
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
    match.matchType !== undefined && !isSecondary(match.role) && isScoredMatch(match, candidate);
  const hasKind = kinds.some(kind => kind.every(termIndex => query.matchesByTermIndex.get(termIndex)?.some(isTyped)));
  let isNameUnmatched = false;
  let bestFit: NameFit = { score: -Infinity, fullNameWords: 0, hasKind };
  let bestAlias: FoodName | undefined;
  names.forEach((name, nameIndex) => {
    if (nameIndex > 0 && !name.termIndexes.some(query.hasTerm)) return;
    const fit = scoreName(name, query, candidate, hasKind);
    if (nameIndex === 0) isNameUnmatched = fit.score < 0;
    else fit.score -= isNameUnmatched ? getHiddenAliasPenalty(fit, query, candidate) : ALIAS_PENALTY;
    if (fit.score <= bestFit.score) return;
    bestFit = fit;
    if (nameIndex > 0) bestAlias = name;
  });
  bestFit.isAlias = bestAlias !== undefined;
  return bestAlias && lacksDietPrefix(bestAlias, query, candidate)
    ? { score: bestFit.score - UNTYPED_DIET_PENALTY, fullNameWords: 0, hasKind: false, isAlias: true }
    : bestFit;
}
