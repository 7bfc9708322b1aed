export { useOwnMealReader } from "./model/useOwnMealReader";
export { AddFoodSheet } from "./ui/AddFoodSheet";
export { DraftMealList, type DraftSheetRequest } from "./ui/DraftMealList";
export { DraftRowSheet } from "./ui/DraftRowSheet";
export { FoodPickerSheet } from "./ui/FoodPickerSheet";
