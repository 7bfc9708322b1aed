export { getCurrentWeight, useCurrentWeight, type WeightEstimate } from "./model/currentWeight";
export { findJumpReference } from "./model/findJumpReference";
export { formatArrival } from "./model/formatArrival";
export { createDismissedMilestoneStore, findNewMilestone } from "./model/milestoneNote";
export { summarizeMilestones } from "./model/milestones";
export { calculatePlannedWeightKg, MAINTAIN_MARGIN_KG, PLAN_MARGIN_KG, type PaceStatus } from "./model/pace";
export { formatPlanDistance, getGoalDistanceFigure } from "./model/planDistance";
export { calculateMeanReading, findLatestReading, fitLine, listReadingsInWindow, type Reading } from "./model/readings";
export { createRestartAnsweredStore, inferRestartAnswered, isRestartOfferDue } from "./model/restartOffer";
export { selectStreak, type Streak } from "./model/streak";
export { summarizeProgress, type WeightProgress } from "./model/summarizeProgress";
export { calculateTrendKg, calculateTrendLagKg } from "./model/trend";
export { calculateLinePoint, isWithinLineGap, MAX_LINE_GAP_DAYS, type LinePoint } from "./model/trendLine";
export { useWeightProgress } from "./model/useWeightProgress";
export {
  createWeighInStore,
  getYearKey,
  listWeighInsBetween,
  selectAllWeighIns,
  selectHasWeighIn,
  selectRecentWeighIns,
  selectWeighIn,
  type WeighIn,
} from "./model/weighInStore";
export { findChangeWithinRange, findWeightChange, type WeightChange } from "./model/weightChange";
