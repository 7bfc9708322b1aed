import { useUnits } from "@/entities/profile";
import { useTargetInputs } from "@/entities/targets";
import { useWeightProgress, type WeightEstimate } from "@/entities/weight";

import type { GoalAnswers } from "./goalAnswers";

export function useCurrentGoal(): { answers: GoalAnswers; weightKind: WeightEstimate["kind"] } {
  const { plan, estimate, latestReading } = useWeightProgress();
  const inputs = useTargetInputs();
  // An average applies to the mean date of its readings, so it cannot start a plan today.
  const startWeightKg = estimate.kind === "average" && latestReading ? latestReading.weightKg : inputs.weightKg;
  const answers = { ...inputs, units: useUnits(), goalWeightKg: plan.goalWeightKg, startWeightKg };
  return { answers, weightKind: estimate.kind };
}
