import { useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";

import { getDefaultGoal, getDefaultRateKg, type GoalAnswers, type GoalFormValues } from "./goalAnswers";
import { type GoalFieldName, parseGoalForm } from "./parseGoalForm";

export interface GoalForm {
  values: GoalFormValues;
  defaultValues: GoalFormValues;
  /** Null while a field is invalid. */
  answers: GoalAnswers | null;
  hasChanges: boolean;
  /** Returns the error of a field that `validateFields` has checked since it last changed. */
  getError(fieldName: GoalFieldName): string | undefined;
  setValues(values: Partial<GoalFormValues>): void;
  setUnit(unit: GoalFormValues["unit"]): void;
  setGoalType(goalType: GoalFormValues["goalType"]): void;
  /** Shows the errors of `fieldNames`, all fields by default, and returns the first of them. */
  validateFields(fieldNames?: GoalFieldName[]): string | undefined;
}

function listFieldNames(values: Partial<GoalFormValues>): GoalFieldName[] {
  return Object.keys(values) as GoalFieldName[];
}

export function useGoalForm(defaultValues: GoalFormValues): GoalForm {
  const form = useForm({ defaultValues });
  const values = useStore(form.store, state => state.values);
  const hasChanges = useStore(form.store, state => !state.isDefaultValue);
  const [validatedFieldNames, setValidatedFieldNames] = useState<GoalFieldName[]>([]);
  const { answers, errors } = parseGoalForm(values);

  function setValues(changedValues: Partial<GoalFormValues>): void {
    const nextValues = { ...values, ...changedValues };
    for (const fieldName of listFieldNames(changedValues)) form.setFieldValue(fieldName, nextValues[fieldName]);
    setValidatedFieldNames(fieldNames => fieldNames.filter(fieldName => !(fieldName in changedValues)));
  }

  return {
    values,
    defaultValues,
    answers,
    hasChanges,
    getError: fieldName => (validatedFieldNames.includes(fieldName) ? errors[fieldName] : undefined),
    setValues,
    setUnit: unit => {
      if (unit === values.unit) return;
      // The typed measurements would change meaning with the unit.
      setValues({
        unit,
        height: "",
        heightInches: "",
        weight: "",
        goalWeight: "",
        ratePerWeekKg: getDefaultRateKg(values.goalType, unit),
      });
    },
    setGoalType: goalType => {
      if (goalType === values.goalType) return;
      const { goalWeight, ratePerWeekKg } = getDefaultGoal(defaultValues, goalType, values.unit);
      setValues({ goalType, goalWeight, ratePerWeekKg });
    },
    validateFields: (fieldNames = listFieldNames(values)) => {
      setValidatedFieldNames(fieldNames);
      return fieldNames.map(fieldName => errors[fieldName]).find(Boolean);
    },
  };
}
