import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { createStyleSheetHook, Icon, type IconName, radii, spacing, Text, Touchable } from "@/shared/ui";

const MIN_TILE_WIDTH = 64;

interface ShortcutTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Leads from the search sheet to another way of adding food. */
export function ShortcutTile({ icon, label, onPress }: ShortcutTileProps): ReactNode {
  const styles = useStyleSheet();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon name={icon} color="accentText" />
      <Text variant="caption" weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.raised,
  },
}));
