import { GOAL_DIRECTIONS, type Plan, type Profile } from "@/entities/profile";
import { roundTo } from "@/shared/lib/numbers";

import type { DailyTargets } from "./targetsStore";

interface Measurement {
  /** Replaces the formula's maintenance. */
  expenditureKcal: number;
  /** Calories that can be a partial step towards the calculated ones. They apply only to this goal type and rate. */
  acceptedTarget?: Pick<Plan, "goalType" | "ratePerWeekKg"> & { kcal: number };
}

/** `ratePerWeekKg` is the chosen rate. */
export interface TargetInputs
  extends Pick<Profile, "sex" | "heightCm" | "activity">, Pick<Plan, "goalType" | "ratePerWeekKg"> {
  age: number;
  weightKg: number;
  proteinGPerKg?: number;
  fatPercent?: number;
  measurement?: Measurement;
}

/** The daily targets, with the intermediate values of the calculation. */
export interface TargetCalculation extends DailyTargets {
  restingKcal: number;
  activityFactor: number;
  formulaMaintenanceKcal: number;
  /** The measured expenditure, else `formulaMaintenanceKcal`. */
  maintenanceKcal: number;
  goalAdjustmentKcal: number;
  /** The accepted calories minus the calculated ones. */
  stepAdjustmentKcal: number;
  proteinGPerKg: number;
  fatPercent: number;
  isFloorApplied: boolean;
  /** True for a loss goal that the calorie floor reduces to maintenance. */
  hasNoDeficit: boolean;
  isProteinReduced: boolean;
  /** The chosen rate, or the lower one that the calorie floor allows. */
  effectiveRatePerWeekKg: number;
}

export const CALORIE_FLOORS = { f: 1200, m: 1500 };
export const SEX_OFFSETS_KCAL = { f: -161, m: 5 };
export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
export const KCAL_PER_BODY_KG = 7700;
export const RESTING_KCAL_PER_CM = 6.25;
const ACTIVITY_FACTORS = { 1: 1.2, 2: 1.375, 3: 1.55, 4: 1.725, 5: 1.9 };
const DAILY_KCAL_PER_WEEKLY_KG = KCAL_PER_BODY_KG / 7;
const DEFAULT_PROTEIN_G_PER_KG = 1.6;
const DEFAULT_FAT_PERCENT = 25;
const MIN_CARBS_G = 50;
/** A lower rate of loss is indistinguishable from maintenance. */
const MIN_LOSS_RATE_KG = 0.01;

/** Applies the Mifflin-St Jeor equation, the activity factor, the goal rate and the calorie floor. */
export function calculateTargets({
  sex,
  age,
  heightCm,
  activity,
  weightKg,
  goalType,
  ratePerWeekKg,
  proteinGPerKg = DEFAULT_PROTEIN_G_PER_KG,
  fatPercent = DEFAULT_FAT_PERCENT,
  measurement,
}: TargetInputs): TargetCalculation {
  const restingKcal = 10 * weightKg + RESTING_KCAL_PER_CM * heightCm - 5 * age + SEX_OFFSETS_KCAL[sex];
  const activityFactor = ACTIVITY_FACTORS[activity];
  const formulaMaintenanceKcal = restingKcal * activityFactor;
  const maintenanceKcal = measurement?.expenditureKcal ?? formulaMaintenanceKcal;
  const goalAdjustmentKcal = GOAL_DIRECTIONS[goalType] * ratePerWeekKg * DAILY_KCAL_PER_WEEKLY_KG;
  const goalKcal = Math.round(maintenanceKcal + goalAdjustmentKcal);

  const floorKcal = CALORIE_FLOORS[sex];
  const isFloorApplied = goalKcal < floorKcal;
  const floorRatePerWeekKg = roundTo(Math.max(maintenanceKcal - floorKcal, 0) / DAILY_KCAL_PER_WEEKLY_KG, 3);

  const acceptedTarget = measurement?.acceptedTarget;
  const isAccepted = acceptedTarget?.goalType === goalType && acceptedTarget.ratePerWeekKg === ratePerWeekKg;
  const kcal = Math.max(isAccepted ? acceptedTarget.kcal : goalKcal, floorKcal);

  const fatG = Math.round((kcal * fatPercent) / 100 / KCAL_PER_GRAM.fat);
  // Protein and carbs have the same energy per gram, so they share the remaining grams.
  const proteinAndCarbsG = Math.round((kcal - fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.carbs);
  const formulaProteinG = Math.round(weightKg * proteinGPerKg);
  const proteinG = Math.min(formulaProteinG, proteinAndCarbsG - MIN_CARBS_G);

  return {
    kcal,
    proteinG,
    carbsG: proteinAndCarbsG - proteinG,
    fatG,
    restingKcal,
    activityFactor,
    formulaMaintenanceKcal,
    maintenanceKcal,
    goalAdjustmentKcal,
    stepAdjustmentKcal: kcal - Math.max(goalKcal, floorKcal),
    proteinGPerKg,
    fatPercent,
    isFloorApplied,
    hasNoDeficit: goalType === "lose" && floorRatePerWeekKg < MIN_LOSS_RATE_KG,
    isProteinReduced: proteinG < formulaProteinG,
    effectiveRatePerWeekKg: goalType === "lose" && isFloorApplied ? floorRatePerWeekKg : ratePerWeekKg,
  };
}
