import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CheckInScreen } from "@/widgets/photo-vault";

export default function CheckInRoute(): ReactNode {
  const date = calendarDateSchema.safeParse(useLocalSearchParams().date).data;
  return <CheckInScreen key={date} date={date} />;
}
