import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { spacing } from "./theme/measures";
import { Touchable } from "./Touchable";

export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="add-circle" size={28} color="accentText" />
    </Touchable>
  );
}

// The negative margin aligns the icon, not its touch area, with the end of the row.
const styles = StyleSheet.create({ button: { alignItems: "center", marginRight: -spacing.sm } });
