import { listPlanSegments, type Plan } from "@/entities/profile";
import { calculatePlannedWeightKg, type Reading } from "@/entities/weight";
import { type CalendarDate, fromDayIndex, toDayIndex } from "@/shared/lib/calendarDate";

import type { Polylines } from "./chartSamples";

/** Returns the start of each segment, and the two days between which it would reach the goal and level out. */
function listCornerDayIndexes(plan: Plan): number[] {
  return listPlanSegments(plan).flatMap(({ startDate, startWeightKg, ratePerWeekKg }) => {
    const goalDayCount = (Math.abs(plan.goalWeightKg - startWeightKg) / ratePerWeekKg) * 7;
    const goalDayIndex = toDayIndex(startDate) + Math.floor(goalDayCount);
    return [toDayIndex(startDate), goalDayIndex, goalDayIndex + 1];
  });
}

function listPlanVertices(plan: Plan, firstDayIndex: number, lastDayIndex: number): Reading[] {
  const cornerDayIndexes = listCornerDayIndexes(plan)
    .filter(dayIndex => dayIndex > firstDayIndex && dayIndex < lastDayIndex)
    .sort((first, second) => first - second);
  return [firstDayIndex, ...cornerDayIndexes, lastDayIndex]
    .map(fromDayIndex)
    .map(date => ({ date, weightKg: calculatePlannedWeightKg(plan, date) }));
}

/** Returns one line for each plan, from its start to the day before the next plan, limited to the range. */
export function buildPlanLines(plans: readonly Plan[], startDate: CalendarDate, endDate: CalendarDate): Polylines {
  return plans.flatMap((plan, index) => {
    const nextPlan = plans[index + 1];
    const firstDayIndex = Math.max(toDayIndex(plan.startDate), toDayIndex(startDate));
    const lastDayIndex = Math.min(nextPlan ? toDayIndex(nextPlan.startDate) - 1 : Infinity, toDayIndex(endDate));
    return firstDayIndex <= lastDayIndex ? [listPlanVertices(plan, firstDayIndex, lastDayIndex)] : [];
  });
}
