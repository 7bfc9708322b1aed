import * as z from "zod";

import { ACTIVITY_LEVELS, GOAL_TYPES, type Plan } from "@/entities/profile";
import type { TargetInputs } from "@/entities/targets";
import {
  convertToKg,
  ENERGY_UNITS,
  FOOD_UNITS,
  formatHeightInput,
  formatWeightInput,
  getDecimalWeightUnit,
  HEIGHT_UNITS,
  type Units,
  WEIGHT_UNITS,
  type WeightUnit,
} from "@/shared/lib/units";

export interface GoalAnswers extends TargetInputs {
  units: Units;
  goalWeightKg: number;
  /** The start weight of a plan that begins today. */
  startWeightKg: number;
  /** Today's estimated weight minus the trend. */
  trendLagKg?: number;
}

const amountInputSchema = z.object({ major: z.string(), minor: z.string() });
export type AmountText = z.infer<typeof amountInputSchema>;
export const EMPTY_AMOUNT: AmountText = { major: "", minor: "" };

/** The answers as they are typed. */
export const goalFormValuesSchema = z.object({
  units: z.object({
    weightUnit: z.enum(WEIGHT_UNITS),
    heightUnit: z.enum(HEIGHT_UNITS),
    foodUnit: z.enum(FOOD_UNITS),
    energyUnit: z.enum(ENERGY_UNITS),
  }),
  sex: z.enum(["m", "f"]).nullable(),
  age: z.string(),
  height: amountInputSchema,
  activity: z.literal(ACTIVITY_LEVELS).nullable(),
  weight: amountInputSchema,
  goalType: z.enum(GOAL_TYPES),
  goalWeight: amountInputSchema,
  ratePerWeekKg: z.number(),
});
export type GoalFormValues = z.infer<typeof goalFormValuesSchema>;

/** The second rate of each list is the default. */
const WEEKLY_RATES = {
  kg: { lose: [0.25, 0.5, 0.75, 1], gain: [0.1, 0.25, 0.5], maintain: [] },
  lb: { lose: [0.5, 1, 1.5, 2], gain: [0.25, 0.5, 1], maintain: [] },
};

export function listWeeklyRatesKg(goalType: Plan["goalType"], unit: WeightUnit): number[] {
  const rateUnit = getDecimalWeightUnit(unit);
  return WEEKLY_RATES[rateUnit][goalType].map(rate => convertToKg(rate, rateUnit));
}

/** Returns the rate of `storedAnswers` when it has this `goalType`, else that of a new goal. */
export function getDefaultRateKg(goalType: Plan["goalType"], unit: WeightUnit, storedAnswers?: GoalAnswers): number {
  if (storedAnswers?.goalType === goalType) return storedAnswers.ratePerWeekKg;
  return listWeeklyRatesKg(goalType, unit)[1] ?? 0;
}

export function isAmountEmpty({ major, minor }: AmountText): boolean {
  return (major + minor).trim() === "";
}

export function createEmptyFormValues(units: Units): GoalFormValues {
  return {
    units,
    sex: null,
    age: "",
    height: EMPTY_AMOUNT,
    activity: null,
    weight: EMPTY_AMOUNT,
    goalType: "lose",
    goalWeight: EMPTY_AMOUNT,
    ratePerWeekKg: getDefaultRateKg("lose", units.weightUnit),
  };
}

export function toFormValues(answers: GoalAnswers): GoalFormValues {
  const { units, sex, activity, goalType, ratePerWeekKg } = answers;
  return {
    units,
    sex,
    age: String(answers.age),
    height: formatHeightInput(answers.heightCm, units.heightUnit),
    activity,
    weight: formatWeightInput(answers.startWeightKg, units.weightUnit),
    goalType,
    goalWeight: formatWeightInput(answers.goalWeightKg, units.weightUnit),
    ratePerWeekKg,
  };
}
