import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

const lastImportSchema = z.object({
  /** The prefixes of the ids of its food entries. An interrupted import takes several attempts. */
  attemptIds: z.array(z.string()),
  /** The `createdAt` of its weigh-ins. */
  createdAt: z.number(),
  fileName: z.string(),
  foodDates: z.array(calendarDateSchema),
  ownFoodKeys: z.array(z.string()),
  isComplete: z.boolean(),
});
export type LastImport = z.infer<typeof lastImportSchema>;

/** Identifies the items of the latest import, so that it can be undone after a look at the log or after a restart. */
export function createLastImportStore(storage: RecordStorage): ValueStore<LastImport | null> {
  return createValueStore(storage, { key: "lastImport", schema: lastImportSchema.nullable(), defaultValue: null });
}
