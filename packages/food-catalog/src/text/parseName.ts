import { isStopWord, splitWords, stemWord } from "./tokenize";

export interface ParsedName {
  terms: string[];
  /** Index of the head term: the one before the first link word, or else the last one. */
  headIndex: number;
}

const LINK_WORDS = new Set(["and", "n", "with", "in", "on"]);

export function parseName(name: string): ParsedName {
  const words = splitWords(name.replace(/&/g, " and ")).filter(word => !isStopWord(word) || LINK_WORDS.has(word));
  const terms = words.filter(word => !LINK_WORDS.has(word)).map(stemWord);
  const linkIndex = words.findIndex(word => LINK_WORDS.has(word));
  return { terms, headIndex: (linkIndex > 0 ? linkIndex : terms.length) - 1 };
}
