export { type ComparisonSelection, getComparedPair } from "./model/comparedPair";
export { PhotoComparison } from "./ui/PhotoComparison";
