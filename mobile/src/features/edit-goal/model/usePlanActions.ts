import { createPlanStore, type Plan, saveLatestItem } from "@/entities/profile";
import { captureGoal } from "@/entities/targets";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatWeight } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { showToast, showUndoToast, useRunSave } from "@/shared/ui";

import { createPlan, hasDistanceToGoal } from "./goalRules";
import { useCurrentGoal } from "./useCurrentGoal";
import { useSaveGoal } from "./useSaveGoal";

/** Further from the goal than this, maintaining holds the current weight, so that the new plan starts in range. */
const MAX_MAINTAIN_OFFSET_KG = 0.5;

/** Returns the current plan as it would start today, or null for a maintain goal and at or past the goal weight. */
export function useRestartedPlan(): Plan | null {
  const startDate = useCurrentDate();
  const { answers } = useCurrentGoal();
  return hasDistanceToGoal(answers) ? createPlan(answers, startDate) : null;
}

export function usePlanActions(): { restartPlan(): void; switchToMaintain(): void } {
  const stores = useAccountStores();
  const runSave = useRunSave();
  const { answers } = useCurrentGoal();
  const restartedPlan = useRestartedPlan();
  const saveAnswers = useSaveGoal(answers, showUndoToast);
  const { startWeightKg, units } = answers;

  function restartPlan(): void {
    const weight = formatWeight(startWeightKg, units.weightUnit);
    if (restartedPlan === null) return showToast({ message: t("goal.restartPastGoal", { weight }) });
    const restoreGoal = captureGoal(stores);
    runSave(() => {
      saveLatestItem(stores.getStore(createPlanStore), restartedPlan);
      showUndoToast(t("goal.restarted", { weight }), () => runSave(restoreGoal));
    });
  }

  function switchToMaintain(): void {
    const isNearGoal = Math.abs(startWeightKg - answers.goalWeightKg) <= MAX_MAINTAIN_OFFSET_KG;
    const goalWeightKg = isNearGoal ? answers.goalWeightKg : startWeightKg;
    saveAnswers({ ...answers, goalType: "maintain", ratePerWeekKg: 0, goalWeightKg });
  }

  return { restartPlan, switchToMaintain };
}
