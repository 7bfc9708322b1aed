import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatRemainingKcal, useSelectedFoodDate } from "@/entities/food";
import { DaySummaryCard, LockedTargetsCard, ReadOnlyNotice, useDayProgress, useFoodAccess } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { Touchable } from "@/shared/ui";

export function FoodSection(): ReactNode {
  const currentDate = useCurrentDate();
  const progress = useDayProgress(currentDate);
  const [, selectFoodDate] = useSelectedFoodDate();
  const { isLockShown } = useFoodAccess();

  function openFoodDay(): void {
    selectFoodDate(currentDate);
    router.navigate("/food");
  }

  if (isLockShown && !progress.hasEntries) return <LockedTargetsCard targets={progress.targets} />;
  return (
    <>
      <Touchable
        aria-label={formatRemainingKcal(progress.remainingKcal, progress.energyUnit)}
        accessibilityHint={t("foodLog.progress.openHint")}
        onPress={openFoodDay}
      >
        <DaySummaryCard progress={progress} emphasis="remaining" />
      </Touchable>
      <ReadOnlyNotice />
    </>
  );
}
