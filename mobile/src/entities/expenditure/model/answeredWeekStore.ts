import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { type CollectionStore, createSingleItemStore, type RecordStorage } from "@/shared/storage";

const answeredWeekSchema = z.object({ endDate: calendarDateSchema });

/** Holds the last week whose review the user answered or dismissed. */
export function createAnsweredWeekStore(storage: RecordStorage): CollectionStore<z.infer<typeof answeredWeekSchema>> {
  return createSingleItemStore(storage, { name: "answeredReviewWeek", itemSchema: answeredWeekSchema });
}
