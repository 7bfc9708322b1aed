import { router } from "expo-router";
import type { ReactNode } from "react";

import { InsightsButton } from "@/entities/expenditure/ui";
import { useUnits } from "@/entities/profile";
import { createWeighInStore, selectRecentWeighIns, useWeightProgress } from "@/entities/weight";
import { useWeighInAccess } from "@/features/record-weigh-in";
import { ImportRow } from "@/features/transfer-csv";
import { WeightChart } from "@/features/view-weight-chart";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatWeight } from "@/shared/lib/units";
import { Button, EmptyState, IconButton, ListRow, RowGroup, Screen, TabHeader } from "@/shared/ui";

import { PlanNotice } from "./PlanNotice";

export function WeightScreen(): ReactNode {
  const progress = useWeightProgress();
  const unit = useUnits().weightUnit;
  const { openPad } = useWeighInAccess();
  // Unlike `progress.latestReading`, this includes a date that is still ahead after a change of time zone.
  const recentReadingCount = useAccountStore(createWeighInStore, selectRecentWeighIns).length;
  const hasReadings = recentReadingCount > 0;
  // The first reading can be the onboarding weight.
  const isImportOffered = recentReadingCount <= 1;
  const headerActions = (
    <>
      <Button variant="link" label={t("weight.history.title")} onPress={() => router.navigate("/weight-history")} />
      <InsightsButton />
      <IconButton isFilled icon="add" label={t("weight.weighIn")} onPress={openPad} />
    </>
  );
  return (
    <Screen isTab header={<TabHeader title={t("common.tabs.weight")} trailing={hasReadings && headerActions} />}>
      {hasReadings ? (
        <WeightChart progress={progress} notice={<PlanNotice progress={progress} />} />
      ) : (
        <EmptyState icon="analytics-outline" title={t("weight.empty.title")} message={t("weight.empty.message")}>
          <Button label={t("weight.weighIn")} onPress={openPad} />
        </EmptyState>
      )}
      <RowGroup>
        {isImportOffered && <ImportRow />}
        <ListRow
          icon="flag-outline"
          title={t("weight.plan.goal")}
          detail={t(`weight.plan.${progress.plan.goalType}`, {
            weight: formatWeight(progress.plan.goalWeightKg, unit),
          })}
          onPress={() => router.navigate("/goal")}
        />
      </RowGroup>
    </Screen>
  );
}
