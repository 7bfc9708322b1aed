import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import { formatPlanDistance, type WeightProgress } from "@/entities/weight";
import { usePlanActions } from "@/features/edit-goal";
import { t } from "@/shared/i18n";
import { Notice } from "@/shared/ui";

/** Offers a restart while the user is behind plan, and maintain once the goal is reached. */
export function PlanNotice({ progress }: { progress: WeightProgress }): ReactNode {
  const { restartPlan, switchToMaintain } = usePlanActions();
  const unit = useUnits().weightUnit;
  if (progress.status === "behindPlan") {
    return (
      <Notice
        icon="refresh-outline"
        message={t("weight.plan.behindMessage", { distance: formatPlanDistance(progress, unit) })}
        action={{
          label: t(progress.estimate.kind === "trend" ? "weight.plan.restart" : "goal.restartFromReading"),
          onPress: restartPlan,
        }}
      />
    );
  }
  if (progress.status === "goalReached") {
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
