export { MEAL_SLOTS, type Food, type FoodEntry, type FoodItem, type MealSlot } from "./model/foodSchemas";
export { createFoodEntryStore, createOwnFoodStore } from "./model/foodStores";
