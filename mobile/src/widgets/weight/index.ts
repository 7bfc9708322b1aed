export { WeightScreen } from "./ui/WeightScreen";
