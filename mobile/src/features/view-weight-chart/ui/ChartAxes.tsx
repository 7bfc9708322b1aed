import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatNumber } from "@/shared/lib/numbers";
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
}

export const ChartAxes = memo(function ChartAxes({ series, scale, labelScale }: ChartAxesProps): ReactNode {
  const styles = useStyleSheet();
  const labelHeight = LABEL_HEIGHT * labelScale;
  const labelWidth = DATE_LABEL_WIDTH * labelScale;
  const labelProps = { variant: "caption", color: "secondaryText", maxFontSizeMultiplier: MAX_LABEL_SCALE } as const;
  return (
    <View style={styles.layer}>
      {scale.axis.ticks.map(tick => (
        <View key={tick} style={[styles.tick, { top: scale.getTickY(tick) - labelHeight / 2, height: labelHeight }]}>
          <View style={[styles.rule, { width: scale.width }]} />
          <Text {...labelProps}>{formatNumber(tick)}</Text>
        </View>
      ))}
      {listDateTicks(series, scale, labelWidth).map(({ date, label }) => (
        <Text
          key={date}
          {...labelProps}
          align="center"
          numberOfLines={1}
          style={[styles.dateLabel, { top: scale.height, left: scale.getX(date) - labelWidth / 2, width: labelWidth }]}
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
  rule: { height: 1, backgroundColor: colors.raised },
  dateLabel: { position: "absolute" },
}));
