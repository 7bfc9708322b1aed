export { PhotoComparison } from "./ui/PhotoComparison";
