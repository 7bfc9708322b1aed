export { WeightChart } from "./ui/WeightChart";
export { WeightSparkline } from "./ui/WeightSparkline";
