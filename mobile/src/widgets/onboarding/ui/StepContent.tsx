import type { ReactNode } from "react";

import { ActivityField, BodyFields, GoalFields, RateField } from "@/features/edit-goal";
import { Advisories } from "@/shared/ui";

import type { Onboarding } from "../model/useOnboarding";
import { PlanStep } from "./PlanStep";
import { UnitStep } from "./UnitStep";

export function StepContent({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const { step, form } = onboarding;
  switch (step) {
    case "caution":
      return <Advisories />;
    case "unit":
      return <UnitStep form={form} />;
    case "body":
      return <BodyFields form={form} />;
    case "activity":
      return <ActivityField form={form} />;
    case "goal":
      return <GoalFields form={form} />;
    case "rate":
      return <RateField form={form} />;
    case "plan":
      return form.answers && <PlanStep answers={form.answers} onboarding={onboarding} />;
  }
}
