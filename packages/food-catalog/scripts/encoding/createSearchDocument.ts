import { COOKED_TERM } from "../../src/text/interpretQuery";
import { normalizeDietWords } from "../../src/text/normalizeDietWords";
import { type ParsedName, parseName } from "../../src/text/parseName";
import { DIALECTS } from "../../src/text/regions";
import { expandSynonyms } from "../../src/text/synonyms";
import { extractTerms, getNameKey, splitWords } from "../../src/text/tokenize";
import type { CatalogEntry } from "../catalogEntry";
import { MEAT_GROUPS } from "../foodGroups";
import { listUncookedWords } from "../names/findUncookedForm";
import type { RegionalName } from "../names/readRegionalNames";

interface DocumentName extends ParsedName {
  dialects: number;
}

/** `prior`, `names` and `kinds` become the food's `Ranking`, in which each term is a term index. */
export interface SearchDocument {
  prior: number;
  names: DocumentName[];
  kinds: string[][];
  terms: string[];
  /** The words as written, such as "cookies" for the term "cooky". */
  words: string[];
}

/** Nouns that queries omit: "Camembert" for Camembert cheese. */
const IMPLIED_NOUN = /^(.+) (cheese|mushrooms?|seaweed|melon|lettuce|(red|white) wine)$/i;
const GENERIC_VARIETY =
  /^(white|brown|red|oyster|straw|goat|cream|brick|caraway|bitter|horned|liver|blue|imitation|cooked|american|winter)$/i;
/** Names whose last noun is not their kind. */
const MISLEADING_NAME = /^((crab|fish|rice) cakes?|(root|ginger) beer)$/i;
const MEAT_NOUN = /^(chicken|beef|pork|turkey|lamb)$/;
const UNSEARCHABLE_TEXT =
  /\b(without|not|no(?! sugar)|other than|may have) [^,]+|dry heat|URMIS|IMPS|# ?\w+|includes USDA commodity.*/gi;

function selectDistinct<Item>(items: Item[]): Item[] {
  return [...new Map(items.map(item => [JSON.stringify(item), item])).values()];
}

function listNames({ name, aliases, dish }: CatalogEntry): string[] {
  const [, variety] = (!dish && IMPLIED_NOUN.exec(name)) || [];
  const names = [name, ...aliases, ...(variety && !GENERIC_VARIETY.test(variety) ? [variety] : [])];
  return [...names, ...names.map(normalizeDietWords)];
}

function expandName({ terms, headIndex }: ParsedName): ParsedName[] {
  const termAfterLink = terms[headIndex + 1];
  return expandSynonyms(terms).map(variant => {
    const linkIndex = termAfterLink === undefined ? variant.length : variant.indexOf(termAfterLink, 1);
    return { terms: variant, headIndex: variant === terms || linkIndex === -1 ? headIndex : linkIndex - 1 };
  });
}

/** A regional name belongs only to the foods that are listed for it. */
function assignDialects(name: ParsedName, entry: CatalogEntry, regionalNames: RegionalName[]): DocumentName {
  const meanings = regionalNames.filter(({ nameKey }) => nameKey === name.terms.join(" "));
  const ownMeanings = meanings.filter(({ foodName }) => getNameKey(foodName) === getNameKey(entry.name));
  const dialects = meanings.length === 0 ? DIALECTS.all : ownMeanings.reduce((mask, { dialect }) => mask | dialect, 0);
  return { ...name, dialects };
}

/** Returns the head noun of the name, and the first segment of the description. */
function listKinds({ name, description, foodGroupCode }: CatalogEntry): string[] {
  const [mainPart = ""] = name.split(/ (?:with|in|on|from|made) /);
  const headNoun = splitWords(mainPart).at(-1) ?? "";
  const [firstSegment = ""] = description.split(/[,(]/);
  // "Orange chicken" and "Macaroni and cheese" are dishes, not kinds of chicken and cheese.
  const isDish = /(and|&) \S+$/.test(mainPart) || (MEAT_NOUN.test(headNoun) && !MEAT_GROUPS.includes(foodGroupCode));
  return isDish || MISLEADING_NAME.test(name) ? [firstSegment] : [headNoun, firstSegment];
}

function listStateWords(entry: CatalogEntry): string[] {
  if (entry.isUncooked) return listUncookedWords(entry);
  return entry.isCooked ? [COOKED_TERM] : [];
}

function createPhrases(texts: string[]): string[][] {
  return selectDistinct(texts.flatMap(text => expandSynonyms(extractTerms(text))).filter(terms => terms.length > 0));
}

export function createSearchDocument(entry: CatalogEntry, regionalNames: RegionalName[]): SearchDocument {
  if (entry.isHidden) return { prior: entry.prior, names: [], kinds: [], terms: [], words: [] };
  const names = [...new Set(listNames(entry))];
  const descriptions = [entry.dish ? "" : entry.detail, entry.description].map(text =>
    text.replace(UNSEARCHABLE_TEXT, ""),
  );
  const texts = [...names, ...descriptions, ...listStateWords(entry)];
  return {
    prior: entry.prior,
    names: selectDistinct(names.map(parseName).flatMap(expandName)).map(name =>
      assignDialects(name, entry, regionalNames),
    ),
    kinds: createPhrases(listKinds(entry)),
    terms: [...new Set(createPhrases(texts).flat())],
    words: splitWords(texts.join(" ")),
  };
}
