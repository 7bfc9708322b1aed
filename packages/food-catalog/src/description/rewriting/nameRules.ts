import type { RewriteRule } from "./rewriteRule";

/** Ends of phrases that omit their noun, and the omitted words. */
const IMPLIED_NOUNS: [phraseEnd: RegExp, omittedWords: string][] = [
  [/(^|had |drank |then |and )(half a|COUNT) pints?/, "of beer"],
  [/(^|had |drank |then |(beer|pint|wine|cider)s?(,| and)? )COUNT shots?/, "of vodka"],
  [/(latte|coffee|cappuccino|mocha|americano|flat white),? WORDS((\d )?extra|double|\d) shots?/, "of espresso"],
  [/(glass(es)?|bottles?) (of )?(house )?(red|white)/, "wine"],
  [/\bon (whole )?(white|brown|wheat|grain|wholemeal|granary|multigrain|rye)/, "bread"],
  [/\b(a|whole) loaf/, "of bread"],
  [/(ml|oz|cups?|pints?|with|of|semi) skim(med)?/, "milk"],
  [/pumps? (of )?(sugar free )?(vanilla|caramel|hazelnut|mocha)/, "syrup"],
  [/scoops? (of )?protein/, "powder"],
  [/(shake|smoothie) with COUNT scoops?/, "of protein powder"],
  [/\bchicken noodle/, "soup"],
  [/(dominos|papa johns|pizza hut|little caesars|personal pan)\)? (?!.*pizza)WORDS(cheese|pepperoni)/, "pizza"],
  [/(salad|wings),? (with )?(light |lite )?(italian|french|balsamic|thousand island|b(lue|leu) cheese)/, "dressing"],
  [/\ba footlong/, "sub"],
  [
    /(subway|jimmy johns|jersey mikes|(6|six) inch|footlong)\)? +(turkey|tuna|ham|chicken|roast beef|meatball|veggie|club)( breast)?/,
    "sub",
  ],
  [/(^|\b(an?|leftover|some|had|ate|ordered) )(chinese|indian)/, "takeaway"],
];

export const IMPLIED_NOUN_RULES = IMPLIED_NOUNS.map(([{ source }, omittedWords]): RewriteRule => [
  new RegExp(`${source}END`),
  `$& ${omittedWords}`,
]);

/** Names in another form than the catalog's. */
export const NAME_RULES: RewriteRule[] = [
  // "single whisky"
  [/\bsingle (whiske?y|scotch|vodka|gin|rum|brandy)END/, "shot of $1"],
  // "half a rye loaf"
  [/\b(a|whole) (sourdough|rye|white|wholemeal|granary) loafEND/, "$1 loaf of $2 bread"],
  // "walnut loaf"
  [
    /\b(apple|apricot|[a-z]+erry|carrot|chocolate|coconut|coffee|date|fig|ginger|honey|marble|orange|walnut) loaf( cake)?\b/,
    "$1 flavored loaf cake",
  ],
  // "apples and cinnamon oatmeal"
  [/\b(apples and cinnamon|oats and honey) (?=(instant |granola )?(oatmeal|bars?)\b)/, "flavored "],
  // "3 slices turkey lunch meat"
  [/\b(turkey|chicken|ham|roast beef) (deli|lunch|luncheon) ?meat\b/, "deli $1"],
  // "sausage, egg, cheese biscuit"
  [
    /\b(bacon|sausage|ham|steak), (egg|lettuce),? (and )?(cheese|tomato) (?=sandwich|biscuit|bagel|croissant|muffin|wrap)/,
    "$1 $2 and $4 ",
  ],
  // "coffee cream and sugar", "salad dressing on the side"
  [/\b(coffee|salad) (?=(cream|milk) (and |no |NUMBER )?sugar|dressing on)/, "$1 with "],
  // "3 pc combo"
  [/\b(NUMBER) ?(piece|pc) (fried )?(chicken )?(meal|combo|box)\b/, "$1 piece fried chicken combo"],
  // "2 rolls sushi"
  [/\b(COUNT) (cones?|skewers?|rolls?(?= of| sushi)) (?:of )?(WORDS[a-z]+?)END/, "$1 $3 $2"],
  // "pizza - 2 slices pepperoni"
  [/^pizza\W+(COUNT slices?) (pepperoni|cheese|sausage|veggie)END/, "$1 $2 pizza"],
  // "4 tacos 2 with chicken 2 with beef"
  [/\b(\d) with (?=(chicken|beef|pork)END)/, "$1 "],
  // "burrito bowl double chicken"
  [/(?: with)? double (meat|chicken|steak|cheese)END/, " with extra $1"],
  // "a chicken nugget meal"
  [/nugget(?=( happy)? (meal|combo))/, "nuggets"],
  // "kids cheeseburger meal"
  [/\bkids ((?:[a-z]+ ){1,2})meal\b/, "$1kids meal"],
];

export const PREPARATION_RULES: RewriteRule[] = [
  // "cocoa made from powder and milk"
  [/\b(made|prepared) from (an? )?((dry )?mix|powder|syrup) (with|and)\b/, "made with"],
  // "chickpeas, from dried" are not dry.
  [/\b((made|prepared) )?from (an? )?(dried|raw|fresh|(dry |box )?mix|powder|concentrate)\b/, ""],
  // "soup from a can" is not a whole can.
  [/\b(from|out of) (a|the) (can|tin|jar|box|carton)END/, ""],
  // "doughnut with a cream filling"
  [/\bwith an? (?=([a-z]+ ){1,2}(coating|filling|topping|center|centre)\b)/, "with "],
  // "1 cup rolled oats, cooked"
  [/\b((old fashioned|rolled|steel cut|quick) )?oats,? cooked(?! (in|with))/, "oatmeal"],
  // "fish fried in butter" counts the butter, so the fish must not also be the fried kind.
  [/\b((stir|pan) )?(fried|cooked|sauteed|roasted|tossed) (in|with)\b/, "with"],
  // "buttered crumpet", "toast, buttered"
  [/\bbuttered (bread|rolls?|crumpets?|bagels?)\b(?! \(?\d)|(?<!not|lightly),? butteredEND/, "$1 with butter"],
];
