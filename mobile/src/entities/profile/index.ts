export {
  calculateTargets,
  CALORIE_FLOORS,
  KCAL_PER_BODY_KG,
  KCAL_PER_GRAM,
  PROTEIN_G_PER_KG,
  RESTING_KCAL_PER_CM,
  SEX_OFFSETS_KCAL,
  type TargetInputs,
} from "./model/calculateTargets";
export { getEffectiveItem, getLatestItem, saveLatestItem, selectHistory } from "./model/datedHistory";
export { createPlanStore, GOAL_TYPES, useCurrentPlan, usePlans, type Plan } from "./model/planStore";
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
