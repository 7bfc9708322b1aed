import { useState } from "react";

import { usePlans, useWeightUnit } from "@/entities/profile";
import {
  type CheckInHistory,
  getCheckInLockReason,
  type LockReason,
  useRunWhenUnlocked,
} from "@/entities/subscription";
import { createWeighInStore, selectWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { type CalendarDate, formatDate } from "@/shared/lib/calendarDate";
import {
  formatWeight,
  formatWeightValue,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  type WeightUnit,
} from "@/shared/lib/weightUnits";
import { useCurrentDate, useServices } from "@/shared/services";
import { useUnsavedChangesGuard } from "@/shared/ui";

import { getPadPrefill } from "./getPadPrefill";
import { applyPadKey, parsePadWeightKg } from "./padInput";
import { useCheckInHistory } from "./useCheckInHistory";
import { useDeleteWeighIn } from "./useDeleteWeighIn";
import { useSaveWeighIn } from "./useSaveWeighIn";

interface WeighInPadState {
  date: CalendarDate;
  text: string;
  unit: WeightUnit;
  hint: string;
  error: string | null;
  selectDate: (date: CalendarDate) => void;
  pressKey: (key: string) => void;
  submitEntry: () => void;
  deleteEntry: () => void;
}

/** A reading that moves from `editedDate` no longer uses the free check-in of that date. */
function getSaveLockReason(
  history: CheckInHistory,
  date: CalendarDate,
  editedDate: CalendarDate | null,
): LockReason | null {
  if (date === editedDate) return null;
  const hasWeighIn = (weekDate: CalendarDate): boolean => weekDate !== editedDate && history.hasWeighIn(weekDate);
  return getCheckInLockReason({ ...history, hasWeighIn }, date);
}

/** `editedDate` is the date of the stored reading to edit, or null for a new weigh-in. */
export function useWeighInPad(editedDate: CalendarDate | null): WeighInPadState {
  const { haptics } = useServices();
  const unit = useWeightUnit();
  const currentDate = useCurrentDate();
  const weighInState = useAccountStore(createWeighInStore, state => state);
  // Null follows the clock, so that a pad left open overnight saves to the new day.
  const [selectedDate, selectDate] = useState(editedDate);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const leavePad = useUnsavedChangesGuard(Boolean(typedText) || (editedDate !== null && selectedDate !== editedDate));
  const saveWeighIn = useSaveWeighIn(editedDate, leavePad);
  const deleteWeighIn = useDeleteWeighIn();
  const runWhenUnlocked = useRunWhenUnlocked();

  const date = selectedDate ?? currentDate;
  const lockReason = getSaveLockReason(useCheckInHistory(), date, editedDate);
  const prefill = getPadPrefill(weighInState, usePlans(), { date: editedDate ?? date, currentDate });
  const prefillText = formatWeightValue(prefill.weightKg, unit);
  const text = typedText ?? prefillText;

  function getHint(): string {
    if (lockReason !== null) return t("weight.pad.lockedDate");
    if (editedDate !== null && date !== editedDate) {
      return t("weight.pad.movedFrom", { date: formatDate(editedDate, "d MMMM") });
    }
    return typedText === null ? t(`weight.pad.prefill.${prefill.source}`) : "";
  }

  function pressKey(key: string): void {
    haptics.playSelection();
    setError(null);
    setTypedText(previousText => applyPadKey(previousText, prefillText, key));
  }

  function submitEntry(): void {
    const weightKg = parsePadWeightKg(text, unit);
    if (weightKg === null) {
      const limits = { minimum: formatWeightValue(MIN_WEIGHT_KG, unit), maximum: formatWeight(MAX_WEIGHT_KG, unit) };
      setError(t("weight.pad.outOfRange", limits));
    } else {
      runWhenUnlocked(lockReason, () => void saveWeighIn({ date, weightKg }));
    }
  }

  function deleteEntry(): void {
    const weighIn = selectWeighIn(weighInState, editedDate ?? date);
    if (weighIn !== null && deleteWeighIn(weighIn)) leavePad();
  }

  return { date, text, unit, hint: getHint(), error, selectDate, pressKey, submitEntry, deleteEntry };
}
