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

/** Returns two half circles, relative to the top of the circle. */
function buildCirclePath(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0 0`;
  return `${arc} ${2 * radius} ${arc} ${-2 * radius}`;
}

interface ChartDotsProps {
  series: ChartSeries;
  scale: ChartScale;
}

/** Draws all dots as one path, because the chart library mounts a native view for each. */
export const ChartDots = memo(function ChartDots({ series: { dots, resolution }, scale }: ChartDotsProps): ReactNode {
  const colors = useColors();
  const radius = getDotRadius(dots.length);
  const circlePath = buildCirclePath(radius);
  const isDaily = resolution === "day";
  return (
    <Svg width={scale.width} height={scale.height} style={styles.layer}>
      <Path
        testID="chart-dots"
        d={dots.map(dot => `M${scale.getX(dot.date)} ${scale.getY(dot.weightKg) - radius} ${circlePath}`).join(" ")}
        fill={isDaily ? colors.secondaryText : colors.trend}
        fillOpacity={isDaily ? 0.75 : 1}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: "absolute", pointerEvents: "none" } });
