export { ScanMealScreen } from "./ui/ScanMealScreen";
