import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type FoodItem, joinDetails, sumShownNutrients } from "@/entities/food";
import { MacroLine } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { getEnergyFigure } from "@/shared/lib/units";
import { Figure, WrapRow } from "@/shared/ui";

interface ItemTotalsProps {
  items: readonly FoodItem[];
  /** Follows the energy unit. */
  amount?: string;
  trailing?: ReactNode;
}

/** The energy of `items` as a large figure, opposite their macros. */
export function ItemTotals({ items, amount, trailing }: ItemTotalsProps): ReactNode {
  const { energyUnit } = useUnits();
  const totals = sumShownNutrients(items, energyUnit);
  return (
    <View style={styles.row}>
      <WrapRow aria-live="polite" style={styles.totals}>
        <Figure
          variant="figure"
          {...getEnergyFigure(totals.kcal, energyUnit)}
          unit={joinDetails([energyUnit, amount])}
        />
        <MacroLine nutrients={totals} />
      </WrapRow>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  totals: { flex: 1, alignItems: "center", justifyContent: "space-between", rowGap: 0 },
});
