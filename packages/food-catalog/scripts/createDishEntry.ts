import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { calculateDishPrior } from "./calculatePrior";
import type { CatalogEntry } from "./catalogEntry";
import type { DishKind } from "./dishes/dishKinds";
import type { Dish } from "./dishes/types";
import { FOOD_GROUPS } from "./foodGroups";
import { createDishPortions } from "./portions/createDishPortions";
import type { EverydayFood } from "./readEverydayFoods";

/** `description` holds the words that people add to a dish's name, as in "pho soup" and "mojito cocktail". */
type KindTraits = [category: FoodCategory, foodGroup: keyof typeof FOOD_GROUPS, description?: string];

const TRAITS_BY_DISH_KIND: Record<DishKind, KindTraits> = {
  sandwich: ["sandwich", "meals", "sandwich"],
  burger: ["sandwich", "meals", "burger, sandwich"],
  pizza: ["pizza", "meals", "pizza"],
  "tortilla dish": ["sandwich", "meals"],
  pasta: ["mainDish", "meals", "pasta dish"],
  noodles: ["mainDish", "meals", "noodle dish"],
  rice: ["mainDish", "meals", "rice dish"],
  sushi: ["fish", "meals", "sushi"],
  curry: ["mainDish", "meals", "curry"],
  stew: ["mainDish", "meals", "stew, soup"],
  soup: ["soup", "soupsAndSauces", "soup"],
  casserole: ["mainDish", "meals", "casserole"],
  "stir-fry": ["mainDish", "meals", "stir-fry"],
  "mixed plate": ["mainDish", "meals"],
  salad: ["salad", "meals", "salad"],
  egg: ["egg", "meals", "egg dish"],
  meat: ["meat", "meals"],
  poultry: ["poultry", "meals"],
  seafood: ["fish", "meals"],
  "plant protein": ["legume", "legumes"],
  legume: ["legume", "legumes"],
  vegetable: ["vegetable", "vegetables"],
  potato: ["vegetable", "vegetables"],
  dumpling: ["mainDish", "meals", "dumpling"],
  "savory pastry": ["bread", "meals"],
  snack: ["snack", "snacks", "snack"],
  bread: ["bread", "bakedProducts", "bread"],
  pancake: ["bread", "bakedProducts"],
  cereal: ["cereal", "cereals", "cereal"],
  pastry: ["dessert", "bakedProducts", "pastry"],
  cake: ["dessert", "bakedProducts", "cake"],
  pie: ["dessert", "bakedProducts", "pie"],
  cookie: ["sweet", "bakedProducts", "cookie"],
  dessert: ["dessert", "sweets", "dessert"],
  "frozen dessert": ["dessert", "sweets", "frozen dessert"],
  candy: ["sweet", "sweets", "candy"],
  fruit: ["fruit", "fruits", "fruit"],
  dip: ["condiment", "soupsAndSauces", "dip"],
  sauce: ["condiment", "soupsAndSauces", "sauce"],
  cheese: ["dairy", "dairyAndEggs", "cheese"],
  yogurt: ["dairy", "dairyAndEggs", "yogurt"],
  milk: ["dairy", "dairyAndEggs"],
  coffee: ["hotDrink", "beverages", "drink"],
  smoothie: ["coldDrink", "beverages", "drink"],
  "soft drink": ["coldDrink", "beverages", "drink, beverage"],
  alcohol: ["alcohol", "beverages", "cocktail, alcoholic drink"],
  ingredient: ["condiment", "soupsAndSauces"],
};

const UNCOOKED_NAME = /^(Raw|Uncooked|Dry) .*(bacon|chicken|pork belly|pasta|noodles)$/;
const COLD_DRINK_NAME = /\b(iced?|cold|frozen|frapp\w*|bubble|sweet tea)\b/i;
const COFFEE_INGREDIENT = /coffee|espresso/i;
const COOKED_FOOD_GROUPS = ["meals", "legumes", "vegetables"];

export function createDishEntry(dish: Dish, everydayFood: EverydayFood | undefined): CatalogEntry {
  const { id, name, per100g } = dish;
  const [category, foodGroup, description = ""] = TRAITS_BY_DISH_KIND[dish.kind];
  const isCoffee = dish.kind === "coffee" && dish.ingredients.some(({ food }) => COFFEE_INGREDIENT.test(food.name));
  const isUncooked = UNCOOKED_NAME.test(name);
  const detail = dish.isApproximation ? "Typical values" : "Typical recipe";
  return {
    ...createDishPortions(dish),
    id,
    name,
    detail: isUncooked ? `Uncooked, ${detail.toLowerCase()}` : detail,
    per100g,
    category: category === "hotDrink" && COLD_DRINK_NAME.test(name) ? "coldDrink" : category,
    foodGroupCode: FOOD_GROUPS[foodGroup],
    isUncooked,
    isCooked: !isUncooked && COOKED_FOOD_GROUPS.includes(foodGroup),
    prior: calculateDishPrior(dish, everydayFood),
    aliases: [...dish.aliases, ...(everydayFood?.aliases ?? [])],
    description: isCoffee ? `coffee, ${description}` : description,
    everydayFood,
    dish,
  };
}
