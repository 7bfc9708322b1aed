import { findChainFood } from "../../text/findChainFood";
import { findName, isDish, isProtein } from "../names";
import type { NameToken, ParseContext, Token } from "../types";
import { isComboWord } from "./expandComboMeals";

function findCompanyFood(companyName: string, context: ParseContext): NameToken | null {
  const chainFood = findName(context, findChainFood(companyName));
  return findName(context, companyName) ?? (chainFood && { ...chainFood, typedText: companyName });
}

/** A company stands for its typical food where no food follows it: "half a pint of Ben and Jerry's", "a KFC meal". */
export function markCompaniesAsFoods(tokens: Token[], context: ParseContext): Token[] {
  const names = tokens.filter(token => token.type === "name");
  return tokens.map((token, index) => {
    const next = tokens[index + 1];
    const isLast = next === undefined || (next.type === "separator" && next.link !== "contents");
    if (token.type !== "company" || !isLast) return token;
    const isEntree = isComboWord(tokens, index + 1) && !names.some(name => isDish(name) || isProtein(name));
    const previous = tokens[index - 1];
    const isListed = previous?.text === "and" || (next?.text === "and" && tokens[index + 2]?.type !== "separator");
    const isFood = isEntree || isListed || names.length === 0 || previous?.type === "amount";
    return (isFood && findCompanyFood(token.text, context)) || token;
  });
}
