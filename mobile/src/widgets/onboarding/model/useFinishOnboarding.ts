import { router } from "expo-router";

import { getCheckInLockReason, useCheckInHistory } from "@/entities/subscription";
import { createWeighInStore } from "@/entities/weight";
import { type GoalAnswers, requestTargetsChoice, saveGoal } from "@/features/edit-goal";
import { useAccountStores } from "@/shared/account";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useCurrentDate, useServices } from "@/shared/services";
import { useRunSave } from "@/shared/ui";

import { createOnboardingDraftStore, type OnboardingOffers } from "./onboardingDraft";

/** False when restored data already holds today's weigh-in or this week's free check-in. */
export function useCanSaveWeighIn(): boolean {
  const currentDate = useCurrentDate();
  const history = useCheckInHistory();
  return !history.hasWeighIn(currentDate) && getCheckInLockReason(history, currentDate) === null;
}

/** Returns a function that saves the answers in one transaction and applies the accepted `offers`. */
export function useFinishOnboarding(offers: OnboardingOffers): (answers: GoalAnswers) => void {
  const { clock, dialogs } = useServices();
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const canSaveWeighIn = useCanSaveWeighIn();
  const runSave = useRunSave();

  function saveAnswers(answers: GoalAnswers, shouldReplaceManualTargets: boolean): void {
    saveGoal(stores, answers, { currentDate, shouldReplaceManualTargets });
    if (offers.shouldSaveWeighIn && canSaveWeighIn) {
      const { saveItems } = stores.getStore(createWeighInStore).getState();
      saveItems([{ date: currentDate, weightKg: answers.weightKg, source: "manual", createdAt: clock.getTimeMs() }]);
    }
    stores.getStore(createOnboardingDraftStore).getState().setValue(null);
  }

  async function finishOnboarding(answers: GoalAnswers): Promise<void> {
    // Manual targets exist when an unreadable profile or plan led to onboarding again.
    const choice = await requestTargetsChoice(stores, dialogs, answers);
    if (choice === "cancelled") return;
    const isSaved = runSave(() => stores.runTransaction(() => saveAnswers(answers, choice === "calculated")));
    if (isSaved && offers.shouldOpenImport) router.navigate("/import-csv", { withAnchor: true });
  }

  return useExclusiveMutation({ mutationFn: finishOnboarding }).mutate;
}
