import { type NutrientKey, SODIUM_MG_PER_SALT_GRAM } from "@steadyplate/contracts/nutrients";
import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import type { EnergyUnit } from "@/shared/lib/units";
import { createStyleSheetHook, spacing, Text, WrapRow } from "@/shared/ui";

import { formatGrams, formatNutrient, getNutrientName } from "../model/formatFood";
import type { NutrientTotals } from "../model/nutrition";

/** The order of a nutrition label. */
const ROW_KEYS: NutrientKey[] = ["kcal", "proteinG", "carbsG", "fiberG", "sugarG", "fatG", "saturatedFatG", "sodiumMg"];
const INDENTED_KEYS: NutrientKey[] = ["fiberG", "sugarG", "saturatedFatG"];

interface NutrientRowProps {
  name: string;
  totals: NutrientTotals;
  nutrientKey: NutrientKey;
  formatAmount: (total: number) => string;
}

function formatRowValue({ totals, nutrientKey, formatAmount }: NutrientRowProps): string {
  const total = totals[nutrientKey];
  if (total === undefined) return t("food.unknownAmount");
  const amount = formatAmount(total);
  return totals.incompleteKeys?.includes(nutrientKey) ? t("food.minimumAmount", { amount }) : amount;
}

function NutrientRow(props: NutrientRowProps): ReactNode {
  const styles = useStyleSheet();
  const { name, totals, nutrientKey } = props;
  const value = formatRowValue(props);
  const isIndented = INDENTED_KEYS.includes(nutrientKey);
  const isKnown = totals[nutrientKey] !== undefined;
  return (
    <WrapRow accessible aria-label={`${name}: ${value}`} style={[styles.row, isIndented && styles.indentedRow]}>
      <Text color={isIndented ? "secondaryText" : "text"}>{name}</Text>
      <Text weight={isKnown ? "semibold" : "regular"} color={isKnown ? "text" : "secondaryText"} style={styles.value}>
        {value}
      </Text>
    </WrapRow>
  );
}

export function NutrientList({ totals, energyUnit }: { totals: NutrientTotals; energyUnit: EnergyUnit }): ReactNode {
  const styles = useStyleSheet();
  return (
    <View>
      {ROW_KEYS.map(key => (
        <NutrientRow
          key={key}
          name={getNutrientName(key, energyUnit)}
          totals={totals}
          nutrientKey={key}
          formatAmount={total => formatNutrient(key, total, energyUnit)}
        />
      ))}
      <NutrientRow
        name={t("food.salt")}
        totals={totals}
        nutrientKey="sodiumMg"
        formatAmount={sodiumMg => formatGrams(sodiumMg / SODIUM_MG_PER_SALT_GRAM)}
      />
      {totals.incompleteKeys?.length ? (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {t("food.incompleteNutrients")}
        </Text>
      ) : null}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: {
    justifyContent: "space-between",
    rowGap: 0,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  indentedRow: { paddingLeft: spacing.lg },
  value: { fontVariant: ["tabular-nums"] },
  footnote: { marginTop: spacing.sm },
}));
