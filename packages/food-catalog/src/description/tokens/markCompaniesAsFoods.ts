import { findChainFood } from "../../text/findChainFood";
import { createNounList } from "../../text/wordList";
import { findName, isDish, isDrink, isKindOf, isProtein, isSide } from "../names";
import type { NameToken, ParseContext, Token } from "../types";

const COMBO_ENTREES = createNounList("burger, big mac, whopper, slider, chicken sandwich, fried chicken, tenders");

function findCompanyFood(companyName: string, context: ParseContext): NameToken | null {
  const chainFood = findName(context, findChainFood(companyName));
  return findName(context, companyName) ?? (chainFood && { ...chainFood, typedText: companyName });
}

/** Returns the fries and cola of a fast-food meal, except those that `typedNames` replace. */
function listComboSides(typedNames: NameToken[], countTokens: Token[], context: ParseContext): Token[] {
  const texts = [typedNames.some(isSide) ? [] : "fries", typedNames.some(isDrink) ? [] : "cola"].flat();
  return texts
    .flatMap(text => findName(context, text) ?? [])
    .flatMap((name): Token[] => [{ type: "separator", text: ",", link: "comma" }, ...countTokens, name]);
}

/** A company stands for its typical food where no food follows it: "half a pint of Ben and Jerry's", "a KFC meal". */
export function markCompaniesAsFoods(tokens: Token[], context: ParseContext): Token[] {
  const names = tokens.filter(token => token.type === "name");
  return tokens.flatMap((token, index) => {
    const next = tokens[index + 1];
    const isLast = next === undefined || (next.type === "separator" && next.link !== "contents");
    if (token.type !== "company" || !isLast) return token;
    const food = findCompanyFood(token.text, context);
    if (food === null) return token;

    const previous = tokens[index - 1];
    const countTokens: Token[] =
      previous?.type === "amount" ? [{ ...previous, amount: { ...previous.amount, unit: "serving" } }] : [];
    const isCombo = /^(meal|combo)s?$/.test(next?.text ?? "") && isKindOf(food, COMBO_ENTREES);
    if (isCombo && !names.some(name => isDish(name) || isProtein(name)))
      return [food, ...listComboSides(names, countTokens, context)];
    return names.length === 0 || countTokens.length > 0 ? food : token;
  });
}
