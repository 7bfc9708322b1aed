import { captureGoal } from "@/entities/targets";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useCurrentDate, useServices } from "@/shared/services";
import { useRunSave } from "@/shared/ui";

import type { GoalAnswers } from "./goalAnswers";
import { requestTargetsChoice } from "./requestTargetsChoice";
import { saveGoal } from "./saveGoal";

/** Returns a function that saves changed answers, after asking whether they replace manual targets. */
export function useSaveGoal(
  storedAnswers: GoalAnswers,
  onSaved: (message: string, undoSave: () => void) => void,
): (answers: GoalAnswers) => void {
  const { dialogs } = useServices();
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const runSave = useRunSave();

  async function saveAnswers(answers: GoalAnswers): Promise<void> {
    const choice = await requestTargetsChoice(stores, dialogs, answers);
    if (choice === "cancelled") return;
    const restoreGoal = captureGoal(stores);
    runSave(() => {
      const options = { currentDate, storedAnswers, shouldReplaceManualTargets: choice === "calculated" };
      const energy = formatEnergy(saveGoal(stores, answers, options).kcal, answers.units.energyUnit);
      onSaved(t("goal.saved", { energy }), () => runSave(restoreGoal));
    });
  }

  return useExclusiveMutation({ mutationFn: saveAnswers }).mutate;
}
