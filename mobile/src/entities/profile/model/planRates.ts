import { type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";

import { GOAL_DIRECTIONS, type Plan } from "./planStore";

type PlanSegment = Pick<Plan, "startDate" | "startWeightKg" | "ratePerWeekKg">;

/** Returns the linear segments of the plan's line, oldest first. Their weights are not clamped to the goal. */
export function listPlanSegments(plan: Plan): PlanSegment[] {
  const segments: PlanSegment[] = [];
  let { startDate, startWeightKg } = plan;
  for (const { endDate, ratePerWeekKg } of plan.earlierRates ?? []) {
    segments.push({ startDate, startWeightKg, ratePerWeekKg });
    startWeightKg += (GOAL_DIRECTIONS[plan.goalType] * ratePerWeekKg * countDaysBetween(startDate, endDate)) / 7;
    startDate = endDate;
  }
  return [...segments, { startDate, startWeightKg, ratePerWeekKg: plan.ratePerWeekKg }];
}

/** Returns `plan` with `ratePerWeekKg` from `date` on. Its planned weights up to `date` are unchanged. */
export function changePlanRate(plan: Plan, ratePerWeekKg: number, date: CalendarDate): Plan {
  const earlierRates = listPlanSegments(plan)
    .filter(segment => segment.startDate < date)
    .map((segment, index, segments) => ({
      endDate: segments[index + 1]?.startDate ?? date,
      ratePerWeekKg: segment.ratePerWeekKg,
    }));
  return { ...plan, ratePerWeekKg, earlierRates };
}
