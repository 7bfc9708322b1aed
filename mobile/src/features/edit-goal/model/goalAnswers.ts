import type { Plan, Profile, TargetInputs } from "@/entities/profile";
import { formatDecimalInput } from "@/shared/lib/numbers";
import { convertFromKg, convertToKg, type WeightUnit } from "@/shared/lib/weightUnits";

export interface GoalAnswers extends TargetInputs {
  unit: WeightUnit;
  goalWeightKg: number;
}

/** The answers as they are typed. */
export interface GoalFormValues {
  unit: WeightUnit;
  sex: Profile["sex"] | null;
  age: string;
  /** Centimetres with kg, feet with lb. */
  height: string;
  heightInches: string;
  activity: Profile["activity"] | null;
  weight: string;
  goalType: Plan["goalType"];
  goalWeight: string;
  ratePerWeekKg: number;
}

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

/** The second rate of each list is the default. */
const WEEKLY_RATES = {
  kg: { lose: [0.25, 0.5, 0.75, 1], gain: [0.1, 0.25, 0.5], maintain: [] },
  lb: { lose: [0.5, 1, 1.5, 2], gain: [0.25, 0.5, 1], maintain: [] },
};

export function listWeeklyRatesKg(goalType: Plan["goalType"], unit: WeightUnit): number[] {
  return WEEKLY_RATES[unit][goalType].map(rate => convertToKg(rate, unit));
}

export function getDefaultRateKg(goalType: Plan["goalType"], unit: WeightUnit): number {
  return listWeeklyRatesKg(goalType, unit)[1] ?? 0;
}

/** Returns the goal weight and rate of `defaultValues` when it has this `goalType` and `unit`, else those of a new goal. */
export function getDefaultGoal(
  defaultValues: GoalFormValues,
  goalType: Plan["goalType"],
  unit: WeightUnit,
): Pick<GoalFormValues, "goalWeight" | "ratePerWeekKg"> {
  if (goalType === defaultValues.goalType && unit === defaultValues.unit) return defaultValues;
  return { goalWeight: "", ratePerWeekKg: getDefaultRateKg(goalType, unit) };
}

export function createEmptyFormValues(unit: WeightUnit): GoalFormValues {
  return {
    unit,
    sex: null,
    age: "",
    height: "",
    heightInches: "",
    activity: null,
    weight: "",
    goalType: "lose",
    goalWeight: "",
    ratePerWeekKg: getDefaultRateKg("lose", unit),
  };
}

export function toFormValues({ age, heightCm, weightKg, goalWeightKg, ...choices }: GoalAnswers): GoalFormValues {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return {
    ...choices,
    age: String(age),
    height: choices.unit === "kg" ? formatDecimalInput(heightCm) : String(Math.floor(totalInches / INCHES_PER_FOOT)),
    heightInches: String(totalInches % INCHES_PER_FOOT),
    weight: formatDecimalInput(convertFromKg(weightKg, choices.unit)),
    goalWeight: formatDecimalInput(convertFromKg(goalWeightKg, choices.unit)),
  };
}
