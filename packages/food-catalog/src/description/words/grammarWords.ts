import { splitWords } from "../../text/tokenize";
import { createNounList, createWordList, splitEntries } from "../../text/wordList";
import type { Link } from "../types";
import { FILLER_WORDS, IGNORED_WORDS } from "./fillerWords";

type WordRole = Exclude<Link, "adjacent"> | "ignored" | "descriptor" | "company";

/** Words for how a food was prepared or which variety it is. They can change the match. */
const DESCRIPTORS = `
  raw, dry, dried, uncooked, cooked, baked, boiled, hard boiled, soft boiled, broiled, braised, fried, pan fried,
  stir fried, deep fried, air fried, grilled, chargrilled, poached, barbecued, roast, roasted, sauteed, scrambled,
  seared, smoked, steamed, stewed, toasted, mashed, smashed, microwaved, whipped, blended, pickled, cured, blackened,
  drained, canned, tinned, frozen, instant, prepared, strained, ground, minced, breaded, battered, coated, frosted,
  plain, whole, mixed, light, lite, extra, double, triple, hot, cold, iced, spicy, mild, crispy, creamy, cheesy, soft,
  hard, strong, weak, seasoned, salted, unsalted, sweet, sour, sweetened, unsweetened, stuffed, loaded, glazed,
  marinated, flavored, flavoured, skin, skin on, skinless, boneless, bone in, lean, fatty, fat, baby, wild, mature,
  white, brown, black, red, green, yellow, dark, pink, wheat, whole wheat, wholewheat, wholemeal, whole grain,
  wholegrain, multigrain, granary, seeded, diet, zero, max, skinny, decaf, sparkling, fizzy, skim, skimmed,
  semi skimmed, part skim, nonfat, lowfat, low fat, reduced fat, full fat, fat free, sugar free, low sugar, low carb,
  low calorie, low sodium, reduced sodium, high protein, gluten free, dairy free, caffeine free, lactose free,
  alcohol free, non alcoholic, free range, extra virgin, keto, vegan, vegetarian, meatless, protein, thin crust,
  thick crust, medium crust, stuffed crust, deep dish, medium rare, well done, sunny side up, over easy, cream of, in syrup, in heavy syrup,
  in light syrup, in juice, in brine, high fiber, high fibre, coating, breading, crust, mix, spread, pulp, foam,
  white meat, light meat, dark meat, honey roasted, lemon pepper, cool ranch, sour cream and onion, salt and vinegar,
  sweet and salty, french vanilla, vanilla bean, lemon poppyseed, banana nut, oatmeal raisin, cinnamon raisin, brown sugar cinnamon, powdered,
  oil roasted, oil popped, canned in water, canned in oil,
  carbonated, puerto rican, american, english, french, greek, italian, mexican, chinese, indian, thai, japanese, korean, spanish, asian
`;

const PHRASES_BY_ROLE: Record<Exclude<WordRole, "company">, string> = {
  ignored: `home made, home cooked, store bought, shop bought, ready to eat, ready to heat, ready to drink, ice cold,
    fast food, on the rocks, on ice, over ice, with ice, or so, kind of, sort of, on the bone, room temperature,
    fast foods, mature seeds, immature seeds, mixed species, meat only, regular pack, vacuum pack`,
  filler: `on the side, on top, on it, in it, with it, of it, of them, of that, on the go, on the way, in total, in all,
    in the morning, in the afternoon, in the evening, pick me up, sweet tooth, sweet treat, date night, vitamin c,
    drive thru, drive through, for tea, for pudding, at the bar, at a bar, to drink, a drink of, for one, no time,
    taste buds, energy boost, protein boost, caffeine boost, quick boost, to boost, boost of`,
  comma: ")",
  and: "and",
  clause: `., i, im, ive, id, we, weve, he, she, they, you, but, then, also, plus, alongside, after, afterwards, before,
    during, while, when, because, since, until, instead, as well as, followed by, accompanied by, complemented by,
    along with, together with, paired with, paired it with, complemented it with, down with, off with`,
  eaten: `ate, eat, eaten, eating, had, have, has, having, drank, drunk, drinking, finished, managed, consumed, enjoy,
    enjoyed, enjoying, savored, savoring, relished, indulged in, indulging in, snacked on, snacking on, munched on,
    munching on, nibbled on, sipped, sipped on, sipping, sipping on, scoffed, devoured, demolished, downed, necked`,
  or: "or, nor",
  with: "with, on, in, over, on top of, atop",
  contents: `:, (, of, from, made with, made of, made from, filled with, stuffed with, loaded with, packed with,
    prepared with, flavored with, enriched with, mixed with, blended with, full of, rich in, containing, contains, using, featuring,
    featured, features, including, included, includes, consisting of, consisted of, consists of, specifically, namely, such as, aka,
    also called, which is, that had, that has, which had, which has,
    measuring, known as, also known as, coated in, coated with, layer of, blend of, medley of, between`,
  negation:
    "other than, excluding, avoiding, no, non, not, without, sans, minus, except, except for, apart from, instead of, rather than, hold the",
  uneaten: "skip, skipped, skipping",
  correction:
    "i mean, i meant, make that, no wait, wait no, actually no, no actually, no sorry, or rather, scratch that",
  repetition: "a further",
  descriptor: DESCRIPTORS,
};

