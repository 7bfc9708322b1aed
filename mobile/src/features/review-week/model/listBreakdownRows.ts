import type { TargetCalculation, TargetInputs } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatSignedNumber } from "@/shared/lib/numbers";
import { formatEnergy, formatRate, getDisplayedEnergy, getEnergyFigure, type Units } from "@/shared/lib/units";

import { MAX_STEP_KCAL } from "./suggestTarget";

/** Each adjustment is the difference of two displayed subtotals, so that the rows add up to the target in any unit. */
export function listBreakdownRows(
  { kcal, maintenanceKcal, goalAdjustmentKcal, stepAdjustmentKcal }: TargetCalculation,
  { goalType, ratePerWeekKg }: TargetInputs,
  { energyUnit, weightUnit }: Units,
): { label: string; value: string }[] {
  const rate = formatRate(ratePerWeekKg, weightUnit);
  const subtotals = [
    {
      label: t(goalType === "gain" ? "review.suggestion.gain" : "review.suggestion.lose", { rate }),
      kcal: Math.round(maintenanceKcal + goalAdjustmentKcal),
    },
    { label: t("review.suggestion.floor"), kcal: kcal - stepAdjustmentKcal },
    { label: t("review.suggestion.step", { energy: formatEnergy(MAX_STEP_KCAL, energyUnit) }), kcal },
  ];
  const adjustmentRows = subtotals.flatMap((subtotal, index) => {
    const previousKcal = subtotals[index - 1]?.kcal ?? maintenanceKcal;
    const difference = getDisplayedEnergy(subtotal.kcal, energyUnit) - getDisplayedEnergy(previousKcal, energyUnit);
    return difference === 0 ? [] : [{ label: subtotal.label, value: formatSignedNumber(difference) }];
  });
  const { value } = getEnergyFigure(maintenanceKcal, energyUnit);
  return [{ label: t("insights.expenditure.current"), value }, ...adjustmentRows];
}
