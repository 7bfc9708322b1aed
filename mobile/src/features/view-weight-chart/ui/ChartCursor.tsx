import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStyleSheetHook, useColors } from "@/shared/ui";

import type { ChartSample } from "../model/chartSamples";
import { type ChartScale, PLOT_INSET } from "../model/createChartScale";

const MARKER_SIZE = 14;

interface ChartCursorProps {
  sample: ChartSample;
  scale: ChartScale;
  /** An unselected sample gets only the marker that ends the line. */
  isSelected: boolean;
}

export function ChartCursor({ sample: { date, readingKg, smoothed }, scale, isSelected }: ChartCursorProps): ReactNode {
  const styles = useStyleSheet();
  const colors = useColors();
  const left = scale.getX(date);
  return (
    <View style={styles.layer}>
      {isSelected && <View testID="chart-cursor" style={[styles.line, { left, height: scale.height - PLOT_INSET }]} />}
      {readingKg !== null && (isSelected || smoothed === null) && (
        <View style={[styles.marker, { left, top: scale.getY(readingKg), backgroundColor: colors.text }]} />
      )}
      {smoothed !== null && (
        <View
          testID="chart-marker"
          style={[styles.marker, { left, top: scale.getY(smoothed.weightKg), backgroundColor: colors.trend }]}
        />
      )}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  line: { position: "absolute", width: 1, marginLeft: -0.5, backgroundColor: colors.secondaryText },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.page,
  },
}));
