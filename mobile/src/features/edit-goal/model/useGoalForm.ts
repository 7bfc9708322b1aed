import { useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";

import type { Units, WeightUnit } from "@/shared/lib/units";

import { getGoalTypeChanges, getHeightUnitChanges, getWeightUnitChanges } from "./formChanges";
import { EMPTY_AMOUNT, type GoalAnswers, type GoalFormValues } from "./goalAnswers";
import type { GoalOffer } from "./goalRules";
import { type GoalFieldName, parseGoalForm } from "./parseGoalForm";

export interface GoalForm {
  values: GoalFormValues;
  /** Null while a field is invalid. */
  answers: GoalAnswers | null;
  /** Undefined during onboarding. */
  storedAnswers: GoalAnswers | undefined;
  offer: GoalOffer | null;
  hasChanges: boolean;
  /** Returns the error of a field that `validateFields` has checked since it last changed. */
  getError(fieldName: GoalFieldName): string | undefined;
  setValues(values: Partial<GoalFormValues>): void;
  setWeightUnit(weightUnit: WeightUnit): void;
  setHeightUnit(heightUnit: Units["heightUnit"]): void;
  setGoalType(goalType: GoalFormValues["goalType"]): void;
  acceptOffer(offer: GoalOffer): void;
  /** Shows the errors of `fieldNames`, all fields by default, and returns the first of them. */
  validateFields(fieldNames?: GoalFieldName[]): string | undefined;
}

function listFieldNames(values: Partial<GoalFormValues>): GoalFieldName[] {
  return Object.keys(values) as GoalFieldName[];
}

export function useGoalForm(defaultValues: GoalFormValues, storedAnswers?: GoalAnswers): GoalForm {
  const form = useForm({ defaultValues });
  const { values: formValues, fieldMeta, isDefaultValue } = useStore(form.store, state => state);
  // Sync or midnight can change the current weight while the form is open, which must not count as an edit.
  const values = fieldMeta.weight?.isDirty ? formValues : { ...formValues, weight: defaultValues.weight };
  const [validatedFieldNames, setValidatedFieldNames] = useState<GoalFieldName[]>([]);
  const { answers, errors, offer } = parseGoalForm(values, storedAnswers);

  function setValues(changedValues: Partial<GoalFormValues>): void {
    const nextValues = { ...values, ...changedValues };
    for (const fieldName of listFieldNames(changedValues)) form.setFieldValue(fieldName, nextValues[fieldName]);
    setValidatedFieldNames(fieldNames => fieldNames.filter(fieldName => !(fieldName in changedValues)));
  }

  return {
    values,
    answers,
    storedAnswers,
    offer,
    hasChanges: !isDefaultValue,
    getError: fieldName => (validatedFieldNames.includes(fieldName) ? errors[fieldName] : undefined),
    setValues,
    setWeightUnit: weightUnit => setValues(getWeightUnitChanges(values, weightUnit)),
    setHeightUnit: heightUnit => setValues(getHeightUnitChanges(values, heightUnit, storedAnswers)),
    setGoalType: goalType => setValues(getGoalTypeChanges(values, goalType, storedAnswers)),
    acceptOffer: ({ goalType }) => {
      const goalWeight = goalType === "maintain" ? EMPTY_AMOUNT : values.goalWeight;
      setValues({ ...getGoalTypeChanges(values, goalType, storedAnswers), goalWeight });
    },
    validateFields: (fieldNames = listFieldNames(values)) => {
      setValidatedFieldNames(fieldNames);
      return fieldNames.map(fieldName => errors[fieldName]).find(Boolean);
    },
  };
}
