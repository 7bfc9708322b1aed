/** A replacement in lowercase text. The pattern may refer to `SUB_PATTERNS` by name. */
export type RewriteRule = [pattern: RegExp, replacement: string];

const SUB_PATTERNS = {
  /** The start of a whole number, which the 5 of "0.5" is not. */
  START: /(?<!\d[.,/])\b/,
  /** The end of a food's phrase. */
  END: /(?= ?(?:[,.](?!\d)|[():]|$)| +(?:LINK|\d+)\b)/,
  /** The end of a clause. */
  STOP: /(?= ?(?:[,.)]|$))/,
  LINK: /and(?! a half)|with|from|for|at|on|down|last|tonight|then|no|without|between|shared|split/,
  WORDS: /(?:[a-z]+ ){0,3}/,
  /** Part of one clause. */
  TEXT: /[^,.\n]{0,60}?/,
  NUMBER: /\d\d?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve/,
  COUNT: /NUMBER|a|a few|a couple(?: of)?/,
  FRACTION: /half|a third|a quarter|\d[/.]\d+/,
  CALORIES: /(?:k?cals?|calories?)\b/,
  MEASURE: /(?:g|grams?|kg|ml|l|oz|ounces?|fl oz|lbs?)\b|CALORIES/,
  LENGTH: /(?:(?:\d\d?[ -])?\d\/\d\d?|\d\d?\.\d|NUMBER) ?(?:inch(?:es)?|cm)/,
  /** A verb before another food, and not before an amount of the same food: "had soup", but not "had 3". */
  CHOICE:
    /(?:had|ate|got|chose|ordered|made|went (?:for|with)|ended up|settled for) (?!(?:COUNT|half|some)(?: (?:slice|piece|bite)s?)?(?:STOP| and| of (?:it|hers|his))|of )/,
};

function expandSubPatterns({ source }: RegExp): string {
  return source.replace(
    /[A-Z]{3,}/g,
    name => `(?:${expandSubPatterns(SUB_PATTERNS[name as keyof typeof SUB_PATTERNS])})`,
  );
}

export function compileRule([pattern, replacement]: RewriteRule): RewriteRule {
  return [new RegExp(expandSubPatterns(pattern), "gm"), replacement];
}
