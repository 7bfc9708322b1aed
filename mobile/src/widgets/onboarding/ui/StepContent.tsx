import type { ReactNode } from "react";

import { ActivityField, BodyFields, GoalFields, type GoalForm, RateField } from "@/features/edit-goal";
import { TargetsWorking } from "@/features/edit-targets";
import { t } from "@/shared/i18n";
import { WEIGHT_UNITS } from "@/shared/lib/weightUnits";
import { Advisories, RadioRow, RowGroup } from "@/shared/ui";

import type { OnboardingStep } from "../model/useOnboarding";

export function StepContent({ step, form }: { step: OnboardingStep; form: GoalForm }): ReactNode {
  switch (step) {
    case "caution":
      return <Advisories />;
    case "unit":
      return (
        <RowGroup>
          {WEIGHT_UNITS.map(unit => (
            <RadioRow
              key={unit}
              title={t(`onboarding.units.${unit}.title`)}
              detail={t(`onboarding.units.${unit}.detail`)}
              isSelected={form.values.unit === unit}
              onPress={() => form.setUnit(unit)}
            />
          ))}
        </RowGroup>
      );
    case "body":
      return <BodyFields form={form} />;
    case "activity":
      return <ActivityField form={form} />;
    case "goal":
      return <GoalFields form={form} />;
    case "rate":
      return <RateField form={form} />;
    case "targets":
      return form.answers && <TargetsWorking inputs={form.answers} unit={form.answers.unit} />;
  }
}
