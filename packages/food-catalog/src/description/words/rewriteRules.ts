import { DATABASE_NAME_RULES } from "./databaseNameRules";
import { IMPLIED_NOUNS } from "./impliedNouns";

type RewriteRule = [pattern: RegExp, replacement: string];

/** Sub-patterns that a rule refers to by name. The text is lowercase, so these names never occur in it. */
const SUB_PATTERNS = {
  /** The start of a whole number, which the 5 of "0.5" is not. */
  START: /(?<!\d[.,/])\b/,
  NUMBER: /\d\d?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve/,
  MEASURE: /g|grams?|kg|ml|l|oz|ounces?|fl oz|lbs?|k?cals?|calories/,
  CALORIES: /k?cals?\b|calories?\b/,
  COUNT: /\d\d?|a|one|two|three|four|five|six|a few|a couple(?: of)?/,
  DISH: /salad|chill?i|soup|stew|pasta|mac|macaroni|lasagn[ae]|pizza|omelet(?:te)?|quesadilla|panini|toastie|smoothie|plate/,
  FRACTION: /half|a third|a quarter|\d[/.]\d+/,
  END: /(?= ?(?:[,.](?!\d)|[():]|$)| +(?:and(?! a half)|with|from|for|at|on|down|last|tonight|then|no|without|between|shared|split|\d+)\b)/,
  LENGTH: /(?:(?:\d\d?[ -])?\d\/\d\d?|\d\d?(?:\.\d)?|one|two|three|four|six|eight|ten|twelve) ?(?:inch(?:es)?|cm)/,
  INTENTION:
    /was going to|was gonna|wanted|planned|meant to|thought about|(?:nearly|almost) (?:had|got)|craved|craving|fancied/,
  /** A verb before another food, and not before an amount of the same food: "had soup", but not "had 3". */
  CHOICE:
    /(?:had|ate|got|chose|ordered|made|went (?:for|with)|ended up|settled for) (?!(?:COUNT|half|some)(?: (?:slice|piece|bite)s?)?(?: ?[,.]| ?$| and| of (?:it|hers|his))|of )/,
  WORDS: /(?:[a-z]+ ){0,3}/,
};

const IMPLIED_NOUN_RULES = IMPLIED_NOUNS.map(([context, lastWord, omittedWords]): RewriteRule => [
  new RegExp(`(?:${context.source})(?:${lastWord.source})END`),
  `$& ${omittedWords}`,
]);

/** Names in another form than the catalog's. */
const NAME_RULES: RewriteRule[] = [
  [/\bwith pb and j\b(?! sandwich)/, "with peanut butter and jam"],
  [/\bsingle (whiske?y|scotch|vodka|gin|rum|brandy)END/, "shot of $1"],
  [/\b(a|whole) (sourdough|rye|white|wholemeal|granary) loafEND/, "$1 loaf of $2 bread"],
  [
    /\b(apple|apricot|[a-z]+erry|carrot|chocolate|coconut|coffee|date|fig|ginger|honey|marble|orange|walnut) loaf( cake)?\b/,
    "$1 flavored loaf cake",
  ],
  [/\b(apples and cinnamon|oats and honey) (?=(instant |granola )?(oatmeal|bars?)\b)/, "flavored "],
  [/(^|\d |of )cheese balls\b/, "$1cheese puffs"],
  [/\bbars? (kind|rx|quest)\b(?! bar)/, "$1 bar"],
  [/\b(turkey|chicken|ham|roast beef) (deli|lunch|luncheon) ?meat\b/, "deli $1"],
  [
    /\b(bacon|sausage|ham|steak), (egg|lettuce),? (and )?(cheese|tomato) (?=sandwich|biscuit|bagel|croissant|muffin|wrap)/,
    "$1 $2 and $4 ",
  ],
  [/\b(coffee|salad) (?=(cream|milk) (and |no |NUMBER )?sugar|dressing on)/, "$1 with "],
  [/\b((?:[2-4]|two|three) WORDS(?:eggs) on) (?=WORDS(?:toast)\b)(?!an? |one |half |two )/, "$1 2 slices of "],
  [/\b(NUMBER) ?(piece|pc) (fried )?(chicken )?(meal|combo|box)\b/, "$1 piece fried chicken combo"],
  [/\b(COUNT) (cones?|skewers?|rolls?(?= of| sushi)) (?:of )?(WORDS[a-z]+?)END/, "$1 $3 $2"],
  [/(?: with)? double (meat|chicken|steak|cheese)END/, " with extra $1"],
  [/\bkids ((?:[a-z]+ ){1,2})meal\b/, "$1kids meal"],
  [/nugget(?=( happy| kids)? (meal|combo))/, "nuggets"],
];

