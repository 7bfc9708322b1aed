import { createAnsweredWeekStore } from "@/entities/expenditure";
import { createDayMarkStore, createFoodEntryStore, createOwnFoodStore, createSavedMealStore } from "@/entities/food";
import { createPlanStore, createProfileStore } from "@/entities/profile";
import { createFiberTargetStore, createTargetsStore } from "@/entities/targets";
import { createDismissedMilestoneStore, createWeighInStore } from "@/entities/weight";
import type { PersistedStores } from "@/shared/account";

/** Separate from `PERSISTED_STORES`, so that it loads without React Native. */
export const SYNCED_STORES: PersistedStores["synced"] = [
  createProfileStore,
  createPlanStore,
  createTargetsStore,
  createFiberTargetStore,
  createWeighInStore,
  createOwnFoodStore,
  createSavedMealStore,
  createFoodEntryStore,
  createDayMarkStore,
  createAnsweredWeekStore,
  createDismissedMilestoneStore,
];
