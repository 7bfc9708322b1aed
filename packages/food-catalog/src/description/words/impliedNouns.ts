/**
 * Nouns that people omit at the end of a phrase: "a glass of red". A row has the rewrite rules' patterns for the words
 * before the last word and for the last word, and then the omitted words.
 */
export const IMPLIED_NOUNS: [context: RegExp, lastWord: RegExp, omittedWords: string][] = [
  [/(^|had |drank |then |and )(half a|COUNT) /, /pints?/, "of beer"],
  [/(^|had |drank |then |(beer|pint|wine|cider)s?(,| and)? )COUNT /, /shots?/, "of vodka"],
  [/(latte|coffee|cappuccino|mocha|americano|flat white),? WORDS(extra|double|\d) /, /shots?/, "of espresso"],
  [/(glass(es)?|bottles?) (of )?(house )?/, /red|white/, "wine"],
  [/\bon (whole )?/, /white|brown|wheat|grain|wholemeal|granary|multigrain|rye/, "bread"],
  [/\b(a|whole) /, /loaf/, "of bread"],
  [/(ml|oz|cups?|pints?|with|of|semi) /, /skim(med)?/, "milk"],
  [/pumps? (of )?(sugar free )?/, /vanilla|caramel|hazelnut|mocha|classic/, "syrup"],
  [/scoops? (of )?/, /protein/, "powder"],
  [/\bchicken /, /noodle/, "soup"],
  [
    /(dominos|papa johns|pizza hut|little caesars|personal pan|(thin|stuffed) crust)\)? (?!.*pizza)WORDS/,
    /cheese|pepperoni|supreme/,
    "pizza",
  ],
  [/(salad|wings),? (with )?(light |lite )?/, /italian|french|balsamic|thousand island|b(lue|leu) cheese/, "dressing"],
  [/\ba /, /footlong/, "sub"],
  [
    /(subway|jimmy johns|jersey mikes|6 inch|six inch|footlong)\)? +/,
    /(turkey|tuna|ham|chicken|roast beef|meatball|veggie|club)( breast)?/,
    "sub",
  ],
  [/^|\b(an?|leftover|some|had|ate|ordered) /, /chinese|indian/, "takeaway"],
];
