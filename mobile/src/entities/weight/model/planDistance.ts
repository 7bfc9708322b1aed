import { t } from "@/shared/i18n";
import { roundTo } from "@/shared/lib/numbers";
import {
  type AmountFigure,
  convertToKg,
  formatWeightDifference,
  getDecimalWeightUnit,
  getDisplayedWeight,
  getWeightDifferenceFigure,
  type WeightUnit,
} from "@/shared/lib/units";

import { calculatePlannedWeightKg, MAINTAIN_MARGIN_KG, PLAN_MARGIN_KG } from "./pace";
import type { WeightProgress } from "./summarizeProgress";

function getMarginKg({ plan }: WeightProgress): number {
  return plan.goalType === "maintain" ? MAINTAIN_MARGIN_KG : PLAN_MARGIN_KG;
}

/** Returns true when the estimate exceeds the plan's margin by less than the figures rounded in `unit` can show. */
function isJustOverMargin(progress: WeightProgress, unit: WeightUnit): boolean {
  const { status, plan, estimate, planDifferenceKg } = progress;
  if (status !== "behindPlan" && status !== "outOfRange") return false;
  const marginKg = getMarginKg(progress);
  const limitKg = calculatePlannedWeightKg(plan, estimate.date) + Math.sign(planDifferenceKg) * marginKg;
  return (
    getDisplayedWeight(Math.abs(planDifferenceKg), unit) === getDisplayedWeight(marginKg, unit) ||
    getDisplayedWeight(estimate.weightKg, unit) === getDisplayedWeight(limitKg, unit)
  );
}

/** Returns the distance from the planned weight for use in a sentence: "0.7 kg" or "just over 0.5 kg". */
export function formatPlanDistance(progress: WeightProgress, unit: WeightUnit): string {
  return isJustOverMargin(progress, unit)
    ? t("weight.justOver.inSentence", { distance: formatWeightDifference(getMarginKg(progress), unit) })
    : formatWeightDifference(roundTo(progress.planDifferenceKg, 3), unit);
}

/** Returns the distance from the goal, such as "3.3 kg" or, at the edge of a maintain range, "Just over 1.0 kg". */
export function getGoalDistanceFigure(progress: WeightProgress, unit: WeightUnit): AmountFigure {
  if (progress.plan.goalType === "maintain" && isJustOverMargin(progress, unit)) {
    const margin = getWeightDifferenceFigure(MAINTAIN_MARGIN_KG, unit);
    return { ...margin, value: t("weight.justOver.standalone", { distance: margin.value }) };
  }
  if (progress.goalDistanceKg === 0) return getWeightDifferenceFigure(0, unit);
  // Subtracts the displayed weights, so that the figure agrees with them on screen.
  const distance =
    getDisplayedWeight(progress.plan.goalWeightKg, unit) - getDisplayedWeight(progress.estimate.weightKg, unit);
  const decimalUnit = getDecimalWeightUnit(unit);
  if (distance !== 0 || progress.plan.goalType === "maintain" || progress.arrival.kind === "reached") {
    return getWeightDifferenceFigure(convertToKg(distance, decimalUnit), unit);
  }
  const step = getWeightDifferenceFigure(convertToKg(0.1, decimalUnit), unit);
  return { ...step, value: t("weight.under", { distance: step.value }) };
}
