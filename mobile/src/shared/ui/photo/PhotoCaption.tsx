import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../Text";
import { createStyleSheetHook } from "../theme/colorSchemeContext";
import { radii, spacing } from "../theme/measures";

/** A line of text over the top or bottom edge of a frame. Its scaling is limited, because it covers the photo. */
export function PhotoCaption({ text, edge }: { text: string; edge: "top" | "bottom" }): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={[styles.caption, { [edge]: spacing.sm }]}>
      <Text
        variant="caption"
        weight="medium"
        color="onDark"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  caption: {
    position: "absolute",
    maxWidth: "92%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  text: { fontVariant: ["tabular-nums"] },
}));
