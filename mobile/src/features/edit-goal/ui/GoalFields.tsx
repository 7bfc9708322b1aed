import type { ReactNode } from "react";

import { GOAL_TYPES } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { Notice, SegmentedPicker, TextField } from "@/shared/ui";

import type { GoalForm } from "../model/useGoalForm";

const GOAL_TYPE_OPTIONS = GOAL_TYPES.map(value => ({ value, label: t(`goal.goalType.${value}`) }));

export function GoalFields({ form, hasWeightField = true }: { form: GoalForm; hasWeightField?: boolean }): ReactNode {
  const { values, getError, setValues, setGoalType } = form;
  const isMaintain = values.goalType === "maintain";
  const goalTypeError = getError("goalType");
  const weightInputProps = { unit: values.unit, inputMode: "decimal", maxLength: 5 } as const;
  return (
    <>
      <SegmentedPicker options={GOAL_TYPE_OPTIONS} value={values.goalType} onChange={setGoalType} />
      {goalTypeError && (
        <Notice
          isError
          message={goalTypeError}
          action={{ label: t("goal.chooseMaintain"), onPress: () => setGoalType("maintain") }}
        />
      )}
      {hasWeightField && (
        <TextField
          {...weightInputProps}
          label={t("goal.weight")}
          value={values.weight}
          error={getError("weight")}
          onChangeText={weight => setValues({ weight })}
        />
      )}
      <TextField
        {...weightInputProps}
        label={isMaintain ? t("goal.maintainWeight") : t("goal.goalWeight")}
        placeholder={isMaintain ? values.weight : undefined}
        value={values.goalWeight}
        error={getError("goalWeight")}
        onChangeText={goalWeight => setValues({ goalWeight })}
      />
    </>
  );
}
