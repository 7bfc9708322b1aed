import type { RewriteRule } from "./rewriteRule";

/** How much of a serving was eaten. "÷3" marks a food that three people shared, and "÷+3" one shared with three others. */
export const SHARE_RULES: RewriteRule[] = [
  // "shared a pizza between 3"
  [/\b(?:shared|sharing|split)\b(TEXT) (?:between|among|by) (?:the )?(NUMBER)\b( of us)?/, " ÷$2 $1"],
  // "split a pizza 4 ways"
  [/\b(?:shared|sharing|split)\b(TEXT) (NUMBER) ways\b/, " ÷$2 $1"],
  // "shared nachos with 2 friends"
  [/\b(?:shared|sharing|split)\b(TEXT) with (NUMBER) (?=friends|mates|other|people|coworkers|colleagues)/, " ÷+$2 $1 "],
  // "shared a dessert pizza"
  [/\b(shared|sharing(?! bag| size)|(?<!banana )split(?= (an?|the|some|it|with)\b)|went halves on)\b/, " ÷2 "],
  // "a pizza between the 3 of us"
  [/ between (?:the )?([2-6]|two|three|four)( of us)?STOP/, " ÷$1 "],
  // "soup and bread, half of each"
  [/(?:,|\bbut) (?:only |just )?(?:about )?(FRACTION) of (?:each|both|everything|it|that)/, ", ate $1"],
  // "a muffin but only half"
  [/\b(?:only|just) (?:about )?(FRACTION)STOP/, ", ate $1"],
  // "a burrito, ate 75%"
  [/\b(ate|had|drank|left) (about |only )?(\d\d) ?%(?= of|STOP)/, "$1 0.$3"],
  // "a burrito, left a third", "took half home"
  [
    /\b(left|threw( away| out)?|tossed|binned|saved|boxed( up)?|took home|gave( away)?) (?=(about )?(FRACTION|most|some|the|a bit)\b)|\b(took|brought) (?=FRACTION home)/,
    "skipped ",
  ],
  // "steak and fries, didn't eat the fries"
  [/\b(didnt|did not|dont|never) (eat|have|drink|touch|get)\b/, "skipped"],
  // "a beer, then 2 more"
  [/\b(COUNT) (?:more|refills?)END/, "a further $1"],
  // "a beer and another one"
  [/(,| and| then| had) another(?: one)?END/, " a further 1"],
  // "pasta, had seconds"
  [/(,| and)? (twice|(had|went back for|plus) seconds)END/, " x2"],
];

export const NEGATION_RULES: RewriteRule[] = [
  // "was going to have pizza but had soup"
  [
    /\b(was going to|was gonna|wanted|planned|meant to|thought about|(nearly|almost) (had|got)|craved|craving|fancied) TEXT,? but (i )?CHOICE/,
    ". had ",
  ],
  // "he had steak and I had soup"
  [
    /\b(s?he|they|(my|the) (wife|husband|partner|kids?|son|daughter|[a-z]*friend)) (had|ate|got|ordered) TEXT,? (and |but )?i CHOICE/,
    ". had ",
  ],
  // "fries and a coke no sugar"
  [
    /\bno sugar (coke|cola|pepsi|sprite|fanta)\b|\b(coke|cola|pepsi|sprite|fanta|7 ?up|bru) (no sugar|free)\b/,
    "diet $1$2",
  ],
  // "no sugar lemonade"
  [/(^|\ban? )no sugar (?=[a-z])(?!(and|or|in|on) )/, "$1sugar free "],
  // "no calorie soda"
  [/\b(no|zero) cal(orie)?s?(?= [a-z])/, "sugar free"],
  // "0% fat milk"
  [/\b(no|non|zero) fat\b|\b0 ?%( fat)?/, "nonfat"],
  // "steak, fat trimmed"
  [/\b(no visible fat( eaten)?|(visible )?fat (trimmed|not eaten))\b/, "lean"],
  // "burger with the bun removed"
  [/\b(?:with )?(?:the )?(skin|bun|crusts?|fat) (taken off|cut off|removed|off)\b/, "without $1"],
  // "duck without skin"
  [/\b(no|without( the)?) skin(END|(?= NUMBER ))/, "skinless"],
  // "3 boiled eggs, no yolks"
  [/\b((hard )?[a-z]{2,8}ed )?eggs?,? (no|without( the)?) yolks?\b/, "egg whites"],
];
