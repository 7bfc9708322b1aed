import { useMemo } from "react";

import { usePlans } from "@/entities/profile";
import { createWeighInStore } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";

import { buildChartSeries, type ChartRange, type ChartSeries, getChartWindow } from "./buildChartSeries";

export function useChartSeries(range: ChartRange): ChartSeries {
  const state = useAccountStore(createWeighInStore, weighInState => weighInState);
  const plans = usePlans();
  const currentDate = useCurrentDate();
  return useMemo(
    () => buildChartSeries(state, plans, getChartWindow(state, plans, range, currentDate)),
    [state, plans, range, currentDate],
  );
}
