import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing, Text, WrapRow } from "@/shared/ui";

import type { WeekDescription } from "../model/describeWeek";
import { MAX_CELL_FONT_SCALE } from "./HistoryColumns";

export function WeekHeader({ title, average, change }: WeekDescription): ReactNode {
  return (
    <WrapRow
      accessible
      role="heading"
      aria-label={[title, average, change].filter(Boolean).join(", ")}
      style={styles.header}
    >
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        weight="medium"
        color="secondaryText"
        style={styles.title}
      >
        {title}
      </Text>
      {average !== null && (
        <Text variant="detail" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} color="secondaryText">
          {average}
        </Text>
      )}
      {change !== null && (
        <Text variant="detail" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} weight="semibold">
          {change}
        </Text>
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "baseline",
    rowGap: 0,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flexGrow: 1, textTransform: "uppercase", letterSpacing: 0.6 },
});
