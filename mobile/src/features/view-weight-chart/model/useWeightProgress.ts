import { useMemo } from "react";

import { useCurrentPlan } from "@/entities/profile";
import { createWeighInStore, selectRecentWeighIns, summarizeProgress, type WeightProgress } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

export function useWeightProgress(): WeightProgress {
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const currentDate = useCurrentDate();
  const plan = useCurrentPlan();
  return useMemo(() => summarizeProgress(weighIns, plan, currentDate), [weighIns, plan, currentDate]);
}
