import { calendarDateSchema } from "@steadyplate/contracts/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parsePose } from "@/entities/progress-photo";
import { ShareScreen } from "@/widgets/photo-vault";

export default function ShareRoute(): ReactNode {
  const { pose, date, beforeDate } = useLocalSearchParams();
  return (
    <ShareScreen
      pose={parsePose(pose)}
      date={calendarDateSchema.safeParse(date).data}
      beforeDate={calendarDateSchema.safeParse(beforeDate).data}
    />
  );
}
