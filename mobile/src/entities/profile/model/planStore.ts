import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import type { CollectionStore, RecordStorage } from "@/shared/storage";

import { createHistoryStore, getLatestItem, selectHistory } from "./datedHistory";

export const GOAL_TYPES = ["lose", "maintain", "gain"] as const;
/** The sign of the weight change that each goal plans. */
export const GOAL_DIRECTIONS = { lose: -1, maintain: 0, gain: 1 };

/** A magnitude: the sign comes from `goalType`. */
const rateSchema = z.number().nonnegative();

const planSchema = z.object({
  goalType: z.enum(GOAL_TYPES),
  goalWeightKg: z.number(),
  chosenRatePerWeekKg: rateSchema,
  /** The current rate of the plan's line: the chosen rate, or the lower one that the calorie floor allows. */
  ratePerWeekKg: rateSchema,
  /** The previous values of `ratePerWeekKg`, oldest first. */
  earlierRates: z.array(z.object({ endDate: calendarDateSchema, ratePerWeekKg: rateSchema })).optional(),
  startDate: calendarDateSchema,
  startWeightKg: z.number(),
});
export type Plan = z.infer<typeof planSchema>;

/** Version 1 stored only the allowed rate. */
function migratePlanToVersion2(item: unknown): unknown {
  const plan = z.looseObject({ ratePerWeekKg: rateSchema }).parse(item);
  return { chosenRatePerWeekKg: plan.ratePerWeekKg, ...plan };
}

export function createPlanStore(storage: RecordStorage): CollectionStore<Plan> {
  return createHistoryStore(storage, {
    name: "plans",
    itemSchema: planSchema,
    version: 2,
    migrations: { 2: migratePlanToVersion2 },
  });
}

/** Returns every plan, oldest first. */
export function usePlans(): readonly Plan[] {
  return useAccountStore(createPlanStore, selectHistory);
}

export function useCurrentPlan(): Plan {
  return getLatestItem(usePlans());
}
