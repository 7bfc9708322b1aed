export { formatFigure, formatFigureValue, type AmountFigure, type AmountInput } from "./amount";
export {
  convertToKcal,
  ENERGY_UNITS,
  formatEnergy,
  formatEnergyInput,
  getDisplayedEnergy,
  getEnergyFigure,
  KJ_PER_KCAL,
  parseEnergyInput,
  subtractEnergy,
  type EnergyUnit,
} from "./energy";
export {
  FOOD_UNITS,
  formatFoodWeight,
  formatFoodWeightInput,
  getFoodWeightFigure,
  GRAMS_PER_FOOD_UNIT,
  parseFoodWeightInput,
  type FoodUnit,
} from "./food";
export { formatHeight, formatHeightInput, HEIGHT_UNITS, parseHeightInput } from "./height";
export { getDefaultHeightUnit, getDefaultUnits, METRIC_UNITS, type Units } from "./preferences";
export {
  convertFromKg,
  convertToKg,
  DECIMAL_WEIGHT_UNITS,
  formatCompactWeight,
  formatRate,
  formatWeight,
  formatWeightDifference,
  formatWeightInput,
  formatWeightRange,
  getDecimalWeightUnit,
  getDisplayedWeight,
  getSignedWeightFigure,
  getWeightChangeFigure,
  getWeightDifferenceFigure,
  getWeightFigure,
  isValidWeightKg,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  parseWeightInput,
  POUNDS_PER_STONE,
  WEIGHT_UNITS,
  type DecimalWeightUnit,
  type WeightUnit,
} from "./weight";
