import { findTypicalPortions, isDryForm } from "../../src/amounts/findTypicalPortions";
import type { TypicalPortions } from "../../src/amounts/typicalPortions";
import type { CatalogFood, FoodPortion } from "../../src/types";
import { FOOD_GROUPS } from "../foodGroups";
import type { UsdaFood } from "../readUsdaFoods";
import { isPlausiblePortion } from "./findPortionErrors";

export type NamedFood = UsdaFood & Pick<CatalogFood, "name" | "detail" | "category">;

const MOIST_CATEGORIES = ["fruit", "vegetable", "legume", "grain", "cereal", "dairy", "egg", "fish"];
const CUT_FORM = /canned|sauteed|sun-dried|gratin|scalloped|frozen(?!.*on cob)/;
const MIN_CUT_ITEM_GRAMS = 60;
const MIN_MAIN_DISH_GRAMS = 150;
const MAX_DRIED_WATER_PERCENT = 32;
const DRIED_SERVING_GRAMS = 40;
/** For a food that is unlike its USDA group, such as a sauce among fast foods or marrow among meats. */
const SERVING_GRAMS_BY_CATEGORY: Partial<Record<CatalogFood["category"], number>> = {
  fat: 13,
  condiment: 28,
  meat: 28,
  coldDrink: 248,
};

/** True for the dried form of a food that is usually moist, such as dried pears or uncooked grits. */
function isDried(food: NamedFood): boolean {
  const isFried = /\bfried\b/i.test(food.description);
  return food.waterPercent < MAX_DRIED_WATER_PERCENT && MOIST_CATEGORIES.includes(food.category) && !isFried;
}

/** Returns the portions of a form that is served unlike the food that it is named after. */
function findFormPortions(
  { name, category, foodGroupCode, waterPercent }: NamedFood,
  portions: FoodPortion[],
): TypicalPortions | undefined {
  // A fast-food item has its own weight.
  if (foodGroupCode === FOOD_GROUPS.fastFoods && portions.some(({ label }) => label === "item")) return {};
  if (category === "soup" && name.startsWith("Condensed")) return { serving: 125 };
  if (category === "cereal" && waterPercent > MAX_DRIED_WATER_PERCENT) return { serving: 240 };
  return undefined;
}

function findGroupPortions(food: NamedFood): TypicalPortions {
  const { group } = findTypicalPortions({ ...food, portions: [] });
  if (isDried(food)) return { serving: DRIED_SERVING_GRAMS };
  const fitsGroup = isPlausiblePortion(food, { grams: group.serving ?? 0 });
  return fitsGroup ? group : { serving: SERVING_GRAMS_BY_CATEGORY[food.category] };
}

/** Returns the typical portions by the food's name or else its description, which says that Tilsit is a cheese. */
export function findUsdaKind(food: NamedFood, portions: FoodPortion[]): ReturnType<typeof findTypicalPortions> {
  const group = findGroupPortions(food);
  const maxGrams = isDried(food) && !isDryForm({ ...food, portions }) ? DRIED_SERVING_GRAMS * 1.5 : Infinity;
  const isCutProduce = ["fruit", "vegetable"].includes(food.category) && CUT_FORM.test(food.description);
  // A noun can mislead: "Crisp rice" is a cereal, "Kung pao chicken" a meal, and "Canned corn" has no ears.
  function hasPlausiblePortions({ serving, item }: TypicalPortions): boolean {
    if (item === undefined && food.category === "mainDish" && (serving ?? 0) < MIN_MAIN_DISH_GRAMS) return false;
    if (isCutProduce && (item ?? 0) >= MIN_CUT_ITEM_GRAMS) return false;
    const grams = serving ?? item;
    return grams !== undefined && Math.max(grams, item ?? 0) <= maxGrams && isPlausiblePortion(food, { grams });
  }

  const kinds = [food.name, food.description].map(name => findTypicalPortions({ ...food, name, portions }).kind);
  return { kind: findFormPortions(food, portions) ?? kinds.find(hasPlausiblePortions) ?? {}, group };
}
