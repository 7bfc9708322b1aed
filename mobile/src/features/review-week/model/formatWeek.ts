import { joinDetails } from "@/entities/food";
import { formatDate, t } from "@/shared/i18n";
import { formatEnergy, formatFigure, getWeightChangeFigure, type Units } from "@/shared/lib/units";

import type { WeekFigures } from "./weekFigures";

/** Returns "28 Dec to 3 Jan". */
export function formatWeekDates({ startDate, endDate }: WeekFigures): string {
  return t("review.dates", {
    start: formatDate(startDate, "shortDayMonth"),
    end: formatDate(endDate, "shortDayMonth"),
  });
}

/** Returns "Trend −0.3 kg · 1,974 kcal a day · 6 full days". Without food, it counts the weigh-ins. */
export function formatWeekSummary(week: WeekFigures, { weightUnit, energyUnit }: Units): string {
  const { weightChange, averages } = week;
  const change = weightChange && getWeightChangeFigure(weightChange.startKg, weightChange.endKg, weightUnit);
  return joinDetails([
    change !== null && t("review.prompt.change", { change: formatFigure(change) }),
    averages !== null && t("insights.perDay", { unit: formatEnergy(averages.totals.kcal, energyUnit) }),
    averages
      ? t("review.prompt.loggedDays", { count: week.countedDayCount })
      : t("review.prompt.weighIns", { count: week.weighInCount }),
  ]);
}
