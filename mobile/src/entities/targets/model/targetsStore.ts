import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { createHistoryStore, getEffectiveItem, getLatestItem, GOAL_TYPES, selectHistory } from "@/entities/profile";
import { useAccountStore } from "@/shared/account";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import type { CollectionStore, RecordStorage } from "@/shared/storage";

/** The inputs that change only with a save that also recalculates the targets. */
export const targetBasisSchema = z.object({
  goalType: z.enum(GOAL_TYPES),
  ratePerWeekKg: z.number(),
  sex: z.string(),
  heightCm: z.number(),
  activity: z.number(),
});

const targetsSchema = z.object({
  startDate: calendarDateSchema,
  /** Fractional when it was entered in kilojoules. */
  kcal: z.number(),
  proteinG: z.int(),
  carbsG: z.int(),
  fatG: z.int(),
  source: z.enum(["formula", "measured", "manual"]),
  /** The accepted daily expenditure. Present only when `source` is "measured". */
  expenditureKcal: z.number().optional(),
  /** The macro settings of calculated targets. They are stored here so that sync merges them with their grams. */
  proteinGPerKg: z.number().optional(),
  fatPercent: z.number().optional(),
  /** Absent from manual targets and from those of format version 1. */
  basis: targetBasisSchema.optional(),
});
export type Targets = z.infer<typeof targetsSchema>;
/** The amounts to eat in a day. Unlike the nutrients of a food, none can be unknown. */
export type DailyTargets = Pick<Targets, "kcal" | "proteinG" | "carbsG" | "fatG">;

export function createTargetsStore(storage: RecordStorage): CollectionStore<Targets> {
  return createHistoryStore(storage, {
    name: "targets",
    itemSchema: targetsSchema,
    version: 2,
    // Version 2 only widens the schema.
    migrations: { 2: item => item },
  });
}

export function useTargets(date: CalendarDate): Targets {
  const history = useAccountStore(createTargetsStore, selectHistory);
  const currentDate = useCurrentDate();
  return date < currentDate ? getEffectiveItem(history, date) : getLatestItem(history);
}
