import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { MAX_FIXED_FONT_SCALE, spacing } from "./theme/measures";

interface TabHeaderProps {
  title: string;
  /** Shown above the title. */
  overline?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, overline, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 128, paddingRight: spacing.sm },
  trailing: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
