import { createPlanStore, createTargetsStore, saveLatestItem, selectHistory } from "@/entities/profile";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { formatWeight } from "@/shared/lib/weightUnits";
import { useCurrentDate } from "@/shared/services";
import type { CollectionStore } from "@/shared/storage";
import { showUndoToast, useRunSave } from "@/shared/ui";

import { saveGoal } from "./saveGoal";
import { useCurrentGoal } from "./useCurrentGoal";

/** Further from the goal than this, maintaining holds the current weight, so that the new plan starts in range. */
const MAX_MAINTAIN_OFFSET_KG = 0.5;

/** Returns a function that restores the present content of `store`. */
function captureHistory<Item extends { startDate: string }>(store: CollectionStore<Item>): () => void {
  const items = selectHistory(store.getState());
  const startDates = items.map(item => item.startDate);
  return () => {
    store.getState().saveItems(items);
    store.getState().deleteItems(selectHistory(store.getState()).filter(item => !startDates.includes(item.startDate)));
  };
}

export function usePlanActions(): { restartPlan(): void; switchToMaintain(): void } {
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const runSave = useRunSave();
  const { plan, answers } = useCurrentGoal();
  const planStore = stores.getStore(createPlanStore);
  const { weightKg } = answers;

  function restartPlan(): void {
    const restorePlans = captureHistory(planStore);
    runSave(() => {
      saveLatestItem(planStore, { ...plan, startDate: currentDate, startWeightKg: weightKg });
      showUndoToast(t("goal.restarted", { weight: formatWeight(weightKg, answers.unit) }), () => runSave(restorePlans));
    });
  }

  function switchToMaintain(): void {
    const restoreFunctions = [captureHistory(planStore), captureHistory(stores.getStore(createTargetsStore))];
    const goalWeightKg =
      Math.abs(weightKg - plan.goalWeightKg) <= MAX_MAINTAIN_OFFSET_KG ? plan.goalWeightKg : weightKg;
    runSave(() => {
      const { kcal } = saveGoal(
        stores,
        { ...answers, goalType: "maintain", ratePerWeekKg: 0, goalWeightKg },
        { currentDate },
      );
      showUndoToast(t("goal.saved", { kcal: formatNumber(kcal) }), () => restoreFunctions.forEach(runSave));
    });
  }

  return { restartPlan, switchToMaintain };
}
