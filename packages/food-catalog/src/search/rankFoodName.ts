import type { CatalogData } from "../data/catalogData";
import { findChainFood } from "../text/findChainFood";
import { interpretQuery, isShortPrefix, markUnfinished, type QueryWord } from "../text/interpretQuery";
import { removeCompanyNames } from "../text/removeCompanyNames";
import { findFoodIndexByName } from "./findFoodIndexByName";
import { type RankedFood, rankFoods } from "./rankFoods";

export interface NameRanking {
  words: QueryWord[];
  rankedFoods: RankedFood[];
  /** True when `words` leave out a company that the name has. */
  omitsCompany: boolean;
}

/** A chain's name this short may be an unfinished word: "pret" of "pretzels". */
const MAX_PREFIX_LENGTH = 5;

/** Ranks the foods for `foodName`. A company's name is ignored unless USDA has that company's own food. */
export function rankFoodName(data: CatalogData, foodName: string, dialect: number): NameRanking {
  function rankText(text: string): NameRanking {
    const typedWords = interpretQuery(data.vocabulary, text);
    // "Wat" is a word of "misir wat", but alone it is the start of "water". "Egg" is a whole name.
    const isUnfinished = isShortPrefix(typedWords) && findFoodIndexByName(data, text, dialect) === undefined;
    const words = isUnfinished ? typedWords.map(markUnfinished) : typedWords;
    return { words, rankedFoods: rankFoods(data, words, dialect), omitsCompany: text !== foodName };
  }

  const chainFood = findChainFood(foodName);
  if (chainFood !== "" && foodName.length > MAX_PREFIX_LENGTH) return rankText(chainFood);

  const ranking = rankText(foodName);
  const hasEveryWord = ranking.rankedFoods[0]?.matchTypes.every(
    (matchType, index) =>
      matchType === "exact" || matchType === "completion" || ranking.words[index]?.role === "optional",
  );
  if (hasEveryWord) return ranking;
  const genericName = removeCompanyNames(foodName);
  return genericName === foodName.trim() ? ranking : rankText(genericName || chainFood);
}
