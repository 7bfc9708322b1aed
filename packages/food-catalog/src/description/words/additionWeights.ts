import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { createNounList, type WordList } from "../../text/wordList";

export interface AdditionWeights {
  mainFoods: WordList;
  /** Grams of an addition to one item of the main food, by the addition's noun. */
  gramsByNoun: [WordList, number][];
  /** Upper limits on the addition's usual serving. */
  maxGramsByNoun?: [WordList, number][];
  maxGramsByCategory?: Partial<Record<FoodCategory, number>>;
}

const MILK = createNounList("milk, soymilk");

export const BREWED_DRINKS = createNounList("coffee, tea, americano, espresso, cold brew");

const SPRINKLED_WEIGHTS: [WordList, number][] = [
  [createNounList("raisin, cranberry, currant, chocolate"), 18],
  [createNounList("bacon, olive, onion"), 14],
];

/** Side dishes that keep their serving beside a food whose toppings are limited. */
export const STARCHY_SIDES = createNounList("potato, hash brown, baked bean, corn on the cob, potato salad");

export const GARNISH_WEIGHT: [WordList, number] = [createNounList("lemon, lime"), 7];

/** The usual weights of foods that are added to another food, where they differ from a serving. */
export const ADDITION_WEIGHTS: AdditionWeights[] = [
  {
    mainFoods: BREWED_DRINKS,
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
    gramsByNoun: [
      [MILK, 180],
      [createNounList("brown sugar"), 12],
    ],
    maxGramsByNoun: SPRINKLED_WEIGHTS,
    maxGramsByCategory: { cereal: 30, nut: 18, sweet: 18 },
  },
  {
    mainFoods: createNounList("cottage cheese, ice cream"),
    gramsByNoun: [],
    maxGramsByCategory: { fruit: 60, nut: 15, sweet: 30, cereal: 20 },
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
    maxGramsByNoun: SPRINKLED_WEIGHTS,
    maxGramsByCategory: { meat: 85, poultry: 100, fish: 100, egg: 50, vegetable: 50, fruit: 60, legume: 80, nut: 15 },
  },
  {
    mainFoods: createNounList("potato, fries, nachos"),
    gramsByNoun: [],
    maxGramsByNoun: [[createNounList("chili"), 130], ...SPRINKLED_WEIGHTS],
  },
  {
    mainFoods: createNounList("vegetable, grain"),
    gramsByNoun: [],
    maxGramsByNoun: [[createNounList("raisin, cranberry, nut, almond, walnut, pecan, cashew, peanut, seed"), 16]],
  },
];
