export { CoverageCard } from "./CoverageCard";
export { HistoryGate } from "./HistoryGate";
export { InsightsButton } from "./InsightsButton";
