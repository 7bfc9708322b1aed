import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import type { CollectionStore, RecordStorage } from "@/shared/storage";

import { createHistoryStore, getEffectiveItem, getLatestItem, selectHistory } from "./datedHistory";

const targetsSchema = z.object({
  startDate: calendarDateSchema,
  kcal: z.int(),
  proteinG: z.int(),
  carbsG: z.int(),
  fatG: z.int(),
  source: z.enum(["formula", "manual"]),
});
export type Targets = z.infer<typeof targetsSchema>;

export function createTargetsStore(storage: RecordStorage): CollectionStore<Targets> {
  return createHistoryStore(storage, "targets", targetsSchema);
}

export function useTargets(date: CalendarDate): Targets {
  const history = useAccountStore(createTargetsStore, selectHistory);
  const currentDate = useCurrentDate();
  return date < currentDate ? getEffectiveItem(history, date) : getLatestItem(history);
}
