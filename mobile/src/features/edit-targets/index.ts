export { TargetsBreakdown } from "./ui/TargetsBreakdown";
export { TargetsCard } from "./ui/TargetsCard";
export { TargetsScreen } from "./ui/TargetsScreen";
