import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCurrentPlan, useUnits } from "@/entities/profile";
import { useTargets } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatEnergy, formatWeight } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { ListRow, RowGroup } from "@/shared/ui";

export function PlanRows(): ReactNode {
  const { goalType, goalWeightKg } = useCurrentPlan();
  const { kcal } = useTargets(useCurrentDate());
  const { weightUnit, energyUnit } = useUnits();
  const weight = formatWeight(goalWeightKg, weightUnit);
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
        detail={formatEnergy(kcal, energyUnit)}
        onPress={() => router.navigate("/targets")}
      />
    </RowGroup>
  );
}
