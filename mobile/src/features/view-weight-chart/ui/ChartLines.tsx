import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart, type lineDataItem } from "react-native-gifted-charts";

import { useColors } from "@/shared/ui";

import type { ChartSeries } from "../model/buildChartSeries";
import type { Polylines } from "../model/chartSamples";
import type { ChartScale } from "../model/createChartScale";
import { LINE_STYLES } from "./lineStyles";

/**
 * Passes coordinates from `scale` to the library, so that the series, axes and cursor agree.
 * Memoized, so that moving the cursor does not redraw the series.
 */
export const ChartLines = memo(function ChartLines({
  series,
  scale,
}: {
  series: ChartSeries;
  scale: ChartScale;
}): ReactNode {
  const colors = useColors();
  const { plan, estimate, trend } = LINE_STYLES;

  function convertToData(polylines: Polylines): lineDataItem[] {
    return polylines.flatMap((points, lineIndex) => {
      const items = points.map(({ date, weightKg }) => ({
        x: scale.getX(date),
        value: scale.height - scale.getY(weightKg),
        // Without a label, the library prints `x` under each point of the first series.
        label: " ",
        // With `hideDataPoints` alone, the library still creates elements for each point.
        hideDataPoint: true,
      }));
      // An item without a value breaks the line.
      return lineIndex === 0 ? items : [{ ...items[0], value: undefined }, ...items];
    });
  }

  return (
    <View testID="chart-lines" style={styles.layer}>
      <LineChart
        data={convertToData(series.planLines)}
        color1={colors[plan.color]}
        thickness1={plan.width}
        strokeDashArray1={plan.dashPattern}
        zIndex1={1}
        hideDataPoints1
        data2={convertToData(series.estimateLines)}
        color2={colors[estimate.color]}
        thickness2={estimate.width}
        strokeLinecap2="round"
        zIndex2={2}
        hideDataPoints2
        data3={convertToData(series.trendLines)}
        color3={colors[trend.color]}
        thickness3={trend.width}
        strokeLinecap3="round"
        zIndex3={3}
        hideDataPoints3
        interpolateMissingValues={false}
        width={scale.width}
        xOffset={0}
        xScale={1}
        initialSpacing={0}
        height={scale.height}
        maxValue={scale.height}
        // The library draws `maxValue` one point above this margin.
        yAxisExtraHeight={1}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        disableScroll
        // The library runs its animation timers also without `isAnimated`.
        animationDuration={0}
      />
    </View>
  );
});

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" } });
