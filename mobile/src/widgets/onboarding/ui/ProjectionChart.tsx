import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { GOAL_DIRECTIONS, type Plan } from "@/entities/profile";
import { useColors } from "@/shared/ui";

const HEIGHT = 88;
const CENTER_Y = 38;
/** The vertical distance from `CENTER_Y` to each end of the line. */
const AMPLITUDE = 30;
const MARKER_RADIUS = 5;
const STROKE_WIDTH = 3;
const INSET = MARKER_RADIUS + STROKE_WIDTH;

/** A plan is linear and both axes span it exactly, so only its direction affects the drawing. */
export function ProjectionChart({ goalType }: { goalType: Plan["goalType"] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const endX = width - INSET;
  const startY = CENTER_Y + GOAL_DIRECTIONS[goalType] * AMPLITUDE;
  const endY = CENTER_Y - GOAL_DIRECTIONS[goalType] * AMPLITUDE;
  const linePath = `M${INSET} ${startY}L${endX} ${endY}`;
  const strokeProps = { stroke: colors.trend, strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id="projectionFill" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.trend} stopOpacity={0.35} />
            <Stop offset={1} stopColor={colors.trend} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${HEIGHT}H${INSET}Z`} fill="url(#projectionFill)" />
        <Path d={linePath} {...strokeProps} />
        <Circle cx={INSET} cy={startY} r={MARKER_RADIUS} fill={colors.surface} {...strokeProps} />
        <Circle cx={endX} cy={endY} r={MARKER_RADIUS} fill={colors.trend} {...strokeProps} />
      </Svg>
    </View>
  );
}
