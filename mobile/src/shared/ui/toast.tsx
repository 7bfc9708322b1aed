import type { ReactNode } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { t } from "../i18n";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { radii, spacing } from "./theme/measures";

interface ToastContent {
  message: string;
  isError?: boolean;
  /** Replaces the success or error icon. */
  icon?: IconName;
  /** Use "top" where the bottom position would cover the control that the user presses next. */
  position?: "top" | "bottom";
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  // After a failure the keyboard stays open, and on Android it would cover a toast at the bottom.
  const defaultPosition = content.isError && Keyboard.isVisible() ? "top" : "bottom";
  Toast.show({
    type: "message",
    position: content.position ?? defaultPosition,
    props: content,
    visibilityTime: content.action || content.isError ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}

export function showUndoToast(message: string, onUndo: () => void, position?: ToastContent["position"]): void {
  showToast({ message, position, action: { label: t("common.undo"), onPress: onUndo } });
}

function ToastMessage({ message, isError, icon, action }: ToastContent): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={styles.toast}>
      {icon ? (
        <Icon name={icon} color="accentText" />
      ) : (
        <Icon name={isError ? "alert-circle" : "checkmark-circle"} color={isError ? "error" : "success"} />
      )}
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} /> };

/** Clears the tab bar and the row of actions above it. */
const BOTTOM_OFFSET = 132;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} topOffset={insets.top + spacing.sm} bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.secondaryText,
    backgroundColor: colors.page,
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.25)",
  },
  message: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
}));
