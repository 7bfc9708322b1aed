import { type ReactNode, useEffect, useEffectEvent } from "react";

import type { Plan } from "@/entities/profile";
import { type Targets, useTargets } from "@/entities/targets";
import type { WeightEstimate } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { type EnergyUnit, formatEnergy, formatWeight } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  SectionLabel,
  showToast,
  Text,
  useFormDraft,
  useUnsavedChangesGuard,
} from "@/shared/ui";

import { EMPTY_AMOUNT, type GoalAnswers, toFormValues } from "../model/goalAnswers";
import { getPlanStartKg, hasDistanceToGoal } from "../model/goalRules";
import { useCurrentGoal } from "../model/useCurrentGoal";
import { useGoalForm } from "../model/useGoalForm";
import { usePlanActions } from "../model/usePlanActions";
import { useSaveGoal } from "../model/useSaveGoal";
import { ActivityField } from "./ActivityField";
import { BodyFields } from "./BodyFields";
import { GoalFields } from "./GoalFields";
import { RateField } from "./RateField";

/** Returns null for formula targets. */
function describeTargetsSource({ source, kcal, expenditureKcal }: Targets, unit: EnergyUnit): string | null {
  if (source === "manual") return t("goal.manualNote", { energy: formatEnergy(kcal, unit) });
  return expenditureKcal ? t("goal.measuredNote", { energy: formatEnergy(expenditureKcal, unit) }) : null;
}

function describePlanStart(
  goalType: Plan["goalType"],
  answers: GoalAnswers,
  weightKind: WeightEstimate["kind"],
): string {
  const weight = formatWeight(answers.weightKg, answers.units.weightUnit);
  const startWeight = formatWeight(getPlanStartKg(goalType, answers), answers.units.weightUnit);
  if (weightKind === "average") return t("goal.newPlanFromReadingNote", { weight, reading: startWeight });
  return t(startWeight === weight ? "goal.newPlanNote" : "goal.newPlanAgainstTrendNote", { weight, startWeight });
}

export function GoalScreen({ initialGoalType }: { initialGoalType?: Plan["goalType"] }): ReactNode {
  const { restartPlan } = usePlanActions();
  const { answers: storedAnswers, weightKind } = useCurrentGoal();
  const { energyUnit } = storedAnswers.units;
  const sourceNote = describeTargetsSource(useTargets(useCurrentDate()), energyUnit);
  const hasWeighIns = weightKind !== "startWeight";
  const defaultValues = toFormValues(storedAnswers);
  const form = useGoalForm(defaultValues, storedAnswers);
  const selectInitialGoalType = useEffectEvent(() => {
    if (initialGoalType) form.setGoalType(initialGoalType);
  });
  useEffect(() => selectInitialGoalType(), []);
  // A weigh-in or midnight changes the current weight, which must not invalidate the draft.
  const omittedValues = hasWeighIns && { weight: EMPTY_AMOUNT };
  useFormDraft({
    formKey: "goal",
    defaultValues: { ...defaultValues, ...omittedValues },
    values: { ...form.values, ...omittedValues },
    onRestore: form.setValues,
  });
  const hasRate = form.values.goalType !== "maintain";
  const leaveAfterSave = useUnsavedChangesGuard(form.hasChanges);
  const saveAnswers = useSaveGoal(storedAnswers, message => {
    showToast({ message });
    leaveAfterSave();
  });

  function submitForm(): void {
    const firstError = form.validateFields();
    // The invalid field can be scrolled out of view.
    if (firstError) showToast({ message: firstError, isError: true });
    if (form.answers) saveAnswers(form.answers);
  }

  return (
    <Screen
      header={<ScreenHeader title={t("goal.title")} />}
      footer={<Button label={t("common.save")} isDisabled={!form.hasChanges} onPress={submitForm} />}
    >
      <GoalFields form={form} hasWeightField={!hasWeighIns} />
      {hasRate && (
        <>
          <SectionLabel icon="speedometer-outline" label={t("goal.sections.rate")} />
          <RateField form={form} />
        </>
      )}
      {sourceNote && <Notice message={sourceNote} />}
      {hasWeighIns && (
        <Text variant="detail" color="secondaryText">
          {describePlanStart(form.values.goalType, storedAnswers, weightKind)}
        </Text>
      )}
      {hasWeighIns && hasRate && hasDistanceToGoal(storedAnswers) && (
        <Button
          variant="secondary"
          icon="refresh"
          label={weightKind === "trend" ? t("weight.plan.restart") : t("goal.restartFromReading")}
          isDisabled={form.hasChanges}
          onPress={restartPlan}
        />
      )}
      <SectionLabel icon="person-outline" label={t("goal.sections.body")} />
      <BodyFields form={form} />
      <SectionLabel icon="walk-outline" label={t("goal.sections.activity")} />
      <ActivityField form={form} />
    </Screen>
  );
}
