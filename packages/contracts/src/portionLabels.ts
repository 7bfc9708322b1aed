const INVARIANT_LABEL_PATTERN =
  /^(g|oz|ml|cl|dl|l|fl oz|tsp|tbsp|mini|small|medium|large|jumbo|whole|tall|grande|venti)$/;
/** The common labels with a regular plural, with or without a size and a qualifier such as ", chopped". */
const REGULAR_NOUN_PATTERN =
  /^((small|medium|large) )?(serving|portion|cup|slice|piece|item|bowl|plate|mug|can|bottle|pint|shot|scoop|handful|pack|packet|package|container|bar|cookie|biscuit|cracker|roll|fillet|steak|sausage|wing|thigh|clove|egg|pancake|burger|taco|glass|sandwich|bag|breast|wrap|link|stick|strip|bagel|waffle)(?=,|$)/;

function pluralizeNoun(noun: string): string {
  return /(s|ch)$/.test(noun) ? `${noun}es` : `${noun}s`;
}

/** Returns `label` as it reads after `count`: "cup", "slices", "oz". A label whose plural is not known gives "× leaf". */
export function inflectPortionLabel(label: string, count: number): string {
  if (REGULAR_NOUN_PATTERN.test(label)) return count > 1 ? label.replace(REGULAR_NOUN_PATTERN, pluralizeNoun) : label;
  return count === 1 || INVARIANT_LABEL_PATTERN.test(label) ? label : `× ${label}`;
}
