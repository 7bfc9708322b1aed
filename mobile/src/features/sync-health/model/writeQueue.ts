import { createWeighInStore, getYearKey, selectAllWeighIns, type WeighIn } from "@/entities/weight";
import type { AccountStores } from "@/shared/account";
import { addDays, type CalendarDate, toLocalInstant } from "@/shared/lib/calendarDate";
import type { Services } from "@/shared/services";
import { listAllItems } from "@/shared/storage";

import { createDeletedDateStore, createPendingDateStore } from "./healthSyncStores";
import { planHealthWrites } from "./planHealthWrites";

/** A sample written in another time zone can lie outside its date in the current one. */
const TIME_ZONE_MARGIN_DAYS = 2;

export function enqueueDates(stores: AccountStores, dates: readonly CalendarDate[]): void {
  const { value, setValue } = stores.getStore(createPendingDateStore).getState();
  setValue([...new Set([...value, ...dates])].sort());
}

/** Omits the weigh-ins that came from the health store. */
export function listEnteredDates(weighIns: readonly WeighIn[]): CalendarDate[] {
  return weighIns.filter(({ source }) => source !== "health").map(({ date }) => date);
}

/** Enqueues every weigh-in and deletion, because nothing is enqueued while sync is off. */
export function enqueueHistory(stores: AccountStores): void {
  const weighIns = selectAllWeighIns(stores.getStore(createWeighInStore).getState());
  const deletedDates = listAllItems(stores.getStore(createDeletedDateStore).getState());
  enqueueDates(stores, [...listEnteredDates(weighIns), ...deletedDates]);
}

function readWeighInsOfYear(stores: AccountStores, year: string): Map<CalendarDate, WeighIn> {
  const weighIns = stores.getStore(createWeighInStore).getState().getPartition(year);
  return new Map(weighIns.map(weighIn => [weighIn.date, weighIn]));
}

/** Writes the pending dates of the latest pending year. Returns false when the queue was empty or `signal` aborted. */
export async function writeNextBatch(
  stores: AccountStores,
  { clock, healthStore }: Services,
  signal: AbortSignal,
): Promise<boolean> {
  const pendingStore = stores.getStore(createPendingDateStore);
  const pendingDates = pendingStore.getState().value;
  const lastDate = pendingDates.at(-1);
  if (lastDate === undefined) return false;
  const year = getYearKey(lastDate);
  const dates = pendingDates.filter(date => date.startsWith(year));

  const storedSamples = await healthStore.readSamples(
    toLocalInstant(addDays(dates[0] ?? lastDate, -TIME_ZONE_MARGIN_DAYS)),
    toLocalInstant(addDays(lastDate, TIME_ZONE_MARGIN_DAYS)),
  );
  // After an account deletion the storage is empty, which must not be read as deleted weigh-ins.
  if (signal.aborted) return false;
  const weighIns = readWeighInsOfYear(stores, year);
  const { samplesToWrite, deletions } = planHealthWrites({
    userId: stores.userId,
    currentTimeMs: clock.getTimeMs(),
    weighInsByDate: new Map(dates.map(date => [date, weighIns.get(date) ?? null])),
    storedSamples,
  });
  await healthStore.deleteSamples(deletions);
  await healthStore.writeSamples(samplesToWrite);
  if (signal.aborted) return false;

  // A date whose weigh-in changed during the write stays pending.
  const latestWeighIns = readWeighInsOfYear(stores, year);
  const writtenDates = new Set(dates.filter(date => latestWeighIns.get(date) === weighIns.get(date)));
  const { value, setValue } = pendingStore.getState();
  setValue(value.filter(date => !writtenDates.has(date)));
  return true;
}
