import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import { useIsSubscriber, useIsSubscriptionPending } from "@/entities/subscription";
import { useWeightProgress } from "@/entities/weight";
import { usePlanActions } from "@/features/edit-goal";
import { useWeighInAccess } from "@/features/record-weigh-in";
import { t } from "@/shared/i18n";
import { Button } from "@/shared/ui";

import { type BannerSize, StatusBanner } from "./StatusBanner";

export function WeightSection({ size }: { size: BannerSize }): ReactNode {
  const progress = useWeightProgress();
  const unit = useUnits().weightUnit;
  const isSubscriber = useIsSubscriber();
  const isSubscriptionPending = useIsSubscriptionPending();
  const freeAllowance = useWeighInAccess().lockReason === null ? "weekly" : "locked";
  const { switchToMaintain } = usePlanActions();
  return (
    <StatusBanner
      progress={progress}
      unit={unit}
      size={size}
      allowance={isSubscriber || isSubscriptionPending ? "daily" : freeAllowance}
      onPress={() => router.navigate("/weight")}
    >
      {progress.status === "goalReached" && (
        <Button label={t("weight.plan.switchToMaintain")} onPress={switchToMaintain} />
      )}
    </StatusBanner>
  );
}
