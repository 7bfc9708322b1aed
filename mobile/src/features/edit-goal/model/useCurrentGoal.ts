import { getTargetInputs, type Plan, useCurrentPlan, useProfile } from "@/entities/profile";
import { createWeighInStore, getCurrentWeight, selectRecentWeighIns, type WeightEstimate } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

import type { GoalAnswers } from "./goalAnswers";

export function useCurrentGoal(): { plan: Plan; answers: GoalAnswers; weightKind: WeightEstimate["kind"] } {
  const currentDate = useCurrentDate();
  const profile = useProfile();
  const plan = useCurrentPlan();
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const { weightKg, kind } = getCurrentWeight(weighIns, plan, currentDate);
  const inputs = getTargetInputs(profile, plan, weightKg, currentDate);

  return { plan, answers: { ...inputs, unit: profile.unit, goalWeightKg: plan.goalWeightKg }, weightKind: kind };
}
