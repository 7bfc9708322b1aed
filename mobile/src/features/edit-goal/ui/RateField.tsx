import type { ReactNode } from "react";

import { calculateTargets } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatEnergy, formatRate } from "@/shared/lib/units";
import { RadioRow, RowGroup } from "@/shared/ui";

import { getDefaultRateKg, type GoalAnswers, listWeeklyRatesKg } from "../model/goalAnswers";
import { calculatePlanDuration, hasDistanceToGoal } from "../model/goalRules";
import type { GoalForm } from "../model/useGoalForm";

function describeRate(answers: GoalAnswers): string {
  const { kcal, effectiveRatePerWeekKg, stepAdjustmentKcal } = calculateTargets(answers);
  const { weightUnit, energyUnit } = answers.units;
  const energy = formatEnergy(kcal, energyUnit);
  return effectiveRatePerWeekKg < answers.ratePerWeekKg && stepAdjustmentKcal === 0
    ? t("goal.rateLimited", { rate: formatRate(effectiveRatePerWeekKg, weightUnit), energy })
    : t("goal.rateDetail", { energy, count: calculatePlanDuration(answers).weekCount });
}

export function RateField({ form }: { form: GoalForm }): ReactNode {
  const { values, answers, storedAnswers, setValues } = form;
  const { weightUnit } = values.units;
  // A stored rate is not a preset after a change of unit.
  const defaultRateKg = getDefaultRateKg(values.goalType, weightUnit, storedAnswers);
  const ratesKg = [...new Set([...listWeeklyRatesKg(values.goalType, weightUnit), defaultRateKg])].sort(
    (first, second) => first - second,
  );
  return (
    <RowGroup>
      {ratesKg.map(ratePerWeekKg => (
        <RadioRow
          key={ratePerWeekKg}
          title={t("goal.rate", { rate: formatRate(ratePerWeekKg, weightUnit) })}
          detail={answers && hasDistanceToGoal(answers) ? describeRate({ ...answers, ratePerWeekKg }) : undefined}
          isSelected={values.ratePerWeekKg === ratePerWeekKg}
          onPress={() => setValues({ ratePerWeekKg })}
        />
      ))}
    </RowGroup>
  );
}
