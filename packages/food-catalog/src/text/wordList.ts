import { extractTerms, getNameKey } from "./tokenize";

export interface WordList {
  has(text: string): boolean;
}

export function splitEntries(entries: string): string[] {
  return entries.trim().split(/\s*,\s*/);
}

/** Returns a list that has exactly the comma-separated `entries`. It is indexed on first use. */
export function createWordList(entries: string): WordList {
  let texts: Set<string> | undefined;
  return { has: text => (texts ??= new Set(splitEntries(entries))).has(text) };
}

const MAX_CACHED_NAME_COUNT = 500;
/** The parser tests each name against dozens of noun lists. */
const mainTermsByName = new Map<string, readonly string[]>();

/** Returns the terms of a name up to its first qualifier: "apple" and "pie" for "Apple pies with cream". */
export function extractMainTerms(name: string): readonly string[] {
  if (mainTermsByName.size >= MAX_CACHED_NAME_COUNT) mainTermsByName.clear();
  const terms = mainTermsByName.get(name) ?? extractTerms(name.split(/[,(]| (?:with|in) /)[0] ?? "");
  mainTermsByName.set(name, terms);
  return terms;
}

/** Returns a list that has every name whose main part ends in one of `nouns`, singular or plural. */
export function createNounList(nouns: string): WordList {
  let nameKeys: Set<string> | undefined;
  return {
    has(name) {
      const keys = (nameKeys ??= new Set(splitEntries(nouns).map(getNameKey)));
      return extractMainTerms(name).some((_, index, terms) => keys.has(terms.slice(index).join(" ")));
    },
  };
}
