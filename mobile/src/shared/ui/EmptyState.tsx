import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useControlFill } from "./containerContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { radii, spacing } from "./theme/measures";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

/** Fills the space of content that is empty, locked or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, useControlFill()]}>
        <Icon name={icon} size={32} color="accentText" />
      </View>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.lg },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  message: { alignSelf: "stretch" },
  actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.lg },
});
