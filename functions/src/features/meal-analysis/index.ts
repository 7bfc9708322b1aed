export { createConfiguredMealEstimator } from "./createConfiguredMealEstimator";
export { createMealAnalysisFunctions, type MealAnalysisServices } from "./createMealAnalysisFunctions";
