import { getEffectiveItem, type Plan } from "@/entities/profile";
import { findJumpReference, listWeighInsBetween, type Reading, selectWeighIn, type WeighIn } from "@/entities/weight";
import { formatDate, t } from "@/shared/i18n";
import { addDays, type CalendarDate, countDaysBetween } from "@/shared/lib/calendarDate";
import { formatWeight, formatWeightDifference, type WeightUnit } from "@/shared/lib/units";
import type { Confirmation } from "@/shared/services/systemUi";
import type { CollectionState } from "@/shared/storage";

/** A more distant reading would allow any typing error, so the start weight replaces it. */
const MAX_REFERENCE_DISTANCE_DAYS = 365;
const MAX_UNCONFIRMED_AGE_DAYS = 92;

interface SaveContext {
  state: CollectionState<WeighIn>;
  plans: readonly Plan[];
  unit: WeightUnit;
  currentDate: CalendarDate;
  editedDate: CalendarDate | null;
}

function getReplaceConfirmation(entry: Reading, { state, unit, editedDate }: SaveContext): Confirmation | null {
  const storedWeighIn = selectWeighIn(state, entry.date);
  if (storedWeighIn === null || entry.date === editedDate) return null;
  const weights = {
    weight: formatWeight(entry.weightKg, unit),
    previousWeight: formatWeight(storedWeighIn.weightKg, unit),
  };
  return {
    title: t("weight.pad.replaceTitle"),
    message: t("weight.pad.replaceMessage", weights),
    confirmLabel: t("weight.pad.replace"),
  };
}

function getOldDateConfirmation(entry: Reading, { currentDate, editedDate }: SaveContext): Confirmation | null {
  if (countDaysBetween(entry.date, editedDate ?? currentDate) <= MAX_UNCONFIRMED_AGE_DAYS) return null;
  const date = formatDate(entry.date, "longDate");
  return {
    title: t("weight.pad.oldDateTitle"),
    message: t("weight.pad.oldDateMessage", { date }),
    confirmLabel: t("common.save"),
  };
}

function getJumpConfirmation(entry: Reading, { state, plans, unit, editedDate }: SaveContext): Confirmation | null {
  const weighIns = listWeighInsBetween(
    state,
    addDays(entry.date, -MAX_REFERENCE_DISTANCE_DAYS),
    addDays(entry.date, MAX_REFERENCE_DISTANCE_DAYS),
  ).filter(({ date }) => date !== editedDate);
  const plan = getEffectiveItem(plans, entry.date);
  const startWeight = { date: plan.startDate, weightKg: plan.startWeightKg };
  const reference = findJumpReference(weighIns, entry, startWeight);
  if (reference === null) return null;
  return {
    title: t("weight.pad.jumpTitle", { weight: formatWeight(entry.weightKg, unit) }),
    message: t(reference === startWeight ? "weight.pad.startJumpMessage" : "weight.pad.jumpMessage", {
      distance: formatWeightDifference(entry.weightKg - reference.weightKg, unit),
      previousWeight: formatWeight(reference.weightKg, unit),
      date: formatDate(reference.date, "dayMonth"),
    }),
    confirmLabel: t("common.save"),
  };
}

/** Returns one confirmation that covers a replaced reading, an old date and a large jump, or null when none applies. */
export function getSaveConfirmation(entry: Reading, context: SaveContext): Confirmation | null {
  const confirmations = [
    getReplaceConfirmation(entry, context),
    getOldDateConfirmation(entry, context),
    getJumpConfirmation(entry, context),
  ].filter(confirmation => confirmation !== null);
  const [firstConfirmation] = confirmations;
  if (firstConfirmation === undefined) return null;
  return { ...firstConfirmation, message: confirmations.map(({ message }) => message).join(" ") };
}
