import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import type { TypicalPortions } from "./typicalPortions";

/** The serving of a food whose name is not in `PORTIONS_BY_NOUNS`, keyed by USDA food group code. */
export const SERVING_GRAMS_BY_FOOD_GROUP: Record<string, number> = {
  "0100": 60, // Dairy and eggs
  "0200": 1, // Spices and herbs
  "0400": 14, // Fats and oils
  "0500": 130, // Poultry
  "0600": 120, // Soups and sauces
  "0700": 56, // Sausages and luncheon meats
  "0800": 40, // Breakfast cereals
  "0900": 120, // Fruits
  "1000": 130, // Pork
  "1100": 85, // Vegetables
  "1200": 28, // Nuts and seeds
  "1300": 140, // Beef
  "1400": 300, // Beverages
  "1500": 120, // Fish and shellfish
  "1600": 120, // Legumes
  "1700": 130, // Lamb, veal and game
  "1800": 55, // Baked products
  "1900": 40, // Sweets
  "2000": 160, // Grains and pasta
  "2100": 180, // Fast foods
  "2200": 250, // Prepared dishes
  "2500": 30, // Snacks
  "3500": 100, // American Indian and Alaska Native foods
  "3600": 280, // Restaurant dishes
};

/** Grams of a unit that neither the food nor its entry in `PORTIONS_BY_NOUNS` has. */
export const PORTIONS_BY_CATEGORY: Record<FoodCategory, TypicalPortions> = {
  fruit: { cup: 160, slice: 20, piece: 20, can: 400 },
  vegetable: { cup: 140, slice: 15, piece: 20, ring: 10, spoonful: 28, can: 250 },
  legume: { cup: 180, spoonful: 25, can: 420 },
  nut: { cup: 135, handful: 28, bite: 10 },
  grain: { cup: 165, spoonful: 22 },
  cereal: { cup: 40 },
  bread: { cup: 150, slice: 35, bite: 12 },
  meat: { cup: 140, slice: 28 },
  poultry: { cup: 140, slice: 28 },
  fish: { cup: 140, fillet: 150 },
  egg: { cup: 220 },
  dairy: { cup: 240, pinch: 8 },
  fat: { cup: 220, scoop: 14, bag: 7, container: 10 },
  condiment: { cup: 245, bowl: 150, scoop: 50 },
  hotDrink: { cup: 240, can: 355, bottle: 400 },
  coldDrink: { cup: 240, can: 355, bottle: 500 },
  alcohol: { cup: 240, can: 355, bottle: 355 },
  sweet: { cup: 185, handful: 35, square: 14, bite: 10, scoop: 40, bowl: 100, "sharing bag": 120 },
  dessert: { cup: 180, spoonful: 18, bite: 14 },
  snack: { cup: 45, handful: 28, bag: 32, bowl: 65, bite: 10 },
  soup: { cup: 245, can: 420, side: 245 },
  salad: { cup: 150, spoonful: 28 },
  sandwich: { cup: 200, slice: 80, bite: 22 },
  pizza: { cup: 150 },
  mainDish: { cup: 200, spoonful: 28, can: 425 },
};

/** Baked products are lighter than the other sweets and desserts. */
export const BAKED_PORTIONS: TypicalPortions = { cup: 75, handful: 25 };

export const DRY_PORTIONS_BY_FOOD_GROUP: Record<string, TypicalPortions> = {
  "0600": { serving: 45, bowl: 85, cup: 100 },
  "1400": { serving: 20, glass: 20, mug: 25, bottle: 35, can: 35, scoop: 30, cup: 110 },
  "2000": { serving: 65, bowl: 90, plate: 100, cup: 165 },
};
