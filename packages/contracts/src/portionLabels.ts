const INVARIANT_LABEL_PATTERN =
  /^(g|oz|ml|cl|dl|l|fl oz|tsp|tbsp|mini|small|medium|large|jumbo|whole|tall|grande|venti)$/;
/** The common labels whose plural adds "s", with or without a qualifier such as ", chopped". */
const REGULAR_NOUN_PATTERN =
  /^(serving|portion|cup|slice|piece|item|bowl|plate|mug|can|bottle|pint|shot|scoop|handful|pack|packet|package|container|bar|cookie|biscuit|cracker|roll|fillet|steak|sausage|wing|thigh|clove|egg|pancake|burger|taco)(?=,|$)/;

/** Returns `label` as it reads after `count`: "cup", "slices", "oz". A label whose plural is not known gives "× leaf". */
export function inflectPortionLabel(label: string, count: number): string {
  if (REGULAR_NOUN_PATTERN.test(label)) return count > 1 ? label.replace(REGULAR_NOUN_PATTERN, "$&s") : label;
  return count === 1 || INVARIANT_LABEL_PATTERN.test(label) ? label : `× ${label}`;
}
