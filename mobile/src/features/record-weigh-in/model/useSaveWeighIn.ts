import { router } from "expo-router";
import { useRef } from "react";

import { usePlans, useUnits } from "@/entities/profile";
import { useCheckInHistory } from "@/entities/subscription";
import { createWeighInStore, type Reading, selectWeighIn } from "@/entities/weight";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatWeight } from "@/shared/lib/units";
import { useServices } from "@/shared/services";
import { showToast, useRunSave } from "@/shared/ui";

import { getSaveConfirmation } from "./getSaveConfirmation";

/** Returns a function that confirms and stores an entry. It ignores calls during a confirmation and after a save. */
export function useSaveWeighIn(
  editedDate: CalendarDate | null,
  onSaved: () => void,
): (entry: Reading) => Promise<void> {
  const { clock, dialogs } = useServices();
  const store = useAccountStores().getStore(createWeighInStore);
  const { hasPhoto } = useCheckInHistory();
  const plans = usePlans();
  const unit = useUnits().weightUnit;
  const runSave = useRunSave();
  const isSubmittedRef = useRef(false);

  async function storeEntry(entry: Reading): Promise<boolean> {
    const state = store.getState();
    const storedWeighIn = selectWeighIn(state, entry.date);
    const movedWeighIn = editedDate === null || editedDate === entry.date ? null : selectWeighIn(state, editedDate);
    // An unchanged reading keeps its source and its three stored decimals.
    const isChanged =
      !storedWeighIn || formatWeight(storedWeighIn.weightKg, unit) !== formatWeight(entry.weightKg, unit);
    const context = { state, plans, unit, currentDate: clock.getCurrentDate(), editedDate };
    const confirmation = isChanged ? getSaveConfirmation(entry, context) : null;
    if (confirmation !== null && !(await dialogs.requestConfirmation(confirmation))) return false;
    return runSave(() =>
      state.changeItems({
        savedItems: isChanged ? [{ ...entry, source: "manual", createdAt: clock.getTimeMs() }] : [],
        deletedItems: movedWeighIn === null ? [] : [movedWeighIn],
      }),
    );
  }

  function showSavedToast({ date, weightKg }: Reading): void {
    const photosAction = {
      label: t("weight.pad.addPhotos"),
      onPress: () => router.navigate({ pathname: "/check-in", params: { date } }),
    };
    showToast({
      message: t("weight.pad.saved", { weight: formatWeight(weightKg, unit) }),
      action: editedDate !== null || hasPhoto(date) ? undefined : photosAction,
    });
  }

  return async entry => {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    if (await storeEntry(entry)) {
      onSaved();
      showSavedToast(entry);
    } else {
      isSubmittedRef.current = false;
    }
  };
}
