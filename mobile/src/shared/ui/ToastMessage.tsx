import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { Button } from "./Button";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { MAX_FIXED_FONT_SCALE, radii, spacing } from "./theme/measures";

export interface ToastContent {
  message: string;
  isError?: boolean;
  /** Replaces the success or error icon. */
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

interface ToastMessageProps extends ToastContent, Pick<ViewProps, "onLayout"> {
  onClose: () => void;
}

export function ToastMessage({ message, isError, icon, action, onClose, onLayout }: ToastMessageProps): ReactNode {
  const styles = useStyleSheet();
  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={styles.toast}>
        {icon ? (
          <Icon name={icon} color="accentText" />
        ) : (
          <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={isError ? "error" : "success"} />
        )}
        <Text variant="detail" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
      </View>
      {action && <DoubleTapGuard />}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  container: { alignSelf: "stretch", paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
}));
