import type { ReactNode } from "react";

import { calculateTargets } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { formatRate } from "@/shared/lib/weightUnits";
import { RadioRow, RowGroup } from "@/shared/ui";

import { getDefaultGoal, type GoalAnswers, listWeeklyRatesKg } from "../model/goalAnswers";
import type { GoalForm } from "../model/useGoalForm";

function describeRate(answers: GoalAnswers): string {
  const { kcal, effectiveRatePerWeekKg, isFloorApplied } = calculateTargets(answers);
  if (isFloorApplied)
    return t("goal.rateLimited", { rate: formatRate(effectiveRatePerWeekKg, answers.unit), kcal: formatNumber(kcal) });
  const weekCount = Math.max(Math.round(Math.abs(answers.goalWeightKg - answers.weightKg) / effectiveRatePerWeekKg), 1);
  return t("goal.rateDetail", { kcal: formatNumber(kcal), count: weekCount });
}

export function RateField({ form }: { form: GoalForm }): ReactNode {
  const { values, defaultValues, answers, setValues } = form;
  // A stored rate is not a preset after a change of unit, or when the calorie floor lowered it.
  const storedRateKg = getDefaultGoal(defaultValues, values.goalType, values.unit).ratePerWeekKg;
  const ratesKg = [...new Set([...listWeeklyRatesKg(values.goalType, values.unit), storedRateKg])].sort(
    (first, second) => first - second,
  );
  return (
    <RowGroup>
      {ratesKg.map(ratePerWeekKg => (
        <RadioRow
          key={ratePerWeekKg}
          title={t("goal.rate", { rate: formatRate(ratePerWeekKg, values.unit) })}
          detail={answers ? describeRate({ ...answers, ratePerWeekKg }) : undefined}
          isSelected={values.ratePerWeekKg === ratePerWeekKg}
          onPress={() => setValues({ ratePerWeekKg })}
        />
      ))}
    </RowGroup>
  );
}
