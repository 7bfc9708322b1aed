import { encode } from "vlq";

import {
  type CatalogFile,
  FIELD_SEPARATOR,
  LIST_SEPARATOR,
  PRIOR_SCALE,
  ROW_SEPARATOR,
} from "../../src/data/catalogFile";
import { ALIAS_PENALTY } from "../../src/search/scoreNames";
import { stemWord } from "../../src/text/tokenize";
import type { SearchDocument } from "./createSearchDocument";
import { createIndexGetter, type IndexGetter, sortByFrequency } from "./indexValues";

function encodeRanking({ prior, names, kinds }: SearchDocument, getTermIndex: IndexGetter): string {
  const encodeTermList = (terms: string[]): number[] => [terms.length, ...terms.map(getTermIndex)];
  return encode([
    Math.round(prior * PRIOR_SCALE),
    names.length,
    ...names.flatMap(({ dialects, headIndex, terms }) => [dialects, headIndex, ...encodeTermList(terms)]),
    ...kinds.flatMap(encodeTermList),
  ]);
}

function encodeDifferences(foodIndexes: Set<number>): string {
  return encode([...foodIndexes].map((foodIndex, index, all) => foodIndex - (all[index - 1] ?? 0)));
}

function encodeTerms(documents: SearchDocument[], terms: string[], getTermIndex: IndexGetter): string[] {
  const rows = terms.map(term => ({
    words: new Set([term]),
    postings: new Set<number>(),
    namedFoods: new Set<number>(),
  }));
  const bestScoresByName = new Map<string, number>();
  documents.forEach((document, foodIndex) => {
    for (const term of document.terms) rows[getTermIndex(term)]?.postings.add(foodIndex);
    for (const word of document.words) {
      if (document.terms.includes(stemWord(word))) rows[getTermIndex(stemWord(word))]?.words.add(word);
    }
    document.names.forEach((name, nameIndex) => {
      const score = document.prior - (nameIndex > 0 ? ALIAS_PENALTY : 0);
      if (score <= (bestScoresByName.get(JSON.stringify(name)) ?? -Infinity)) return;
      bestScoresByName.set(JSON.stringify(name), score);
      rows[Math.max(...name.terms.map(getTermIndex))]?.namedFoods.add(foodIndex);
    });
  });
  return rows.map(({ words, postings, namedFoods }) =>
    [[...words].join(LIST_SEPARATOR), encodeDifferences(postings), encodeDifferences(namedFoods)].join(FIELD_SEPARATOR),
  );
}

export function encodeSearchIndex(documents: SearchDocument[]): Pick<CatalogFile, "rankings" | "terms"> {
  const terms = sortByFrequency(documents.flatMap(document => [...document.terms, ...document.kinds.flat()]));
  const getTermIndex = createIndexGetter(terms);
  return {
    rankings: documents.map(document => encodeRanking(document, getTermIndex)).join(ROW_SEPARATOR),
    terms: encodeTerms(documents, terms, getTermIndex).join(ROW_SEPARATOR),
  };
}
