import { shallow } from "zustand/vanilla/shallow";

import { t } from "@/shared/i18n";
import { parseDecimalInput } from "@/shared/lib/numbers";
import {
  formatCompactWeight,
  formatHeightInput,
  formatWeight,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  parseHeightInput,
  parseWeightInput,
  type WeightUnit,
} from "@/shared/lib/units";

import { type AmountText, type GoalAnswers, type GoalFormValues, isAmountEmpty } from "./goalAnswers";
import { findGoalOffer, findGoalWeightError, getPlanStartKg, type GoalOffer, isNewPlan } from "./goalRules";

export type GoalFieldName = keyof GoalFormValues;
type ParsedField = { value: number; error?: undefined } | { value?: undefined; error: string };

interface ParsedGoalForm {
  /** Null while `errors` has a message. */
  answers: GoalAnswers | null;
  errors: Partial<Record<GoalFieldName, string>>;
  offer: GoalOffer | null;
}

const MIN_AGE = 18;
const MAX_AGE = 120;
const MIN_HEIGHT_CM = 100;
const MAX_HEIGHT_CM = 250;

function parseAge(text: string): ParsedField {
  const age = parseDecimalInput(text);
  if (age === null || !Number.isInteger(age) || age > MAX_AGE) return { error: t("goal.errors.age") };
  return age < MIN_AGE ? { error: t("goal.errors.minor") } : { value: age };
}

export function parseHeightCm({ units, height }: GoalFormValues, storedCm?: number): ParsedField {
  if (storedCm && shallow(height, formatHeightInput(storedCm, units.heightUnit))) return { value: storedCm };
  const heightCm = parseHeightInput(height, units.heightUnit);
  if (heightCm !== null && heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM) return { value: heightCm };
  return { error: units.heightUnit === "cm" ? t("goal.errors.heightCm") : t("goal.errors.heightImperial") };
}

function parseWeightKg(text: AmountText, unit: WeightUnit, storedKg?: number): ParsedField {
  const weightKg = parseWeightInput(text, unit);
  if (weightKg === null) {
    const range = { minimum: formatCompactWeight(MIN_WEIGHT_KG, unit), maximum: formatWeight(MAX_WEIGHT_KG, unit) };
    return { error: unit === "st" ? t("goal.errors.weightStone", range) : t("goal.errors.weight", range) };
  }
  return { value: storedKg && formatWeight(storedKg, unit) === formatWeight(weightKg, unit) ? storedKg : weightKg };
}

/** A field that displays the rounded value of `storedAnswers` yields the exact one, whatever unit it was entered in. */
export function parseGoalForm(values: GoalFormValues, storedAnswers?: GoalAnswers): ParsedGoalForm {
  const { units, sex, activity, goalType, ratePerWeekKg } = values;
  const age = parseAge(values.age);
  const height = parseHeightCm(values, storedAnswers?.heightCm);
  const weight = parseWeightKg(values.weight, units.weightUnit, storedAnswers?.startWeightKg);
  const goalWeight =
    goalType === "maintain" && isAmountEmpty(values.goalWeight)
      ? { value: weight.value, error: undefined }
      : parseWeightKg(values.goalWeight, units.weightUnit, storedAnswers?.goalWeightKg);

  if (!sex || !activity || !age.value || !height.value || !weight.value || !goalWeight.value) {
    const errors = {
      sex: sex ? undefined : t("goal.errors.sex"),
      activity: activity ? undefined : t("goal.errors.activity"),
      age: age.error,
      height: height.error,
      weight: weight.error,
      goalWeight: goalWeight.error,
    };
    return { answers: null, errors, offer: null };
  }

  const answers = {
    ...storedAnswers,
    units,
    sex,
    activity,
    goalType,
    ratePerWeekKg,
    age: age.value,
    heightCm: height.value,
    weightKg: weight.value === storedAnswers?.startWeightKg ? storedAnswers.weightKg : weight.value,
    startWeightKg: weight.value,
    goalWeightKg: goalWeight.value,
  };
  const goalWeightError = findGoalWeightError(answers, storedAnswers);
  if (goalWeightError) return { answers: null, errors: { goalWeight: goalWeightError }, offer: null };
  const offer = findGoalOffer(answers);
  const isStoredMaintainPlan = goalType === "maintain" && !isNewPlan(answers, storedAnswers);
  if (offer && !isStoredMaintainPlan) return { answers: null, errors: { goalType: offer.message }, offer };
  const startWeightKg = isNewPlan(answers, storedAnswers) ? getPlanStartKg(goalType, answers) : answers.startWeightKg;
  return { answers: { ...answers, startWeightKg }, errors: {}, offer };
}
