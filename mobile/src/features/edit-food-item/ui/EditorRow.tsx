import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, spacing, Text, Touchable } from "@/shared/ui";

interface EditorRowProps {
  label: string;
  /** Set for a row that expands in place. Any other row opens a sheet or a screen. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function EditorRow({ label, isExpanded, onPress }: EditorRowProps): ReactNode {
  const expansionIcon = isExpanded ? "chevron-up" : "chevron-down";
  return (
    <Touchable aria-label={label} aria-expanded={isExpanded} onPress={() => onPress()} style={styles.row}>
      <Text color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Icon name={isExpanded === undefined ? "chevron-forward" : expansionIcon} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch area takes up the gap between two rows of a sheet.
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginVertical: -spacing.md / 2 },
  label: { flex: 1, paddingVertical: spacing.sm },
});
