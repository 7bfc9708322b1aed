import type { ReactNode } from "react";
import { View } from "react-native";

import { clamp } from "../lib/numbers";
import type { ColorRole } from "./theme/colors";
import { useColors } from "./theme/colorSchemeContext";
import { radii } from "./theme/measures";

interface ProgressBarProps {
  /** From 0 to 1; a larger value fills the bar. */
  fraction: number;
  color?: ColorRole;
  /** Fills the bar inside a border of `color`. */
  fillColor?: ColorRole;
  height?: number;
  /** Omit it where text beside the bar gives the same figure. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  fraction,
  color = "text",
  fillColor = color,
  height = 8,
  accessibilityLabel,
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percentage = Math.round(clamp(fraction || 0, 0, 1) * 100);
  const barStyle = { height, borderRadius: radii.pill };
  const fillStyle = {
    borderWidth: percentage > 0 ? 1 : 0,
    borderColor: colors[color],
    backgroundColor: colors[fillColor],
  };
  return (
    <View
      role="progressbar"
      accessible={accessibilityLabel !== undefined}
      aria-hidden={accessibilityLabel === undefined}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[barStyle, { backgroundColor: colors.line }]}
    >
      <View style={[barStyle, fillStyle, { width: `${percentage}%` }]} />
    </View>
  );
}
