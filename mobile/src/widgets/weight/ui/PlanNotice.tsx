import type { ReactNode } from "react";

import { useWeightUnit } from "@/entities/profile";
import type { WeightProgress } from "@/entities/weight";
import { usePlanActions } from "@/features/edit-goal";
import { t } from "@/shared/i18n";
import { formatWeight } from "@/shared/lib/weightUnits";
import { Notice } from "@/shared/ui";

/** Offers a restart while the user is behind plan, and maintain once the goal is reached. */
export function PlanNotice({ progress }: { progress: WeightProgress }): ReactNode {
  const { restartPlan, switchToMaintain } = usePlanActions();
  const unit = useWeightUnit();
  if (progress.status === "behindPlan") {
    return (
      <Notice
        icon="refresh-outline"
        message={t("weight.plan.behindMessage", { distance: formatWeight(Math.abs(progress.planDifferenceKg), unit) })}
        action={{ label: t("weight.plan.restart"), onPress: restartPlan }}
      />
    );
  }
  if (progress.arrival.kind === "reached") {
    return (
      <Notice
        icon="trophy-outline"
        message={t("weight.plan.reachedMessage")}
        action={{ label: t("weight.plan.switchToMaintain"), onPress: switchToMaintain }}
      />
    );
  }
  return null;
}
