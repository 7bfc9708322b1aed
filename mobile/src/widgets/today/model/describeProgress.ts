import { GOAL_DIRECTIONS } from "@/entities/profile";
import { formatNextFreeDate } from "@/entities/subscription";
import {
  formatArrival,
  formatPlanDistance,
  getGoalDistanceFigure,
  MAINTAIN_MARGIN_KG,
  PLAN_MARGIN_KG,
  type WeightProgress,
} from "@/entities/weight";
import { formatDayLabel, t } from "@/shared/i18n";
import { roundTo } from "@/shared/lib/numbers";
import {
  formatFigure,
  formatWeight,
  formatWeightDifference,
  formatWeightRange,
  getDisplayedWeight,
  type WeightUnit,
} from "@/shared/lib/units";

/** "weekly" is a free user who can weigh in, and "locked" one who has used the week's check-in. */
export type WeighInAllowance = "daily" | "weekly" | "locked";

interface BannerFact {
  label: string;
  value: string;
}

function isDisplayedAsZero(differenceKg: number, unit: WeightUnit): boolean {
  return getDisplayedWeight(Math.abs(differenceKg), unit) === 0;
}

function formatDistance(differenceKg: number, unit: WeightUnit): { distance: string } {
  return { distance: formatWeightDifference(roundTo(Math.abs(differenceKg), 3), unit) };
}

function describeMaintainReason(progress: WeightProgress, unit: WeightUnit): string {
  if (progress.status === "onPace") return t("today.reason.nearGoal", formatDistance(MAINTAIN_MARGIN_KG, unit));
  const distance = formatPlanDistance(progress, unit);
  return t(progress.planDifferenceKg > 0 ? "today.reason.aboveGoal" : "today.reason.belowGoal", { distance });
}

function describeReason(progress: WeightProgress, unit: WeightUnit): string {
  const { plan, status, planDifferenceKg, weeklySlopeKg } = progress;
  if (plan.goalType === "maintain") return describeMaintainReason(progress, unit);
  if (status === "goalReached") return t("today.reason.reached", { weight: formatWeight(plan.goalWeightKg, unit) });
  if (status === "wrongDirection" && weeklySlopeKg !== null) {
    return t(weeklySlopeKg > 0 ? "today.reason.rising" : "today.reason.falling", formatDistance(weeklySlopeKg, unit));
  }
  if (isDisplayedAsZero(planDifferenceKg, unit)) return t("today.reason.onPlan");
  if (planDifferenceKg * GOAL_DIRECTIONS[plan.goalType] > 0) {
    return t("today.reason.ahead", formatDistance(planDifferenceKg, unit));
  }
  if (status === "onPace") return t("today.reason.nearPlan", formatDistance(PLAN_MARGIN_KG, unit));
  return t("today.reason.behind", { distance: formatPlanDistance(progress, unit) });
}

/** Names the banner's figure and gives the reason for its status, such as "7-day trend · 0.7 kg behind plan". */
export function describeEstimate(progress: WeightProgress, unit: WeightUnit): string {
  const { kind, date } = progress.estimate;
  const label = t(`today.estimate.${kind}`);
  if (kind === "startWeight") return label;
  if (kind === "reading") return `${label} · ${formatDayLabel(date, progress.date)}`;
  return `${label} · ${describeReason(progress, unit)}`;
}

/**
 * Returns the instruction for getting a status with the weigh-ins that `allowance` permits, or null when one exists.
 */
export function describeNextStep(progress: WeightProgress, allowance: WeighInAllowance): string | null {
  if (progress.status !== "insufficientData") return null;
  if (progress.latestReading === null) return t("today.banner.firstMessage");
  if (allowance === "daily") return t("today.banner.missingDaily", { count: progress.missingReadingCounts.daily });
  const message = t("today.banner.missingWeekly", { count: progress.missingReadingCounts.weekly });
  if (allowance === "weekly") return message;
  return `${message} ${t("today.banner.lockedNote", { date: formatNextFreeDate(progress.date) })}`;
}

/** Gives today's reading, or the week's reading while another weigh-in is locked. */
function getReadingFact(
  { date, latestReading }: WeightProgress,
  unit: WeightUnit,
  allowance: WeighInAllowance,
): BannerFact {
  if (latestReading !== null && (latestReading.date === date || allowance === "locked")) {
    return { label: formatDayLabel(latestReading.date, date), value: formatWeight(latestReading.weightKg, unit) };
  }
  return { label: t("common.today"), value: t("today.banner.notWeighed") };
}

export function listBannerFacts(progress: WeightProgress, unit: WeightUnit, allowance: WeighInAllowance): BannerFact[] {
  const { plan, date } = progress;
  const readingFact = getReadingFact(progress, unit, allowance);
  const goalDistance = formatFigure(getGoalDistanceFigure(progress, unit));
  if (plan.goalType === "maintain") {
    const range = formatWeightRange(
      plan.goalWeightKg - MAINTAIN_MARGIN_KG,
      plan.goalWeightKg + MAINTAIN_MARGIN_KG,
      unit,
    );
    return [
      readingFact,
      { label: t("today.banner.fromGoal"), value: goalDistance },
      { label: t("today.banner.range"), value: range },
    ];
  }
  return [
    readingFact,
    { label: t("today.banner.toGoal"), value: goalDistance },
    { label: t("weight.arrival.label"), value: formatArrival(progress.arrival, date) },
  ];
}
