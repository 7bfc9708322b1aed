import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import type { ColorRole } from "./theme/colors";
import { spacing, textStyles, type TextVariant } from "./theme/measures";

interface FigureProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorRole;
  unitColor?: ColorRole;
}

/** A bold number with its smaller unit on the same baseline. */
export function Figure({
  value,
  unit,
  variant = "largeFigure",
  color,
  unitColor = "secondaryText",
}: FigureProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} color={color} weight="bold" style={styles.value}>
        {value}
      </Text>
      {unit ? (
        <Text variant={textStyles[variant].fontSize >= 24 ? "body" : "caption"} color={unitColor}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  value: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
