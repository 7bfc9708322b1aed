import { useMemo } from "react";

import {
  createDayDigestStore,
  createDayMarkStore,
  createFoodEntryStore,
  type DayDigest,
  listDayMarks,
} from "@/entities/food";
import { selectHistory, useUnits } from "@/entities/profile";
import { calculateTargets, createTargetsStore, useTargetInputs } from "@/entities/targets";
import { createWeighInStore, listWeighInsBetween } from "@/entities/weight";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { addDays } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";

import { type DailyIntake, listDailyIntake } from "./dailyIntake";
import { createEnergyHistory, type EnergyHistory } from "./energyHistory";
import { EXPENDITURE_WINDOW_DAY_COUNT } from "./estimateExpenditure";

/** The trend at the start of the window needs earlier weigh-ins. */
const TREND_MARGIN_DAY_COUNT = 28;

/** `digests` must keep its identity between renders. */
export function useDailyIntake(digests: readonly DayDigest[]): DailyIntake[] {
  const markState = useAccountStore(createDayMarkStore, state => state);
  const targetsHistory = useAccountStore(createTargetsStore, selectHistory);
  const { energyUnit } = useUnits();
  return useMemo(() => {
    const dates = digests.map(digest => digest.date);
    return listDailyIntake(digests, { dayMarks: listDayMarks(markState, dates), targetsHistory, energyUnit });
  }, [digests, markState, targetsHistory, energyUnit]);
}

/** Reads the last year and runs the filter, so Today must not use it. Today's and future entries are left out. */
export function useEnergyHistory(): EnergyHistory {
  const date = useCurrentDate();
  const { listDigests } = useAccountStores().getStore(createDayDigestStore);
  const log = useAccountStore(createFoodEntryStore, state => state);
  const weighInState = useAccountStore(createWeighInStore, state => state);
  const formulaKcal = calculateTargets(useTargetInputs()).formulaMaintenanceKcal;
  const startDate = addDays(date, -EXPENDITURE_WINDOW_DAY_COUNT);

  const digests = useMemo(() => listDigests(log, startDate, addDays(date, -1)), [listDigests, log, startDate, date]);
  const days = useDailyIntake(digests);
  return useMemo(() => {
    const weighIns = listWeighInsBetween(weighInState, addDays(startDate, -TREND_MARGIN_DAY_COUNT), date);
    return createEnergyHistory({ days, weighIns, formulaKcal, date });
  }, [days, weighInState, formulaKcal, startDate, date]);
}
