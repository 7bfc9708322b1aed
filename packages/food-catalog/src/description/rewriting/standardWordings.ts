import { splitEntries } from "../../text/wordList";

/** Each wording that the parser knows, and the abbreviations and idioms that stand for it. */
const VARIANTS_BY_WORDING: Record<string, string> = {
  ",": "comma",
  "(dry)": "weighed dry, measured dry",
  "(raw)": "weighed raw, measured raw, before cooking",
  ".": "period, full stop, new line",
  "1/4": "one fourth, a fourth",
  "2 halves": "both halves",
  "3 oz": "the size of a deck of cards, deck of cards size, deck of cards sized",
  "3/4": "three fourths",
  ahoy: "ahoy!",
  and: "&, +, n, amd, adn, and/or",
  at: "@",
  "ate 2/3 of": "didnt finish, did not finish, couldnt finish, could not finish",
  before: "b4",
  breakfast: "bfast, brekkie, brekky",
  cauliflower: "cauli",
  chicken: "chix, chkn, chx",
  "choc ice": "choc ice, choc ices",
  chocolate: "choc., choc, choccy",
  decaf: "decaffeinated, half caf",
  "diet coke": "coke light, cola light",
  eggs: "egs",
  "fat free": "ff",
  "fish and chips": "chippy tea, chippy dinner, chippy supper",
  "five guys": "5 guys",
  "five hour energy": "5 hour energy",
  fryer: "air fryer, airfryer",
  "large cube": "cubic inch, cubic inches",
  "lean cuisine meal": "lean cuisine meal, lean cuisine",
  leftover: "left over, left overs",
  "low fat": "lf, half fat",
  margaritas: "margs",
  mcdonalds: "maccas, maccies, mcds",
  meal: "box meal, value meal, combo meal",
  no: "didnt add, did not add, dont add, didnt use, did not use, dont use, dont take",
  "no bun": "in a lettuce wrap, on a lettuce wrap, in a lettuce bun, on a lettuce bun, lettuce wrapped, protein style",
  nuggets: "nuggs, nuggies",
  "oat milk": "oatmilk",
  "on an english muffin": "on a muffin",
  pepperoni: "pep",
  pizza: "za",
  potstickers: "pot stickers",
  removed: "removed before cooking",
  sandwich: "sammich, sando, sammy",
  "seven layer": "7 layer",
  skewer: "toothpick, toothpicks",
  small: "kids size, kid size, kid sized, child size, childs size",
  "small serving": "individual container, individual school container, individual carton, individual tub",
  store: "7-11, 7/11, 7 eleven, seven eleven",
  sub: "hero",
  "sugar free": "sf, zero sugar",
  "sweet potato": "sweet pot, sweetpotato",
  tbsp: "table spoon, table spoons",
  "thousand island": "1000 island",
  tsp: "tea spoon, tea spoons",
  unsweetened: "no added sugar, no sugar added",
  veggie: "morningstar farms, morning star farms, morningstar, morning star, boca, gardein",
  "whole wheat": "ww",
  with: "w/, w, wiv",
  "with a bit of":
    "not much, not too much, not many, not too many, not a lot of, easy on the, light on the, hardly any",
  "with ice cream": "a la mode",
  "with peanut butter and jam": "with pb and j, with pb&j",
  without: "w/o, w/out",
  yogurt: "yog",
  "zucchini bread": "zucchini loaf, courgette loaf",
};

const WORDINGS_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_WORDING).flatMap(([wording, variants]) =>
    splitEntries(variants).map((variant): [string, string] => [variant, wording]),
  ),
);

/** Matches the longest variant. One that starts or ends in a sign needs no word boundary there: "w/cheese". */
const VARIANT_PATTERN = new RegExp(
  [...WORDINGS_BY_VARIANT.keys()]
    .sort((first, second) => second.length - first.length)
    .map(variant => variant.replace(/[+.]/, "\\$&").replace(/^\b|\b$/g, "\\b"))
    .join("|"),
  "g",
);

export function standardizeWording(lowercaseText: string): string {
  return lowercaseText.replace(VARIANT_PATTERN, variant => ` ${WORDINGS_BY_VARIANT.get(variant)} `);
}
