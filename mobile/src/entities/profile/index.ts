export {
  calculateTargets,
  CALORIE_FLOORS,
  KCAL_PER_GRAM,
  SEX_OFFSETS_KCAL,
  type TargetInputs,
} from "./model/calculateTargets";
export { getEffectiveItem, selectHistory } from "./model/datedHistory";
export { createPlanStore, GOAL_TYPES, usePlans, type Plan } from "./model/planStore";
export {
  ACTIVITY_LEVELS,
  createProfileStore,
  selectProfile,
  selectWeightUnit,
  useProfile,
  useWeightUnit,
  type Profile,
} from "./model/profileStore";
export { createTargetsStore, useTargets, type Targets } from "./model/targetsStore";
export { useIsOnboarded } from "./model/useIsOnboarded";
export { getTargetInputs } from "./model/getTargetInputs";
