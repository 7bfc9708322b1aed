export {
  calculateTargets,
  CALORIE_FLOORS,
  KCAL_PER_BODY_KG,
  KCAL_PER_GRAM,
  RESTING_KCAL_PER_CM,
  SEX_OFFSETS_KCAL,
  type TargetCalculation,
  type TargetInputs,
} from "./model/calculateTargets";
export { captureGoal } from "./model/captureGoal";
export { reconcileTargets } from "./model/reconcileTargets";
export {
  acceptMeasuredTargets,
  recalculateTargets,
  saveCalculatedTargets,
  saveManualTargets,
} from "./model/saveTargets";
export { createTargetsStore, useTargets, type DailyTargets, type Targets } from "./model/targetsStore";
export { useIsOnboarded } from "./model/useIsOnboarded";
export { useTargetInputs } from "./model/targetInputs";
export {
  GOAL_STORE_NAMES,
  type GoalHistory,
  type GoalSource,
  hasGoalConflict,
  readGoalHistory,
  resolveGoalConflict,
} from "./model/goalHistory";
export {
  createFiberTargetStore,
  FIBER_TARGET_RANGE_G,
  type FiberTarget,
  useFiberTarget,
} from "./model/fiberTargetStore";
