import type { ReactNode } from "react";
import { type DimensionValue, View } from "react-native";

import { MAX_TOTAL_POINTS, type MemberWeek } from "@/entities/group";
import { createStyleSheetHook, radii } from "@/shared/ui";

function getSegmentWidth(points: number): DimensionValue {
  return `${(100 * points) / MAX_TOTAL_POINTS}%`;
}

export function ScoreBar({ week: { pacePoints, checkInPoints } }: { week: MemberWeek }): ReactNode {
  const styles = useStyleSheet();
  return (
    <View aria-hidden style={styles.track}>
      {pacePoints > 0 && <View style={[styles.pace, { width: getSegmentWidth(pacePoints) }]} />}
      <View style={[styles.checkIns, { width: getSegmentWidth(checkInPoints) }]} />
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  track: {
    flexDirection: "row",
    gap: 2,
    height: 8,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  pace: { backgroundColor: colors.protein },
  checkIns: { backgroundColor: colors.success },
}));
