export { addCatalogDetails, convertCatalogFood, findCatalogFood, getCatalogFoodId } from "./model/catalogFoods";
export { createDayDigests, createDayDigestStore, DIGEST_NUTRIENT_KEYS, type DayDigest } from "./model/dayDigests";
export { createDayMarkStore, listDayMarks, useDayMark } from "./model/dayMarkStore";
export {
  addDraftItems,
  createDraftMeal,
  draftMealSchema,
  listDraftItems,
  listUnresolvedPhrases,
  updateDraftRow,
  type DraftMeal,
  type UpdateDraftMeal,
} from "./model/draftMeal";
export { convertDescribedItem, createEstimatedItem, getTypedServing } from "./model/estimatedItems";
export {
  applyFoodCorrection,
  copyLoggedItem,
  createBarcodeFoodKey,
  createCaloriesOnlyItem,
  createDefaultItem,
  createFoodItem,
  createImportedFoodKey,
  createNameFoodKey,
  overwriteNutrient,
  resizeItem,
  scaleItem,
  swapFood,
  type ItemAmount,
} from "./model/foodItems";
export {
  getNameError,
  getNutrientLimit,
  getPortionCountError,
  isValidItemGrams,
  MAX_FOOD_NAME_LENGTH,
  MAX_ITEM_GRAMS,
  MIN_ITEM_GRAMS,
} from "./model/foodLimits";
export {
  MEAL_SLOTS,
  type Food,
  type FoodEntry,
  type FoodItem,
  type Ingredient,
  ingredientSchema,
  type MealSlot,
  type Portion,
} from "./model/foodSchemas";
export { createFoodEntryStore, createOwnFoodStore, selectOwnFood, useFoodEntries } from "./model/foodStores";
export {
  describeItem,
  describeMacros,
  describeTotal,
  formatFoodAmount,
  formatGrams,
  formatIngredientAmount,
  formatItemAmount,
  formatMealTarget,
  formatNutrient,
  formatRemainingKcal,
  formatTotal,
  getNutrientName,
  joinDetails,
  listItemWarnings,
} from "./model/formatFood";
export { hasEntriesUntil } from "./model/logHistory";
export { findLeftovers, findPreviousMeal, findUsualMeal } from "./model/mealSuggestions";
export {
  getMealSlot,
  getLastLoggableDate,
  isSameMeal,
  MAX_DAYS_AHEAD,
  useCurrentMealSlot,
  useMealTarget,
  useSheetMealTarget,
  type MealTarget,
  type RequestedMealTarget,
} from "./model/mealTarget";
export { countServings } from "./model/formatServingCount";
export {
  calculateNutrients,
  convertToPer100g,
  getShownNutrients,
  hasSameMainNutrients,
  sumShownNutrients,
  type NutrientTotals,
} from "./model/nutrition";
export {
  findMillilitre,
  findServing,
  getKnownGrams,
  GRAM,
  isMeasuringUnit,
  MILLILITRE,
  OUNCE,
  SERVING_LABEL,
  UNWEIGHED_SERVING,
} from "./model/portions";
export { listRecentFoods, listRelogSuggestions, type RecentFood, type SuggestionQuery } from "./model/recentFoods";
export {
  convertIngredientToItem,
  convertItemToIngredient,
  countPortions,
  createRecipeFood,
  createRecipeFoodKey,
  isOwnRecipe,
  listItemIngredients,
  readRecipeInput,
  setItemIngredients,
  swapIngredient,
  type RecipeInput,
} from "./model/recipes";
export { createSavedMealStore, listSavedMealItems, useSavedMeals, type SavedMeal } from "./model/savedMeals";
export { useSelectedFoodDate } from "./model/selectedDateStore";
export { summarizeDay, type DaySummary } from "./model/summarizeDay";
