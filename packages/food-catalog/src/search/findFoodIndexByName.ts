import type { CatalogData } from "../data/catalogData";
import type { FoodName } from "../data/decodeRanking";
import { normalizeDietWords } from "../text/normalizeDietWords";
import { parseName } from "../text/parseName";
import { ALIAS_PENALTY } from "./scoreNames";

/** Returns the likeliest food that has `text` as a whole name or alias. `text` may omit a link word but not add one. */
export function findFoodIndexByName(data: CatalogData, text: string, dialect: number): number | undefined {
  const { terms, headIndex } = parseName(normalizeDietWords(text));
  const termIndexes = terms.map(data.getTermIndex);
  const hasLinkWord = headIndex < terms.length - 1;
  const isSameName = (name: FoodName): boolean =>
    name.termIndexes.length === terms.length &&
    name.termIndexes.every((termIndex, index) => termIndex === termIndexes[index]) &&
    (!hasLinkWord || name.headIndex === headIndex) &&
    (name.dialects & dialect) !== 0;

  let best: { foodIndex: number; score: number } | undefined;
  for (const foodIndex of data.getNameCandidates(terms)) {
    const { prior, names } = data.getRanking(foodIndex);
    const nameIndex = names.findIndex(isSameName);
    const score = prior - (nameIndex > 0 ? ALIAS_PENALTY : 0);
    if (nameIndex !== -1 && score > (best?.score ?? -Infinity)) best = { foodIndex, score };
  }
  return best?.foodIndex;
}
