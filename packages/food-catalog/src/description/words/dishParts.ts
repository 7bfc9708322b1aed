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

/** What a sandwich without a recipe is taken to have when the text omits it: "Whopper, no mayo". */
export const SANDWICH_TOPPINGS = createNounList("mayonnaise, tartar sauce");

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
