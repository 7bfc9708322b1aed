import type { RewriteRule } from "./rewriteRule";

export const CALORIE_RULES: RewriteRule[] = [
  // "pizza 1.2k cal"
  [/\b(\d)\.(\d)k (?=CALORIES)/, "$1$200 "],
  // "burned 300 calories", "100 calories left"
  [/\bburn(ed|t) (about |off )?\d+ ?CALORIES|\d+ ?CALORIES (left|remaining|burn(ed|t)|to spare)\b/, ","],
  // "muffin, calories: 250"
  [/(?<!\d ?)\b(CALORIES)(?: ?[:=] ?| )(\d\d+)\b(?! ?MEASURE)/, "$2 $1"],
  // "2 slices bread 110 cal/slice"
  [/(CALORIES)(?: ?\/ ?| an? (?=piece|slice|serving|cup))/, "$1 per "],
  // "99 cal bar x2"
  [/(\d ?CALORIES)(\)?(?: (?!each|per|total|and|with)[a-z]+){0,3} x ?\d)\b/, "$1 each$2"],
];

/** Numbers and letters that are not amounts. */
export const OTHER_NUMBER_RULES: RewriteRule[] = [
  // "1) eggs 2) toast 3) tea"
  [/ \d[.)] (?<=^1[.)] .*)/, ". "],
  // "2. toast"
  [/^ ?([-•▢]|\d+[.)]) /, ""],
  // "B: toast L: soup"
  [/(^|[a-z.,;] )[blds] ?(:|- )/, "$1. "],
  // "eggs 8 am", "12:30", "9ish"
  [/\b\d\d?([:.]\d\d)? ?([ap]\.?m|o ?clock|noon)\b|\b\d\d?:\d\d\b|\b\d\d?ish(STOP|(?= i ))/, ","],
  // "0730 toast", "8.30 porridge"
  [/(^| )(0\d[0-5][05]|([6-9]|1\d)\.(15|30|45))\b(?! ?MEASURE)/, ","],
  // "half past 3 cookies"
  [/\b(half|quarter) (past|to) NUMBER\b/, ","],
  // "burger at about 12"
  [
    /\b(at|before|until|till?|since) (about |around |like |half )?NUMBER([. ]?[0-5][05])?(ish)?\b(?![./]\d| ?MEASURE)/,
    ",",
  ],
  // "apple around 4", "dumplings for 2", "bagel on 1/5"
  [/([a-z]) ((around|by|after|for) NUMBER(ish)?|on \d\d?\/\d\d?)END/, "$1,"],
  // "3 beers from 6 to 9"
  [/\b(from|between) NUMBER ?(to|and|-) ?(NUMBER)STOP/, ","],
  // "banana 20 minutes before a 5k"
  [/\b(\d{1,3}|an?|one|two|half an) ?(min(ute)?s?|h(ou)?rs?|miles?|km?|steps)\b/, ","],
  // "number 3 burger", "day 2: toast"
  [/\b(number|table|route) \d\d?\b(?![./]\d| ?MEASURE)|\b(day|week|meal) \d\d?(?= ?[:-])/, ","],
  // "2 meat plate brisket and ham"
  [/\b((you )?pick (2|two)|NUMBER (meat plate|sides(?= ?[:(-])))\b/, ","],
  // "$5 burrito", "2nd coffee", "100% juice"
  [/[$£€]\d+(\.\d+)?|(^| )\d\d?(st|nd|rd|th)\b|\b100 ?%/, " "],
  // "a third slice of pizza"
  [/\b(an?|my) third (?!of|an? |cup|pound|lb)(?=[a-z])/, "a "],
];

/** A count before an ingredient and a dish in the singular is that of the ingredient. */
export const INGREDIENT_COUNT_RULES: RewriteRule[] = [
  // "3 cheese quesadilla"
  [
    /START([3-7]|15|two|three|four|five|ten) (?=(bean|berry|cheese|meat|vegetable) WORDS(salad|chill?i|soup|stew|pasta|mac(aroni)?|lasagn[ae]|pizza(?! slices)|omelet(te)?|quesadilla|panini|smoothie)\b)/,
    "",
  ],
  // "2 3-bean burritos"
  [/START(COUNT) (?:[2-5]|two|three|four|five) (?:topping |(?=(?:bean|cheese|meat) [a-z]))/, "$1 "],
  // "4 egg white spinach omelet"
  [/START(?!1 |one )(NUMBER) egg whites? (WORDS)(omelet(te)?|scramble|frittata)\b/, "$1 egg whites with $2"],
  // "3 egg scramble"
  [/START(NUMBER) egg (WORDS)(scramble|frittata)\b/, "$1 scrambled eggs with $2"],
  // "3 egg omelet": a piece of omelet is the amount that one egg makes.
  [/START(NUMBER) eggs? (?!white)(?=WORDS(omelet))/, "$1 piece "],
  // "2 egg sandwich"
  [/START([2-6]|two|three|four) (egg(?: white)?) (sandwich|wrap)\b/, "$3 with $1 $2s"],
  // "3 egg breakfast burrito"
  [/START([3-6]|three|four) egg (?=WORDS(burrito|quiche)\b)/, ""],
];
