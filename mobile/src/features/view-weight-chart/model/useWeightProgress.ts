import { useMemo } from "react";

import { getEffectiveItem, usePlans } from "@/entities/profile";
import { createWeighInStore, selectRecentWeighIns, summarizeProgress, type WeightProgress } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

export function useWeightProgress(): WeightProgress {
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const currentDate = useCurrentDate();
  const plan = getEffectiveItem(usePlans(), currentDate);
  return useMemo(() => summarizeProgress(weighIns, plan, currentDate), [weighIns, plan, currentDate]);
}
