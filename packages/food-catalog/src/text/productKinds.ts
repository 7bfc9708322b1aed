import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { extractTerms } from "./tokenize";
import { createNounList, extractMainTerms, type WordList } from "./wordList";

/** A food and the words that named it. */
export interface TypedName {
  text: string;
  food: { name: string };
  category: FoodCategory | null;
}

const SWEET_VARIETIES = `fruit, nut, chocolate, chocolate chips, cocoa, caramel, fudge, toffee, sugar, honey, syrup,
  heavy cream, spice, cinnamon, ginger, mint, vanilla, salt, pumpkin, oat, buttermilk, meringue`;
const DESSERT_VARIETIES = `${SWEET_VARIETIES}, brownie, cake, cheesecake, pie, pudding, crisp, cookie, cookie dough,
  cinnamon roll, cream, peanut butter cup, smores`;
const SAVORY_VARIETIES = "vegetable, dairy, condiment, fat, bacon, lemon, lime, seed, honey";

/** Kinds of product, and the foods that their varieties are named after. An entry is a noun or a category. */
const PRODUCT_KINDS = (
  [
    ["creamer, protein powder, shake", `${DESSERT_VARIETIES}, hotDrink`],
    ["hotDrink, coldDrink, almond milk, soy milk, kefir, cider, seltzer, margarita, vodka", DESSERT_VARIETIES],
    [
      "bar, cereal, yogurt, skyr, ice cream, soft serve, gelato, sherbet, sorbet",
      `${DESSERT_VARIETIES}, sweet, coffee, mocha, grain, pretzel`,
    ],
    [
      "dessert, cookie, breakfast biscuit, applesauce, jam, muffin, bagel, waffle, pancake, candy, gummy, mix",
      SWEET_VARIETIES,
    ],
    ["snack, cracker", `${SAVORY_VARIETIES}, chocolate, caramel, pizza`],
    ["almond, cashew, peanut, pistachio", "condiment, honey, toffee, cocoa"],
    [
      "dip, hummus, salsa, guacamole, sauce, dressing, mayonnaise, cream cheese, margarine",
      `${SAVORY_VARIETIES}, mainDish`,
    ],
    [
      "soup, salad, pizza, sandwich, mainDish, omelet, egg bite, skewer, pastry, noodle, stuffing, dumpling, falafel",
      `${SAVORY_VARIETIES}, meat, poultry, fish, egg, grain, legume`,
    ],
    ["smoothie", "vegetable, dairy"],
    ["sausage", "vegetable, cheese, apple"],
    ["bread", "seed, grain"],
  ] as const
).map(([products, varieties]) => ({ products: createNounList(products), varieties: createNounList(varieties) }));

const DESSERTS = createNounList("dessert, cookie, candy, bar");

function isListed({ text, food, category }: TypedName, kinds: WordList): boolean {
  return kinds.has(category ?? "") || kinds.has(text) || kinds.has(food.name);
}

/** True for a name with a word that its food's name lacks. */
function hasOwnWord({ text, food }: TypedName): boolean {
  const foodTerms = extractTerms(food.name);
  return extractTerms(text).some(term => !foodTerms.includes(term));
}

/** False for a name that only omits its food's noun, as "butter pecan" does. A brand states its kind. */
function statesKind(name: TypedName): boolean {
  return hasOwnWord(name) || extractTerms(name.text).includes(extractMainTerms(name.food.name).at(-1) ?? "");
}

/** True when products of the kind of `product` come in a variety named after `name`: "Powerade" and "orange". */
export function canBeVarietyOf(name: TypedName, product: TypedName): boolean {
  return (
    PRODUCT_KINDS.some(({ products, varieties }) => isListed(product, products) && isListed(name, varieties)) &&
    statesKind(product)
  );
}

/** A dessert that ends a compound is its noun, unless a brand precedes it: "yogurt cake", "Halo Top birthday cake". */
export function isTrailingVariety(name: TypedName, product: TypedName): boolean {
  return canBeVarietyOf(name, product) && (!isListed(name, DESSERTS) || hasOwnWord(product));
}
