import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { getSurfaceFill } from "./containerContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { createStyleSheetHook } from "./theme/colorSchemeContext";
import { radii, spacing } from "./theme/measures";
import { useErrorAnnouncement } from "./useErrorAnnouncement";

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline explanation or error, with the next action. */
export function Notice({ message, isError = false, icon, action }: NoticeProps): ReactNode {
  const styles = useStyleSheet();
  useErrorAnnouncement(isError ? message : null);
  const defaultIcon = isError ? "alert-circle-outline" : "information-circle-outline";
  return (
    <View style={styles.notice}>
      <Icon name={icon ?? defaultIcon} color={isError ? "error" : "accentText"} />
      <View style={styles.content}>
        <Text role={isError ? "alert" : undefined} aria-live="polite" variant="detail">
          {message}
        </Text>
        {action && <Button variant="link" isStartAligned {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.raised,
    ...getSurfaceFill(colors),
  },
  content: { flex: 1 },
  action: { marginBottom: -spacing.sm },
}));
