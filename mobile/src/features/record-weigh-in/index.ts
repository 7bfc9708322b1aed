export { useWeighInAccess } from "./model/useWeighInAccess";
export { WeighInScreen } from "./ui/WeighInScreen";
export { WeightHistoryScreen } from "./ui/WeightHistoryScreen";
