import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatRemainingKcal, getNutrientName } from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatEnergy, getEnergyFigure } from "@/shared/lib/units";
import { Card, Figure, Icon, ProgressBar, spacing, Text, WrapRow } from "@/shared/ui";

import type { DayProgress } from "../model/useDayProgress";
import { NutrientBars } from "./NutrientBars";

function RemainingEnergy({ totals, targets, remainingKcal, isOverTarget, energyUnit }: DayProgress): ReactNode {
  const color = isOverTarget ? "error" : "text";
  const { value, unit } = getEnergyFigure(Math.abs(remainingKcal), energyUnit);
  return (
    <WrapRow style={styles.remainingRow}>
      <View style={styles.statusRow}>
        <Figure
          variant="figure"
          value={value}
          unit={t(isOverTarget ? "foodLog.progress.over" : "foodLog.progress.left", { unit })}
          color={color}
          unitColor={color}
        />
        {isOverTarget && <Icon name="arrow-up-circle" size={16} color="error" />}
      </View>
      <Text variant="detail" color="secondaryText">
        {getEnergyFigure(totals.kcal, energyUnit).value} / {getEnergyFigure(targets.kcal, energyUnit).value}
      </Text>
    </WrapRow>
  );
}

function ConsumedEnergy({ totals, targets, remainingKcal, isOverTarget, energyUnit }: DayProgress): ReactNode {
  return (
    <WrapRow style={styles.consumedRow}>
      <Figure value={getEnergyFigure(totals.kcal, energyUnit).value} color={isOverTarget ? "error" : "text"} />
      <View style={styles.consumedDetails}>
        <Text variant="detail" color="secondaryText">
          / {formatEnergy(targets.kcal, energyUnit)}
        </Text>
        <View style={[styles.statusRow, styles.centeredRow]}>
          {isOverTarget && <Icon name="arrow-up-circle" size={16} color="error" />}
          <Text variant="detail" weight="semibold" color={isOverTarget ? "error" : "text"}>
            {formatRemainingKcal(remainingKcal, energyUnit)}
          </Text>
        </View>
      </View>
    </WrapRow>
  );
}

interface DaySummaryCardProps {
  progress: DayProgress;
  /** The meaning of the main figure, under and over the target: the energy eaten, or its distance from the target. */
  emphasis: "consumed" | "remaining";
}

/** Energy and nutrients against a day's targets. */
export function DaySummaryCard({ progress, emphasis }: DaySummaryCardProps): ReactNode {
  const { totals, targets, isOverTarget, energyUnit } = progress;
  const barLabel = t("foodLog.progress.ofTarget", {
    name: getNutrientName("kcal", energyUnit),
    total: getEnergyFigure(totals.kcal, energyUnit).value,
    target: formatEnergy(targets.kcal, energyUnit),
  });
  return (
    <Card style={styles.card}>
      {emphasis === "remaining" ? <RemainingEnergy {...progress} /> : <ConsumedEnergy {...progress} />}
      <ProgressBar
        fraction={totals.kcal / targets.kcal}
        color={isOverTarget ? "error" : "text"}
        accessibilityLabel={barLabel}
      />
      <NutrientBars {...progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  // The figure's line height already separates it from the bar.
  remainingRow: { alignItems: "baseline", justifyContent: "space-between", rowGap: 0, marginBottom: -spacing.xs },
  consumedRow: { alignItems: "center", rowGap: 0, marginBottom: -spacing.xs },
  consumedDetails: { flexGrow: 1 },
  statusRow: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  centeredRow: { alignItems: "center" },
});
