import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName, Text, Touchable } from "@/shared/ui";

/** The dock does not scroll, so it has no room for larger text. */
export const MAX_DOCK_FONT_SCALE = 1.2;

interface DockButtonProps {
  icon: IconName;
  caption: string;
  accessibilityLabel: string;
  onPress: () => void;
}

export function DockButton({ icon, caption, accessibilityLabel, onPress }: DockButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
      <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={MAX_DOCK_FONT_SCALE}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, alignItems: "center", paddingHorizontal: 3 } });
