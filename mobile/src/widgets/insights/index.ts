export { InsightsScreen } from "./ui/InsightsScreen";
