import type { FoodCategory } from "@steadyplate/contracts/foodCategories";

import { isDryForm } from "../../src/amounts/findTypicalPortions";
import type { CatalogFood, FoodPortion } from "../../src/types";

type AuditedFood = Pick<CatalogFood, "name" | "detail" | "category" | "foodGroupCode" | "per100g">;
type PortionLimits = [minGrams: number, maxGrams: number, maxKcal: number];

/** The limits on the default portion of a USDA food. A dish has the limits of its kind instead. */
const LIMITS_BY_CATEGORY: Record<FoodCategory, PortionLimits> = {
  fruit: [14, 350, 400],
  vegetable: [2, 320, 550],
  legume: [7, 300, 550],
  nut: [7, 120, 330],
  grain: [7, 260, 450],
  cereal: [12, 280, 400],
  bread: [9, 260, 700],
  meat: [7, 320, 750],
  poultry: [7, 320, 750],
  fish: [10, 260, 520],
  egg: [9, 160, 350],
  dairy: [3, 370, 450],
  fat: [0.3, 20, 140],
  condiment: [0.3, 260, 280],
  hotDrink: [30, 400, 350],
  coldDrink: [100, 620, 750],
  alcohol: [28, 400, 400],
  sweet: [0.8, 130, 400],
  dessert: [15, 360, 750],
  snack: [7, 150, 450],
  soup: [100, 460, 600],
  salad: [80, 420, 950],
  sandwich: [55, 560, 1500],
  pizza: [45, 300, 750],
  mainDish: [40, 620, 1200],
};
const DRY_FORM_LIMITS: PortionLimits = [0.5, 100, 450];

export function isPlausiblePortion(food: AuditedFood, { grams }: Pick<FoodPortion, "grams">): boolean {
  const [minGrams, maxGrams, maxKcal] = isDryForm({ ...food, portions: [] })
    ? DRY_FORM_LIMITS
    : LIMITS_BY_CATEGORY[food.category];
  return grams >= minGrams && grams <= maxGrams && (grams * food.per100g.kcal) / 100 <= maxKcal;
}

/** Returns one message for each food whose default portion is implausible for its category. */
export function findPortionErrors(foods: (AuditedFood & Pick<CatalogFood, "id" | "portions">)[]): string[] {
  return foods.flatMap(food => {
    const { id, name, detail, category, per100g, portions } = food;
    const { label, grams } = portions[0] ?? { label: "none", grams: 0 };
    if (isPlausiblePortion(food, { grams })) return [];
    return `${id} ${name} (${detail}), ${category}: ${label}, ${grams} g, ${Math.round((grams * per100g.kcal) / 100)} kcal`;
  });
}
