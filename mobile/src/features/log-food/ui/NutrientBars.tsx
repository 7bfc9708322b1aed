import { MACRO_KEYS, type MacroKey } from "@steadyplate/contracts/nutrients";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { describeTotal, formatGrams, formatTotal, joinDetails, type NutrientTotals } from "@/entities/food";
import { MACRO_COLORS } from "@/entities/food/ui";
import { useFiberTarget } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { Figure, Icon, ProgressBar, spacing, Text, WrapRow } from "@/shared/ui";

import type { DayProgress } from "../model/useDayProgress";

const MIN_BAR_WIDTH = 56;
const FILL_COLORS = { proteinG: "proteinFill", carbsG: "carbsFill", fatG: "fatFill", fiberG: "fiberFill" } as const;

interface NutrientBarProps {
  nutrientKey: MacroKey | "fiberG";
  totals: NutrientTotals;
  targetG: number;
  hasUnit: boolean;
}

function NutrientBar({ nutrientKey, totals, targetG, hasUnit }: NutrientBarProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const name = t(`food.nutrients.${nutrientKey}`);
  const totalG = totals[nutrientKey] ?? 0;
  // The fibre target is a minimum.
  const isOver = nutrientKey !== "fiberG" && totalG > targetG;
  const isReached = nutrientKey === "fiberG" && totalG >= targetG;
  const total = formatTotal(totals, nutrientKey);
  const spokenTotal = totals.incompleteKeys?.includes(nutrientKey) ? describeTotal(totals, nutrientKey) : total;
  const labelParts = [
    t("foodLog.progress.ofTarget", { name, total: spokenTotal, target: formatGrams(targetG) }),
    isOver && t("food.overTarget", { amount: formatGrams(totalG - targetG) }),
  ];
  return (
    <View
      accessible
      aria-label={joinDetails(labelParts, ", ")}
      style={[styles.column, { flexBasis: MIN_BAR_WIDTH * fontScale }]}
    >
      <View style={styles.nameRow}>
        <Text variant="caption" color="secondaryText">
          {name}
        </Text>
        {isOver && <Icon name="arrow-up-circle" size={14} color="error" />}
        {isReached && <Icon name="checkmark-circle" size={14} color="success" />}
      </View>
      <Figure
        variant="detail"
        color={isOver ? "error" : "text"}
        value={total}
        unit={`/ ${hasUnit ? formatGrams(targetG) : formatNumber(targetG)}`}
      />
      <View style={styles.bar}>
        <ProgressBar
          fraction={totalG / targetG}
          color={MACRO_COLORS[nutrientKey] ?? "success"}
          fillColor={FILL_COLORS[nutrientKey]}
          height={6}
        />
      </View>
    </View>
  );
}

interface NutrientBarsProps extends Pick<DayProgress, "totals" | "targets"> {
  isFiberAlwaysShown?: boolean;
}

/** Protein, carbs, fat and, when its target is enabled, fibre. Four bars leave no room for the unit. */
export function NutrientBars({ totals, targets, isFiberAlwaysShown = false }: NutrientBarsProps): ReactNode {
  const { isEnabled, fiberG } = useFiberTarget();
  const hasFiber = isEnabled || isFiberAlwaysShown;
  return (
    <WrapRow>
      {MACRO_KEYS.map(key => (
        <NutrientBar key={key} nutrientKey={key} totals={totals} targetG={targets[key]} hasUnit={!hasFiber} />
      ))}
      {hasFiber && <NutrientBar nutrientKey="fiberG" totals={totals} targetG={fiberG} hasUnit={false} />}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  bar: { marginTop: "auto", paddingTop: 2 },
});
