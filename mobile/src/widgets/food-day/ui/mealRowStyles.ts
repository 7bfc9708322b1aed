import { StyleSheet } from "react-native";

import { spacing } from "@/shared/ui";

export const ROW_ICON_SIZE = 32;

export const mealRowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  icon: { width: ROW_ICON_SIZE, alignItems: "center" },
  label: { flex: 1 },
  energy: { fontVariant: ["tabular-nums"] },
});
