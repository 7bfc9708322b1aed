import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { t } from "@/shared/i18n";
import { type ColorRole, createStyleSheetHook, MIN_TOUCH_SIZE, radii, spacing, Text, useColors } from "@/shared/ui";

import { NUMBER_INPUT_PROPS } from "./numberInputProps";

/** Four tiles share a line from 320 points wide at the default text size, and two otherwise. */
const MIN_SINGLE_LINE_WIDTH = 320;
const MIN_FULL_SIZE_WIDTH = 360;

interface NutrientTileProps {
  label: string;
  accessibilityLabel?: string;
  unit?: string;
  dotColor?: ColorRole;
  text: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

export function NutrientTile({
  label,
  accessibilityLabel = label,
  unit,
  dotColor,
  text,
  hasError,
  onChangeText,
}: NutrientTileProps): ReactNode {
  const styles = useStyleSheet();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const flexBasis = width / fontScale < MIN_SINGLE_LINE_WIDTH ? "40%" : "20%";
  const isCompact = width / fontScale < MIN_FULL_SIZE_WIDTH;
  return (
    <View
      style={[
        styles.tile,
        { flexBasis },
        isCompact && styles.compactTile,
        isFocused && styles.focusedTile,
        hasError && styles.invalidTile,
      ]}
    >
      <View aria-hidden style={styles.row}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      </View>
      <View style={styles.row}>
        <BottomSheetTextInput
          {...NUMBER_INPUT_PROPS}
          aria-label={accessibilityLabel}
          inputAccessoryViewButtonLabel={t("common.done")}
          value={text}
          maxFontSizeMultiplier={2}
          selectionColor={colors.accent}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isCompact && styles.compactInput]}
        />
        {unit !== undefined && (
          <Text aria-hidden variant="caption" color="secondaryText">
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  tile: {
    flexGrow: 1,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  compactTile: { paddingHorizontal: 6 },
  compactInput: { fontSize: 16 },
  focusedTile: { borderColor: colors.accent },
  invalidTile: { borderColor: colors.error },
  row: { flexDirection: "row", alignItems: "center" },
  dot: { width: 6, height: 6, marginRight: spacing.xs, borderRadius: radii.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.xs,
    padding: 0,
    fontSize: 18,
    fontWeight: "700",
    color: colors.text,
  },
}));
