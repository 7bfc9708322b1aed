import { Fragment, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { AmountFigure } from "../lib/units";
import { Text } from "./Text";
import type { ColorRole } from "./theme/colors";
import { spacing, textStyles, type TextVariant } from "./theme/measures";

interface FigureProps extends Pick<AmountFigure, "leading"> {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorRole;
  unitColor?: ColorRole;
}

/** A bold number with its smaller unit on the same baseline. */
export function Figure({
  leading,
  value,
  unit,
  variant = "largeFigure",
  color,
  unitColor = "secondaryText",
}: FigureProps): ReactNode {
  const columnGap = spacing.xs * useWindowDimensions().fontScale;
  const parts = leading ? [leading, { value, unit }] : [{ value, unit }];
  return (
    <View accessible style={[styles.row, { columnGap }]}>
      {parts.map((part, index) => (
        <Fragment key={index}>
          <Text variant={variant} color={color} weight="bold" style={[styles.value, index > 0 && styles.minorValue]}>
            {part.value}
          </Text>
          {part.unit ? (
            <Text variant={textStyles[variant].fontSize >= 24 ? "body" : "caption"} color={unitColor}>
              {part.unit}
            </Text>
          ) : null}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  value: { flexShrink: 1, fontVariant: ["tabular-nums"] },
  minorValue: { marginLeft: spacing.xs },
});
