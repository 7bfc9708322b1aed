import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { useAccountStore } from "@/shared/account";
import type { CollectionStore, RecordStorage } from "@/shared/storage";

import { createHistoryStore, getLatestItem, selectHistory } from "./datedHistory";

export const GOAL_TYPES = ["lose", "maintain", "gain"] as const;

const planSchema = z.object({
  goalType: z.enum(GOAL_TYPES),
  goalWeightKg: z.number(),
  /** A magnitude: the sign comes from `goalType`. */
  ratePerWeekKg: z.number().nonnegative(),
  startDate: calendarDateSchema,
  startWeightKg: z.number(),
});
export type Plan = z.infer<typeof planSchema>;

export function createPlanStore(storage: RecordStorage): CollectionStore<Plan> {
  return createHistoryStore(storage, "plans", planSchema);
}

/** Returns every plan, oldest first. */
export function usePlans(): readonly Plan[] {
  return useAccountStore(createPlanStore, selectHistory);
}

export function useCurrentPlan(): Plan {
  return getLatestItem(usePlans());
}
