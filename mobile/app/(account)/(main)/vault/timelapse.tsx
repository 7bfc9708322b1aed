import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parsePose } from "@/entities/progress-photo";
import { TimelapseScreen } from "@/widgets/photo-vault";

export default function TimelapseRoute(): ReactNode {
  return <TimelapseScreen initialPose={parsePose(useLocalSearchParams().pose)} />;
}
