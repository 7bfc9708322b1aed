import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleSheetHook } from "../theme/colorSchemeContext";
import { radii } from "../theme/measures";
import { Touchable } from "../Touchable";

interface ShutterRowProps {
  /** Names the shutter for screen readers. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Shows a stop symbol, for a running self-timer. */
  isCountingDown?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The shutter, centred between two optional controls. */
export function ShutterRow({
  label,
  onPress,
  isDisabled,
  isCountingDown,
  leading,
  trailing,
}: ShutterRowProps): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={styles.row}>
      <View style={styles.side}>{leading}</View>
      <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.ring}>
        <View style={isCountingDown ? styles.stopSymbol : styles.disc} />
      </Touchable>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: { flexDirection: "row", alignItems: "center" },
  side: { flex: 1, alignItems: "center" },
  ring: {
    width: 80,
    height: 80,
    alignItems: "center",
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onDark,
  },
  disc: { width: 62, height: 62, borderRadius: radii.pill, backgroundColor: colors.onDark },
  stopSymbol: { width: 32, height: 32, borderRadius: radii.tile, backgroundColor: colors.accent },
}));
