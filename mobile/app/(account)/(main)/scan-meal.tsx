import { MAX_DESCRIPTION_LENGTH } from "@steadyplate/contracts/mealAnalysis";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ScanMealScreen } from "@/widgets/meal-review";

export default function ScanMealRoute(): ReactNode {
  const { date, slot, mode, description = "", resume } = useLocalSearchParams();
  return (
    <ScanMealScreen
      request={{
        target: { date, slot },
        mode: mode === "description" ? mode : "photo",
        description: String(description).slice(0, MAX_DESCRIPTION_LENGTH),
      }}
      shouldResume={resume === "true"}
    />
  );
}
