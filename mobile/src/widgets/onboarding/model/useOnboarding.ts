import { useState } from "react";

import { createEmptyFormValues, type GoalFieldName, type GoalForm, saveGoal, useGoalForm } from "@/features/edit-goal";
import { useAccountStores } from "@/shared/account";
import { useCurrentDate } from "@/shared/services";
import { useRunSave } from "@/shared/ui";

const STEPS = ["caution", "unit", "body", "activity", "goal", "rate", "targets"] as const;
export type OnboardingStep = (typeof STEPS)[number];

const FIELD_NAMES_BY_STEP: Partial<Record<OnboardingStep, GoalFieldName[]>> = {
  body: ["sex", "age", "height"],
  activity: ["activity"],
  goal: ["weight", "goalWeight", "goalType"],
};

const IS_US_REGION = new Intl.NumberFormat().resolvedOptions().locale.includes("-US");
const INITIAL_VALUES = createEmptyFormValues(IS_US_REGION ? "lb" : "kg");

interface Onboarding {
  form: GoalForm;
  step: OnboardingStep;
  stepNumber: number;
  stepCount: number;
  goToPreviousStep(): void;
  /** Validates the step, and saves the answers after the last one. */
  goToNextStep(): void;
}

export function useOnboarding(): Onboarding {
  const stores = useAccountStores();
  const currentDate = useCurrentDate();
  const runSave = useRunSave();
  const form = useGoalForm(INITIAL_VALUES);
  const [step, setStep] = useState<OnboardingStep>("caution");
  const steps = STEPS.filter(name => name !== "rate" || form.values.goalType !== "maintain");
  const stepIndex = steps.indexOf(step);

  function goToNextStep(): void {
    const { answers } = form;
    const firstError = form.validateFields(FIELD_NAMES_BY_STEP[step] ?? []);
    if (firstError) return;
    const nextStep = steps[stepIndex + 1];
    if (nextStep) setStep(nextStep);
    else if (answers) runSave(() => saveGoal(stores, answers, { currentDate }));
  }

  return {
    form,
    step,
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    goToPreviousStep: () => setStep(steps[stepIndex - 1] ?? step),
    goToNextStep,
  };
}
