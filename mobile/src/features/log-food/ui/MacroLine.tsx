import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MACRO_KEYS, type Nutrients } from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { spacing, Text, WrapRow } from "@/shared/ui";

import { describeMacros } from "../model/formatFood";
import { NUTRIENT_COLORS } from "./nutrientColors";

/** Shows protein, carbs and fat as "P 4 C 42 F 0". */
export function MacroLine({ nutrients }: { nutrients: Nutrients }): ReactNode {
  return (
    <WrapRow accessible aria-label={describeMacros(nutrients)} style={styles.row}>
      {MACRO_KEYS.map(key => (
        <Text key={key} variant="detail" color="secondaryText">
          <Text variant="detail" weight="bold" color={NUTRIENT_COLORS[key]}>
            {t(`food.macroInitials.${key}`)}
          </Text>{" "}
          {formatNumber(nutrients[key])}
        </Text>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1, columnGap: spacing.md, rowGap: 0 } });
