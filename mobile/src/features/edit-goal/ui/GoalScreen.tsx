import type { ReactNode } from "react";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { formatWeight } from "@/shared/lib/weightUnits";
import { useCurrentDate } from "@/shared/services";
import {
  Button,
  Screen,
  ScreenHeader,
  SectionLabel,
  showToast,
  Text,
  useRunSave,
  useUnsavedChangesGuard,
} from "@/shared/ui";

import { toFormValues } from "../model/goalAnswers";
import { saveGoal } from "../model/saveGoal";
import { useCurrentGoal } from "../model/useCurrentGoal";
import { useGoalForm } from "../model/useGoalForm";
import { usePlanActions } from "../model/usePlanActions";
import { ActivityField } from "./ActivityField";
import { BodyFields } from "./BodyFields";
import { GoalFields } from "./GoalFields";
import { RateField } from "./RateField";

export function GoalScreen(): ReactNode {
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const runSave = useRunSave();
  const { restartPlan } = usePlanActions();
  const { answers: storedAnswers, weightKind } = useCurrentGoal();
  const hasWeighIns = weightKind !== "startWeight";
  const storedValues = toFormValues(storedAnswers);
  const form = useGoalForm(storedValues);
  const leaveAfterSave = useUnsavedChangesGuard(form.hasChanges);
  const hasRate = form.values.goalType !== "maintain";

  function saveAndLeave(): void {
    const { answers } = form;
    const firstError = form.validateFields();
    // The invalid field can be scrolled out of view.
    if (firstError) showToast({ message: firstError, isError: true });
    if (answers === null) return;
    // The form rounds to whole inches, which must not change a height that was entered in centimetres.
    const isSameHeight =
      form.values.height === storedValues.height && form.values.heightInches === storedValues.heightInches;
    const changedAnswers = isSameHeight ? { ...answers, heightCm: storedAnswers.heightCm } : answers;
    runSave(() => {
      const { kcal } = saveGoal(stores, changedAnswers, {
        currentDate,
        isNewStartWeight: form.values.weight !== storedValues.weight,
      });
      showToast({ message: t("goal.saved", { kcal: formatNumber(kcal) }) });
      leaveAfterSave();
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t("goal.title")} />}
      footer={<Button label={t("common.save")} isDisabled={!form.hasChanges} onPress={saveAndLeave} />}
    >
      <GoalFields form={form} hasWeightField={!hasWeighIns} />
      {hasRate && (
        <>
          <SectionLabel icon="speedometer-outline" label={t("goal.sections.rate")} />
          <RateField form={form} />
        </>
      )}
      {hasWeighIns && (
        <Text variant="detail" color="secondaryText">
          {t("goal.newPlanNote", { weight: formatWeight(storedAnswers.weightKg, storedAnswers.unit) })}
        </Text>
      )}
      {hasWeighIns && hasRate && !form.hasChanges && (
        <Button
          variant="secondary"
          icon="refresh"
          label={weightKind === "trend" ? t("weight.plan.restart") : t("goal.restartFromReading")}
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
