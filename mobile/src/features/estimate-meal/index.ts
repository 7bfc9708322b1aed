export type { MealInput } from "./model/mealInput";
export type { MealEstimate } from "./model/useMealAnalysis";
export { useMealScan } from "./model/useMealScan";
export { MealImage } from "./ui/MealImage";
export { MealScanSteps } from "./ui/MealScanSteps";
