import { useMemo } from "react";

import { useCurrentPlan } from "@/entities/profile";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

import { summarizeProgress, type WeightProgress } from "./summarizeProgress";
import { createWeighInStore, selectRecentWeighIns } from "./weighInStore";

export function useWeightProgress(): WeightProgress {
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const currentDate = useCurrentDate();
  const plan = useCurrentPlan();
  return useMemo(() => summarizeProgress(weighIns, plan, currentDate), [weighIns, plan, currentDate]);
}
