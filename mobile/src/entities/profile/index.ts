export { calculateTargets } from "./model/calculateTargets";
export { getEffectiveItem, selectHistory } from "./model/datedHistory";
export { createPlanStore, usePlans, type Plan } from "./model/planStore";
export {
  createProfileStore,
  selectProfile,
  selectWeightUnit,
  useProfile,
  useWeightUnit,
  type Profile,
} from "./model/profileStore";
export { createTargetsStore, useTargets, type Targets } from "./model/targetsStore";
export { useIsOnboarded } from "./model/useIsOnboarded";
