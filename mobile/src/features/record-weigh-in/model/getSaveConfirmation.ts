import {
  findJumpReference,
  JUMP_DAY_COUNT,
  listWeighInsBetween,
  type Reading,
  selectWeighIn,
  type WeighIn,
} from "@/entities/weight";
import { t } from "@/shared/i18n";
import { addDays, type CalendarDate, formatDate } from "@/shared/lib/calendarDate";
import { formatWeight, type WeightUnit } from "@/shared/lib/weightUnits";
import type { Confirmation } from "@/shared/services/systemUi";
import type { CollectionState } from "@/shared/storage";

function describeJump(weighIns: readonly Reading[], entry: Reading, unit: WeightUnit): string | null {
  const reference = findJumpReference(weighIns, entry);
  if (reference === null) return null;
  return t("weight.pad.jumpMessage", {
    distance: formatWeight(Math.abs(entry.weightKg - reference.weightKg), unit),
    previousWeight: formatWeight(reference.weightKg, unit),
    date: formatDate(reference.date, "d MMMM"),
  });
}

/** Returns one confirmation that covers a replaced reading and a large jump, or null when `entry` is neither. */
export function getSaveConfirmation(
  state: CollectionState<WeighIn>,
  entry: Reading,
  { unit, editedDate }: { unit: WeightUnit; editedDate: CalendarDate | null },
): Confirmation | null {
  const weight = formatWeight(entry.weightKg, unit);
  const recentWeighIns = listWeighInsBetween(state, addDays(entry.date, -JUMP_DAY_COUNT), entry.date);
  const otherWeighIns = recentWeighIns.filter(({ date }) => date !== editedDate);
  const jumpMessage = describeJump(otherWeighIns, entry, unit);
  const storedWeighIn = selectWeighIn(state, entry.date);
  if (storedWeighIn !== null && entry.date !== editedDate) {
    const previousWeight = formatWeight(storedWeighIn.weightKg, unit);
    const replaceMessage = t("weight.pad.replaceMessage", { weight, previousWeight });
    return {
      title: t("weight.pad.replaceTitle"),
      message: jumpMessage === null ? replaceMessage : `${replaceMessage} ${jumpMessage}`,
      confirmLabel: t("weight.pad.replace"),
    };
  }
  if (jumpMessage === null) return null;
  return { title: t("weight.pad.jumpTitle", { weight }), message: jumpMessage, confirmLabel: t("common.save") };
}
