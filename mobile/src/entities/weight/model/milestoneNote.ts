import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import * as z from "zod";

import { getEffectiveItem, getLatestItem, GOAL_DIRECTIONS, type Plan } from "@/entities/profile";
import { addDays, type CalendarDate } from "@/shared/lib/calendarDate";
import type { WeightUnit } from "@/shared/lib/units";
import { type CollectionStore, createSingleItemStore, type RecordStorage } from "@/shared/storage";

import { getCurrentWeight } from "./currentWeight";
import { type MilestoneProgress, summarizeMilestones } from "./milestones";
import type { Reading } from "./readings";

const NOTE_DURATION_DAYS = 7;

const milestoneSchema = z.object({ startDate: calendarDateSchema, weightKg: z.number() });
type Milestone = z.infer<typeof milestoneSchema>;

/** Holds the milestone of the last note that the user closed. */
export function createDismissedMilestoneStore(storage: RecordStorage): CollectionStore<Milestone> {
  return createSingleItemStore(storage, { name: "dismissedMilestone", itemSchema: milestoneSchema });
}

interface NoteOptions {
  date: CalendarDate;
  unit: WeightUnit;
  dismissedMilestone: Milestone | null;
}

/**
 * Returns a milestone beyond `dismissedMilestone` that the trend or average has reached in the last 7 days.
 * The goal itself is excluded, because it has its own status.
 */
export function findNewMilestone(
  weighIns: readonly Reading[],
  plans: readonly Plan[],
  { date, unit, dismissedMilestone }: NoteOptions,
): { milestone: Milestone; progress: MilestoneProgress } | null {
  const estimate = getCurrentWeight(weighIns, getLatestItem(plans), date);
  const progress = summarizeMilestones(plans, estimate.weightKg, unit);
  if (progress === null || (estimate.kind !== "trend" && estimate.kind !== "average")) return null;
  const { goalType, startDate, milestonesKg, reachedCount } = progress;
  const weightKg = milestonesKg.slice(0, -1)[reachedCount - 1];
  if (weightKg === undefined) return null;

  const earlierDate = addDays(date, -NOTE_DURATION_DAYS);
  const earlierKg = getCurrentWeight(weighIns, getEffectiveItem(plans, earlierDate), earlierDate).weightKg;
  const isAtOrPast = (otherKg: number): boolean => (otherKg - weightKg) * GOAL_DIRECTIONS[goalType] >= 0;
  const isDismissed = dismissedMilestone?.startDate === startDate && isAtOrPast(dismissedMilestone.weightKg);
  return isDismissed || isAtOrPast(earlierKg) ? null : { milestone: { startDate, weightKg }, progress };
}
