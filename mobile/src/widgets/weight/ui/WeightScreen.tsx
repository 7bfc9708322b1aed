import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useWeightUnit } from "@/entities/profile";
import { createWeighInStore } from "@/entities/weight";
import { useWeighInAccess } from "@/features/record-weigh-in";
import { useWeightProgress, WeightChart } from "@/features/view-weight-chart";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatWeight } from "@/shared/lib/weightUnits";
import { Button, EmptyState, IconButton, ListRow, RowGroup, Screen, spacing, TabHeader } from "@/shared/ui";

import { PlanNotice } from "./PlanNotice";

export function WeightScreen(): ReactNode {
  const progress = useWeightProgress();
  const unit = useWeightUnit();
  const { openPad } = useWeighInAccess();
  // Unlike `progress.latestReading`, this includes a date that is still ahead after a change of time zone.
  const hasReadings = useAccountStore(createWeighInStore, state => state.listPartitionNames().length > 0);
  const headerActions = (
    <>
      <Button
        variant="link"
        label={t("weight.history.title")}
        onPress={() => router.navigate("/weight-history")}
        style={styles.historyButton}
      />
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

const styles = StyleSheet.create({ historyButton: { paddingHorizontal: spacing.sm } });
