import { type EnergyHistory, roundEstimate, useEnergyHistory } from "@/entities/expenditure";
import { selectHistory } from "@/entities/profile";
import { useIsSubscriber } from "@/entities/subscription";
import { createTargetsStore, useTargetInputs } from "@/entities/targets";
import { useWeightProgress, type WeightProgress } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";

import { reviewWeek, type WeekReview } from "./reviewWeek";
import { useWeekFigures } from "./useWeekFigures";
import type { WeekFigures } from "./weekFigures";

interface ReviewState extends WeekReview, Pick<EnergyHistory, "coverage"> {
  week: WeekFigures;
  progress: WeightProgress;
}

export function useWeekReview(): ReviewState {
  const week = useWeekFigures();
  const progress = useWeightProgress();
  const targetInputs = useTargetInputs();
  const targetsHistory = useAccountStore(createTargetsStore, selectHistory);
  const { coverage, estimates } = useEnergyHistory();
  const estimate = useIsSubscriber() && coverage.status === "current" ? estimates.at(-1) : undefined;
  const expenditureKcal = estimate ? roundEstimate(estimate.kcal) : null;
  return { week, progress, coverage, ...reviewWeek({ week, progress, targetInputs, targetsHistory, expenditureKcal }) };
}
