import type { ReactNode } from "react";
import { View } from "react-native";

import { sumBy } from "@/shared/lib/numbers";
import { type ColorRole, createStyleSheetHook, Icon, radii, Text } from "@/shared/ui";

const INITIAL_COLORS: ColorRole[] = ["protein", "fat", "trend"];

export function Avatar({ name, isCheckedIn }: { name: string; isCheckedIn: boolean }): ReactNode {
  const styles = useStyleSheet();
  const characters = [...name];
  const color = INITIAL_COLORS[sumBy(characters, character => character.charCodeAt(0)) % INITIAL_COLORS.length];
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="subtitle" color={color} allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </Text>
      {isCheckedIn && (
        <View style={styles.badge}>
          <Icon name="checkmark-circle" size={18} color="success" />
        </View>
      )}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  circle: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  badge: { position: "absolute", right: -4, bottom: -4, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
