import type { CatalogData } from "../data/catalogData";
import type { MatchType, QueryWord, WordRole } from "../text/interpretQuery";
import {
  type Candidate,
  findFullMatches,
  findPartialMatches,
  findWordPostings,
  type WordPostings,
} from "./findCandidates";
import { findMainWords } from "./findMainWords";
import { indexQuery, type NameFit, scoreNames } from "./scoreNames";

export interface RankedFood extends Candidate {
  nameFit: NameFit;
  score: number;
}

const MATCH_PENALTIES: Record<MatchType, number> = {
  exact: 0,
  completion: 0.5,
  cookingMethod: 2,
  closeTypo: 5,
  distantTypo: 5,
  extension: 10.5,
};
/** For a lone word that starts a longer one, which is likelier than a typo: "prot" is "protein", not "port". */
const PREFIX_MATCH_PENALTIES: Record<MatchType, number> = { ...MATCH_PENALTIES, closeTypo: 10 };
const UNMATCHED_WORD_PENALTIES: Record<WordRole, number> = {
  optional: 1,
  variety: 4,
  accompaniment: 5,
  modifier: 7,
  head: 11,
};
/** A missing required word has a higher penalty when fewer foods than this have it, because it is more specific. */
const COMMON_WORD_FOOD_COUNT = 300;
const RARITY_WEIGHT = 0.8;

function getMatchPenalties([word, ...otherWords]: QueryWord[]): Record<MatchType, number> {
  const [bestMatchType] = word?.matchTypesByTerm.values() ?? [];
  return otherWords.length === 0 && bestMatchType === "completion" ? PREFIX_MATCH_PENALTIES : MATCH_PENALTIES;
}

function getUnmatchedPenalty({ role }: QueryWord, foodCount: number): number {
  const rarity = role === "optional" ? 0 : Math.max(0, Math.log(COMMON_WORD_FOOD_COUNT / (foodCount + 1)));
  return UNMATCHED_WORD_PENALTIES[role] + rarity * RARITY_WEIGHT;
}

function compareByScore(first: RankedFood, second: RankedFood): number {
  return second.score - first.score || first.foodIndex - second.foodIndex;
}

function rankCandidates(
  data: CatalogData,
  words: QueryWord[],
  dialect: number,
  postings: WordPostings[],
  candidates: Candidate[],
): RankedFood[] {
  const query = indexQuery(data, words, dialect);
  const unmatchedPenalties = words.map((word, index) =>
    getUnmatchedPenalty(word, postings[index]?.foodIndexes.length ?? 0),
  );
  const matchPenalties = getMatchPenalties(words);

  function addPenalty(sum: number, matchType: MatchType | undefined, wordIndex: number): number {
    const isMatched = matchType === "exact" || (matchType && words[wordIndex]?.role !== "optional");
    return sum + (isMatched ? matchPenalties[matchType] : (unmatchedPenalties[wordIndex] ?? 0));
  }

  function rankCandidate(candidate: Candidate): RankedFood {
    const { foodIndex, matchTypes } = candidate;
    const ranking = data.getRanking(foodIndex);
    const nameFit = scoreNames(ranking, query, candidate);
    return { foodIndex, matchTypes, nameFit, score: ranking.prior + nameFit.score - matchTypes.reduce(addPenalty, 0) };
  }

  return candidates.map(rankCandidate).sort(compareByScore);
}

/** Makes `mainWords` the name that a result must keep, and the other required words its variety. */
function assignRoles(words: QueryWord[], mainWords: QueryWord[]): QueryWord[] {
  return words.map(word => {
    if (word.role === "optional" || word.role === "accompaniment") return word;
    return { ...word, role: mainWords.includes(word) ? "head" : "variety" };
  });
}

/**
 * Returns the foods that match `words`, best first. Foods that lack a word join only when the best food with every
 * word is not of the kind that was asked for, as a salad dressing is not a salad.
 */
export function rankFoods(data: CatalogData, words: QueryWord[], dialect: number): RankedFood[] {
  const postings = words.map(word => findWordPostings(data, word));
  const fullMatches = rankCandidates(data, words, dialect, postings, findFullMatches(data, postings));
  const [best] = fullMatches;
  if (words.length === 1 || (best?.nameFit.hasKind && !best.matchTypes.includes("extension"))) return fullMatches;

  const candidates = [...fullMatches, ...findPartialMatches(data, postings)];
  const mainWords = findMainWords(data, words, dialect);
  if (mainWords.length === 0) return rankCandidates(data, words, dialect, postings, candidates);
  const mainIndexes = mainWords.map(word => words.indexOf(word));
  const mainCandidates = candidates.filter(({ matchTypes }) => mainIndexes.some(index => matchTypes[index]));
  return rankCandidates(data, assignRoles(words, mainWords), dialect, postings, mainCandidates);
}
