export {
  createHistoryStore,
  getEffectiveItem,
  getLatestItem,
  saveLatestItem,
  selectHistory,
} from "./model/datedHistory";
export { changePlanRate, listPlanSegments } from "./model/planRates";
export { createPlanStore, GOAL_DIRECTIONS, GOAL_TYPES, useCurrentPlan, usePlans, type Plan } from "./model/planStore";
export { ACTIVITY_LEVELS, createProfileStore, selectProfile, useProfile, type Profile } from "./model/profileStore";
export { selectUnits, toProfileUnits, useUnits } from "./model/unitPreferences";