const CALORIE_RULES: RewriteRule[] = [
  [/\b(\d)\.(\d)k (?=CALORIES)/, "$1$200 "],
  [/\bburn(ed|t) (about |off )?\d+ ?CALORIES|\d+ ?CALORIES (left|remaining|burn(ed|t)|to spare)\b/, ","],
  [/(?<!\d ?)\b(CALORIES)(?: ?[:=] ?| )(\d\d+)\b(?! ?MEASURE\b)/, "$2 $1"],
  [/(CALORIES)(?: ?\/ ?| an? (?=piece|slice|serving|cup))/, "$1 per "],
  [/(\d ?CALORIES)(\)?(?: (?!each|per|total|and|with)[a-z]+){0,3} x ?\d)\b/, "$1 each$2"],
];

/** Numbers that are not amounts: list markers, times, durations, distances, prices, ordinals and names. */
const OTHER_NUMBER_RULES: RewriteRule[] = [
  [/ \d[.)] (?<=^1[.)] .*)/, ". "],
  [/^ ?([-•▢]|\d+[.)]) /, ""],
  [/(^|[a-z.,;] )[blds] ?(:|- )/, "$1. "],
  [/\b\d\d?([:.]\d\d)? ?([ap]\.?m|o ?clock|noon)\b|\b\d\d?:\d\d\b|\b\d\d?ish(?= ?([,.]|$|i ))/, ","],
  [/(^| )(0\d[0-5][05]|([6-9]|1\d)\.(15|30|45))\b(?! ?MEASURE\b)/, ","],
  [/([a-z]) ((around|by|after|for) NUMBER(ish)?|on \d\d?\/\d\d?)END/, "$1,"],
  [/\b(from|between) NUMBER ?(to|and|-) ?NUMBER(?= ?([,.]|$))/, ","],
  [/\b(number|table|gate|room|route) \d\d?\b(?![./]\d| ?MEASURE\b)|\b(dinner|lunch|meal|table) for NUMBER\b/, ","],
  [/\b((you )?pick (2|two)|NUMBER (meat plate|sides(?= ?[:(-])))\b/, ","],
  [/\b(half|quarter) (past|to) NUMBER\b/, ","],
  [
    /\b(at|before|until|till?|since) (about |around |like |half )?NUMBER([. ]?[0-5][05])?(ish)?\b(?![./]\d| ?MEASURE\b)/,
    ",",
  ],
  [/\b(\d{1,3}|an?|one|two|half an) ?(min(ute)?s?|h(ou)?rs?|miles?|km?|steps)\b/, ","],
  [/[$£€]\d+(\.\d+)?|(^| )\d\d?(st|nd|rd|th)\b|\b(day|week|meal) \d\d?(?= ?[:-])|\b100 ?%/, " "],
];

/** A count before an ingredient and a dish in the singular is that of the ingredient: "3 cheese quesadilla". */
const INGREDIENT_COUNT_RULES: RewriteRule[] = [
  [/START([3-7]|15|two|three|four|five|ten) (?=(bean|berry|cheese|meat|vegetable) WORDS(DISH)\b(?! slices))/, ""],
  [/START(COUNT) (?:[2-5]|two|three|four|five) (?:topping |(?=(?:bean|cheese|meat) [a-z]))/, "$1 "],
  [/START(?:NUMBER) shot (?=WORDS(latte|cappuccino|americano|mocha|flat white))/, ""],
  [/START(?!1 |one )(NUMBER) egg whites? (WORDS)(omelet(te)?|scramble|frittata)\b/, "$1 egg whites with $2"],
  [/\begg white ([a-z]+ WORDS)omelet(te)?\b/, "egg white omelet with $1"],
  [/START(NUMBER) egg (WORDS)(scramble|frittata)\b/, "$1 scrambled eggs with $2"],
  // One piece of omelet is the amount that one egg makes.
  [/START(NUMBER) eggs? (?!white)(?=WORDS(omelet))/, "$1 piece "],
  [/START([2-6]|two|three|four) (egg(?: white)?) (sandwich|wrap)\b/, "$3 with $1 $2s"],
  [/START([3-6]|three|four) egg (?=WORDS(burrito|quiche)\b)/, ""],
];

