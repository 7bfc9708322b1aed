import type { Token } from "../types";

type SpanReader = (text: string, startIndex: number, endIndex: number) => Token[] | null;

/**
 * Replaces each run of up to `maxWordCount` unclassified words that `readSpan` accepts, longest first. It scans from
 * the right because the last word is the head noun: "baked chicken thigh" has "chicken thigh", not "baked chicken".
 */
export function replaceSpans(tokens: Token[], maxWordCount: number, readSpan: SpanReader): Token[] {
  const words = tokens.map(token => token.text);
  const reversedTokens: Token[] = [];
  let endIndex = tokens.length;
  while (endIndex > 0) {
    let startIndex = endIndex;
    while (endIndex - startIndex < maxWordCount && tokens[startIndex - 1]?.type === "word") startIndex -= 1;

    let replacement: Token[] | null = null;
    for (; startIndex < endIndex && replacement === null; startIndex += 1) {
      replacement = readSpan(words.slice(startIndex, endIndex).join(" "), startIndex, endIndex);
    }
    reversedTokens.push(...(replacement ?? tokens.slice(endIndex - 1, endIndex)).reverse());
    endIndex = startIndex - 1;
  }
  return reversedTokens.reverse();
}

/** Returns the text of each token, or an empty string for one that is already classified. */
export function listUnclassifiedWords(tokens: Token[]): string[] {
  return tokens.map(token => (token.type === "word" ? token.text : ""));
}
