import { getEffectiveItem, getTargetInputs, type Plan, usePlans, useProfile } from "@/entities/profile";
import { createWeighInStore, getCurrentWeightKg, selectRecentWeighIns } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

import type { GoalAnswers } from "./goalAnswers";

export function useCurrentGoal(): { plan: Plan; answers: GoalAnswers; hasWeighIns: boolean } {
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const plan = getEffectiveItem(usePlans(), currentDate);
  const currentWeightKg = getCurrentWeightKg(useAccountStore(createWeighInStore, selectRecentWeighIns), currentDate);
  const inputs = getTargetInputs(profile, plan, currentWeightKg, currentDate);
  return {
    plan,
    answers: { ...inputs, unit: profile.unit, goalWeightKg: plan.goalWeightKg },
    hasWeighIns: currentWeightKg !== null,
  };
}
