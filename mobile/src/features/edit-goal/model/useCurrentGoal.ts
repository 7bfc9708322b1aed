import { useUnits } from "@/entities/profile";
import { useTargetInputs } from "@/entities/targets";
import {
  calculateTrendLagKg,
  createWeighInStore,
  selectRecentWeighIns,
  useWeightProgress,
  type WeightEstimate,
} from "@/entities/weight";
import { useAccountStore } from "@/shared/account";

import type { GoalAnswers } from "./goalAnswers";

export function useCurrentGoal(): { answers: GoalAnswers; weightKind: WeightEstimate["kind"] } {
  const { date, plan, estimate, latestReading } = useWeightProgress();
  const inputs = useTargetInputs();
  // An average applies to the mean date of its readings, so it cannot start a plan today.
  const startWeightKg = estimate.kind === "average" && latestReading ? latestReading.weightKg : inputs.weightKg;
  const trendLagKg = calculateTrendLagKg(useAccountStore(createWeighInStore, selectRecentWeighIns), date);
  const answers = { ...inputs, units: useUnits(), goalWeightKg: plan.goalWeightKg, startWeightKg, trendLagKg };
  return { answers, weightKind: estimate.kind };
}
