import { splitEntries } from "../../text/wordList";

/** Each wording that the parser knows, and the comma-separated variants that stand for it. */
type VariantsByWording = Record<string, string>;

const ABBREVIATIONS: VariantsByWording = {
  and: "&, +, n, amd, adn, and/or",
  at: "@",
  before: "b4",
  breakfast: "bfast, brekkie, brekky",
  cauliflower: "cauli",
  chicken: "chix, chkn, chx",
  chocolate: "choc., choc, choccy",
  decaf: "decaffeinated, half caf",
  eggs: "egs",
  "fat free": "ff",
  "low fat": "lf, half fat",
  margaritas: "margs",
  mcdonalds: "maccas, maccies, mcds",
  nuggets: "nuggs, nuggies",
  "oat milk": "oatmilk",
  pepperoni: "pep",
  pizza: "za",
  sandwich: "sammich, sando, sammy",
  "sugar free": "sf, zero sugar",
  "sweet potato": "sweet pot, sweetpotato",
  "whole wheat": "ww",
  with: "w/, w, wiv",
  without: "w/o, w/out",
  yogurt: "yog",
};

const DICTATED_WORDS: VariantsByWording = {
  ",": "comma",
  ".": "period, full stop, new line",
  "1/4": "one fourth, a fourth",
  "3/4": "three fourths",
  tbsp: "table spoon, table spoons",
  tsp: "tea spoon, tea spoons",
};

/** Names that have a number, a sign or a word of the grammar, or that the catalog words differently. */
const NAMES: VariantsByWording = {
  ahoy: "ahoy!",
  "fish and chips": "chippy tea, chippy dinner, chippy supper",
  "five guys": "5 guys",
  "five hour energy": "5 hour energy",
  "footlong sub meal": "footlong meal, footlong combo",
  "lean cuisine meal": "lean cuisine meal, lean cuisine",
  "seven layer": "7 layer",
  skewer: "toothpick, toothpicks",
  store: "7-11, 7/11, 7 eleven, seven eleven",
  "thousand island": "1000 island",
  veggie: "morningstar farms, morning star farms, morningstar, morning star, boca, gardein",
};

const IDIOMS: VariantsByWording = {
  "(dry)": "weighed dry, measured dry",
  "(raw)": "weighed raw, measured raw, before cooking",
  "2 halves": "both halves",
  "3 oz": "the size of a deck of cards, deck of cards size, deck of cards sized",
  "ate 2/3 of": "didnt finish, did not finish, couldnt finish, could not finish",
  fryer: "air fryer, airfryer",
  "large cube": "cubic inch, cubic inches",
  leftover: "left over, left overs",
  meal: "box meal, value meal, combo meal",
  no: "didnt add, did not add, dont add, didnt use, did not use, dont use, dont take",
  "no bun": "in a lettuce wrap, on a lettuce wrap, in a lettuce bun, on a lettuce bun, lettuce wrapped, protein style",
  "on an english muffin": "on a muffin",
  "share bag": "sharing bag, party bag, party size bag, sharing size bag, share size bag",
  small: "kids size, kid size, kid sized, child size, childs size",
  "small serving": "individual container, individual school container, individual carton, individual tub",
  unsweetened: "no added sugar, no sugar added",
  "with a bit of":
    "not much, not too much, not many, not too many, not a lot of, easy on the, light on the, hardly any",
  "with ice cream": "a la mode",
  "with peanut butter and jam": "with pb and j, with pb&j",
};

/** Phrases that contain a variant with another meaning. */
const EXCEPTIONS: VariantsByWording = {
  "choc ice": "choc ice, choc ices",
  removed: "removed before cooking",
};

const WORDINGS_BY_VARIANT = new Map(
  Object.entries({ ...ABBREVIATIONS, ...DICTATED_WORDS, ...NAMES, ...IDIOMS, ...EXCEPTIONS }).flatMap(
    ([wording, variants]) => splitEntries(variants).map((variant): [string, string] => [variant, wording]),
  ),
);

function joinVariants(shape: RegExp): string {
  const variants = [...WORDINGS_BY_VARIANT.keys()].filter(variant => shape.test(variant));
  return variants.sort().reverse().join("|").replace(/[+.]/g, "\\$&");
}

/** Matches the longest variant. One that ends in a sign needs no word boundary there: "w/cheese". */
const VARIANT_PATTERN = new RegExp(`\\b(?:${joinVariants(/^\w/)})(?:\\b|(?<=\\W))|${joinVariants(/^\W/)}`, "g");

export function standardizeWording(lowercaseText: string): string {
  return lowercaseText.replace(VARIANT_PATTERN, variant => ` ${WORDINGS_BY_VARIANT.get(variant)} `);
}
