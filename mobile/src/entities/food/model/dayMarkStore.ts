import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import { type CalendarDate, getMonthKey, listMonthKeys } from "@/shared/lib/calendarDate";
import {
  type CollectionState,
  type CollectionStore,
  createCollectionStore,
  type RecordStorage,
} from "@/shared/storage";

/** The user's own statement of whether a day's log holds everything that they ate. */
const dayMarkSchema = z.object({ date: calendarDateSchema, isComplete: z.boolean() });
type DayMark = z.infer<typeof dayMarkSchema>;

/** Each month is a partition. */
export function createDayMarkStore(storage: RecordStorage): CollectionStore<DayMark> {
  return createCollectionStore(storage, {
    name: "dayMarks",
    itemSchema: dayMarkSchema,
    getPartitionName: mark => getMonthKey(mark.date),
    getItemKey: mark => mark.date,
  });
}

function selectDayMark(state: CollectionState<DayMark>, date: CalendarDate): DayMark | undefined {
  return state.getPartition(getMonthKey(date)).find(mark => mark.date === date);
}

/** Returns the marks of the months of `dates`. */
export function listDayMarks(state: CollectionState<DayMark>, dates: readonly CalendarDate[]): DayMark[] {
  return listMonthKeys(dates).flatMap(state.getPartition);
}

export function useDayMark(date: CalendarDate): DayMark | undefined {
  return useAccountStore(createDayMarkStore, state => selectDayMark(state, date));
}
