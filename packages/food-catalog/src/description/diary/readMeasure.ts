import { resolvePortion } from "../../amounts/resolvePortion";
import { type FoodAmount, isMeasuredAmount, isStandardAmount } from "../../amounts/units";
import type { Link, NameToken, Token, WordToken } from "../types";

type AmountToken = Extract<Token, { type: "amount" }>;

/** What a diary line says before the name: "2 large cookies, baked (30 g)". */
export interface Measure {
  amount: FoodAmount;
  /** The weight or volume that explains `amount`. */
  note: AmountToken | undefined;
  /** Foods that serve as the unit. */
  nouns: NameToken[];
  descriptors: WordToken[];
}

const LIST_LINKS: Link[] = ["and", "clause", "eaten"];
/** A weight in a name that is more times the usual weight than this is that of the whole package. */
const MAX_ITEM_WEIGHT_RATIO = 4;
/** A larger count is of pieces, whatever unit the name has: "15 Chips, Scoops". */
const MAX_UNIT_COUNT = 6;

function findMeasuredAmount(tokens: Token[]): AmountToken | undefined {
  return tokens.filter(token => token.type === "amount").find(({ amount }) => isMeasuredAmount(amount));
}

function addSize(amount: FoodAmount, tokens: Token[]): FoodAmount {
  const [size] = tokens.flatMap(token => (token.type === "amount" && token.amount.size) || []);
  return size && !isStandardAmount(amount) ? { size, ...amount } : amount;
}

/** Returns null when `tokens` start a list of foods: "2 eggs and brown". */
export function readMeasure(tokens: Token[]): Measure | null {
  const [first, ...others] = tokens;
  const continuesList = others.some(token => token.type === "separator" && LIST_LINKS.includes(token.link));
  if (first?.type !== "amount" || continuesList) return null;
  return {
    amount: addSize(first.amount, others),
    note: findMeasuredAmount(others),
    nouns: others.filter(token => token.type === "name"),
    descriptors: others.filter((token): token is WordToken => token.type === "descriptor" && token.text !== "whole"),
  };
}

/** The weight in "2 bars (26 g)" is of one bar or of both, whichever is nearer to the usual weight of `name`. */
function applyNote(amount: FoodAmount, note: AmountToken, { food }: NameToken): FoodAmount {
  const { quantity, unit } = amount;
  const usualItemGrams = resolvePortion(amount, food).grams / quantity;
  const isPerItem =
    note.isEach ||
    unit === "serving" ||
    quantity < 1 ||
    resolvePortion(note.amount, food).grams < usualItemGrams * Math.sqrt(quantity);
  return isPerItem ? { ...note.amount, quantity: note.amount.quantity * quantity } : note.amount;
}

/** Returns the unit in "2 Cheddar, Slices", or the count in "1 Nuggets, 10 Piece". */
function applyNameUnit(amount: FoodAmount, nameTokens: Token[]): FoodAmount {
  // A unit before a food is part of its name: "Chocolate Drizzle Shake".
  const nameAmount = nameTokens
    .filter(({ type }, index) => type !== "unit" || nameTokens[index + 1]?.type !== "name")
    .flatMap(token =>
      token.type === "unit" ? { quantity: 1, unit: token.unit } : token.type === "amount" ? token.amount : [],
    )
    .find(other => other.unit !== null && other.unit !== "whole" && !isStandardAmount(other));
  const isOpen = amount.unit === null || (amount.unit === "serving" && (nameAmount?.quantity ?? 1) > 1);
  if (!nameAmount || !isOpen || amount.quantity > MAX_UNIT_COUNT) return amount;
  return { ...amount, quantity: amount.quantity * nameAmount.quantity, unit: nameAmount.unit };
}

/** Completes a count with the weight, size or unit in `nameTokens`. Any other number there is part of the name. */
export function calculateLineAmount({ amount, note }: Measure, nameTokens: Token[], name: NameToken): FoodAmount {
  if (isMeasuredAmount(amount)) return amount;
  if (note) return applyNote(amount, note, name);
  if (isStandardAmount(amount)) return amount;

  const nameNote = findMeasuredAmount(nameTokens);
  const maxGrams = resolvePortion(amount, name.food).grams * MAX_ITEM_WEIGHT_RATIO;
  const weight = nameNote && applyNote(amount, nameNote, name);
  if (weight && resolvePortion(weight, name.food).grams <= maxGrams) return weight;
  // The size in "1 slice Pizza, Large" is not that of the slice.
  if (amount.unit === "slice" && name.category === "pizza") return amount;
  return addSize(applyNameUnit(amount, nameTokens), nameTokens);
}
