import type { ReactNode } from "react";

import { FoodActionBar } from "@/features/log-food";
import { useCurrentDate } from "@/shared/services";
import { Screen } from "@/shared/ui";

import { FoodSection } from "./FoodSection";
import { QuickActions } from "./QuickActions";
import { TodayHeader } from "./TodayHeader";
import { WeightSection } from "./WeightSection";

export function TodayScreen(): ReactNode {
  const currentDate = useCurrentDate();
  return (
    <Screen isTab header={<TodayHeader />} footer={<FoodActionBar date={currentDate} />}>
      <WeightSection />
      <QuickActions />
      <FoodSection />
    </Screen>
  );
}
