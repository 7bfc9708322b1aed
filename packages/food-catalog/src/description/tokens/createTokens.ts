import type { NameToken, Token } from "../types";
import { findWordRole } from "../words/grammarWords";

/** Returns the tokens for a word or phrase that names no food, or null when `text` has no such role. */
export function readGrammar(text: string, previousToken: Token | undefined): Token[] | null {
  const role = findWordRole(text);
  if (role === undefined) return null;
  if (role === "ignored") return [];
  // Elsewhere a company may stand for its food: "had a Subway".
  if (role === "company")
    return [{ type: /^(from|at|to|in)$/.test(previousToken?.text ?? "") ? "descriptor" : role, text }];
  return [role === "descriptor" ? { type: "descriptor", text } : { type: "separator", text, link: role }];
}

/** Records on `name` the misspellings that `tokens` were corrected from. */
export function addTypedText(name: NameToken, tokens: Token[]): NameToken {
  const typedWords = tokens.flatMap(token => (token.type === "word" && token.typedText) || []);
  return typedWords.length === 0 ? name : { ...name, typedText: [...new Set(typedWords)].join(" ") };
}
