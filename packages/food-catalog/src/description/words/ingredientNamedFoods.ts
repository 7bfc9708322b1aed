import { createNounList, createWordList } from "../../text/wordList";

const CHEESES = "cheese, cheddar, parmesan, feta, mozzarella";
const SAVORY_INGREDIENTS = `${CHEESES}, vegetable, legume, meat, poultry, egg, shrimp`;
const DRINK_UNITS = "oz, fl oz, ml, can, bottle, glass";

/**
 * Nouns or categories of foods whose name can start with ingredients, the names or categories of those, and the units
 * that measure the whole food. With another unit the names are separate foods: "100 g mango kombucha".
 */
export const INGREDIENT_NAMED_FOODS = (
  [
    ["coldDrink, hotDrink, milk, kefir", "fruit, pumpkin, spinach, kale, cucumber, beet, green tea", DRINK_UNITS],
    ["protein shake", "coffee", DRINK_UNITS],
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
  ] as const
).map(([foodKinds, ingredientKinds, units]) => ({
  nouns: createNounList(foodKinds),
  categories: createWordList(foodKinds),
  ingredientKinds: createWordList(ingredientKinds),
  units: createWordList(units),
}));
