export { findAmounts, splitAmountWords, type AmountMatch } from "./findAmounts";
export { isDryForm } from "./findTypicalPortions";
export { parseFoodQuery, type FoodQuery } from "./parseFoodQuery";
export { resolvePortion, type ResolvedPortion } from "./resolvePortion";
export { isMeasuredAmount, type FoodAmount } from "./units";
