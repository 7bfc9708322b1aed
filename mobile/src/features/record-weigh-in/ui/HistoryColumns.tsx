import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { WeightUnit } from "@/shared/lib/units";
import { spacing, WrapRow } from "@/shared/ui";

/** Keeps the three columns on one line. */
export const MAX_CELL_FONT_SCALE = 1.5;
/** At the default text size. */
const WEIGHT_COLUMN_WIDTHS = { kg: 76, lb: 76, st: 100 };

interface HistoryColumnsProps {
  unit: WeightUnit;
  day: ReactNode;
  trend: ReactNode;
  weight: ReactNode;
}

/** Aligns the cells of a history row with the column labels. The figures move below a day that needs the width. */
export function HistoryColumns({ unit, day, trend, weight }: HistoryColumnsProps): ReactNode {
  const minWidth = WEIGHT_COLUMN_WIDTHS[unit] * Math.min(useWindowDimensions().fontScale, MAX_CELL_FONT_SCALE);
  return (
    <WrapRow style={styles.row}>
      <View style={styles.day}>{day}</View>
      <WrapRow style={styles.figures}>
        {trend}
        <View style={[styles.weight, { minWidth }]}>{weight}</View>
      </WrapRow>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", justifyContent: "flex-end", rowGap: 0, paddingHorizontal: spacing.lg },
  day: { flexGrow: 1, flexShrink: 1 },
  figures: { flexShrink: 1, alignItems: "baseline", justifyContent: "flex-end", rowGap: 0 },
  weight: { alignItems: "flex-end" },
});
