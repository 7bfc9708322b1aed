import { createPlanStore, type Plan, selectHistory } from "@/entities/profile";
import type { AccountStores } from "@/shared/account";
import type { CollectionStore } from "@/shared/storage";

import { createTargetsStore, type Targets } from "./targetsStore";

/** The stores that onboarding fills. */
export const GOAL_STORE_NAMES = ["profile", "plans", "targets"];

/** The plans and targets of this phone, a cloud copy or a backup file, oldest first. */
export interface GoalHistory {
  plans: readonly Plan[];
  targets: readonly Targets[];
}

/** "other" is the cloud copy or the backup file. */
export type GoalSource = "phone" | "other";

export function readGoalHistory(stores: AccountStores): GoalHistory {
  return {
    plans: selectHistory(stores.getStore(createPlanStore).getState()),
    targets: selectHistory(stores.getStore(createTargetsStore).getState()),
  };
}

/** The allowed rate is omitted, because it changes within a plan. */
const PLAN_IDENTITY_KEYS = ["startDate", "startWeightKg", "goalType", "goalWeightKg", "chosenRatePerWeekKg"] as const;

function includesPlan(plans: readonly Plan[], plan: Plan | undefined): boolean {
  return plans.some(candidate => PLAN_IDENTITY_KEYS.every(key => candidate[key] === plan?.[key]));
}

/** Returns whether both histories are complete and neither continues the other, so that the user must choose. */
export function hasGoalConflict(first: GoalHistory, second: GoalHistory): boolean {
  const areComplete = [first, second].every(({ plans, targets }) => plans.length > 0 && targets.length > 0);
  return (
    areComplete && !includesPlan(first.plans, second.plans.at(-1)) && !includesPlan(second.plans, first.plans.at(-1))
  );
}

function replaceHistory<Item extends Plan | Targets>(
  store: CollectionStore<Item>,
  chosenItems: readonly Item[],
  otherItems: readonly Item[],
): void {
  const earlierItems = otherItems.filter(other => chosenItems.every(chosen => other.startDate < chosen.startDate));
  const savedItems = [...earlierItems, ...chosenItems];
  const deletedItems = selectHistory(store.getState()).filter(
    stored => !savedItems.some(({ startDate }) => startDate === stored.startDate),
  );
  store.getState().changeItems({ savedItems, deletedItems });
}

/** Stores `chosenHistory`, and the items of `otherHistory` that precede it. */
export function resolveGoalConflict(
  stores: AccountStores,
  chosenHistory: GoalHistory,
  otherHistory: GoalHistory,
): void {
  stores.runTransaction(() => {
    replaceHistory(stores.getStore(createPlanStore), chosenHistory.plans, otherHistory.plans);
    replaceHistory(stores.getStore(createTargetsStore), chosenHistory.targets, otherHistory.targets);
  });
}
