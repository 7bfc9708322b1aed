import { calculateTargets, CALORIE_FLOORS, readGoalHistory } from "@/entities/targets";
import type { AccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import type { Dialogs } from "@/shared/services/systemUi";

import type { GoalAnswers } from "./goalAnswers";

/**
 * Returns which targets apply with `answers`, and asks the user when manual ones differ from the calculated ones.
 * Manual calories under the calorie floor cannot be kept, so declining then cancels the save.
 */
export async function requestTargetsChoice(
  stores: AccountStores,
  dialogs: Dialogs,
  answers: GoalAnswers,
): Promise<"calculated" | "manual" | "cancelled"> {
  const targets = readGoalHistory(stores).targets.at(-1);
  if (targets?.source !== "manual") return "calculated";
  const { energyUnit } = answers.units;
  const floorKcal = CALORIE_FLOORS[answers.sex];
  const isUnderFloor = targets.kcal < floorKcal;
  const energies = {
    manual: formatEnergy(targets.kcal, energyUnit),
    calculated: formatEnergy(calculateTargets(answers).kcal, energyUnit),
    minimum: formatEnergy(floorKcal, energyUnit),
  };
  if (energies.manual === energies.calculated) return "manual";
  const isConfirmed = await dialogs.requestConfirmation({
    title: t("goal.targetsChoice.title"),
    message: t(isUnderFloor ? "goal.targetsChoice.underFloorMessage" : "goal.targetsChoice.message", energies),
    confirmLabel: t("goal.targetsChoice.useCalculated", energies),
    cancelLabel: isUnderFloor ? undefined : t("goal.targetsChoice.keepManual", energies),
  });
  if (isConfirmed) return "calculated";
  return isUnderFloor ? "cancelled" : "manual";
}
