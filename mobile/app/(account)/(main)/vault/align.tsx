import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parsePose } from "@/entities/progress-photo";
import { RealignScreen } from "@/widgets/photo-vault";

export default function RealignRoute(): ReactNode {
  const { pose, date } = useLocalSearchParams();
  return <RealignScreen pose={parsePose(pose)} date={calendarDateSchema.safeParse(date).data} />;
}
