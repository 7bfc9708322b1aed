import { findAmounts, splitAmountWords } from "../amounts/findAmounts";
import type { AmountMatch } from "../amounts/readSimpleAmount";
import { parseCatalogQuery } from "../search/parseCatalogQuery";

/** True when either word starts the other, which covers a plural and a word that is still being typed. */
function isSameWord(first: string | undefined, second: string | undefined): boolean {
  return first !== undefined && second !== undefined && (first.startsWith(second) || second.startsWith(first));
}

/** Returns the index at which `queryWords` repeat an amount of the name next to the same word, or -1. */
function findNameAmount(
  queryWords: string[],
  nameWords: string[],
  { amount, startIndex, endIndex }: AmountMatch,
): number {
  const amountWords = nameWords.slice(startIndex, endIndex);
  // "Large latte" is the name "Latte, large".
  const isSizeOnly = amount.size !== undefined && amountWords.length === 1;
  return queryWords.findIndex(
    (_, index) =>
      amountWords.every((word, offset) => queryWords[index + offset] === word) &&
      (isSizeOnly ||
        isSameWord(queryWords[index - 1], nameWords[startIndex - 1]) ||
        isSameWord(queryWords[index + amountWords.length], nameWords[endIndex])),
  );
}

/** Like `parseFoodQuery`, except that a number or size of the food's name is no amount: "Five Guys burger". */
export function parseQueryForFood(query: string, food: { name: string }): ReturnType<typeof parseCatalogQuery> {
  const queryWords = splitAmountWords(query.toLowerCase());
  const nameWords = splitAmountWords(food.name.toLowerCase());
  for (const match of findAmounts(nameWords)) {
    const index = findNameAmount(queryWords, nameWords, match);
    if (index !== -1) queryWords.splice(index, match.endIndex - match.startIndex);
  }
  return parseCatalogQuery(queryWords.join(" "));
}
