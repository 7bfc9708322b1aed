import { usePlans } from "@/entities/profile";
import { createWeighInStore, selectRecentWeighIns } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

import { calculateWeeklyScore, type WeeklyScore } from "./weeklyScore";

export function useWeeklyScore(): WeeklyScore {
  return calculateWeeklyScore(useAccountStore(createWeighInStore, selectRecentWeighIns), usePlans(), useCurrentDate());
}
