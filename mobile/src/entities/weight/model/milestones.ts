import { getLatestItem, GOAL_DIRECTIONS, type Plan } from "@/entities/profile";
import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import { clamp } from "@/shared/lib/numbers";
import { getDisplayedWeight, type WeightUnit } from "@/shared/lib/units";

const MILESTONE_STEP_KG = 2.5;
const MIN_MILESTONE_COUNT = 4;
const MAX_MILESTONE_COUNT = 10;
const MAX_START_CHANGE_KG = 5;
const MAX_WEEKLY_CHANGE_KG = 2;

export interface MilestoneProgress {
  goalType: "lose" | "gain";
  /** The start of the first plan since the goal type last changed. */
  startDate: CalendarDate;
  /** The distance from the start to the goal. */
  totalKg: number;
  /** From 0 to `totalKg`. */
  completedKg: number;
  /** Evenly spaced weights. The last one is the goal. */
  milestonesKg: number[];
  reachedCount: number;
}

/** Milestones are about 2.5 kg apart. A shorter goal has quarters, and one under 4 kg has one for each kilogram. */
function countMilestones(totalKg: number): number {
  const minCount = clamp(Math.round(totalKg), 1, MIN_MILESTONE_COUNT);
  return clamp(Math.round(totalKg / MILESTONE_STEP_KG), minCount, MAX_MILESTONE_COUNT);
}

/** Returns true when the start weights differ by more than the plausible change between the two start dates. */
function isStartWeightCorrected(plan: Plan, nextPlan = plan): boolean {
  const weekCount = countDaysBetween(plan.startDate, nextPlan.startDate) / 7;
  return Math.abs(nextPlan.startWeightKg - plan.startWeightKg) > MAX_START_CHANGE_KG + MAX_WEEKLY_CHANGE_KG * weekCount;
}

/**
 * Returns the progress of `weightKg` toward the goal of the last of `plans`, or null for a maintain plan.
 * The start is the furthest start weight since the goal type last changed, so that a restart keeps the progress.
 * A milestone counts as reached at the precision displayed in `unit`.
 */
export function summarizeMilestones(
  plans: readonly Plan[],
  weightKg: number,
  unit: WeightUnit,
): MilestoneProgress | null {
  const { goalType, goalWeightKg, startDate } = getLatestItem(plans);
  if (goalType === "maintain") return null;
  const direction = GOAL_DIRECTIONS[goalType];
  const resetIndex = plans.findLastIndex(
    (plan, index) => plan.goalType !== goalType || isStartWeightCorrected(plan, plans[index + 1]),
  );
  const goalPlans = plans.slice(resetIndex + 1);
  const totalKg = Math.max(...goalPlans.map(plan => (goalWeightKg - plan.startWeightKg) * direction));
  if (totalKg <= 0) return null;

  const milestoneCount = countMilestones(totalKg);
  const stepKg = (totalKg / milestoneCount) * direction;
  const milestonesKg = Array.from({ length: milestoneCount }, (_, index) => goalWeightKg - index * stepKg).reverse();
  const isReached = (milestoneKg: number): boolean =>
    (getDisplayedWeight(weightKg, unit) - getDisplayedWeight(milestoneKg, unit)) * direction >= 0;
  return {
    goalType,
    startDate: goalPlans[0]?.startDate ?? startDate,
    totalKg,
    completedKg: clamp(totalKg - (goalWeightKg - weightKg) * direction, 0, totalKg),
    milestonesKg,
    reachedCount: milestonesKg.filter(isReached).length,
  };
}
