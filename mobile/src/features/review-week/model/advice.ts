import { GOAL_DIRECTIONS } from "@/entities/profile";
import type { TargetCalculation } from "@/entities/targets";
import type { WeightProgress } from "@/entities/weight";

import { MIN_DIFFERENCE_KCAL } from "./suggestTarget";
import type { WeekFigures } from "./weekFigures";

const MAX_WEEKLY_LOSS_SHARE = 0.01;
/** The minimum number of complete days for a representative weekly average. */
const MIN_COUNTED_DAY_COUNT = 3;
/** This many days under the floor cause the caution even when they look partly logged. */
const MIN_LOW_DAY_COUNT = 5;
/** A larger distance from the planned weight exceeds normal water fluctuation. */
const MAX_WATER_GAP_KG = 2.5;

/** The causes of a weight above the plan, and their counterparts for a weight below it. */
const SURPLUS_CAUSES = { intake: "overTarget", target: "targetTooHigh", both: "overHighTarget" } as const;
const DEFICIT_CAUSES = { intake: "underTarget", target: "targetTooLow", both: "underLowTarget" } as const;
type Cause = (typeof SURPLUS_CAUSES | typeof DEFICIT_CAUSES)[keyof typeof SURPLUS_CAUSES];

export interface Advice {
  kind:
    | Cause
    | "fastLoss"
    | "underFloor"
    | "goalReached"
    | "atFloor"
    | "onTarget"
    | "unmeasured"
    | "unknownIntake"
    | "largeGap";
  /** The daily amount that the message names. */
  kcal?: number;
}

interface AdviceInputs {
  week: WeekFigures;
  progress: WeightProgress;
  floorKcal: number;
  /** The targets of the measured expenditure, or null without a current estimate. */
  measuredTargets: TargetCalculation | null;
}

export function isBehind({ status }: WeightProgress): boolean {
  return status === "behindPlan" || status === "wrongDirection" || status === "outOfRange";
}

export function isCaution(advice: Advice | null): boolean {
  return advice?.kind === "fastLoss" || advice?.kind === "underFloor";
}

export function isPlanTooFast({ plan, estimate }: WeightProgress): boolean {
  return plan.goalType === "lose" && plan.chosenRatePerWeekKg > MAX_WEEKLY_LOSS_SHARE * estimate.weightKg;
}

/** One week's change is dominated by water fluctuation, so it is used only until there is a pace. */
function isLossTooFast({ week: { weightChange }, progress }: AdviceInputs): boolean {
  const weeklyChangeKg = progress.weeklyPaceKg ?? (weightChange ? weightChange.endKg - weightChange.startKg : 0);
  return -weeklyChangeKg > MAX_WEEKLY_LOSS_SHARE * progress.estimate.weightKg;
}

function isIntakeUnderFloor({ week: { days, averages, countedDayCount }, floorKcal }: AdviceInputs): boolean {
  if (averages !== null && countedDayCount >= MIN_COUNTED_DAY_COUNT)
    return Math.round(averages.totals.kcal) < floorKcal;
  return days.filter(day => day.isComplete !== false && day.kcal < floorKcal).length >= MIN_LOW_DAY_COUNT;
}

/** Distinguishes a difference between intake and target from one between the target and the measured target. */
function explainPlanGap({ week, progress, measuredTargets }: AdviceInputs): Advice {
  if (week.averages === null || week.countedDayCount < MIN_COUNTED_DAY_COUNT) {
    return { kind: Math.abs(progress.planDifferenceKg) > MAX_WATER_GAP_KG ? "largeGap" : "unknownIntake" };
  }
  const { totals, targets } = week.averages;
  // 1 when the weight is above the plan, and -1 when it is below.
  const sign = -GOAL_DIRECTIONS[progress.plan.goalType] || Math.sign(progress.planDifferenceKg);
  const causes = sign > 0 ? SURPLUS_CAUSES : DEFICIT_CAUSES;
  const intakeErrorKcal = (totals.kcal - targets.kcal) * sign;
  const targetErrorKcal = measuredTargets ? (targets.kcal - measuredTargets.kcal) * sign : 0;
  const hasTargetError = targetErrorKcal >= MIN_DIFFERENCE_KCAL;

  if (intakeErrorKcal >= MIN_DIFFERENCE_KCAL) {
    return { kind: hasTargetError ? causes.both : causes.intake, kcal: intakeErrorKcal };
  }
  if (hasTargetError) return { kind: causes.target, kcal: targetErrorKcal };
  if (measuredTargets === null) return { kind: "unmeasured" };
  return { kind: sign > 0 && measuredTargets.isFloorApplied ? "atFloor" : "onTarget" };
}

/** A caution takes precedence over any other advice. Returns null for a week that needs none. */
export function selectAdvice(inputs: AdviceInputs): Advice | null {
  if (isIntakeUnderFloor(inputs)) return { kind: "underFloor", kcal: inputs.floorKcal };
  if (isLossTooFast(inputs)) return { kind: "fastLoss" };
  if (inputs.progress.status === "goalReached") return { kind: "goalReached" };
  return isBehind(inputs.progress) ? explainPlanGap(inputs) : null;
}
