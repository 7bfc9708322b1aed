import { MACRO_KEYS } from "@steadyplate/contracts/nutrients";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/shared/i18n";
import { Text, WrapRow } from "@/shared/ui";

import { describeMacros, formatTotal } from "../model/formatFood";
import type { NutrientTotals } from "../model/nutrition";
import { MACRO_COLORS } from "./macroColors";

interface MacroLineProps {
  nutrients: NutrientTotals;
  variant?: "detail" | "caption";
}

/** Shows protein, carbs and fat as "P 4 C 42 F 0". */
export function MacroLine({ nutrients, variant = "detail" }: MacroLineProps): ReactNode {
  return (
    <WrapRow accessible aria-label={describeMacros(nutrients)} style={styles.row}>
      {MACRO_KEYS.map(key => (
        <Text key={key} variant={variant} color="secondaryText">
          <Text variant={variant} weight="bold" color={MACRO_COLORS[key]}>
            {t(`food.macroInitials.${key}`)}
          </Text>{" "}
          {formatTotal(nutrients, key)}
        </Text>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, rowGap: 0 } });