/** "÷3" marks a food that three people shared, and "÷+3" one that was shared with three others. */
const SHARE_RULES: RewriteRule[] = [
  [/\b(?:shared|sharing|split)\b([^,.\n]{0,60}?) (?:between|among|by) (?:the )?(NUMBER)\b( of us)?/, " ÷$2 $1"],
  [/\b(?:shared|sharing|split)\b([^,.\n]{0,60}?) (NUMBER) ways\b/, " ÷$2 $1"],
  [/\b(?:shared|sharing|split)\b([^,.\n]{0,60}?) with (NUMBER) (?=friends|mates|other|people|cow|col)/, " ÷+$2 $1 "],
  [/\b(shared|sharing(?! bag| size)|(?<!banana )split(?= (an?|the|some|it|with)\b)|went halves on)\b/, " ÷2 "],
  [/ between (?:the )?([2-6]|two|three|four)( of us)?(?= ?([,.]|$))/, " ÷$1 "],
  [/(,|\bbut) (?:only |just )?(?:about )?(FRACTION)(?: of (?:each|both|everything|it|that))/, ", ate $2"],
  [/\b(?:only|just) (?:about )?(FRACTION)(?= ?([,.)]|$))/, ", ate $1"],
  [/\b(ate|had|drank|left) (about |only )?(\d\d) ?%(?= of| ?[,.)]|$)/, "$1 0.$3"],
  [
    /\b(left|threw (away|out)|threw|tossed|binned|saved|boxed( up)?|took home|gave away|gave) (?=(about )?(FRACTION|most|some|the|a bit)\b)|\b(took|brought) (?=FRACTION home)/,
    "skipped ",
  ],
  [/\b(didnt|did not|dont|never) (eat|have|drink|touch|get)\b/, "skipped"],
];

const NEGATION_RULES: RewriteRule[] = [
  // A plan or another person's food: "was going to have pizza but had soup", "he had steak, I had soup".
  [/\bINTENTION [^.,\n]{1,40}?,? but (?:i )?CHOICE/, ". had "],
  [
    /\b(s?he|they|(my|the) (wife|husband|partner|kids?|son|daughter|(boy|girl)?friend)) (had|ate|got|ordered) [^.,\n]{1,40}?,? (and |but )?i CHOICE/,
    ". had ",
  ],
  [/\bno sugar (coke|cola|pepsi|sprite|fanta)\b|\b(coke|cola|pepsi|sprite|fanta) no sugar\b/, "diet $1$2"],
  [/(^|\ban? )no sugar (?=[a-z])(?!(and|or|in|on) )/, "$1sugar free "],
  [/\b(7 ?up|sprite|pepsi|bru) free\b/, "diet $1"],
  [/\b(no|zero) alcohol (?=beer|lager|wine)/, "alcohol free "],
  [/\b(no|non|zero) fat\b|\b0 ?%( fat)?/, "nonfat"],
  [/\b(no|zero) cal(orie)?s?(?= [a-z])/, "sugar free"],
  [/\b(?:with )?(?:the )?(skin|bun|crusts?|fat) (taken off|cut off|removed|off)\b/, "without $1"],
  [/\b((hard )?[a-z]{2,8}ed )?eggs?,? (no|without( the)?) yolks?\b/, "egg whites"],
];

