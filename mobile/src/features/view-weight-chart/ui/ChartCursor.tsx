import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStyleSheetHook, useColors } from "@/shared/ui";

import type { ChartSample } from "../model/chartSamples";
import { type ChartScale, PLOT_INSET } from "../model/createChartScale";
import { LINE_STYLES } from "./lineStyles";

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
  const lineColor = colors[LINE_STYLES[smoothed?.kind === "average" ? "average" : "trend"].color];
  // The mean date of an average can precede the range.
  const isSmoothedVisible = smoothed !== null && scale.getX(smoothed.date) >= PLOT_INSET;
  return (
    <View style={styles.layer}>
      {isSelected && <View style={[styles.line, { left, height: scale.height - PLOT_INSET }]} />}
      {readingKg !== null && (isSelected || smoothed === null) && (
        <View style={[styles.marker, { left, top: scale.getY(readingKg), backgroundColor: colors.text }]} />
      )}
      {isSmoothedVisible && (
        <View
          style={[
            styles.marker,
            { left: scale.getX(smoothed.date), top: scale.getY(smoothed.weightKg), backgroundColor: lineColor },
          ]}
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
