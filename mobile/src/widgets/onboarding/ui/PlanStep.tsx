import type { ReactNode } from "react";

import { useIsSubscriber } from "@/entities/subscription";
import { calculateTargets } from "@/entities/targets";
import type { GoalAnswers } from "@/features/edit-goal";
import { TargetsBreakdown, TargetsCard } from "@/features/edit-targets";
import { MorningReminderRow } from "@/features/schedule-reminders";
import { t } from "@/shared/i18n";
import { formatWeight } from "@/shared/lib/units";
import { RowGroup, SectionLabel, SwitchRow } from "@/shared/ui";

import { useCanSaveWeighIn } from "../model/useFinishOnboarding";
import type { Onboarding } from "../model/useOnboarding";
import { ProjectionCard } from "./ProjectionCard";

export function PlanStep({ answers, onboarding }: { answers: GoalAnswers; onboarding: Onboarding }): ReactNode {
  const isSubscriber = useIsSubscriber();
  const canSaveWeighIn = useCanSaveWeighIn();
  const { offers, setOffers } = onboarding;
  const { units } = answers;
  const weight = formatWeight(answers.weightKg, units.weightUnit);
  return (
    <>
      <ProjectionCard answers={answers} />
      <TargetsCard targets={calculateTargets(answers)} energyUnit={units.energyUnit} />
      <SectionLabel icon="sparkles-outline" label={t("onboarding.offers.title")} />
      <RowGroup>
        {canSaveWeighIn && (
          <SwitchRow
            icon="checkmark-circle-outline"
            title={t("onboarding.offers.weighIn")}
            detail={t(isSubscriber ? "onboarding.offers.weighInDetail" : "onboarding.offers.freeWeighInDetail", {
              weight,
            })}
            isOn={offers.shouldSaveWeighIn}
            onChange={shouldSaveWeighIn => setOffers({ ...offers, shouldSaveWeighIn })}
          />
        )}
        <MorningReminderRow title={t("onboarding.offers.reminder")} />
        <SwitchRow
          icon="download-outline"
          title={t("onboarding.offers.import")}
          detail={t("onboarding.offers.importDetail")}
          isOn={offers.shouldOpenImport}
          onChange={shouldOpenImport => setOffers({ ...offers, shouldOpenImport })}
        />
      </RowGroup>
      <TargetsBreakdown inputs={answers} units={units} />
    </>
  );
}
