import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { spacing } from "./theme/measures";

interface PromptAction {
  label: string;
  onPress: () => void;
}

export interface Prompt {
  title: string;
  message: string;
  action?: PromptAction;
  /** The close button. Its label is read by screen readers only. */
  dismissAction: PromptAction;
}

export function PromptCard({ title, message, action, dismissAction }: Prompt): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={[styles.content, !action && styles.contentWithoutAction]}>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text variant="detail" color="secondaryText">
          {message}
        </Text>
        {action && <Button variant="link" isStartAligned {...action} />}
      </View>
      <IconButton icon="close" color="secondaryText" {...dismissAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", gap: 0, padding: spacing.xs, paddingLeft: spacing.lg },
  content: { flex: 1, gap: 2, paddingTop: spacing.md },
  contentWithoutAction: { paddingBottom: spacing.md },
});
