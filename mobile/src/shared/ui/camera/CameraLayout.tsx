import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "../../i18n";
import { navigateBack } from "../navigation";
import { Text } from "../Text";
import { ColorSchemeContext, useColors } from "../theme/colorSchemeContext";
import { MIN_TOUCH_SIZE, radii, spacing } from "../theme/measures";
import { ToastOutlet } from "../toast";
import { CameraButton } from "./CameraButton";

interface CameraLayoutProps {
  /** A string is shown as a heading. */
  title: ReactNode;
  /** Fills the screen behind the controls. It is unmounted while another screen covers this one. */
  preview?: ReactNode;
  onClose?: () => void;
  /** The corner button opposite the close button. */
  trailing?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Fills the space between the header and the footer. */
  children?: ReactNode;
}

/** A full-bleed camera screen. Its content uses the dark scheme in both themes. */
export function CameraLayout({
  title,
  preview,
  onClose = navigateBack,
  trailing,
  footer,
  children,
}: CameraLayoutProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.fill, { backgroundColor: colors.cameraBackground }]}>
        {isFocused && <StatusBar style="light" />}
        {isFocused && <View style={StyleSheet.absoluteFill}>{preview}</View>}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={frame.y}
          style={[styles.overlay, { marginBottom: insets.bottom }]}
        >
          <View style={[styles.header, { marginTop: insets.top }]}>
            <CameraButton icon="close" label={t("common.close")} onPress={onClose} />
            <View style={styles.title}>
              {typeof title === "string" ? (
                <View style={[styles.heading, { backgroundColor: colors.scrim }]}>
                  <Text role="heading" weight="semibold" color="onDark" align="center">
                    {title}
                  </Text>
                </View>
              ) : (
                title
              )}
            </View>
            <View style={styles.trailing}>{trailing}</View>
          </View>
          <View style={styles.overlay}>{children}</View>
          <ToastOutlet />
          <View style={styles.footer}>{footer}</View>
        </KeyboardAvoidingView>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, pointerEvents: "box-none" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, alignItems: "center" },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.pill },
  trailing: { minWidth: MIN_TOUCH_SIZE },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
