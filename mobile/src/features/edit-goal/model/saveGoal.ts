import { createPlanStore, createProfileStore, saveLatestItem, toProfileUnits } from "@/entities/profile";
import { recalculateTargets, saveCalculatedTargets, type Targets } from "@/entities/targets";
import type { AccountStores } from "@/shared/account";
import { type CalendarDate, getYear } from "@/shared/lib/calendarDate";

import type { GoalAnswers } from "./goalAnswers";
import { createPlan, isNewPlan } from "./goalRules";

interface SaveOptions {
  currentDate: CalendarDate;
  storedAnswers?: GoalAnswers;
  shouldReplaceManualTargets?: boolean;
}

function saveProfile(stores: AccountStores, answers: GoalAnswers, currentDate: CalendarDate): void {
  const { units, sex, age, heightCm, activity } = answers;
  const profile = { ...toProfileUnits(units), sex, birthYear: getYear(currentDate) - age, heightCm, activity };
  stores.getStore(createProfileStore).getState().saveItems([profile]);
}

/**
 * Saves the profile, starts a plan when the goal or the chosen rate changed, and recalculates the targets, in one
 * transaction. Returns the targets that now apply.
 */
export function saveGoal(stores: AccountStores, answers: GoalAnswers, options: SaveOptions): Targets {
  const { currentDate, storedAnswers, shouldReplaceManualTargets } = options;
  const saveTargets = shouldReplaceManualTargets ? saveCalculatedTargets : recalculateTargets;
  return stores.runTransaction(() => {
    saveProfile(stores, answers, currentDate);
    if (isNewPlan(answers, storedAnswers)) {
      saveLatestItem(stores.getStore(createPlanStore), createPlan(answers, currentDate));
    }
    return saveTargets(stores, answers, currentDate);
  });
}
