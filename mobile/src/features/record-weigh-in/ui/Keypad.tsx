import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { getDecimalMark } from "@/shared/lib/numbers";
import { createStyleSheetHook, getSurfaceFill, Icon, radii, spacing, Text, Touchable } from "@/shared/ui";

import { DELETE_KEY } from "../model/padInput";

const MAX_KEY_HEIGHT = 64;

interface KeypadProps {
  /** The decimal key then ends the stone, and is labelled accordingly. */
  isTypingStone: boolean;
  onPressKey: (key: string) => void;
}

export function Keypad({ isTypingStone, onPressKey }: KeypadProps): ReactNode {
  const styles = useStyleSheet();
  const decimalMark = getDecimalMark();
  const rows = [
    ["1", "2", "3"],
    ["4", "5", "6"],
    ["7", "8", "9"],
    [decimalMark, "0", DELETE_KEY],
  ];
  const labelsByKey: Record<string, string> = {
    [decimalMark]: t(isTypingStone ? "weight.pad.endStone" : "weight.pad.decimalMark"),
    [DELETE_KEY]: t("weight.pad.deleteDigit"),
  };
  return (
    <View style={styles.keypad}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={labelsByKey[key] ?? key}
              onPress={() => onPressKey(key)}
              style={styles.key}
            >
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <Text variant="title" weight="medium">
                  {key === decimalMark && isTypingStone ? "st" : key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  keypad: { flexGrow: 1, maxHeight: 4 * MAX_KEY_HEIGHT + 3 * spacing.sm, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  key: { flex: 1, alignItems: "center", borderRadius: radii.control, ...getSurfaceFill(colors) },
}));
