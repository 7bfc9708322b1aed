import type { Plan } from "@/entities/profile";
import { calculatePlannedWeightKg } from "@/entities/weight";
import { formatDayLabel, t } from "@/shared/i18n";
import { type CalendarDate, formatDate, getIsoWeekStart } from "@/shared/lib/calendarDate";
import { formatWeight, formatWeightValue, type WeightUnit } from "@/shared/lib/weightUnits";

import type { ChartSeries } from "./buildChartSeries";
import type { ChartSample } from "./chartSamples";

export interface SampleDescription {
  title: string;
  value: string;
  details: { label: string; value: string }[];
}

function getSampleTitle({ date, smoothed }: ChartSample, currentDate: CalendarDate): string {
  const kind = smoothed?.kind ?? "reading";
  if (kind === "month") return t("weight.readout.month", { date: formatDate(date, "MMMM yyyy") });
  if (kind === "week") return t("weight.readout.week", { date: formatDate(getIsoWeekStart(date), "d MMM yyyy") });
  return t(`weight.readout.${kind}`, { date: formatDayLabel(date, currentDate) });
}

export function describeSample(
  sample: ChartSample,
  { plans, unit, currentDate }: { plans: readonly Plan[]; unit: WeightUnit; currentDate: CalendarDate },
): SampleDescription {
  const { readingKg, smoothed } = sample;
  const planDate = smoothed?.date ?? sample.date;
  const plan = plans.findLast(({ startDate }) => startDate <= planDate);
  const details = [];
  if (smoothed !== null && readingKg !== null) {
    details.push({ label: t("weight.readout.readingLabel"), value: formatWeightValue(readingKg, unit) });
  }
  if (plan !== undefined) {
    const value = formatWeightValue(calculatePlannedWeightKg(plan, planDate), unit);
    details.push({
      label: t(smoothed?.kind === "average" ? "weight.readout.averagePlanLabel" : "weight.readout.planLabel"),
      value,
    });
  }
  const weightKg = smoothed?.weightKg ?? readingKg;
  return {
    title: getSampleTitle(sample, currentDate),
    value: weightKg === null ? "" : formatWeightValue(weightKg, unit),
    details,
  };
}

export function formatSpokenSample({ title, value, details }: SampleDescription, unit: WeightUnit): string {
  return [{ label: title, value }, ...details].map(part => `${part.label}: ${part.value} ${unit}`).join(", ");
}

/** Returns the summary that screen readers announce for the chart. */
export function describeChart({ startDate, endDate, readingCount, change }: ChartSeries, unit: WeightUnit): string {
  const sentences: string[] = [
    t("weight.chart.summary", {
      startDate: formatDate(startDate, "d MMMM yyyy"),
      endDate: formatDate(endDate, "d MMMM yyyy"),
    }),
    t("weight.chart.summaryReadings", { count: readingCount }),
  ];
  if (change !== null) {
    const weights = { startWeight: formatWeight(change.startKg, unit), endWeight: formatWeight(change.endKg, unit) };
    sentences.push(t("weight.chart.summaryChange", weights));
  }
  return sentences.join(" ");
}
