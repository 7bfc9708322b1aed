import {
  formatArrival,
  GOAL_DIRECTIONS,
  MAINTAIN_MARGIN_KG,
  PLAN_MARGIN_KG,
  type WeightProgress,
} from "@/entities/weight";
import { formatDayLabel, t } from "@/shared/i18n";
import { roundTo } from "@/shared/lib/numbers";
import { convertFromKg, formatWeight, formatWeightValue, type WeightUnit } from "@/shared/lib/weightUnits";

/** "weekly" is a free user who can weigh in, and "locked" one who has used the week's check-in. */
export type WeighInAllowance = "daily" | "weekly" | "locked";

interface BannerFact {
  label: string;
  value: string;
}

function isDisplayedAsZero(differenceKg: number, unit: WeightUnit): boolean {
  return roundTo(convertFromKg(Math.abs(differenceKg), unit), 1) === 0;
}

function formatDistance(differenceKg: number, unit: WeightUnit): { distance: string } {
  return { distance: formatWeight(roundTo(Math.abs(differenceKg), 3), unit) };
}

function describeMaintainReason({ status, planDifferenceKg }: WeightProgress, unit: WeightUnit): string {
  if (status === "onPace" || isDisplayedAsZero(planDifferenceKg, unit)) {
    return t("today.reason.nearGoal", formatDistance(MAINTAIN_MARGIN_KG, unit));
  }
  return t(
    planDifferenceKg > 0 ? "today.reason.aboveGoal" : "today.reason.belowGoal",
    formatDistance(planDifferenceKg, unit),
  );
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
  return t("today.reason.behind", formatDistance(planDifferenceKg, unit));
}

/** Names the banner's figure and gives the reason for its status, such as "7-day trend · 0.7 kg behind plan". */
export function describeEstimate(progress: WeightProgress, unit: WeightUnit): string {
  const { kind, date } = progress.estimate;
  const label = t(`today.estimate.${kind}`);
  if (kind === "startWeight") return label;
  if (kind === "reading") return `${label} · ${formatDayLabel(date, progress.date)}`;
  // A plan has no planned weight at a mean date before its start.
  if (kind === "average" && date < progress.plan.startDate) return label;
  return [label, describeReason(progress, unit)].join(kind === "average" ? "\n" : " · ");
}

/** Says how to get a trend, or returns null when there is one. */
export function describeNextStep(progress: WeightProgress, allowance: WeighInAllowance): string | null {
  if (progress.status !== "insufficientData") return null;
  if (progress.latestReading === null) return t("today.banner.firstMessage");
  const message = t("today.banner.missingReadings", { count: progress.missingReadingCount });
  if (allowance === "daily") return message;
  if (progress.estimate.kind !== "average") return `${message} ${t("today.banner.weeklyNote")}`;
  return allowance === "locked" ? `${message} ${t("today.banner.lockedNote")}` : message;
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
  const goalDistance = formatWeight(progress.goalDistanceKg, unit);
  if (plan.goalType === "maintain") {
    const minimum = formatWeightValue(plan.goalWeightKg - MAINTAIN_MARGIN_KG, unit);
    const maximum = formatWeight(plan.goalWeightKg + MAINTAIN_MARGIN_KG, unit);
    return [
      readingFact,
      { label: t("today.banner.fromGoal"), value: goalDistance },
      { label: t("today.banner.range"), value: `${minimum}–${maximum}` },
    ];
  }
  return [
    readingFact,
    { label: t("today.banner.toGoal"), value: goalDistance },
    { label: t("weight.arrival.label"), value: formatArrival(progress.arrival, date) },
  ];
}
