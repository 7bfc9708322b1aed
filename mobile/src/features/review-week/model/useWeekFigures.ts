import { useMemo } from "react";

import { useDailyIntake } from "@/entities/expenditure";
import { createDayDigests, createFoodEntryStore } from "@/entities/food";
import { usePlans } from "@/entities/profile";
import { createWeighInStore, selectRecentWeighIns } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { addDays, listDates } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

import { getLastWeekEnd, summarizeLastWeek, type WeekFigures } from "./weekFigures";

/** Last week, and the week before it as a reference for partly logged days. */
const READ_DAY_COUNT = 14;

/** With `isEnabled` false, it reads no food entries. */
export function useWeekFigures(isEnabled = true): WeekFigures {
  const currentDate = useCurrentDate();
  const log = useAccountStore(createFoodEntryStore, state => (isEnabled ? state : null));
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const plans = usePlans();
  const digests = useMemo(() => {
    const endDate = getLastWeekEnd(currentDate);
    return log ? createDayDigests(listDates(addDays(endDate, 1 - READ_DAY_COUNT), endDate), log.getPartition) : [];
  }, [log, currentDate]);
  const days = useDailyIntake(digests);
  return useMemo(() => summarizeLastWeek({ days, weighIns, plans }, currentDate), [days, weighIns, plans, currentDate]);
}
