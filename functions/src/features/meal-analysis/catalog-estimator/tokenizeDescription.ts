import { findAmounts, type FoodAmount, splitAmountWords } from "@steadyplate/food-catalog";

import { ACCOMPANIMENT_WORDS, COMPOUND_NAME_PATTERN, IGNORED_WORDS, REWRITE_RULES, STOP_WORDS } from "./vocabulary";

export type Token =
  | { type: "amount"; text: string; amount: FoodAmount }
  | { type: "name"; text: string }
  | { type: "separator"; text: string };

/** Punctuation and symbols, except a decimal mark or fraction bar before a digit, and the slash of "w/". */
const PUNCTUATION_PATTERN = /[^\p{L}\p{N} .,/'%()~×–-]|[.,](?!\d)|(?<=\p{L})[.,]|(?<!\d|\bw)\/| [-–] (?!\d)/gu;

function normalizeDescription(description: string): string[] {
  let text = description
    .toLowerCase()
    .normalize("NFD")
    .replace(/(?<=[a-z])\p{M}/gu, "")
    .normalize("NFC")
    .replace(/[^\S\n]+/g, " ");
  for (const [pattern, replacement] of REWRITE_RULES) text = text.replace(pattern, replacement);
  const words = splitAmountWords(text.replace(PUNCTUATION_PATTERN, " | "));
  return words.filter(word => !IGNORED_WORDS.has(word));
}

/** Returns `words` with each compound name, such as "mac and cheese", as a single word with underscores. */
function joinCompoundNames(words: string[]): string[] {
  const text = words.join(" ").replace(COMPOUND_NAME_PATTERN, name => name.replaceAll(" ", "_"));
  return text.split(" ");
}

function isSeparator(word: string): boolean {
  const hasContent = /[\p{L}\p{N}%]/u.test(word);
  return !hasContent || STOP_WORDS.has(word) || ACCOMPANIMENT_WORDS.has(word);
}

/** Splits `description` into amounts, runs of words that may name a food, and the words between them. */
export function tokenizeDescription(description: string): Token[] {
  const words = joinCompoundNames(normalizeDescription(description));
  const amountsByIndex = new Map(findAmounts(words).map(match => [match.startIndex, match]));
  const tokens: Token[] = [];

  let index = 0;
  while (index < words.length) {
    const match = amountsByIndex.get(index);
    const endIndex = match?.endIndex ?? index + 1;
    const text = words.slice(index, endIndex).join(" ").replaceAll("_", " ");
    const previousToken = tokens.at(-1);

    if (match) tokens.push({ type: "amount", text, amount: match.amount });
    else if (isSeparator(text)) tokens.push({ type: "separator", text });
    else if (previousToken?.type === "name") previousToken.text += ` ${text}`;
    else tokens.push({ type: "name", text });
    index = endIndex;
  }
  return tokens;
}
