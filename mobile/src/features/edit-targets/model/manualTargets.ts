import type { Nutrients } from "@steadyplate/food-catalog";
import * as z from "zod";

import { CALORIE_FLOORS, KCAL_PER_GRAM, type Profile } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";

type ManualTargetTexts = Record<keyof Nutrients, string>;

const MAX_KCAL = 10_000;
const MAX_MACRO_G = 2_000;

function createWholeNumberSchema(maximum: number): z.ZodType<number, string> {
  const message = t("goal.targets.errors.range", { maximum: formatNumber(maximum) });
  return z.string().trim().regex(/^\d+$/, message).transform(Number).pipe(z.number().max(maximum, message));
}

export function createManualTargetsSchema(sex: Profile["sex"]): z.ZodType<Nutrients, ManualTargetTexts> {
  const floorMessage = t("goal.targets.errors.kcalFloor", { kcal: formatNumber(CALORIE_FLOORS[sex]) });
  const macroSchema = createWholeNumberSchema(MAX_MACRO_G);
  return z.object({
    kcal: createWholeNumberSchema(MAX_KCAL).pipe(z.number().min(CALORIE_FLOORS[sex], floorMessage)),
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
}: Nutrients): { macroKcal: number; matchingCarbsG: number } | null {
  const macroKcal = proteinG * KCAL_PER_GRAM.protein + carbsG * KCAL_PER_GRAM.carbs + fatG * KCAL_PER_GRAM.fat;
  if (Math.abs(macroKcal - kcal) <= MISMATCH_TOLERANCE_KCAL) return null;
  return { macroKcal, matchingCarbsG: Math.round(carbsG + (kcal - macroKcal) / KCAL_PER_GRAM.carbs) };
}
