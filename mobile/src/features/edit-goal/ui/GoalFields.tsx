import type { ReactNode } from "react";

import { GOAL_TYPES } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { Notice, SegmentedPicker } from "@/shared/ui";

import type { GoalForm } from "../model/useGoalForm";
import { AmountField } from "./AmountField";

const GOAL_TYPE_OPTIONS = GOAL_TYPES.map(value => ({ value, label: t(`goal.goalType.${value}`) }));

export function GoalFields({ form, hasWeightField = true }: { form: GoalForm; hasWeightField?: boolean }): ReactNode {
  const { values, offer, getError, setValues } = form;
  const isMaintain = values.goalType === "maintain";
  const isGoalTypeRefused = getError("goalType") !== undefined;
  return (
    <>
      <SegmentedPicker options={GOAL_TYPE_OPTIONS} value={values.goalType} onChange={form.setGoalType} />
      {hasWeightField && (
        <AmountField
          label={t("goal.weight")}
          unit={values.units.weightUnit}
          value={values.weight}
          error={getError("weight")}
          onChange={weight => setValues({ weight })}
        />
      )}
      <AmountField
        label={isMaintain ? t("goal.maintainWeight") : t("goal.goalWeight")}
        unit={values.units.weightUnit}
        placeholder={isMaintain ? values.weight : undefined}
        value={values.goalWeight}
        error={getError("goalWeight")}
        onChange={goalWeight => setValues({ goalWeight })}
      />
      {offer && (isGoalTypeRefused || !form.hasChanges) && (
        <Notice
          isError={isGoalTypeRefused}
          message={offer.message}
          action={{ label: offer.label, onPress: () => form.acceptOffer(offer) }}
        />
      )}
    </>
  );
}
