import { usePlans } from "@/entities/profile";
import {
  createRestartAnsweredStore,
  createWeighInStore,
  isRestartOfferDue,
  selectRecentWeighIns,
} from "@/entities/weight";
import { usePlanActions } from "@/features/edit-goal";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { type Prompt, useRunSave } from "@/shared/ui";

export function useRestartPrompt(): Prompt | null {
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const { value: isAnswered, setValue: setIsAnswered } = useAccountStore(createRestartAnsweredStore, state => state);
  const isDue = isRestartOfferDue(weighIns, usePlans(), useCurrentDate());
  const { restartPlan } = usePlanActions();
  const runSave = useRunSave();
  if (isAnswered || !isDue) return null;

  function dismissOffer(): boolean {
    return runSave(() => setIsAnswered(true));
  }

  function acceptOffer(): void {
    if (dismissOffer()) restartPlan();
  }

  return {
    title: t("today.restart.title"),
    message: t("today.restart.message"),
    action: { label: t("weight.plan.restart"), onPress: acceptOffer },
    dismissAction: { label: t("today.restart.dismiss"), onPress: dismissOffer },
  };
}
