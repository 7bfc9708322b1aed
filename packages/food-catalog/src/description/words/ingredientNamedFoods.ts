import { createNounList, createWordList, type WordList } from "../../text/wordList";

const CHEESES = "cheese, cheddar, parmesan, feta, mozzarella";
const SAVORY_INGREDIENTS = `${CHEESES}, vegetable, legume, meat, poultry, egg, shrimp`;
const FILLINGS = `${SAVORY_INGREDIENTS}, swiss, tuna, avocado`;
const DRINK_UNITS = "oz, fl oz, ml, can, bottle, glass";

/**
 * The nouns or categories of foods whose name can start with ingredients, the names or categories of those, and the
 * units that measure the whole food. With another unit the names are separate foods: "100 g mango kombucha".
 */
type NameRow = [foodKinds: string, ingredientKinds: string, units: string];

interface NamePattern {
  nouns: WordList;
  categories: WordList;
  ingredientKinds: WordList;
  units: WordList;
}

function createPatterns(rows: NameRow[]): NamePattern[] {
  return rows.map(([foodKinds, ingredientKinds, units]) => ({
    nouns: createNounList(foodKinds),
    categories: createWordList(foodKinds),
    ingredientKinds: createWordList(ingredientKinds),
    units: createWordList(units),
  }));
}

/** Names without commas: "1 cup broccoli cheddar rice". */
export const PLAIN_NAME_PATTERNS = createPatterns([
  ["coldDrink, hotDrink, milk, kefir", "fruit, pumpkin, spinach, kale, cucumber, beet, green tea", DRINK_UNITS],
  ["tea", "fruit", "cup"],
  ["protein shake, protein powder", "coffee", `${DRINK_UNITS}, scoop`],
  ["cereal", "fruit, peanut butter", "cup, bag"],
  ["tortilla", `${CHEESES}, vegetable`, "count"],
  ["hummus, cream cheese, pesto, salsa, ranch, creamer, marmalade", "vegetable, fruit, salmon, bacon", "tbsp, tsp"],
  ["salsa", "vegetable, legume", "cup"],
  [
    "rice, quinoa, couscous, barley, stuffing, hash, scramble, mashed potato, scalloped potato, macaroni and cheese",
    SAVORY_INGREDIENTS,
    "cup",
  ],
  [
    "taquito, empanada, pierogi, egg roll, spring roll, wonton, breakfast bowl, veggie bowl",
    `${SAVORY_INGREDIENTS}, quinoa`,
    "count, piece",
  ],
  ["sausage, bologna, salami, meatloaf", "beef, pork, veal, chicken, turkey", "count, slice, oz, g"],
  ["sausage, bratwurst", `${CHEESES}, spinach, jalapeno`, "count, piece"],
  ["bread, cornbread", "pumpkin, olive, jalapeno, cheddar, cream cheese, chocolate chip", "slice"],
  ["croissant", "butter", "count, oz"],
  ["bar", "peanut butter, chocolate, dark chocolate", "count"],
  ["yogurt", "cheesecake, key lime pie", "count, container"],
  ["parfait", "yogurt, greek yogurt", "count"],
  ["granola", "pumpkin, flax, chocolate chip", "cup"],
  ["fish, poultry, meat", "parmesan, butter, apricot", "oz"],
]);

/** Names with commas: "16 oz mango, pineapple, kale smoothie". */
export const LIST_NAME_PATTERNS = createPatterns([
  ["sandwich, sub, panini, wrap, burrito, taco, quesadilla, pizza, quiche, omelet, omelette", FILLINGS, "count"],
  ["soup, stew, chili, stir fry", `${FILLINGS}, grain`, "cup, bowl, can"],
  ["casserole, bake", `${FILLINGS}, grain`, "none, count, cup, serving, oz"],
  ["salad", "vegetable, legume, avocado, feta, mozzarella", "cup, bowl, serving, oz"],
  ["smoothie, juice", "fruit, vegetable, flavor", DRINK_UNITS],
  ["bar, cookie, muffin", "flavor, nut, chocolate, dark chocolate, white chocolate, honey, date", "count"],
  ["muffin", "flavor, banana, apple, bran, oat", "count"],
]);
