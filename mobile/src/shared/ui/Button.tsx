import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useControlFill } from "./containerContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useColors } from "./theme/colorSchemeContext";
import { radii, spacing } from "./theme/measures";
import { Touchable } from "./Touchable";

const CONTENT_COLORS = { primary: "onAccent", secondary: "text", link: "accentText", destructive: "error" } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Aligns the button, and a label that wraps, with the text above it. */
  isStartAligned?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  isStartAligned = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const controlFill = useControlFill();
  const contentColor = isDisabled ? "secondaryText" : CONTENT_COLORS[variant];
  const enabledFill = variant === "primary" ? { backgroundColor: colors.accent } : controlFill;
  const fill = isDisabled ? { backgroundColor: colors.raised } : enabledFill;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variant !== "link" && [styles.filled, fill], isStartAligned && styles.startAligned, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} color={contentColor} />
      )}
      <Text color={contentColor} weight="semibold" align={isStartAligned ? undefined : "center"} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A disabled button changes its colours instead of fading, so that its label stays readable.
  button: { opacity: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  filled: { minHeight: 52, borderRadius: radii.control, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  startAligned: { alignSelf: "flex-start" },
  label: { flexShrink: 1 },
});
