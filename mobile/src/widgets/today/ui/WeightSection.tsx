import { router } from "expo-router";
import type { ReactNode } from "react";

import { useWeightUnit } from "@/entities/profile";
import { useIsSubscriber } from "@/entities/subscription";
import { usePlanActions } from "@/features/edit-goal";
import { useWeighInAccess } from "@/features/record-weigh-in";
import { useWeightProgress } from "@/features/view-weight-chart";
import { t } from "@/shared/i18n";
import { Button } from "@/shared/ui";

import { RestartOffer } from "./RestartOffer";
import { StatusBanner } from "./StatusBanner";

export function WeightSection(): ReactNode {
  const progress = useWeightProgress();
  const unit = useWeightUnit();
  const isSubscriber = useIsSubscriber();
  const freeAllowance = useWeighInAccess().lockReason === null ? "weekly" : "locked";
  const { restartPlan, switchToMaintain } = usePlanActions();
  return (
    <>
      <StatusBanner
        progress={progress}
        unit={unit}
        allowance={isSubscriber ? "daily" : freeAllowance}
        onPress={() => router.navigate("/weight")}
      >
        {progress.arrival.kind === "reached" && (
          <Button label={t("weight.plan.switchToMaintain")} onPress={switchToMaintain} />
        )}
      </StatusBanner>
      <RestartOffer onRestart={restartPlan} />
    </>
  );
}
