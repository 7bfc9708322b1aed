import { StyleSheet } from "react-native";

import { spacing } from "@/shared/ui";

export const mealRowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, gap: 2 },
  kcal: { fontVariant: ["tabular-nums"] },
});
