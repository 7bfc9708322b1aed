import { decode } from "vlq";

import type { ParsedName } from "../text/parseName";
import { FIELD_SEPARATOR, LIST_SEPARATOR, PRIOR_SCALE } from "./catalogFile";

export interface FoodName extends ParsedName {
  /** Bit mask of the dialects in which the name means this food. */
  dialects: number;
}

/** The ranking data of one food. */
export interface Ranking {
  /** The part of a food's score that does not depend on the query. */
  prior: number;
  /** The display name, then its aliases and synonyms. */
  names: FoodName[];
  /** Terms of what the food is a kind of: "cheese" for Brie, "chicken" and "breast" for chicken breast. */
  kinds: string[][];
}

/** Only everyday foods, dishes and their ingredients have a prior this high. */
export const MIN_COMMON_FOOD_PRIOR = 3;

export function decodeRanking(row: string, terms: string[]): Ranking {
  const fields = row.split(FIELD_SEPARATOR);
  const decodeLists = (field?: string): number[][] => (field ? field.split(LIST_SEPARATOR).map(decode) : []);
  const getTerm = (termIndex: number): string => terms[termIndex] ?? "";
  return {
    prior: (decode(fields[0] ?? "")[0] ?? 0) / PRIOR_SCALE,
    names: decodeLists(fields[1]).map(numbers => ({
      dialects: numbers[0] ?? 0,
      headIndex: numbers[1] ?? 0,
      terms: numbers.slice(2).map(getTerm),
    })),
    kinds: decodeLists(fields[2]).map(termIndexes => termIndexes.map(getTerm)),
  };
}
