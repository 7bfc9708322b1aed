import { calculateTargets, CALORIE_FLOORS } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatNumber, parseDecimalInput, roundTo } from "@/shared/lib/numbers";
import {
  convertFromKg,
  convertToKg,
  formatWeight,
  formatWeightValue,
  isValidWeightKg,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  type WeightUnit,
} from "@/shared/lib/weightUnits";

import { CM_PER_INCH, type GoalAnswers, type GoalFormValues, INCHES_PER_FOOT } from "./goalAnswers";

export type GoalFieldName = keyof GoalFormValues;
type GoalFormErrors = Partial<Record<GoalFieldName, string>>;
type ParsedField = { value: number; error?: undefined } | { value?: undefined; error: string };

const MIN_AGE = 18;
const MAX_AGE = 120;
const MIN_HEIGHT_CM = 100;
const MAX_HEIGHT_CM = 250;
const MIN_GOAL_BMI = 18.5;
/** A slower loss cannot be told from maintenance. */
const MIN_LOSS_RATE_KG = 0.01;

function parseAge(text: string): ParsedField {
  const age = parseDecimalInput(text);
  if (age === null || !Number.isInteger(age) || age > MAX_AGE) return { error: t("goal.errors.age") };
  return age < MIN_AGE ? { error: t("goal.errors.minor") } : { value: age };
}

function parseHeightCm({ unit, height, heightInches }: GoalFormValues): ParsedField {
  const mainValue = parseDecimalInput(height) ?? NaN;
  const inches = parseDecimalInput(heightInches || "0") ?? NaN;
  const heightCm = unit === "kg" ? mainValue : (mainValue * INCHES_PER_FOOT + inches) * CM_PER_INCH;
  if (heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM) return { value: roundTo(heightCm, 1) };
  return { error: unit === "kg" ? t("goal.errors.heightCm") : t("goal.errors.heightImperial") };
}

function parseWeightKg(text: string, unit: WeightUnit): ParsedField {
  const weightKg = convertToKg(roundTo(parseDecimalInput(text) ?? NaN, 1), unit);
  if (isValidWeightKg(weightKg)) return { value: weightKg };
  return {
    error: t("goal.errors.weight", {
      minimum: formatWeightValue(MIN_WEIGHT_KG, unit),
      maximum: formatWeight(MAX_WEIGHT_KG, unit),
    }),
  };
}

/** Rounds up in `unit`, so that the weight named in the error message is accepted. */
function getMinGoalWeightKg(heightCm: number, unit: WeightUnit): number {
  const minWeight = convertFromKg(MIN_GOAL_BMI * (heightCm / 100) ** 2, unit);
  return convertToKg(Math.ceil(minWeight * 10) / 10, unit);
}

function parseGoalWeightKg(
  { unit, goalType, goalWeight }: GoalFormValues,
  weightKg: number,
  heightCm: number,
): ParsedField {
  if (goalType === "maintain" && goalWeight.trim() === "") return { value: weightKg };
  const goal = parseWeightKg(goalWeight, unit);
  if (goal.value === undefined) return goal;
  if ((goalType === "lose" && goal.value >= weightKg) || (goalType === "gain" && goal.value <= weightKg)) {
    return { error: t(`goal.errors.${goalType}`, { weight: formatWeight(weightKg, unit) }) };
  }
  const minGoalWeightKg = getMinGoalWeightKg(heightCm, unit);
  if (goal.value < weightKg && goal.value < minGoalWeightKg) {
    return { error: t("goal.errors.underweight", { weight: formatWeight(minGoalWeightKg, unit) }) };
  }
  return goal;
}

/** Returns the answers, or null with a message for each invalid field. */
export function parseGoalForm(values: GoalFormValues): { answers: GoalAnswers | null; errors: GoalFormErrors } {
  const { unit, sex, activity, goalType, ratePerWeekKg } = values;
  const age = parseAge(values.age);
  const height = parseHeightCm(values);
  const weight = parseWeightKg(values.weight, unit);
  const goalWeight = weight.value && height.value ? parseGoalWeightKg(values, weight.value, height.value) : null;

  if (!sex || !activity || !age.value || !height.value || !weight.value || !goalWeight?.value) {
    const errors = {
      sex: sex ? undefined : t("goal.errors.sex"),
      activity: activity ? undefined : t("goal.errors.activity"),
      age: age.error,
      height: height.error,
      weight: weight.error,
      goalWeight: goalWeight?.error,
    };
    return { answers: null, errors };
  }

  const answers = {
    unit,
    sex,
    activity,
    goalType,
    ratePerWeekKg,
    age: age.value,
    heightCm: height.value,
    weightKg: weight.value,
    goalWeightKg: goalWeight.value,
  };
  if (goalType === "lose" && calculateTargets(answers).effectiveRatePerWeekKg < MIN_LOSS_RATE_KG) {
    return {
      answers: null,
      errors: { goalType: t("goal.errors.noDeficit", { kcal: formatNumber(CALORIE_FLOORS[sex]) }) },
    };
  }
  return { answers, errors: {} };
}
