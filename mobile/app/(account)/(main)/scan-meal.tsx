import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ScanMealScreen } from "@/widgets/meal-review";

export default function ScanMealRoute(): ReactNode {
  const { date, slot } = useLocalSearchParams();
  return <ScanMealScreen requestedTarget={{ date, slot }} />;
}
