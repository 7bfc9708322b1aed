import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { WeighInScreen } from "@/features/record-weigh-in";

export default function WeighInRoute(): ReactNode {
  const date = calendarDateSchema.safeParse(useLocalSearchParams().date).data;
  return <WeighInScreen key={date} date={date} />;
}
