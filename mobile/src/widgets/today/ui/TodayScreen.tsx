import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { FoodDock, useFoodAccess } from "@/features/log-food";
import { useWeighInAccess } from "@/features/record-weigh-in";
import { useCurrentDate } from "@/shared/services";
import { Screen } from "@/shared/ui";

import { FoodSection } from "./FoodSection";
import { InsightsCard } from "./InsightsCard";
import { PromptSlot } from "./PromptSlot";
import { QuickActions } from "./QuickActions";
import type { BannerSize } from "./StatusBanner";
import { TodayHeader } from "./TodayHeader";
import { WeightSection } from "./WeightSection";

/** A shorter window cannot show the actions between the weight status and the calories without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 700;
/** A shorter window cannot show the weight status's details above the calories without scrolling. */
const MIN_COMPACT_WINDOW_HEIGHT = 380;

/** `scaledHeight` is the window's height divided by the font scale. */
function getBannerSize(scaledHeight: number): BannerSize {
  if (scaledHeight >= MIN_TALL_WINDOW_HEIGHT) return "regular";
  return scaledHeight >= MIN_COMPACT_WINDOW_HEIGHT ? "compact" : "minimal";
}

export function TodayScreen(): ReactNode {
  const currentDate = useCurrentDate();
  const { height, fontScale } = useWindowDimensions();
  const bannerSize = getBannerSize(height / fontScale);
  const { isLockShown } = useFoodAccess();
  const canWeighIn = useWeighInAccess().lockReason === null;
  // A free user's weekly weigh-in takes priority over the target of a locked food log.
  const areActionsFirst = bannerSize === "regular" || (isLockShown && canWeighIn);
  return (
    <Screen isTab header={<TodayHeader />} footer={<FoodDock date={currentDate} />}>
      <PromptSlot>
        <WeightSection size={bannerSize} />
        {areActionsFirst && <QuickActions />}
        <FoodSection />
        {!areActionsFirst && <QuickActions />}
      </PromptSlot>
      <InsightsCard />
    </Screen>
  );
}
