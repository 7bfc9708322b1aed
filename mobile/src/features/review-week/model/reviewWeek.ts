import { getLatestItem } from "@/entities/profile";
import {
  calculateTargets,
  CALORIE_FLOORS,
  type TargetCalculation,
  type TargetInputs,
  type Targets,
} from "@/entities/targets";
import type { WeightProgress } from "@/entities/weight";
import type { CalendarDate } from "@/shared/lib/calendarDate";

import { type Advice, isCaution, selectAdvice } from "./advice";
import { findNextStepDate, suggestTarget } from "./suggestTarget";
import type { WeekFigures } from "./weekFigures";

interface ReviewInputs {
  week: WeekFigures;
  progress: WeightProgress;
  targetInputs: TargetInputs;
  targetsHistory: readonly Targets[];
  /** Null without a subscription or a current estimate. */
  expenditureKcal: number | null;
}

export type TargetDecision =
  | { kind: "suggested"; suggestion: TargetCalculation }
  | { kind: "recentlyChanged"; nextStepDate: CalendarDate }
  | { kind: "fits" }
  | { kind: "withheld" };

export interface WeekReview {
  advice: Advice | null;
  decision: TargetDecision;
}

function decideTarget(inputs: ReviewInputs, advice: Advice | null): TargetDecision {
  const { progress, targetInputs, targetsHistory, expenditureKcal } = inputs;
  // A reached goal gets no suggestion, which would continue its deficit or surplus.
  if (expenditureKcal === null || progress.status === "goalReached") return { kind: "withheld" };
  const nextStepDate = findNextStepDate(targetsHistory, progress.date);
  if (nextStepDate !== null) return { kind: "recentlyChanged", nextStepDate };

  const currentKcal = getLatestItem(targetsHistory).kcal;
  const suggestion = suggestTarget(targetInputs, expenditureKcal, currentKcal);
  const isIncrease = suggestion !== null && suggestion.kcal > currentKcal;
  if (isCaution(advice) && !isIncrease) return { kind: "withheld" };
  return suggestion ? { kind: "suggested", suggestion } : { kind: "fits" };
}

export function reviewWeek(inputs: ReviewInputs): WeekReview {
  const { week, progress, targetInputs, expenditureKcal } = inputs;
  const measuredTargets =
    expenditureKcal === null ? null : calculateTargets({ ...targetInputs, measurement: { expenditureKcal } });
  const advice = selectAdvice({ week, progress, floorKcal: CALORIE_FLOORS[targetInputs.sex], measuredTargets });
  return { advice, decision: decideTarget(inputs, advice) };
}
