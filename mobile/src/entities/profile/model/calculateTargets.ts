import type { Plan } from "./planStore";
import type { Profile } from "./profileStore";

export interface TargetInputs
  extends Pick<Profile, "sex" | "heightCm" | "activity">, Pick<Plan, "goalType" | "ratePerWeekKg"> {
  age: number;
  weightKg: number;
}

/** The daily targets, with the intermediate values that the working shows. */
export interface TargetCalculation {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
  restingKcal: number;
  activityFactor: number;
  maintenanceKcal: number;
  goalAdjustmentKcal: number;
  isFloorApplied: boolean;
  isProteinReduced: boolean;
  /** The requested rate, or the lower one that the calorie floor allows. */
  effectiveRatePerWeekKg: number;
}

export const CALORIE_FLOORS = { f: 1200, m: 1500 };
export const SEX_OFFSETS_KCAL = { f: -161, m: 5 };
export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
export const KCAL_PER_BODY_KG = 7700;
export const RESTING_KCAL_PER_CM = 6.25;
export const PROTEIN_G_PER_KG = 1.6;
const ACTIVITY_FACTORS = { 1: 1.2, 2: 1.375, 3: 1.55, 4: 1.725, 5: 1.9 };
const GOAL_SIGNS = { lose: -1, maintain: 0, gain: 1 };
const DAILY_KCAL_PER_WEEKLY_KG = KCAL_PER_BODY_KG / 7;
const FAT_KCAL_FRACTION = 0.25;
const MIN_CARBS_G = 50;

/** Applies the Mifflin-St Jeor equation, the activity factor, the goal rate and the calorie floor. */
export function calculateTargets({
  sex,
  age,
  heightCm,
  activity,
  weightKg,
  goalType,
  ratePerWeekKg,
}: TargetInputs): TargetCalculation {
  const restingKcal = 10 * weightKg + RESTING_KCAL_PER_CM * heightCm - 5 * age + SEX_OFFSETS_KCAL[sex];
  const activityFactor = ACTIVITY_FACTORS[activity];
  const maintenanceKcal = restingKcal * activityFactor;
  const goalAdjustmentKcal = GOAL_SIGNS[goalType] * ratePerWeekKg * DAILY_KCAL_PER_WEEKLY_KG;
  const formulaKcal = Math.round(maintenanceKcal + goalAdjustmentKcal);
  const kcal = Math.max(formulaKcal, CALORIE_FLOORS[sex]);
  const isFloorApplied = kcal > formulaKcal;
  const floorRatePerWeekKg = Math.max(maintenanceKcal - kcal, 0) / DAILY_KCAL_PER_WEEKLY_KG;

  const fatG = Math.round((kcal * FAT_KCAL_FRACTION) / KCAL_PER_GRAM.fat);
  // Protein and carbs have the same energy per gram, so they share the remaining grams.
  const proteinAndCarbsG = Math.round((kcal - fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.carbs);
  const formulaProteinG = Math.round(weightKg * PROTEIN_G_PER_KG);
  const proteinG = Math.min(formulaProteinG, proteinAndCarbsG - MIN_CARBS_G);

  return {
    kcal,
    proteinG,
    carbsG: proteinAndCarbsG - proteinG,
    fatG,
    restingKcal,
    activityFactor,
    maintenanceKcal,
    goalAdjustmentKcal,
    isFloorApplied,
    isProteinReduced: proteinG < formulaProteinG,
    effectiveRatePerWeekKg: goalType === "lose" && isFloorApplied ? floorRatePerWeekKg : ratePerWeekKg,
  };
}
