import type { RewriteRule } from "./rewriteRule";

export const AMOUNT_RULES: RewriteRule[] = [
  // "1 sm. orange": the period of an abbreviation ends no sentence.
  [/\b(oz|lbs?|tbsp|tsp|fl|approx|dr|mr|st|pcs?|sm|med|lg|lrg|pkg|reg|sl)\./, "$1 "],
  // "1/2 c. rice"
  [/([\d¼-¾]) ?c\.?(?= [a-z])/, "$1 cup"],
  // "3 t. butter"
  [/(\d) t\.? (?!bone)/, "$1 tsp "],
  // "2eggs", "rice150g"
  [/(^|[ ,])\d+(?=[a-z]{3})(?!ups)|[a-z]{3}(?=\d+ ?MEASURE)/, "$& "],
  // "2 out of 3 tacos"
  [/START(\d\d?) (?:out )?of (?:the )?\d\d? (?!MEASURE)/, "$1 "],
  // "2 slices from a large pizza"
  [/\b(COUNT (?:slice|piece|square|bite)s?) (?:from|off) (?=an? )/, "$1 of "],
  // "whole sleeve of Oreos"
  [/(^|\b(an?|the) )(whole|entire) (?=(pint|bag|box|tub|jar|can|bottle|pack|packet|bar|loaf|sleeve|block)\b)/, "a "],
  // "enjoyed every bite of pasta"
  [/\b(every|each) (last |single )?(bite|sip|mouthful|spoonful|drop)( of)?\b/, ","],
  // "2 poached eggs on toast"
  [/\b((?:[2-4]|two|three) WORDS(?:eggs) on) (?=WORDS(?:toast)\b)(?!an? |one |half |two )/, "$1 2 slices of "],
  // "a 300 g mixture of corn and beans": the foods after a colon share the amount.
  [
    /(\d ?MEASURE)(?: of an? WORDS| )(?:(?:mix|blend) of|(?:mixture|medley|combination|dish|meal|entree) (?:of|with|featuring))\b/,
    "$1 :",
  ],
  // "1 cup each of rice and beans"
  [/\b((?:\d[\d./]* ?|an? |one )[a-z]+) each (?:of )?([a-z]+ WORDS)and /, "$1 $2, $1 "],
  // "2 (14 oz) cans beans"
  [/START(\d\d?) \((\d[\d.]* ?MEASURE) *\)/, "$1 x $2"],
  // "pork (or beef) stew"
  [/\((or [a-z ]{2,20})\)/, "$1"],
  // "25 (Wheat Thins) ranch crackers": "®" marks the start of a branded product's name.
  [/(\d(?: [a-z]+){0,2}) \(([a-z ]{2,30})\) (?!(?:and|with|on|in)\b)(?=[a-z]|\d+%)/, "$1 ® $2 "],
  // "low fat (1%) milk"
  [/\((\d%)\)/, "$1"],
  // "half a grilled chicken" is half of the bird, whereas plain chicken is a breast.
  [
    /((?<!and a )\b(?:half|quarter|whole|1\/[24])|[½¼])( of)?( a)? (?:(?:rotisserie|bbq|barbecue|charcoal|costco|tandoori|whole|[a-z]{2,8}ed) ){0,2}chicken( (dark|white)( meat)?)?END/,
    "$1$2$3 roast chicken",
  ],
  // "juice of 2 lemons"
  [/\b(?:juice|zest)(?: and (?:juice|zest))? of ([^,\n]{1,12} (lemon|lime|orange)s?)\b/, "$1"],
];

export const SIZE_RULES: RewriteRule[] = [
  // "fun size Snickers"
  [/\b(bite|fun|snack|palm|fist|king) sized?\b/, "$1-size"],
  // "a single serving bag of chips"
  [/\bsingle serv(ing|e) (?!of)/, ""],
  // "a cheeseburger with two medium patties" has no second amount.
  [
    /(burger\b[^.]{0,40}? )((an?|NUMBER) (?!extra)WORDS(patty|patties)|(a )?(1\/[234]|quarter) (lb|pound)( of)? (meat|beef))\b/,
    "$1meat",
  ],
  // A length becomes a named size where the food has one, and is otherwise ignored.
  [/\b(12 inch|foot long)(?= WORDS(sub|sandwich))/, "footlong"],
  [/\b[6-8] inch(?= WORDS(pizza))/, "personal"],
  [/\b(9|10) inch(?= WORDS(pizza))/, "small"],
  [/\b1[12] inch(?= WORDS(pizza))/, "medium"],
  [/\b1[3-8] inch(?= WORDS(pizza))|\b1[0-4] inch(?= WORDS(tortilla))|\b([6-9]|1\d) inch(?= WORDS(pancake))/, "large"],
  [/\bLENGTH( (x|to|-) LENGTH)*( thick)?\b/, ""],
];
