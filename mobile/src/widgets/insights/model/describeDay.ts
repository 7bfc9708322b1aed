import type { DailyIntake } from "@/entities/expenditure";
import { joinDetails } from "@/entities/food";
import { formatDate, t } from "@/shared/i18n";
import { type EnergyUnit, formatEnergy, getEnergyFigure } from "@/shared/lib/units";

import { getBarKind } from "./intakeChart";

/** Returns "2,100 of 1,992 kcal · over target". */
export function formatDayIntake(day: DailyIntake, energyUnit: EnergyUnit, separator?: string): string {
  const kind = getBarKind(day);
  const amounts = t("insights.fraction", {
    part: getEnergyFigure(day.kcal, energyUnit).value,
    total: formatEnergy(day.targets.kcal, energyUnit),
  });
  return joinDetails([amounts, kind !== "within" && t(`insights.dayList.${kind}`)], separator);
}

/** Returns the accessibility label of a day's bar or row. */
export function describeDay(day: DailyIntake, energyUnit: EnergyUnit): string {
  return `${formatDate(day.date, "weekdayDayMonth")}: ${formatDayIntake(day, energyUnit, ", ")}`;
}
