export { findAmounts, splitAmountWords } from "./findAmounts";
export { isDryForm } from "./findTypicalPortions";
export { parseFoodQuery } from "./parseFoodQuery";
export { resolvePortion } from "./resolvePortion";
export { isMeasuredAmount, type FoodAmount } from "./units";
