import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCurrentPlan, useTargets, useWeightUnit } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { formatWeight } from "@/shared/lib/weightUnits";
import { useCurrentDate } from "@/shared/services";
import { ListRow, RowGroup } from "@/shared/ui";

export function PlanRows(): ReactNode {
  const { goalType, goalWeightKg } = useCurrentPlan();
  const { kcal } = useTargets(useCurrentDate());
  const weight = formatWeight(goalWeightKg, useWeightUnit());
  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        title={t("goal.title")}
        detail={t(`weight.plan.${goalType}`, { weight })}
        onPress={() => router.navigate("/goal")}
      />
      <ListRow
        icon="pie-chart-outline"
        title={t("goal.targets.title")}
        detail={`${formatNumber(kcal)} kcal`}
        onPress={() => router.navigate("/targets")}
      />
    </RowGroup>
  );
}
