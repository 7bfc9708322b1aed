import { countDaysBetween } from "@/shared/lib/calendarDate";

import { listSurroundingReadings, type Reading, TOLERANCE_KG } from "./readings";

const MAX_JUMP_KG = 3;
const MAX_JUMP_PER_WEEK_KG = 1;

/**
 * Returns the reading nearest to the date of `entry`, else `startWeight`, when `entry` differs from it by more than
 * 3 kg plus 1 kg for each full week between them. The reading that `entry` replaces is ignored.
 */
export function findJumpReference(weighIns: readonly Reading[], entry: Reading, startWeight: Reading): Reading | null {
  const countDaysApart = ({ date }: Reading): number => Math.abs(countDaysBetween(date, entry.date));
  const otherWeighIns = weighIns.filter(({ date }) => date !== entry.date);
  const [reference = startWeight] = listSurroundingReadings(otherWeighIns, entry.date, 1).sort(
    (first, second) => countDaysApart(first) - countDaysApart(second),
  );
  const maxJumpKg = MAX_JUMP_KG + MAX_JUMP_PER_WEEK_KG * Math.floor(countDaysApart(reference) / 7);
  return Math.abs(entry.weightKg - reference.weightKg) > maxJumpKg + TOLERANCE_KG ? reference : null;
}
