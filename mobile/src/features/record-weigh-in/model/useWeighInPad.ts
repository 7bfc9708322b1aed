import { useState } from "react";

import { usePlans, useUnits } from "@/entities/profile";
import {
  type CheckInHistory,
  findOtherCheckInDate,
  useCheckInHistory,
  useRunWhenUnlocked,
} from "@/entities/subscription";
import { createWeighInStore, selectWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { parseDecimalInput } from "@/shared/lib/numbers";
import {
  type AmountInput,
  formatCompactWeight,
  formatWeight,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  parseWeightInput,
  POUNDS_PER_STONE,
  type WeightUnit,
} from "@/shared/lib/units";
import { useCurrentDate, useServices } from "@/shared/services";
import { useUnsavedChangesGuard } from "@/shared/ui";

import { getPadPrefill } from "./getPadPrefill";
import { applyPadKey, formatPadText, splitPadText } from "./padInput";
import { useDeleteWeighIn } from "./useDeleteWeighIn";
import { usePadValues } from "./usePadValues";
import { useSaveWeighIn } from "./useSaveWeighIn";

interface WeighInPadState {
  date: CalendarDate;
  input: AmountInput;
  unit: WeightUnit;
  hint: string;
  error: string | null;
  selectDate: (date: CalendarDate) => void;
  pressKey: (key: string) => void;
  submitEntry: () => void;
  deleteEntry: () => void;
}

/**
 * Returns the date whose free check-in locks `date`, or null. A reading that moves from `editedDate` no longer uses
 * the check-in of that date.
 */
function findLockingDate(
  history: CheckInHistory,
  date: CalendarDate,
  editedDate: CalendarDate | null,
): CalendarDate | null {
  if (date === editedDate) return null;
  const hasWeighIn = (weekDate: CalendarDate): boolean => weekDate !== editedDate && history.hasWeighIn(weekDate);
  return findOtherCheckInDate({ ...history, hasWeighIn }, date);
}

function describeInvalidInput({ minor = "" }: AmountInput, unit: WeightUnit): string {
  if ((parseDecimalInput(minor) ?? 0) >= POUNDS_PER_STONE) return t("weight.pad.tooManyPounds");
  return t("weight.pad.outOfRange", {
    minimum: formatCompactWeight(MIN_WEIGHT_KG, unit),
    maximum: formatWeight(MAX_WEIGHT_KG, unit),
  });
}

/** `editedDate` is the date of the stored reading to edit, or null for a new weigh-in. */
export function useWeighInPad(editedDate: CalendarDate | null): WeighInPadState {
  const { haptics } = useServices();
  const unit = useUnits().weightUnit;
  const currentDate = useCurrentDate();
  const weighInState = useAccountStore(createWeighInStore, state => state);
  const { selectedDate, typedText, keyPressDate, isRestored, setValues } = usePadValues(editedDate, unit);
  const [error, setError] = useState<string | null>(null);
  const leavePad = useUnsavedChangesGuard(Boolean(typedText) || (editedDate !== null && selectedDate !== editedDate));
  const saveWeighIn = useSaveWeighIn(editedDate, leavePad);
  const deleteWeighIn = useDeleteWeighIn();
  const runWhenUnlocked = useRunWhenUnlocked();

  const date = selectedDate ?? (typedText ? keyPressDate : currentDate);
  const lockingDate = findLockingDate(useCheckInHistory(), date, editedDate);
  const prefill = getPadPrefill(weighInState, usePlans(), { date: editedDate ?? date, currentDate });
  const prefillText = formatPadText(prefill.weightKg, unit);
  const input = splitPadText(typedText ?? prefillText);

  function getHint(): string {
    if (lockingDate !== null) return t("weight.pad.lockedDate", { date: formatDate(lockingDate, "weekdayDayMonth") });
    if (isRestored) return t("common.draftRestored");
    if (editedDate !== null && date !== editedDate) {
      return t("weight.pad.movedFrom", { date: formatDate(editedDate, "dayMonth") });
    }
    return typedText === null ? t(`weight.pad.prefill.${prefill.source}`) : "";
  }

  function pressKey(key: string): void {
    haptics.playSelection();
    setError(null);
    setValues(values => ({
      ...values,
      typedText: applyPadKey(values.typedText, prefillText, key, unit),
      keyPressDate: currentDate,
    }));
  }

  function selectDate(nextDate: CalendarDate): void {
    setValues(values => ({ ...values, selectedDate: nextDate }));
  }

  function submitEntry(): void {
    const weightKg = parseWeightInput(input, unit);
    const lockReason = lockingDate === null ? null : "checkInLimit";
    if (weightKg === null) setError(describeInvalidInput(input, unit));
    else runWhenUnlocked(lockReason, () => void saveWeighIn({ date, weightKg }));
  }

  function deleteEntry(): void {
    const weighIn = selectWeighIn(weighInState, editedDate ?? date);
    if (weighIn !== null && deleteWeighIn(weighIn)) leavePad();
  }

  return { date, input, unit, hint: getHint(), error, selectDate, pressKey, submitEntry, deleteEntry };
}
