export { convertCatalogFood, getCatalogFoodId } from "./model/catalogFoods";
export {
  applyFoodCorrection,
  copyLoggedItem,
  createBarcodeFoodKey,
  createCaloriesOnlyItem,
  createFoodItem,
  createNameFoodKey,
  overwriteNutrient,
  scaleItem,
  swapFood,
  type ItemAmount,
} from "./model/foodItems";
export {
  getNutrientLimit,
  isValidItemGrams,
  MAX_FOOD_NAME_LENGTH,
  MAX_ITEM_GRAMS,
  MAX_PER_100G,
  MIN_ITEM_GRAMS,
} from "./model/foodLimits";
export {
  MACRO_KEYS,
  MEAL_SLOTS,
  NUTRIENT_KEYS,
  type Food,
  type FoodEntry,
  type FoodItem,
  type MealSlot,
  type NutrientKey,
  type Nutrients,
  type Portion,
} from "./model/foodSchemas";
export { createFoodEntryStore, createOwnFoodStore, selectOwnFood, useFoodEntries } from "./model/foodStores";
export { findPreviousMeal } from "./model/logHistory";
export {
  isSameMeal,
  useCurrentMealSlot,
  useMealTarget,
  useSheetMealTarget,
  type MealTarget,
  type RequestedMealTarget,
} from "./model/mealTarget";
export {
  calculateNutrient,
  convertToPer100g,
  getShownNutrients,
  mapNutrients,
  sumShownNutrients,
} from "./model/nutrition";
export { findMillilitre, findServing, isMeasuringUnit, MILLILITRE, OUNCE, SERVING_LABEL } from "./model/portions";
export { listRecentFoods, listRelogSuggestions, type RecentFood } from "./model/recentFoods";
export { useSelectedFoodDate } from "./model/selectedDateStore";
