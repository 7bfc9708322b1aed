import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSelectedFoodDate } from "@/entities/food";
import {
  DaySummaryCard,
  formatRemainingKcal,
  LockedTargetsCard,
  ReadOnlyNotice,
  RelogChips,
  useDayProgress,
  useFoodAccess,
} from "@/features/log-food";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { Touchable } from "@/shared/ui";

export function FoodSection(): ReactNode {
  const currentDate = useCurrentDate();
  const progress = useDayProgress(currentDate);
  const [, selectFoodDate] = useSelectedFoodDate();
  const { isReadOnly } = useFoodAccess();

  function openFoodDay(): void {
    selectFoodDate(currentDate);
    router.navigate("/food");
  }

  if (isReadOnly && !progress.hasEntries) return <LockedTargetsCard targets={progress.targets} />;
  return (
    <>
      <Touchable
        aria-label={formatRemainingKcal(progress.remainingKcal)}
        accessibilityHint={t("food.progress.openHint")}
        onPress={openFoodDay}
      >
        <DaySummaryCard progress={progress} emphasis="remaining" />
      </Touchable>
      {isReadOnly ? <ReadOnlyNotice /> : <RelogChips date={currentDate} />}
    </>
  );
}
