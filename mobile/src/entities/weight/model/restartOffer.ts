import * as z from "zod";

import { createPlanStore, type Plan, selectHistory } from "@/entities/profile";
import type { AccountStores } from "@/shared/account";
import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import { createValueStore, type RecordStorage, type ValueStore } from "@/shared/storage";

import { calculatePlannedWeightKg, getPaceStatus } from "./pace";
import { type Reading, TOLERANCE_KG } from "./readings";
import { calculateTrendKg } from "./trend";
import { createWeighInStore, selectRecentWeighIns } from "./weighInStore";

const MIN_PLAN_AGE_DAYS = 7;
const MIN_PLAN_OFFSET_KG = 0.1;

/** Holds true once the user has accepted or dismissed the restart offer on Today. */
export function createRestartAnsweredStore(storage: RecordStorage): ValueStore<boolean> {
  return createValueStore(storage, { key: "restartOfferAnswered", schema: z.boolean(), defaultValue: false });
}

/**
 * Decides whether a restart would correct a plan that began at a single reading, at least a week before `date`.
 * `plans` is oldest first.
 */
export function isRestartOfferDue(weighIns: readonly Reading[], plans: readonly Plan[], date: CalendarDate): boolean {
  const plan = plans.at(-1);
  const trendKg = calculateTrendKg(weighIns, date);
  if (plan === undefined || plan.goalType === "maintain" || trendKg === null) return false;
  // The first plan starts at the onboarding weight, and a later plan at the trend when one exists.
  const isStartedFromTrend = plans.length > 1 && calculateTrendKg(weighIns, plan.startDate) !== null;
  return (
    !isStartedFromTrend &&
    countDaysBetween(plan.startDate, date) >= MIN_PLAN_AGE_DAYS &&
    Math.abs(trendKg - calculatePlannedWeightKg(plan, date)) >= MIN_PLAN_OFFSET_KG - TOLERANCE_KG &&
    getPaceStatus(weighIns, plan, date) !== "goalReached"
  );
}

/** The cloud copy does not hold the answer, so an offer that was due at a restored weigh-in counts as answered. */
export function inferRestartAnswered(stores: AccountStores): void {
  const weighIns = selectRecentWeighIns(stores.getStore(createWeighInStore).getState());
  const plans = selectHistory(stores.getStore(createPlanStore).getState());
  const wasOffered = weighIns.some(({ date }) => isRestartOfferDue(weighIns, plans, date));
  if (wasOffered) stores.getStore(createRestartAnsweredStore).getState().setValue(true);
}
