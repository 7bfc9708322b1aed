import type { ReactNode } from "react";
import { View } from "react-native";

import { type FoodItem, formatTotal, joinDetails, sumShownNutrients } from "@/entities/food";
import { FoodIcon } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import { createStyleSheetHook, Figure, spacing, SplitRow, Text, Touchable } from "@/shared/ui";

interface ResultRowProps {
  /** What the row adds. The first item supplies the icon. */
  items: FoodItem[];
  name: ReactNode;
  amount: string;
  details: string;
  /** The change in energy that a swap makes. It is shown under the energy, and the protein among the details. */
  difference?: string;
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress: () => void;
  trailing?: ReactNode;
}

export function ResultRow({
  items,
  name,
  amount,
  details,
  difference,
  accessibilityLabel,
  accessibilityHint,
  onPress,
  trailing,
}: ResultRowProps): ReactNode {
  const styles = useStyleSheet();
  const { energyUnit } = useUnits();
  const totals = sumShownNutrients(items, energyUnit);
  const protein = totals.proteinG !== undefined && t("foodSearch.protein", { amount: formatTotal(totals, "proteinG") });
  const isSwap = difference !== undefined;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={accessibilityLabel}
        accessibilityHint={joinDetails([protein, accessibilityHint], ". ")}
        onPress={onPress}
        style={styles.content}
      >
        {items[0] && <FoodIcon food={items[0]} />}
        <View style={styles.fill}>
          <View style={styles.line}>
            <SplitRow
              align="flex-start"
              value={<Figure variant="body" {...getEnergyFigure(totals.kcal, energyUnit)} />}
            >
              {name}
            </SplitRow>
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="secondaryText" style={styles.fill}>
              {isSwap ? joinDetails([details, amount, protein]) : amount}
            </Text>
            <Text variant="caption" color="secondaryText">
              {difference ?? protein}
            </Text>
          </View>
          {!isSwap && details !== "" && (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1, borderBottomColor: colors.raised },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
  },
  line: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  fill: { flex: 1 },
}));
