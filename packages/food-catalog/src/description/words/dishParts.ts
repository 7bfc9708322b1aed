import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { createNounList, createWordList, type WordList } from "../../text/wordList";

/** Dishes and their base ingredients, which must not be counted twice. */
export const DISH_BASES = (
  [
    [
      "sandwich, sub, toastie, panini, blt, grilled cheese, sloppy joe, melt",
      "bread, toast, roll, bun, rye, sourdough, english muffin, baguette, bagel, croissant, biscuit",
    ],
    ["wrap, burrito, taco, quesadilla, fajita", "tortilla, shell, wrap"],
    ["burger, hamburger, cheeseburger, whopper, hot dog", "bun, roll, bread"],
    ["omelet, omelette, frittata, egg salad", "egg, egg white"],
    ["oatmeal, porridge, overnight oats", "oats"],
    ["salad", "lettuce, greens, romaine, leaves, spinach"],
    ["protein shake", "whey, powder, protein"],
    ["smoothie", "banana, berry, strawberry, blueberry, mango, fruit, milk, yogurt"],
    ["latte, cappuccino, flat white, mocha, macchiato, hot chocolate, milkshake", "milk"],
  ] as const
).map(([dishes, bases]) => ({ dishes: createNounList(dishes), bases: createNounList(bases) }));

interface PlainDish {
  names: WordList;
  /** What remains of the dish without its fillings. Null when the fillings are all of it. */
  base: { catalogName: string; grams: number } | null;
}

/** Dishes whose name implies no filling, so that the listed fillings replace the typical ones. */
export const PLAIN_DISHES: PlainDish[] = [
  {
    names: createWordList("sandwich, sandwiches, sarnie, butty, toastie, panini"),
    base: { catalogName: "bread", grams: 70 },
  },
  { names: createWordList("roll, bap, cob, barm"), base: { catalogName: "bread", grams: 60 } },
  { names: createWordList("baguette"), base: { catalogName: "baguette", grams: 110 } },
  { names: createWordList("wrap, wraps"), base: { catalogName: "flour tortilla", grams: 62 } },
  { names: createWordList("salad, salads"), base: { catalogName: "lettuce", grams: 85 } },
  { names: createWordList("protein shake, protein shakes"), base: { catalogName: "protein powder", grams: 30 } },
  { names: createWordList("smoothie, stir fry, meal deal"), base: null },
];

export interface AdditionWeights {
  mainFoods: WordList;
  /** Grams of an addition to one item of the main food, by the addition's noun. */
  gramsByNoun: [WordList, number][];
  /** The same by category, as an upper limit on the addition's usual serving. */
  maxGramsByCategory?: Partial<Record<FoodCategory, number>>;
}

const MILK = createNounList("milk, soymilk");

export const GARNISH_WEIGHT: [WordList, number] = [createNounList("lemon, lime"), 7];

/** The usual weights of foods that are added to another food, where they differ from a serving. */
export const ADDITION_WEIGHTS: AdditionWeights[] = [
  {
    mainFoods: createNounList("coffee, tea, americano, espresso, cold brew"),
    gramsByNoun: [
      [MILK, 30],
      [createNounList("honey"), 7],
      [createNounList("syrup"), 20],
    ],
  },
  {
    mainFoods: createNounList("water, cola, beer, vodka, gin, rum, whiskey, tequila, tonic"),
    gramsByNoun: [
      [createNounList("cucumber"), 7],
      [createNounList("cola, tonic, lemonade, juice, soda, ginger ale, ginger beer"), 180],
    ],
  },
  {
    mainFoods: createNounList("cereal, flakes, cheerios, weetabix, granola, muesli, oats, oatmeal, porridge, yogurt"),
    gramsByNoun: [[MILK, 180]],
    maxGramsByCategory: { cereal: 30, nut: 18, sweet: 18 },
  },
  {
    mainFoods: createNounList("cottage cheese, ice cream"),
    gramsByNoun: [],
    maxGramsByCategory: { fruit: 60, nut: 15 },
  },
  {
    mainFoods: createNounList("egg, omelet, omelette, mashed potato"),
    gramsByNoun: [
      [MILK, 30],
      [createNounList("onion, pepper, spinach"), 30],
    ],
  },
  {
    mainFoods: createNounList(
      "sandwich, sub, wrap, tortilla, burger, hamburger, cheeseburger, hot dog, frankfurter, burrito, bagel, roll, pizza",
    ),
    gramsByNoun: [
      [createNounList("lettuce, onion, pickle, jalapeno"), 15],
      [createNounList("chili"), 60],
    ],
    maxGramsByCategory: { meat: 60, poultry: 75, fish: 70, egg: 50, vegetable: 35, fruit: 50, legume: 60, grain: 80 },
  },
  {
    mainFoods: createNounList("bread, toast"),
    gramsByNoun: [[createNounList("peanut butter, almond butter, nutella"), 20]],
  },
  {
    mainFoods: createNounList("ham, turkey, pastrami, cheese, tuna, tuna salad, egg salad, chicken salad"),
    gramsByNoun: [[createNounList("bread, sourdough"), 60]],
  },
  {
    mainFoods: createNounList("salad, lettuce, soup"),
    gramsByNoun: [],
    maxGramsByCategory: { meat: 85, poultry: 100, fish: 100, egg: 50, vegetable: 50, fruit: 60, legume: 80, nut: 15 },
  },
];
