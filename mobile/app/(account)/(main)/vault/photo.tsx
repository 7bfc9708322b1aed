import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parsePose } from "@/entities/progress-photo";
import { PhotoScreen } from "@/widgets/photo-vault";

export default function PhotoRoute(): ReactNode {
  const { pose, date } = useLocalSearchParams();
  return <PhotoScreen pose={parsePose(pose)} date={calendarDateSchema.safeParse(date).data} />;
}
