import { decode } from "vlq";

import { PRIOR_SCALE } from "./catalogFile";

export interface FoodName {
  termIndexes: number[];
  /** Index of the head term in `termIndexes`. */
  headIndex: number;
  /** Bit mask of the dialects in which the name means this food. */
  dialects: number;
}

/** The ranking data of one food. */
export interface Ranking {
  /** The part of a food's score that does not depend on the query. */
  prior: number;
  /** The display name, then its aliases and synonyms. */
  names: FoodName[];
  /** Term indexes of what the food is a kind of: "cheese" for Brie, "chicken" and "breast" for chicken breast. */
  kinds: number[][];
}

/** Only everyday foods, dishes and their ingredients have a prior this high. */
export const MIN_COMMON_FOOD_PRIOR = 3;

export function decodeRanking(row: string): Ranking {
  const numbers = decode(row);
  let offset = 0;
  const readNumber = (): number => numbers[offset++] ?? 0;
  function readTermIndexes(): number[] {
    const termCount = readNumber();
    offset += termCount;
    return numbers.slice(offset - termCount, offset);
  }

  const prior = readNumber() / PRIOR_SCALE;
  const names: FoodName[] = [];
  const kinds: number[][] = [];
  for (let nameCount = readNumber(); nameCount > 0; nameCount--) {
    names.push({ dialects: readNumber(), headIndex: readNumber(), termIndexes: readTermIndexes() });
  }
  while (offset < numbers.length) kinds.push(readTermIndexes());
  // Rankings are cached, and a copy drops the spare capacity that `push` reserves.
  return { prior, names: names.slice(), kinds: kinds.slice() };
}
