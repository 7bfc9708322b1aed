import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/shared/ui";

import type { ChartSeries } from "../model/buildChartSeries";
import type { ChartScale } from "../model/createChartScale";

function getDotRadius(dotCount: number): number {
  if (dotCount > 150) return 1.5;
  return dotCount > 31 ? 2.25 : 3;
}

/** Returns a subpath of two half circles that starts at the top. */
function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0 0`;
  return `M${x} ${y - radius} ${arc} ${2 * radius} ${arc} ${-2 * radius}`;
}

interface ChartDotsProps {
  series: ChartSeries;
  scale: ChartScale;
}

/** Draws all dots as one path, because the chart library mounts a native view for each. */
export const ChartDots = memo(function ChartDots({ series: { dots, resolution }, scale }: ChartDotsProps): ReactNode {
  const colors = useColors();
  const radius = getDotRadius(dots.length);
  const isDaily = resolution === "day";
  return (
    <Svg width={scale.width} height={scale.height} style={styles.layer}>
      <Path
        testID="chart-dots"
        d={dots.map(dot => buildCirclePath(scale.getX(dot.date), scale.getY(dot.weightKg), radius)).join(" ")}
        fill={isDaily ? colors.secondaryText : colors.trend}
        fillOpacity={isDaily ? 0.75 : 1}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: "absolute", pointerEvents: "none" } });
