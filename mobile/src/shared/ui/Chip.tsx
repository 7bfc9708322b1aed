import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useControlColor } from "./containerContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme/colorSchemeContext";
import { radii, spacing } from "./theme/measures";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When set, the chip is a radio button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, icon, isSelected, accessibilityLabel = label, style }: ChipProps): ReactNode {
  const colors = useColors();
  const controlColor = useControlColor();
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : controlColor }, style]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? "onAccent" : "accentText"} />}
      <Text
        variant="detail"
        weight="medium"
        color={isSelected ? "onAccent" : "text"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
