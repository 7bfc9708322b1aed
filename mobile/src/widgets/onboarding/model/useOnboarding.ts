import { useEffect, useState } from "react";

import { useIsOnboarded } from "@/entities/targets";
import { createEmptyFormValues, type GoalFieldName, type GoalForm, useGoalForm } from "@/features/edit-goal";
import { useAccountStores } from "@/shared/account";
import { getDefaultUnits } from "@/shared/lib/units";
import { useServices } from "@/shared/services";
import { trySetValue } from "@/shared/storage";

import { createOnboardingDraftStore, type OnboardingOffers, type OnboardingStep, STEPS } from "./onboardingDraft";
import { useFinishOnboarding } from "./useFinishOnboarding";

const FIELD_NAMES_BY_STEP: Partial<Record<OnboardingStep, GoalFieldName[]>> = {
  body: ["sex", "age", "height"],
  activity: ["activity"],
  goal: ["weight", "goalWeight", "goalType"],
};

export interface Onboarding {
  form: GoalForm;
  step: OnboardingStep;
  stepNumber: number;
  stepCount: number;
  offers: OnboardingOffers;
  setOffers(offers: OnboardingOffers): void;
  goToPreviousStep(): void;
  /** Validates the step, and saves the answers after the last one. */
  goToNextStep(): void;
}

export function useOnboarding(): Onboarding {
  const stores = useAccountStores();
  const { crashReporter, region } = useServices();
  const isOnboarded = useIsOnboarded();

  const draftStore = stores.getStore(createOnboardingDraftStore);
  const draft = draftStore.getState().value;
  const [initialValues] = useState(
    () => draft?.values ?? createEmptyFormValues(getDefaultUnits(region.getRegionCode())),
  );
  const [step, setStep] = useState(draft?.step ?? "caution");
  const [offers, setOffers] = useState(draft?.offers ?? { shouldSaveWeighIn: false, shouldOpenImport: false });
  const form = useGoalForm(initialValues);
  const finishOnboarding = useFinishOnboarding(offers);
  const { values, answers } = form;
  const steps = STEPS.filter(name => name !== "rate" || values.goalType !== "maintain");
  const stepIndex = steps.indexOf(step);

  useEffect(() => {
    if (step !== "caution" && !isOnboarded) trySetValue(draftStore, { step, values, offers }, crashReporter);
  }, [step, values, offers, isOnboarded, draftStore, crashReporter]);

  function goToNextStep(): void {
    const firstError = form.validateFields(FIELD_NAMES_BY_STEP[step] ?? []);
    if (firstError) return;
    const nextStep = steps[stepIndex + 1];
    if (nextStep) setStep(nextStep);
    else if (answers) finishOnboarding(answers);
  }

  return {
    form,
    step,
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    offers,
    setOffers,
    goToPreviousStep: () => setStep(steps[stepIndex - 1] ?? step),
    goToNextStep,
  };
}
