import { shallow } from "zustand/vanilla/shallow";

import {
  formatHeightInput,
  formatWeightInput,
  getDefaultHeightUnit,
  parseWeightInput,
  type Units,
  type WeightUnit,
} from "@/shared/lib/units";

import {
  type AmountText,
  EMPTY_AMOUNT,
  getDefaultRateKg,
  type GoalAnswers,
  type GoalFormValues,
  isAmountEmpty,
  listWeeklyRatesKg,
} from "./goalAnswers";
import { parseHeightCm } from "./parseGoalForm";

/** Converts the typed weights and the rate preset. The height unit follows only while no height is typed. */
export function getWeightUnitChanges(values: GoalFormValues, weightUnit: WeightUnit): Partial<GoalFormValues> {
  const { units, goalType } = values;
  if (weightUnit === units.weightUnit) return {};

  function convertWeight(text: AmountText): AmountText {
    const weightKg = parseWeightInput(text, units.weightUnit);
    return weightKg === null ? EMPTY_AMOUNT : formatWeightInput(weightKg, weightUnit);
  }

  const heightUnit = isAmountEmpty(values.height) ? getDefaultHeightUnit(weightUnit) : units.heightUnit;
  const rateIndex = listWeeklyRatesKg(goalType, units.weightUnit).indexOf(values.ratePerWeekKg);
  return {
    units: { ...units, weightUnit, heightUnit },
    weight: convertWeight(values.weight),
    goalWeight: convertWeight(values.goalWeight),
    ratePerWeekKg: listWeeklyRatesKg(goalType, weightUnit)[rateIndex] ?? values.ratePerWeekKg,
  };
}

export function getHeightUnitChanges(
  values: GoalFormValues,
  heightUnit: Units["heightUnit"],
  storedAnswers?: GoalAnswers,
): Partial<GoalFormValues> {
  if (heightUnit === values.units.heightUnit) return {};
  const heightCm = parseHeightCm(values, storedAnswers?.heightCm).value;
  return {
    units: { ...values.units, heightUnit },
    height: heightCm ? formatHeightInput(heightCm, heightUnit) : EMPTY_AMOUNT,
  };
}

/** Keeps a typed goal weight. The stored one is shown only with the stored goal type. */
export function getGoalTypeChanges(
  values: GoalFormValues,
  goalType: GoalFormValues["goalType"],
  storedAnswers?: GoalAnswers,
): Partial<GoalFormValues> {
  if (goalType === values.goalType) return {};
  const { weightUnit } = values.units;

  function getDefaultGoalWeight(type: GoalFormValues["goalType"]): AmountText {
    return storedAnswers?.goalType === type ? formatWeightInput(storedAnswers.goalWeightKg, weightUnit) : EMPTY_AMOUNT;
  }

  const isTyped = !shallow(values.goalWeight, getDefaultGoalWeight(values.goalType));
  return {
    goalType,
    goalWeight: isTyped ? values.goalWeight : getDefaultGoalWeight(goalType),
    ratePerWeekKg: getDefaultRateKg(goalType, weightUnit, storedAnswers),
  };
}
