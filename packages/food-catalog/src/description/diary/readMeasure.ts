import { resolvePortion } from "../../amounts/resolvePortion";
import { type FoodAmount, isMeasuredAmount, isStandardAmount } from "../../amounts/units";
import type { Link, NameToken, Token, WordToken } from "../types";

/** What a diary line says before the name: "2 large cookies, baked (30 g)". */
export interface Measure {
  amount: FoodAmount;
  /** The weight or volume that explains `amount`. */
  noteAmount: FoodAmount | undefined;
  /** Foods that serve as the unit. */
  nouns: NameToken[];
  descriptors: WordToken[];
}

const LIST_LINKS: Link[] = ["and", "clause", "eaten"];

function findMeasuredAmount(tokens: Token[]): FoodAmount | undefined {
  return tokens.flatMap(token => (token.type === "amount" ? token.amount : [])).find(isMeasuredAmount);
}

function addSize(amount: FoodAmount, tokens: Token[]): FoodAmount {
  const [size] = tokens.flatMap(token => (token.type === "amount" && token.amount.size) || []);
  return size && !isStandardAmount(amount) && amount.unit !== "slice" ? { size, ...amount } : amount;
}

/** Returns null when `tokens` start a list of foods: "2 eggs and brown". */
export function readMeasure(tokens: Token[]): Measure | null {
  const [first, ...others] = tokens;
  const continuesList = others.some(token => token.type === "separator" && LIST_LINKS.includes(token.link));
  if (first?.type !== "amount" || continuesList) return null;
  return {
    amount: addSize(first.amount, others),
    noteAmount: findMeasuredAmount(others),
    nouns: others.filter(token => token.type === "name"),
    descriptors: others.filter((token): token is WordToken => token.type === "descriptor" && token.text !== "whole"),
  };
}

/** The weight in "2 bars (26 g)" is of one bar or of both, whichever is nearer to the usual weight of `name`. */
function applyNoteAmount(amount: FoodAmount, noteAmount: FoodAmount, { food }: NameToken): FoodAmount {
  const usualItemGrams = resolvePortion(amount, food).grams / amount.quantity;
  const isTotal =
    amount.quantity > 1 && resolvePortion(noteAmount, food).grams > usualItemGrams * Math.sqrt(amount.quantity);
  return isTotal ? noteAmount : { ...noteAmount, quantity: noteAmount.quantity * amount.quantity };
}

/** Completes a count with the weight, size or unit in `nameTokens`. Any other number there is part of the name. */
export function calculateLineAmount({ amount, noteAmount }: Measure, nameTokens: Token[], name: NameToken): FoodAmount {
  if (isMeasuredAmount(amount)) return amount;
  if (noteAmount) return applyNoteAmount(amount, noteAmount, name);
  if (isStandardAmount(amount)) return amount;
  const packageAmount = findMeasuredAmount(nameTokens);
  if (packageAmount && amount.unit !== "slice") return applyNoteAmount(amount, packageAmount, name);

  const unit = nameTokens
    .map(token => (token.type === "amount" ? token.amount.unit : token.type === "unit" ? token.unit : null))
    .find(nameUnit => nameUnit !== null && nameUnit !== "whole");
  return addSize({ ...amount, unit: amount.unit ?? unit ?? null }, nameTokens);
}
