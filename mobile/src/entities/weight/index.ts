export {
  createWeighInStore,
  selectAllWeighIns,
  selectRecentWeighIns,
  selectWeighIn,
  type WeighIn,
} from "./model/weighInStore";
export { calculateStreak } from "./model/calculateStreak";
export { calculatePlannedWeightKg, getPaceStatus, type PaceStatus } from "./model/pace";
export { findLatestReading, type Reading } from "./model/readings";
export { calculateRecentAverage, calculateTrendKg, getCurrentWeightKg } from "./model/trend";
