import { addDays } from "@/shared/lib/calendarDate";

import { listReadingsInWindow, type Reading, TOLERANCE_KG } from "./readings";

export const JUMP_DAY_COUNT = 7;
const MAX_JUMP_KG = 3;

/** Returns the latest reading of the 7 days before `entry` that differs from it by more than 3 kg, or null. */
export function findJumpReference(weighIns: readonly Reading[], entry: Reading): Reading | null {
  const readings = listReadingsInWindow(weighIns, addDays(entry.date, -1), JUMP_DAY_COUNT);
  return readings.findLast(({ weightKg }) => Math.abs(weightKg - entry.weightKg) > MAX_JUMP_KG + TOLERANCE_KG) ?? null;
}
