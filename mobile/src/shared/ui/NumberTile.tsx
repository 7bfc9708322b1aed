import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useControlColor } from "./containerContext";
import { Figure } from "./Figure";
import { Text } from "./Text";
import { radii, spacing } from "./theme/measures";

interface NumberTileProps {
  label: string;
  value: string;
  unit?: string;
}

/** Two tiles fill one line of a wrapping row. */
export function NumberTile({ label, value, unit = "" }: NumberTileProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${unit}`.trim()}
      style={[styles.tile, { backgroundColor: useControlColor() }]}
    >
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Figure variant="heading" value={value} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%", gap: 2, padding: spacing.md, borderRadius: radii.tile },
});
