import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { type ColorRole, radii, useColors } from "@/shared/ui";

const RING_SIZE = 36;
const STROKE_WIDTH = 3;
const DISC_SIZE = 26;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface DayRingProps {
  /** From 0 to 1; a larger value closes the ring. */
  fraction: number;
  color: ColorRole;
  /** Draws a disc in the text colour behind `children`. */
  isFilled: boolean;
  children: ReactNode;
}

export function DayRing({ fraction, color, isFilled, children }: DayRingProps): ReactNode {
  const colors = useColors();
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circleProps} stroke={colors.line} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <View style={[styles.disc, isFilled && { backgroundColor: colors.text }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  // The rotation starts the arc at the top.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
