import { NUTRIENTS } from "@steadyplate/contracts/nutrients";

import { type DayDigest, DIGEST_NUTRIENT_KEYS, type NutrientTotals } from "@/entities/food";
import { getEffectiveItem } from "@/entities/profile";
import type { DailyTargets, Targets } from "@/entities/targets";
import { roundTo, sumBy } from "@/shared/lib/numbers";
import { convertToKcal, type EnergyUnit, getDisplayedEnergy } from "@/shared/lib/units";

import { type IntakeDay, listCompleteDays } from "./intakeDays";

export interface DailyIntake extends IntakeDay {
  digest: DayDigest;
  targets: DailyTargets;
  isOverTarget: boolean;
  /** False for a partly logged day. */
  isCounted: boolean;
}

interface IntakeContext {
  dayMarks: readonly Pick<IntakeDay, "date" | "isComplete">[];
  targetsHistory: readonly Targets[];
  energyUnit: EnergyUnit;
}

/** Compares each day with its own targets, rounded in `energyUnit` as on Food day. */
export function listDailyIntake(
  digests: readonly DayDigest[],
  { dayMarks, targetsHistory, energyUnit }: IntakeContext,
): DailyIntake[] {
  const marksByDate = new Map(dayMarks.map(mark => [mark.date, mark.isComplete]));
  const days = digests.map(digest => {
    const { date, items } = digest;
    const energy = sumBy(items, item => getDisplayedEnergy(item.kcal, energyUnit));
    const targets = getEffectiveItem(targetsHistory, date);
    const isOverTarget = energy > getDisplayedEnergy(targets.kcal, energyUnit);
    const kcal = convertToKcal(energy, energyUnit);
    return { date, kcal, isComplete: marksByDate.get(date), digest, targets, isOverTarget };
  });
  const countedDays = new Set(listCompleteDays(days));
  return days.map(day => ({ ...day, isCounted: countedDays.has(day) }));
}

export interface IntakeAverages {
  totals: NutrientTotals;
  targets: DailyTargets;
}

export interface IntakeSummary {
  countedDayCount: number;
  partialDayCount: number;
  withinTargetDayCount: number;
  /** Null without a counted day. */
  averages: IntakeAverages | null;
}

/** A nutrient's average leaves out the days that lack it, and is a minimum when a day has only part of it. */
function calculateAverages(days: readonly DailyIntake[]): IntakeAverages {
  const calculateMean = (getAmount: (day: DailyIntake) => number): number => sumBy(days, getAmount) / days.length;
  const digests = days.map(day => day.digest);
  const totals: NutrientTotals = {
    kcal: calculateMean(day => day.kcal),
    incompleteKeys: DIGEST_NUTRIENT_KEYS.filter(key =>
      digests.some(digest => digest[key] !== undefined && digest.incompleteKeys.includes(key)),
    ),
  };
  for (const key of DIGEST_NUTRIENT_KEYS) {
    const amounts = digests.map(digest => digest[key]).filter(amount => amount !== undefined);
    if (amounts.length > 0)
      totals[key] = roundTo(sumBy(amounts, amount => amount) / amounts.length, NUTRIENTS[key].precision);
  }
  const targets = {
    kcal: calculateMean(day => day.targets.kcal),
    proteinG: Math.round(calculateMean(day => day.targets.proteinG)),
    carbsG: Math.round(calculateMean(day => day.targets.carbsG)),
    fatG: Math.round(calculateMean(day => day.targets.fatG)),
  };
  return { totals, targets };
}

export function summarizeIntake(days: readonly DailyIntake[]): IntakeSummary {
  const countedDays = days.filter(day => day.isCounted);
  return {
    countedDayCount: countedDays.length,
    partialDayCount: days.length - countedDays.length,
    withinTargetDayCount: countedDays.filter(day => !day.isOverTarget).length,
    averages: countedDays.length > 0 ? calculateAverages(countedDays) : null,
  };
}
