export { FoodIcon } from "./FoodIcon";
export { FoodLabel } from "./FoodLabel";
export { MACRO_COLORS } from "./macroColors";
export { MacroLine } from "./MacroLine";
export { NutrientList } from "./NutrientList";
