import { getCheckInHistory } from "@/entities/subscription";
import { createWeighInStore, getYearKey } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import { addDays, type CalendarDate, toLocalInstant } from "@/shared/lib/calendarDate";
import type { Services } from "@/shared/services";
import type { StoredWeightSample } from "@/shared/services/healthStore";

import { createDeletedDateStore } from "./healthSyncStores";
import { planHealthFill } from "./planHealthFill";

/** Health Connect shows other apps' records from 30 days before the permission was granted. */
export const FILL_DAY_COUNT = 30;

export function readRecentSamples({ clock, healthStore }: Services): Promise<StoredWeightSample[]> {
  const startDate = addDays(clock.getCurrentDate(), 1 - FILL_DAY_COUNT);
  return healthStore.readSamples(toLocalInstant(startDate, "00:00"), new Date(clock.getTimeMs()));
}

/** Checks and saves synchronously, so a weigh-in entered while `samples` was being read is never overwritten. */
export function fillMissedDays(stores: AccountStores, { clock }: Services, samples: StoredWeightSample[]): void {
  const weighInState = stores.getStore(createWeighInStore).getState();
  const history = {
    ...getCheckInHistory(stores, clock),
    wasDeleted: (date: CalendarDate) =>
      stores.getStore(createDeletedDateStore).getState().getPartition(getYearKey(date)).includes(date),
  };
  const weighIns = planHealthFill(samples, history, clock.getTimeMs());
  if (weighIns.length > 0) weighInState.saveItems(weighIns);
}
