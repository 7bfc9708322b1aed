import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { radii, spacing, Text, useColors } from "@/shared/ui";

import { calculateScanBox, type Rectangle, type Size } from "../model/scanBox";

const RADIUS = radii.card;
const BRACKET_LENGTH = 20;
const ARC = `a${RADIUS} ${RADIUS} 0 0 1`;

interface ScanBoxOverlayProps {
  viewSize: Size;
  status: string;
  isLookingUp: boolean;
}

function createOutlinePath({ x, y, width, height }: Rectangle): string {
  return [
    `M${x} ${y + RADIUS} ${ARC} ${RADIUS} ${-RADIUS}`,
    `H${x + width - RADIUS} ${ARC} ${RADIUS} ${RADIUS}`,
    `V${y + height - RADIUS} ${ARC} ${-RADIUS} ${RADIUS}`,
    `H${x + RADIUS} ${ARC} ${-RADIUS} ${-RADIUS} Z`,
  ].join(" ");
}

function createBracketsPath({ x, y, width, height }: Rectangle): string {
  const inset = RADIUS + BRACKET_LENGTH;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x} ${y + inset} V${y + RADIUS} ${ARC} ${RADIUS} ${-RADIUS} H${x + inset}`,
    `M${right - inset} ${y} H${right - RADIUS} ${ARC} ${RADIUS} ${RADIUS} V${y + inset}`,
    `M${right} ${bottom - inset} V${bottom - RADIUS} ${ARC} ${-RADIUS} ${RADIUS} H${right - inset}`,
    `M${x + inset} ${bottom} H${x + RADIUS} ${ARC} ${-RADIUS} ${-RADIUS} V${bottom - inset}`,
  ].join(" ");
}

/** Dims the camera image around the scan box, and shows `status` below it. */
export function ScanBoxOverlay({ viewSize, status, isLookingUp }: ScanBoxOverlayProps): ReactNode {
  const colors = useColors();
  const box = calculateScanBox(viewSize);
  const scrimPath = `M0 0 H${viewSize.width} V${viewSize.height} H0 Z ${createOutlinePath(box)}`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={viewSize.width} height={viewSize.height}>
        <Path d={scrimPath} fill={colors.scrim} fillRule="evenodd" />
        <Path
          d={createBracketsPath(box)}
          fill="none"
          stroke={isLookingUp ? colors.accent : colors.onDark}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[styles.status, { top: box.y + box.height + spacing.xl }]}>
        {isLookingUp && <ActivityIndicator color={colors.onDark} />}
        <Text aria-live="polite" color="onDark" weight="medium" align="center" style={styles.statusText}>
          {status}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: "none" },
  status: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.sm,
  },
  statusText: { flexShrink: 1 },
});
