import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleSheetHook, radii, spacing, Text } from "@/shared/ui";

export function WarningBadge({ label }: { label: string }): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={styles.badge}>
      <Text variant="caption" weight="medium" color="warning">
        {label}
      </Text>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
}));
