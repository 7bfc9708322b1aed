import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Text } from "./Text";
import { spacing } from "./theme/measures";

interface StatTileProps {
  label: string;
  value: string;
  detail: string;
}

/** Three tiles fill one line of a wrapping row, unless their text needs more room. */
export function StatTile({ label, value, detail }: StatTileProps): ReactNode {
  return (
    <Card accessible aria-label={`${label}: ${value} ${detail}`} style={styles.tile}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="subtitle">{value}</Text>
      <Text variant="caption" color="secondaryText">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: "28%", maxWidth: "100%", gap: 2, padding: spacing.md },
});
