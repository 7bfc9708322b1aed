export {
  describeItem,
  describeMacros,
  formatItemAmount,
  formatKcal,
  formatMealTarget,
  formatRemainingKcal,
  joinDetails,
} from "./model/formatFood";
export { useDayProgress } from "./model/useDayProgress";
export { useFoodAccess } from "./model/useFoodAccess";
export { useFoodLog } from "./model/useFoodLog";
export { useSheetSubmit } from "./model/useSheetSubmit";
export { ScanBarcodeScreen } from "./packaged/ui/ScanBarcodeScreen";
export { AddButton } from "./ui/AddButton";
export { FoodEditorSheet } from "./ui/FoodEditorSheet";
export { FoodLabel } from "./ui/FoodLabel";
export { DaySummaryCard } from "./ui/log/DaySummaryCard";
export { EntryEditorSheet } from "./ui/log/EntryEditorSheet";
export { FoodActionBar } from "./ui/log/FoodActionBar";
export { LockedTargetsCard } from "./ui/log/LockedTargetsCard";
export { LogFoodSheet } from "./ui/log/LogFoodSheet";
export { MealEditorSheet } from "./ui/log/MealEditorSheet";
export { ReadOnlyNotice } from "./ui/log/ReadOnlyNotice";
export { RelogChips } from "./ui/log/RelogChips";
export { MacroLine } from "./ui/MacroLine";
export { AddFoodSheet } from "./ui/search/AddFoodSheet";
export { SwapFoodSheet } from "./ui/search/SwapFoodSheet";
export { SlotChips } from "./ui/SlotChips";
