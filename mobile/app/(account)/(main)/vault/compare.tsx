import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parsePose } from "@/entities/progress-photo";
import { CompareScreen } from "@/widgets/photo-vault";

export default function CompareRoute(): ReactNode {
  return <CompareScreen initialPose={parsePose(useLocalSearchParams().pose)} />;
}
