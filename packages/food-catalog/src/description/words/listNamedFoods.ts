import { createNounList, createWordList } from "../../text/wordList";

const FILLINGS = "meat, poultry, egg, vegetable, legume, tuna, avocado, cheese, cheddar, swiss, feta, mozzarella";

/**
 * Foods whose name can start with a list of ingredients, the names or categories of those, and the units that measure
 * the whole food. With another unit the list is of separate foods: "200 g chicken, rice, vegetable soup".
 */
export const LIST_NAMED_FOODS = (
  [
    ["sandwich, sub, panini, wrap, burrito, taco, quesadilla, pizza, quiche, omelet, omelette", FILLINGS, "count"],
    ["soup, stew, chili, stir fry", `${FILLINGS}, grain`, "cup, bowl, can"],
    ["casserole, bake", `${FILLINGS}, grain`, "none, cup, serving, oz"],
    ["salad", "vegetable, legume, avocado, feta, mozzarella", "cup, bowl, serving, oz"],
    ["smoothie, juice", "fruit, vegetable, flavor", "fl oz, oz, ml, glass, bottle"],
    ["bar, cookie, muffin", "flavor, nut, chocolate, dark chocolate, white chocolate, honey, date", "count"],
    ["muffin", "flavor, banana, apple", "count"],
  ] as const
).map(([nouns, ingredientKinds, units]) => ({
  nouns: createNounList(nouns),
  ingredientKinds: createWordList(ingredientKinds),
  units: createWordList(units),
}));
