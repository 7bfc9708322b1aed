import * as z from "zod";

import type { Profile } from "@/entities/profile";
import { CALORIE_FLOORS, type DailyTargets, KCAL_PER_GRAM } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { convertToKcal, type EnergyUnit, formatEnergy, getDisplayedEnergy } from "@/shared/lib/units";

type ManualTargetTexts = Record<keyof DailyTargets, string>;

const MAX_KCAL = 10_000;
const MAX_MACRO_G = 2_000;

function createWholeNumberSchema(maximum: number): z.ZodType<number, string> {
  const message = t("goal.targets.errors.range", { maximum: formatNumber(maximum) });
  return z.string().trim().regex(/^\d+$/, message).transform(Number).pipe(z.number().max(maximum, message));
}

export function createManualTargetsSchema(
  sex: Profile["sex"],
  energyUnit: EnergyUnit,
): z.ZodType<DailyTargets, ManualTargetTexts> {
  const floorMessage = t("goal.targets.errors.kcalFloor", { energy: formatEnergy(CALORIE_FLOORS[sex], energyUnit) });
  const macroSchema = createWholeNumberSchema(MAX_MACRO_G);
  return z.object({
    kcal: createWholeNumberSchema(getDisplayedEnergy(MAX_KCAL, energyUnit))
      .transform(energy => convertToKcal(energy, energyUnit))
      .pipe(z.number().min(CALORIE_FLOORS[sex], floorMessage)),
    proteinG: macroSchema,
    carbsG: macroSchema,
    fatG: macroSchema,
  });
}

/** A smaller difference between calories and macros comes from rounding. */
const MISMATCH_TOLERANCE_KCAL = 20;

/** Returns the macros' energy and the carbs that would match `kcal`, or null when they already match. */
export function findMacroMismatch({
  kcal,
  proteinG,
  carbsG,
  fatG,
}: DailyTargets): { macroKcal: number; matchingCarbsG: number } | null {
  const macroKcal = proteinG * KCAL_PER_GRAM.protein + carbsG * KCAL_PER_GRAM.carbs + fatG * KCAL_PER_GRAM.fat;
  if (Math.abs(macroKcal - kcal) <= MISMATCH_TOLERANCE_KCAL) return null;
  return { macroKcal, matchingCarbsG: Math.round(carbsG + (kcal - macroKcal) / KCAL_PER_GRAM.carbs) };
}