let rolesByText: Map<string, WordRole> | undefined;

function indexRoles(): Map<string, WordRole> {
  const roles = new Map<string, WordRole>([[",", "comma"]]);
  const companyNames: string[] = require("../../../data/companyNames.json");
  for (const name of companyNames) roles.set(splitWords(name).join(" ").replace(" n ", " and "), "company");
  for (const word of FILLER_WORDS.trim().split(/\s+/)) roles.set(word, "filler");
  for (const word of IGNORED_WORDS.trim().split(/\s+/)) roles.set(word, "ignored");
  for (const [role, phrases] of Object.entries(PHRASES_BY_ROLE)) {
    for (const phrase of splitEntries(phrases)) roles.set(phrase, role as WordRole);
  }
  return roles;
}

/** Returns the role of a word or phrase that names no food. */
export function findWordRole(text: string): WordRole | undefined {
  return (rolesByText ??= indexRoles()).get(text);
}

/** After a food's name, these make it a description of the next food: "chocolate covered raisins". */
export const FLAVOR_SUFFIXES = createWordList(`flavored, flavoured, flavor, flavour, covered, coated, dipped, filled,
  glazed, crusted, soaked, infused, spiced, stuffed, wrapped, battered, topped, based, style`);

/** After a food's name, these mean that the food was not eaten: "burger van", "egg free". */
export const NON_FOOD_SUFFIXES = createWordList(`place, shop, store, restaurant, joint, truck, van, stand, stall, house,
  parlor, parlour, chain, counter, machine, maker, cooker, free, sized, shaped`);

export const MEAL_NOUNS = createWordList("breakfast, brunch, lunch, dinner, supper, snack, snacks, dessert, meal");

function indexWords(hasRole: (role?: WordRole) => boolean): Set<string> {
  const texts = [...(rolesByText ??= indexRoles()).keys()].filter(text => hasRole(findWordRole(text)));
  return new Set(texts.join(" ").split(" "));
}

let grammarWords: Set<string> | undefined;
let companyWords: Set<string> | undefined;

/** True for a word that has a role alone or as part of a phrase, other than a company's name. */
export function isGrammarWord(word: string): boolean {
  grammarWords ??= indexWords(role => role !== "company");
  return grammarWords.has(word) || FLAVOR_SUFFIXES.has(word) || NON_FOOD_SUFFIXES.has(word);
}

export function isCompanyWord(word: string): boolean {
  return (companyWords ??= indexWords(role => role === "company")).has(word);
}

export const ADJECTIVE_PATTERN = /...(..ly|ful|ous|ive)$/;
export const VERB_OR_ABSTRACT_PATTERN = /...(ing|ed|ness|tions?|ment)$/;

/** Catalog foods that only introduce a meal when its foods are listed. */
export const MEAL_HEADINGS = createNounList("meal deal, takeaway, takeout, chinese food, indian food");
