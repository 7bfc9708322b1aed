import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import type { NutrientKey } from "@/entities/food";
import { t } from "@/shared/i18n";
import {
  createStyleSheetHook,
  FieldError,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  Text,
  useColors,
  WrapRow,
} from "@/shared/ui";

import { NUMBER_INPUT_PROPS } from "./numberInputProps";
import { NUTRIENT_COLORS } from "./nutrientColors";

/** Four tiles share a line from 320 points wide at the default text size, and two otherwise. */
const MIN_SINGLE_LINE_WIDTH = 320;
const MIN_FULL_SIZE_WIDTH = 360;

interface NutrientFieldProps {
  nutrientKey: NutrientKey;
  text: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** An editable number tile. */
export function NutrientField({ nutrientKey, text, hasError, onChangeText }: NutrientFieldProps): ReactNode {
  const styles = useStyleSheet();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`food.nutrients.${nutrientKey}`);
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
        {nutrientKey !== "kcal" && (
          <View style={[styles.dot, { backgroundColor: colors[NUTRIENT_COLORS[nutrientKey]] }]} />
        )}
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      </View>
      <View style={styles.row}>
        <BottomSheetTextInput
          {...NUMBER_INPUT_PROPS}
          aria-label={label}
          inputAccessoryViewButtonLabel={t("common.done")}
          value={text}
          maxFontSizeMultiplier={2}
          selectionColor={colors.accent}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isCompact && styles.compactInput]}
        />
        {nutrientKey !== "kcal" && (
          <Text aria-hidden variant="caption" color="secondaryText">
            {t("food.units.grams")}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Lays out `NutrientField`s. The error is shown below them, where it has the full width. */
export function NutrientFieldGroup({ error, children }: { error?: string | null; children: ReactNode }): ReactNode {
  const styles = useStyleSheet();
  return (
    <View style={styles.group}>
      <WrapRow>{children}</WrapRow>
      <FieldError message={error} />
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  group: { gap: spacing.xs },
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
  // The tile's border shows the focus, so the input draws no outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.xs,
    padding: 0,
    fontSize: 18,
    fontWeight: "700",
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
