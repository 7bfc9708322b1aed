import { calendarDateSchema } from "@steadyplate/contracts/primitives";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

/** Holds the Sunday of the last week whose review the user answered or dismissed. */
export function createAnsweredWeekStore(storage: RecordStorage): ValueStore<CalendarDate | null> {
  return createValueStore(storage, {
    key: "answeredReviewWeek",
    schema: calendarDateSchema.nullable(),
    defaultValue: null,
  });
}
