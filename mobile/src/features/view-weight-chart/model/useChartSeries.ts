import { useMemo } from "react";

import { usePlans } from "@/entities/profile";
import { createWeighInStore, selectWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { addDays } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

import { buildChartSeries, type ChartRange, type ChartSeries, getChartWindow } from "./buildChartSeries";

export function useChartSeries(range: ChartRange): ChartSeries {
  const state = useAccountStore(createWeighInStore, weighInState => weighInState);
  const plans = usePlans();
  const currentDate = useCurrentDate();
  return useMemo(() => {
    // After a change of time zone, the latest reading can be dated tomorrow.
    const nextDate = addDays(currentDate, 1);
    const endDate = selectWeighIn(state, nextDate) === null ? currentDate : nextDate;
    return buildChartSeries(state, plans, getChartWindow(state, plans, range, endDate));
  }, [state, plans, range, currentDate]);
}
