import type { CatalogFile, RankingRow } from "../src/search/catalogData";
import { COOKED_TERM } from "../src/text/interpretQuery";
import { expandSynonyms } from "../src/text/synonyms";
import { extractTerms, splitWords, stemWord } from "../src/text/tokenize";
import type { CatalogEntry } from "./createCatalogEntries";
import { FOOD_GROUPS, MEAT_GROUPS } from "./foodGroups";

/** Nouns that people leave out: "Camembert" for Camembert cheese. */
const IMPLIED_NOUN = /^(.+) (cheese|mushrooms?|seaweed|melon|lettuce|(red|white) wine)$/i;
const GENERIC_VARIETY = /^(white|brown|red|oyster|straw|goat|cream|brick|caraway|bitter|horned|liver|blue|imitation)$/i;

const MEAT_NOUN = /^(chicken|beef|pork|turkey|lamb)$/;

function createPhrases(texts: string[]): string[][] {
  const phrases = texts.flatMap(text => expandSynonyms(extractTerms(text))).filter(terms => terms.length > 0);
  return [...new Map(phrases.map(terms => [terms.join(" "), terms])).values()];
}

function listNames({ name, aliases }: CatalogEntry): string[] {
  const [, variety] = IMPLIED_NOUN.exec(name) ?? [];
  return [name, ...aliases, ...(variety && !GENERIC_VARIETY.test(variety) ? [variety] : [])];
}

/** Returns the head noun of the name, and USDA's first segment. */
function listCategories({ name, usdaDescription, foodGroupCode }: CatalogEntry): string[] {
  const [mainPart = ""] = name.split(/ (?:with|in|on|from|made) /);
  const headNoun = splitWords(mainPart).at(-1) ?? "";
  const [usdaHead = ""] = usdaDescription.split(/[,(]/);
  // "Orange chicken" and "Macaroni and cheese" are dishes, not kinds of chicken and cheese.
  const isDish = /(and|&) \S+$/.test(mainPart) || (MEAT_NOUN.test(headNoun) && !MEAT_GROUPS.includes(foodGroupCode));
  return isDish ? [usdaHead] : [headNoun, usdaHead];
}

function getStateWords({ isCooked, isUncooked, foodGroupCode }: CatalogEntry): string {
  if (!isUncooked) return isCooked ? COOKED_TERM : "";
  return [FOOD_GROUPS.grains, FOOD_GROUPS.legumes].includes(foodGroupCode) ? "raw dry" : "raw";
}

function listSearchableTexts(entry: CatalogEntry): string[] {
  const descriptions = [entry.detail, entry.usdaDescription, entry.usdaCommonNames].map(text =>
    text.replace(/\b(without|not|no|other than) [^,]+|URMIS|IMPS|# ?\w+|includes USDA commodity.*/gi, ""),
  );
  return [...listNames(entry), ...descriptions, getStateWords(entry)];
}

export function createSearchIndex(
  entries: CatalogEntry[],
): Pick<CatalogFile, "rankings" | "foodIndexesByTerm" | "termsByWord"> {
  const foodIndexesByTerm = new Map<string, number[]>();
  const words = new Set<string>();

  entries.forEach((entry, foodIndex) => {
    const texts = listSearchableTexts(entry);
    for (const word of splitWords(texts.join(" "))) words.add(word);
    for (const term of new Set(createPhrases(texts).flat())) {
      const foodIndexes = foodIndexesByTerm.get(term) ?? [];
      foodIndexes.push(foodIndex);
      foodIndexesByTerm.set(term, foodIndexes);
    }
  });

  const termsByWord = new Map([...foodIndexesByTerm.keys()].map(term => [term, term]));
  for (const word of words) if (foodIndexesByTerm.has(stemWord(word))) termsByWord.set(word, stemWord(word));

  return {
    rankings: entries.map((entry): RankingRow => [
      Number(entry.prior.toFixed(2)),
      createPhrases(listNames(entry)),
      createPhrases(listCategories(entry)),
    ]),
    foodIndexesByTerm: [...foodIndexesByTerm],
    termsByWord: [...termsByWord],
  };
}
