export { calculateStreak } from "./model/calculateStreak";
export { getCurrentWeight, type WeightEstimate } from "./model/currentWeight";
export { findJumpReference, JUMP_DAY_COUNT } from "./model/findJumpReference";
export { formatArrival } from "./model/formatArrival";
export { formatWeightChange } from "./model/formatWeightChange";
export {
  calculatePlannedWeightKg,
  GOAL_DIRECTIONS,
  MAINTAIN_MARGIN_KG,
  PLAN_MARGIN_KG,
  type PaceStatus,
} from "./model/pace";
export { calculateMeanReading, findLatestReading, type Reading } from "./model/readings";
export { createRestartAnsweredStore, isRestartOfferDue } from "./model/restartOffer";
export { summarizeProgress, type WeightProgress } from "./model/summarizeProgress";
export { calculateSmoothedWeight, calculateTrendKg, RECENT_AVERAGE_DAY_COUNT } from "./model/trend";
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