const AMOUNT_RULES: RewriteRule[] = [
  [/\b(oz|lbs?|tbsp|tsp|fl|approx|dr|mr|st|pcs?|sm|med|lg|lrg|pkg|choc|reg|sl)\./, "$1 "],
  [/([\d¼-¾]) ?c\.?(?= [a-z])/, "$1 cup"],
  [/(^|[ ,])\d+(?=[a-z]{3})(?!ups)|[a-z]{4}(?=\d)/, "$& "],
  [/(\d) t\.? (?!bone)/, "$1 tsp "],
  [/START(\d\d?) (?:out )?of (?:the )?\d\d? (?!MEASURE\b)/, "$1 "],
  [/\b(COUNT (?:slice|piece|square|bite)s?) (?:from|off) (?=an? )/, "$1 of "],
  [/\b(bite|fun|snack|palm|fist|king) sized?\b/, "$1-size"],
  [/\b(COUNT) (?:more|refills?)END/, "a further $1"],
  [/(,| and| then| had) another(?: one)?END/, " a further 1"],
  [/\b(?:an?|my) third (?!of|an? |cup|pound|lb)(?=[a-z])/, "a "],
  [/(,| and)? (twice|(had|went back for|plus) seconds)END/, " x2"],
  [/\b(?:an?|1|one) (NUMBER) pack\b(?: of)?/, "$1"],
  [/\b(every|each) (last |single )?(bite|sip|mouthful|spoonful|drop)( of)?\b/, ","],
  [/(^|\b(an?|the) )(whole|entire) (?=(pint|bag|box|tub|jar|can|bottle|pack|packet|bar|loaf|sleeve|block)\b)/, "a "],
  // The size of a burger's meat is no second amount: "a cheeseburger with two medium patties".
  [
    /(burger\b[^.]{0,40}? )((an?|NUMBER) (?!extra)WORDS(patty|patties)|(a )?(1\/[234]|quarter) (lb|pound)( of)? (meat|beef))\b/,
    "$1meat",
  ],
  [/\b(12 inch|foot long)(?= WORDS(sub|sandwich))/, "footlong"],
  [/\b[6-8] inch(?= WORDS(pizza))/, "personal"],
  [/\b(9|10) inch(?= WORDS(pizza))/, "small"],
  [/\b1[12] inch(?= WORDS(pizza))/, "medium"],
  [/\b1[3-8] inch(?= WORDS(pizza))|\b1[0-4] inch(?= WORDS(tortilla))|\b([6-9]|1\d) inch(?= WORDS(pancake))/, "large"],
  [/\bLENGTH( (x|to|-) LENGTH)*( thick)?\b/, ""],
  [/\bindividual (school )?(container|carton|tub)\b/, "small serving"],
  [/\bsingle serv(ing|e) (?!of)/, ""],
  // After a colon, the foods share the amount.
  [
    /(\d ?MEASURE)(?: of an? WORDS| )(?:(?:mix|blend) of|(?:mixture|medley|combination|dish|meal|entree) (?:of|with|featuring))\b/,
    "$1 :",
  ],
  [/\b((?:\d[\d./]* ?|an? |one )[a-z]+) each (?:of )?([a-z]+ WORDS)and /, "$1 $2, $1 "],
  [/\((or [a-z ]{2,20})\)/, "$1"],
  // "2 (14 oz) cans"
  [/(^|[^\d./])(\d\d?) \((\d[\d.]* ?MEASURE) *\)/, "$1$2 x $3"],
  // A brand or a fat content in parentheses is part of the name: "1 cup (Fage) yogurt", "low fat (1%) milk".
  // "®" marks the start of a branded product's name.
  [/(\d(?: [a-z]+){0,2}) \(([a-z ]{2,30})\) (?!(?:and|with|on|in)\b)(?=[a-z]|\d+%)/, "$1 ® $2 "],
  [/\((\d%)\)/, "$1"],
  // Plain "chicken" is a breast, but half a chicken is half of the bird.
  [
    /((?<!and a )\b(?:half|quarter|whole|1\/[24])|[½¼])( of)?( a)? (?:(?:rotisserie|bbq|barbecue|charcoal|costco|tandoori|whole|[a-z]{2,8}ed) ){0,2}chicken( (dark|white)( meat)?)?END/,
    "$1$2$3 roast chicken",
  ],
  [/\b(?:juice|zest)(?: and (?:juice|zest))? of ([^,\n]{1,12} (lemon|lime|orange)s?)\b/, "$1"],
];

const PREPARATION_RULES: RewriteRule[] = [
  // What a food was made from does not say its state: "beans, from dried".
  [/\b(made|prepared) from (an? )?((dry )?mix|powder|syrup) (with|and)\b/, "made with"],
  [/\b((made|prepared) )?from (an? )?(dried|raw|fresh|(dry |box )?mix|powder|concentrate)\b/, ""],
  [/\b(from|out of) (a|the) (can|tin|jar|box|carton)END/, ""],
  [/\bwith an? (?=([a-z]+ ){1,2}(coating|filling|topping|center|centre)\b)/, "with "],
  [/\b(soy|tomato|cream) based\b/, "$1"],
  [/\b(pre ?)?sweetened with (an? )?(low calorie|artificial) sweetener/, "unsweetened"],
  [/\bpre ?sweetened( with sugar)?/, "sweetened"],
  [/\b((old fashioned|rolled|steel cut|quick) )?oats,? cooked(?! (in|with))/, "oatmeal"],
  // The fat is counted as a food of its own, so the food must not also match its fried form.
  [/\b((stir|pan) )?(fried|cooked|sauteed|roasted|tossed) (in|with)\b/, "with"],
  [/\bbuttered (bread|rolls?|crumpets?|bagels?)\b(?! \(?\d)/, "$1 with butter"],
];

let compiledRules: RewriteRule[] | undefined;

function expandSubPatterns({ source }: RegExp): string {
  return source.replace(
    /[A-Z]{3,}/g,
    name => `(?:${expandSubPatterns(SUB_PATTERNS[name as keyof typeof SUB_PATTERNS])})`,
  );
}

function compileRule([pattern, replacement]: RewriteRule): RewriteRule {
  return [new RegExp(expandSubPatterns(pattern), "gm"), replacement];
}

/** Returns the replacements that are applied in order to the lowercase text. */
export function getRewriteRules(): RewriteRule[] {
  compiledRules ??= [
    IMPLIED_NOUN_RULES,
    NAME_RULES,
    DATABASE_NAME_RULES,
    CALORIE_RULES,
    OTHER_NUMBER_RULES,
    INGREDIENT_COUNT_RULES,
    SHARE_RULES,
    NEGATION_RULES,
    AMOUNT_RULES,
    PREPARATION_RULES,
  ]
    .flat()
    .map(compileRule);
  return compiledRules;
}
