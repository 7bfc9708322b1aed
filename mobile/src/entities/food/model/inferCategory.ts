import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

/** The first two digits of an NDB number are its food group. Eggs and coffee are ranges within theirs. */
const CATEGORIES_BY_KEY_PATTERN: [RegExp, FoodCategory][] = [
  [/^usda:011(2[3-9]|3\d)/, "egg"],
  [/^usda:01/, "dairy"],
  [/^usda:02/, "condiment"],
  [/^usda:04/, "fat"],
  [/^usda:05/, "poultry"],
  [/^usda:06/, "soup"],
  [/^usda:(07|10|13|17|23)/, "meat"],
  [/^usda:08/, "cereal"],
  [/^usda:09/, "fruit"],
  [/^usda:11/, "vegetable"],
  [/^usda:12/, "nut"],
  [/^usda:142[01]/, "hotDrink"],
  [/^usda:14/, "coldDrink"],
  [/^usda:15/, "fish"],
  [/^usda:16/, "legume"],
  [/^usda:18/, "bread"],
  [/^usda:19/, "sweet"],
  [/^usda:20/, "grain"],
  [/^usda:(21|22|36)/, "mainDish"],
  [/^usda:(25|28)/, "snack"],
];

/** Approximates the category that an entry of format version 1 lacks, without loading the catalog. */
export function inferCategory(foodKey: string): FoodCategory | undefined {
  return CATEGORIES_BY_KEY_PATTERN.find(([keyPattern]) => keyPattern.test(foodKey))?.[1];
}
