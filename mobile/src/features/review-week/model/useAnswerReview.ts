import { useRef } from "react";

import { createAnsweredWeekStore } from "@/entities/expenditure";
import { createPlanStore, type Plan, saveLatestItem, useUnits } from "@/entities/profile";
import { acceptMeasuredTargets, captureGoal, type TargetCalculation, useTargetInputs } from "@/entities/targets";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatEnergy, formatWeight } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { navigateBack, showUndoToast, useRunSave } from "@/shared/ui";

import { getLastWeekEnd } from "./weekFigures";

/** Null keeps the current targets or plan. */
interface ReviewAnswer {
  suggestion: TargetCalculation | null;
  restartedPlan: Plan | null;
}

/** Returns a function that saves an answer in one transaction and leaves the screen. Later calls do nothing. */
export function useAnswerReview(): (answer: ReviewAnswer) => void {
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const targetInputs = useTargetInputs();
  const { energyUnit, weightUnit } = useUnits();
  const runSave = useRunSave();
  const isSavedRef = useRef(false);
  const answeredWeekStore = stores.getStore(createAnsweredWeekStore);

  function saveAnswer({ suggestion, restartedPlan }: ReviewAnswer): void {
    // The restart comes first, because accepting a target can change the rate of the current plan.
    if (restartedPlan) saveLatestItem(stores.getStore(createPlanStore), restartedPlan);
    if (suggestion) {
      const { kcal, maintenanceKcal: expenditureKcal } = suggestion;
      acceptMeasuredTargets(stores, targetInputs, { kcal, expenditureKcal }, currentDate);
    }
    answeredWeekStore.getState().saveItems([{ endDate: getLastWeekEnd(currentDate) }]);
  }

  function describeAnswer({ suggestion, restartedPlan }: ReviewAnswer): string | null {
    if (suggestion) return t("review.suggestion.accepted", { energy: formatEnergy(suggestion.kcal, energyUnit) });
    return restartedPlan && t("goal.restarted", { weight: formatWeight(restartedPlan.startWeightKg, weightUnit) });
  }

  return answer => {
    const restoreGoal = captureGoal(stores);
    if (isSavedRef.current || !runSave(() => stores.runTransaction(() => saveAnswer(answer)))) return;
    isSavedRef.current = true;
    const message = describeAnswer(answer);
    if (message !== null) showUndoToast(message, () => runSave(restoreGoal));
    navigateBack();
  };
}
