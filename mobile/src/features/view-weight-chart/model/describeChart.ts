import type { Plan } from "@/entities/profile";
import { calculatePlannedWeightKg } from "@/entities/weight";
import { formatDate, formatDayLabel, t } from "@/shared/i18n";
import { type CalendarDate, getIsoWeekStart } from "@/shared/lib/calendarDate";
import { formatWeight, type WeightUnit } from "@/shared/lib/units";

import type { ChartSeries } from "./buildChartSeries";
import type { ChartSample } from "./chartSamples";

export interface SampleDescription {
  title: string;
  weightKg: number | null;
  details: { label: string; weightKg: number }[];
}

function getSampleTitle({ date, smoothed }: ChartSample, currentDate: CalendarDate): string {
  const kind = smoothed?.kind ?? "reading";
  if (kind === "month") return t("weight.readout.month", { date: formatDate(date, "monthYear") });
  if (kind === "week") return t("weight.readout.week", { date: formatDate(getIsoWeekStart(date), "shortDate") });
  return t(`weight.readout.${kind}`, { date: formatDayLabel(date, currentDate) });
}

export function describeSample(
  sample: ChartSample,
  { plans, currentDate }: { plans: readonly Plan[]; currentDate: CalendarDate },
): SampleDescription {
  const { readingKg, smoothed } = sample;
  const planDate = smoothed?.date ?? sample.date;
  const plan = plans.findLast(({ startDate }) => startDate <= planDate);
  const details = [];
  if (smoothed !== null && readingKg !== null) {
    details.push({ label: t("weight.readout.readingLabel"), weightKg: readingKg });
  }
  if (plan !== undefined) {
    details.push({
      label: t(smoothed?.kind === "average" ? "weight.readout.averagePlanLabel" : "weight.readout.planLabel"),
      weightKg: calculatePlannedWeightKg(plan, planDate),
    });
  }
  return { title: getSampleTitle(sample, currentDate), weightKg: smoothed?.weightKg ?? readingKg, details };
}

export function formatSpokenSample({ title, weightKg, details }: SampleDescription, unit: WeightUnit): string {
  const parts = weightKg === null ? details : [{ label: title, weightKg }, ...details];
  return parts.map(part => `${part.label}: ${formatWeight(part.weightKg, unit)}`).join(", ");
}

/** Returns the summary that screen readers announce for the chart. */
export function describeChart({ startDate, endDate, readingCount, change }: ChartSeries, unit: WeightUnit): string {
  const sentences: string[] = [
    t("weight.chart.summary", {
      startDate: formatDate(startDate, "longDate"),
      endDate: formatDate(endDate, "longDate"),
    }),
    t("weight.chart.summaryReadings", { count: readingCount }),
  ];
  if (change !== null) {
    const weights = { startWeight: formatWeight(change.startKg, unit), endWeight: formatWeight(change.endKg, unit) };
    sentences.push(t("weight.chart.summaryChange", weights));
  }
  return sentences.join(" ");
}
