import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { FoodDock, useFoodAccess } from "@/features/log-food";
import { useCurrentDate } from "@/shared/services";
import { Screen } from "@/shared/ui";

import { FoodSection } from "./FoodSection";
import { InsightsCard } from "./InsightsCard";
import { PromptSlot } from "./PromptSlot";
import { QuickActions } from "./QuickActions";
import { TodayHeader } from "./TodayHeader";
import { WeightSection } from "./WeightSection";

/** A shorter window cannot show the actions between the weight status and the calories without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function TodayScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  // A locked food log has no remaining calories to keep in view.
  const areActionsFirst = useFoodAccess().isLockShown || isTallWindow;
  return (
    <Screen isTab header={<TodayHeader />} footer={<FoodDock date={currentDate} />}>
      <WeightSection isCompact={!isTallWindow} />
      {areActionsFirst && <QuickActions />}
      <FoodSection />
      {!areActionsFirst && <QuickActions />}
      <PromptSlot />
      <InsightsCard />
    </Screen>
  );
}
