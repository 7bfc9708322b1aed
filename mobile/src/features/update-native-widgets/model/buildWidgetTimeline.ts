import type { Plan } from "@/entities/profile";
import {
  formatArrival,
  selectRecentWeighIns,
  selectStreak,
  type Streak,
  summarizeProgress,
  type WeighIn,
  type WeightProgress,
} from "@/entities/weight";
import { formatDate, t } from "@/shared/i18n";
import { addDays, type CalendarDate, getIsoWeekStart } from "@/shared/lib/calendarDate";
import {
  formatFigure,
  formatFigureValue,
  formatWeight,
  getSignedWeightFigure,
  getWeightFigure,
  type WeightUnit,
} from "@/shared/lib/units";
import type { WidgetContent, WidgetEntry } from "@/shared/services/homeWidget";
import type { CollectionState } from "@/shared/storage";

/** A streak in weeks lasts at most this long without a weigh-in. */
const DATED_ENTRY_COUNT = 14;

interface WidgetAccount {
  weighInState: CollectionState<WeighIn>;
  /** Undefined until onboarding has been completed. */
  plan: Plan | undefined;
  unit: WeightUnit;
  isSubscriber: boolean;
}

/** Has no date and no figure, so it stays correct indefinitely. */
function createPromptContent(): WidgetContent {
  return {
    title: t("common.appName"),
    headline: t("homeWidget.weighIn"),
    unit: "",
    trend: t("homeWidget.noTrend"),
    streak: t("homeWidget.noStreak"),
    status: "",
    isOnPace: false,
    forecast: "",
  };
}

function formatTrend({ estimate: { kind, weightKg } }: WeightProgress, unit: WeightUnit): string {
  if (kind !== "trend" && kind !== "average") return t("homeWidget.noTrend");
  return t(`homeWidget.${kind}`, { weight: formatWeight(weightKg, unit) });
}

function formatStreak({ period, count }: Streak): string {
  return count === 0 ? t("homeWidget.noStreak") : t(`homeWidget.streak.${period}`, { count });
}

function formatForecast({ weeklyPaceKg, arrival, date }: WeightProgress, unit: WeightUnit): string {
  if (weeklyPaceKg === null) return "";
  const pace = t("homeWidget.pace", { change: formatFigure(getSignedWeightFigure(weeklyPaceKg, unit)) });
  return arrival.kind === "date" ? t("homeWidget.forecast", { pace, arrival: formatArrival(arrival, date) }) : pace;
}

function createDatedContent(
  progress: WeightProgress,
  { weighInState, unit, isSubscriber }: WidgetAccount,
): WidgetContent {
  const { date, status, latestReading } = progress;
  // A free user's reading stays for its whole week, in which a prompt would lead to the paywall.
  const firstShownDate = isSubscriber ? date : getIsoWeekStart(date);
  const reading = latestReading !== null && latestReading.date >= firstShownDate ? latestReading : null;
  const figure = reading && getWeightFigure(reading.weightKg, unit);
  return {
    title: formatDate(reading?.date ?? date, "shortWeekdayDayMonth"),
    headline: figure ? formatFigureValue(figure) : t("homeWidget.weighIn"),
    unit: figure?.unit ?? "",
    trend: formatTrend(progress, unit),
    streak: formatStreak(selectStreak(weighInState, date, isSubscriber)),
    status: status === "insufficientData" ? "" : t(`homeWidget.status.${status}`),
    isOnPace: status === "onPace" || status === "goalReached",
    forecast: formatForecast(progress, unit),
  };
}

/** Returns an entry for today and each following day, so that the widget rolls over while the app is closed. */
export function buildWidgetTimeline(account: WidgetAccount, currentDate: CalendarDate): WidgetEntry[] {
  const { plan, weighInState } = account;
  if (plan === undefined) return [{ date: currentDate, content: createPromptContent() }];
  const datedEntries = Array.from({ length: DATED_ENTRY_COUNT }, (_, dayOffset) => {
    const progress = summarizeProgress(selectRecentWeighIns(weighInState), plan, addDays(currentDate, dayOffset));
    return { date: progress.date, content: createDatedContent(progress, account) };
  });
  return [...datedEntries, { date: addDays(currentDate, DATED_ENTRY_COUNT), content: createPromptContent() }];
}
