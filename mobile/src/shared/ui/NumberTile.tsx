import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type AmountFigure, formatFigure } from "../lib/units";
import { useControlFill } from "./containerContext";
import { Figure } from "./Figure";
import { Text } from "./Text";
import { radii, spacing } from "./theme/measures";

interface NumberTileProps extends Pick<AmountFigure, "leading"> {
  label: string;
  value: string;
  unit?: string;
}

/** Two tiles fill one line of a wrapping row. */
export function NumberTile({ label, leading, value, unit = "" }: NumberTileProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${formatFigure({ leading, value, unit })}`.trim()}
      style={[styles.tile, useControlFill()]}
    >
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Figure variant="heading" leading={leading} value={value} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%", gap: 2, padding: spacing.md, borderRadius: radii.card },
});
