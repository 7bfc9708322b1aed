import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useControlFill } from "./containerContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme/colorSchemeContext";
import { radii, spacing } from "./theme/measures";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A second line, below `label`. */
  detail?: string;
  /** When set, the chip has `selectionRole` instead of being a button. */
  isSelected?: boolean;
  selectionRole?: "radio" | "checkbox";
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  detail,
  isSelected,
  selectionRole = "radio",
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ChipProps): ReactNode {
  const colors = useColors();
  const controlFill = useControlFill();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : selectionRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      accessibilityHint={detail}
      onPress={() => onPress()}
      style={[styles.chip, isSelected ? { backgroundColor: colors.accent } : controlFill, style]}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? "onAccent" : "accentText"} />}
      <View style={styles.label}>
        <Text variant="detail" weight="medium" color={isSelected ? "onAccent" : "text"} {...textProps}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="secondaryText" {...textProps}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
