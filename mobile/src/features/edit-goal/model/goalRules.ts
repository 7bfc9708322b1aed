import { GOAL_DIRECTIONS, type Plan } from "@/entities/profile";
import { calculateTargets, CALORIE_FLOORS } from "@/entities/targets";
import { MAINTAIN_MARGIN_KG } from "@/entities/weight";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { roundTo } from "@/shared/lib/numbers";
import {
  convertFromKg,
  convertToKg,
  formatEnergy,
  formatWeight,
  getDecimalWeightUnit,
  type WeightUnit,
} from "@/shared/lib/units";

import type { GoalAnswers } from "./goalAnswers";

/** Another goal type, offered when the calories of the chosen one cannot lead to the goal weight. */
export interface GoalOffer {
  goalType: Plan["goalType"];
  message: string;
  label: string;
}

const MIN_GOAL_BMI = 18.5;

function hasChangedAnswer(
  answers: GoalAnswers,
  storedAnswers: GoalAnswers | undefined,
  keys: (keyof GoalAnswers)[],
): boolean {
  return keys.some(key => answers[key] !== storedAnswers?.[key]);
}

export function isNewPlan(answers: GoalAnswers, storedAnswers?: GoalAnswers): boolean {
  return hasChangedAnswer(answers, storedAnswers, ["goalType", "goalWeightKg", "ratePerWeekKg", "startWeightKg"]);
}

/**
 * Returns the start weight of a new `goalType` plan. The lag of a trend that moves against that goal is removed,
 * because it would leave a user who follows the plan exactly behind it.
 */
export function getPlanStartKg(goalType: Plan["goalType"], { startWeightKg, trendLagKg = 0 }: GoalAnswers): number {
  return trendLagKg * GOAL_DIRECTIONS[goalType] < 0 ? roundTo(startWeightKg + trendLagKg, 3) : startWeightKg;
}

export function createPlan(answers: GoalAnswers, startDate: CalendarDate): Plan {
  return {
    goalType: answers.goalType,
    goalWeightKg: answers.goalWeightKg,
    chosenRatePerWeekKg: answers.ratePerWeekKg,
    ratePerWeekKg: calculateTargets(answers).effectiveRatePerWeekKg,
    startDate,
    startWeightKg: answers.startWeightKg,
  };
}

/** False for a maintain goal, and for a start weight at or past the goal weight. */
export function hasDistanceToGoal({ goalType, goalWeightKg, startWeightKg }: GoalAnswers): boolean {
  return (goalWeightKg - startWeightKg) * GOAL_DIRECTIONS[goalType] > 0;
}

/** Returns the duration of a new plan at the rate that the calorie floor allows, which must be positive. */
export function calculatePlanDuration(answers: GoalAnswers): { dayCount: number; weekCount: number } {
  const weekCount =
    Math.abs(answers.goalWeightKg - answers.startWeightKg) / calculateTargets(answers).effectiveRatePerWeekKg;
  return { dayCount: Math.max(Math.round(weekCount * 7), 1), weekCount: Math.max(Math.round(weekCount), 1) };
}

/** Rounds up in `unit`, so that the displayed minimum is accepted. */
function formatMinWeight(weightKg: number, unit: WeightUnit): string {
  const decimalUnit = getDecimalWeightUnit(unit);
  return formatWeight(convertToKg(Math.ceil(convertFromKg(weightKg, decimalUnit) * 10) / 10, decimalUnit), unit);
}

/** Applies each limit only when one of its inputs differs from `storedAnswers`, so a stored goal blocks no other edit. */
export function findGoalWeightError(answers: GoalAnswers, storedAnswers?: GoalAnswers): string | null {
  const { units, goalType, goalWeightKg, startWeightKg, heightCm } = answers;
  if (goalType !== "maintain" && !hasDistanceToGoal(answers) && isNewPlan(answers, storedAnswers)) {
    return t(`goal.errors.${goalType}`, { weight: formatWeight(startWeightKg, units.weightUnit) });
  }
  const minGoalWeightKg = MIN_GOAL_BMI * (heightCm / 100) ** 2;
  const isUnderweight = goalWeightKg < Math.min(startWeightKg, roundTo(minGoalWeightKg, 3));
  if (isUnderweight && hasChangedAnswer(answers, storedAnswers, ["goalType", "goalWeightKg", "heightCm"])) {
    return t("goal.errors.underweight", { weight: formatMinWeight(minGoalWeightKg, units.weightUnit) });
  }
  return null;
}

export function findGoalOffer(answers: GoalAnswers): GoalOffer | null {
  const { units, sex, goalType, goalWeightKg, startWeightKg } = answers;
  if (calculateTargets(answers).hasNoDeficit) {
    const message = t("goal.errors.noDeficit", { energy: formatEnergy(CALORIE_FLOORS[sex], units.energyUnit) });
    return { goalType: "maintain", message, label: t("goal.offers.maintain") };
  }
  if (goalType === "maintain" && roundTo(Math.abs(goalWeightKg - startWeightKg), 3) > MAINTAIN_MARGIN_KG) {
    const offeredType = goalWeightKg < startWeightKg ? "lose" : "gain";
    const goalWeight = formatWeight(goalWeightKg, units.weightUnit);
    const message = t("goal.errors.maintain", { weight: formatWeight(startWeightKg, units.weightUnit), goalWeight });
    return { goalType: offeredType, message, label: t(`goal.offers.${offeredType}`, { goalWeight }) };
  }
  return null;
}
