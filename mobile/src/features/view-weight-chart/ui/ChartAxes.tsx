import { memo, type ReactNode } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";

import { formatNumber, roundTo } from "@/shared/lib/numbers";
import { convertToKg, formatFigureValue, getWeightFigure, type WeightUnit } from "@/shared/lib/units";
import { createStyleSheetHook, Text } from "@/shared/ui";

import type { ChartSeries } from "../model/buildChartSeries";
import type { ChartScale } from "../model/createChartScale";
import { listDateTicks } from "../model/listDateTicks";

/** Axis labels grow less than other text, which leaves room for the data. The readout shows the same values. */
export const MAX_LABEL_SCALE = 1.4;
export const LABEL_HEIGHT = 16;
const DATE_LABEL_WIDTH = 44;

interface ChartAxesProps {
  series: ChartSeries;
  scale: ChartScale;
  labelScale: number;
  /** Reports the scale at which the labels are laid out, which Android's nonlinear font scaling does not expose. */
  onMeasureLabelScale: (labelScale: number) => void;
}

/** A tick in stone is a number of pounds. */
function formatTick(tick: number, unit: WeightUnit): string {
  return unit === "st" ? formatFigureValue(getWeightFigure(convertToKg(tick, "lb"), unit)) : formatNumber(tick);
}

export const ChartAxes = memo(function ChartAxes({
  series,
  scale,
  labelScale,
  onMeasureLabelScale,
}: ChartAxesProps): ReactNode {
  const styles = useStyleSheet();
  const labelHeight = LABEL_HEIGHT * labelScale;
  const labelWidth = DATE_LABEL_WIDTH * labelScale;
  const labelProps = { variant: "caption", color: "secondaryText", maxFontSizeMultiplier: MAX_LABEL_SCALE } as const;
  const measureLabel = ({ nativeEvent }: LayoutChangeEvent): void =>
    onMeasureLabelScale(Math.max(roundTo(nativeEvent.layout.height / LABEL_HEIGHT, 1), 1));
  return (
    <View style={styles.layer}>
      {scale.axis.ticks.map(tick => (
        <View key={tick} style={[styles.tick, { top: scale.getTickY(tick) - labelHeight / 2, height: labelHeight }]}>
          <View style={[styles.rule, { width: scale.width }]} />
          <Text {...labelProps}>{formatTick(tick, scale.unit)}</Text>
        </View>
      ))}
      {listDateTicks(series, scale, labelWidth).map(({ date, label }) => (
        <Text
          key={date}
          {...labelProps}
          align="center"
          onLayout={measureLabel}
          // The box is twice as wide as a label, so that no font can truncate it.
          style={[styles.dateLabel, { top: scale.height, left: scale.getX(date) - labelWidth, width: 2 * labelWidth }]}
        >
          {label}
        </Text>
      ))}
    </View>
  );
});

const useStyleSheet = createStyleSheetHook(colors => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  tick: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  rule: { height: 1, backgroundColor: colors.line },
  dateLabel: { position: "absolute" },
}));
