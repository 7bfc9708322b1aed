import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MACRO_KEYS, type NutrientKey } from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { Card, Figure, Icon, ProgressBar, spacing, Text, WrapRow } from "@/shared/ui";

import { formatGrams, formatKcal, formatRemainingKcal } from "../../model/formatFood";
import type { DayProgress } from "../../model/useDayProgress";
import { NUTRIENT_COLORS } from "../nutrientColors";

const MIN_MACRO_WIDTH = 72;

function MacroProgress({ macroKey, progress }: { macroKey: NutrientKey; progress: DayProgress }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const name = t(`food.nutrients.${macroKey}`);
  const total = formatNumber(progress.totals[macroKey]);
  const target = formatGrams(progress.targets[macroKey]);
  return (
    <View
      accessible
      aria-label={t("food.progress.ofTarget", { name, total, target })}
      style={[styles.macro, { flexBasis: MIN_MACRO_WIDTH * fontScale }]}
    >
      <Text variant="caption" color="secondaryText">
        {name}
      </Text>
      <Figure variant="body" value={total} unit={`/ ${target}`} />
      <View style={styles.macroBar}>
        <ProgressBar
          fraction={progress.totals[macroKey] / progress.targets[macroKey]}
          color={NUTRIENT_COLORS[macroKey]}
          height={6}
        />
      </View>
    </View>
  );
}

function RemainingKcal({ totals, targets, remainingKcal }: DayProgress): ReactNode {
  return (
    <WrapRow style={styles.remainingRow}>
      <Figure
        variant="figure"
        value={formatNumber(remainingKcal)}
        unit={t("food.progress.kcalLeft")}
        unitColor="text"
      />
      <Text variant="detail" color="secondaryText">
        {formatNumber(totals.kcal)} / {formatNumber(targets.kcal)}
      </Text>
    </WrapRow>
  );
}

function ConsumedKcal({ totals, targets, remainingKcal, isOverTarget }: DayProgress): ReactNode {
  return (
    <View>
      <Figure
        value={formatNumber(totals.kcal)}
        unit={`/ ${formatKcal(targets.kcal)}`}
        color={isOverTarget ? "error" : "text"}
      />
      <View style={styles.statusRow}>
        {isOverTarget && <Icon name="arrow-up-circle" size={16} color="error" />}
        <Text variant="detail" weight="semibold" color={isOverTarget ? "error" : "secondaryText"}>
          {formatRemainingKcal(remainingKcal)}
        </Text>
      </View>
    </View>
  );
}

interface DaySummaryCardProps {
  progress: DayProgress;
  /** Which calories are the main figure. Over target, it is always the consumed calories, in red. */
  emphasis: "consumed" | "remaining";
}

/** Calories and macros against a day's targets. */
export function DaySummaryCard({ progress, emphasis }: DaySummaryCardProps): ReactNode {
  const { totals, targets, isOverTarget } = progress;
  const barLabel = t("food.progress.ofTarget", {
    name: t("food.nutrients.kcal"),
    total: formatNumber(totals.kcal),
    target: formatKcal(targets.kcal),
  });
  return (
    <Card style={styles.card}>
      {emphasis === "remaining" && !isOverTarget ? <RemainingKcal {...progress} /> : <ConsumedKcal {...progress} />}
      <ProgressBar
        fraction={totals.kcal / targets.kcal}
        color={isOverTarget ? "error" : "text"}
        accessibilityLabel={barLabel}
      />
      <WrapRow style={styles.macros}>
        {MACRO_KEYS.map(key => (
          <MacroProgress key={key} macroKey={key} progress={progress} />
        ))}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  remainingRow: { alignItems: "baseline", justifyContent: "space-between", rowGap: 0 },
  statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  macros: { marginTop: spacing.sm },
  macro: { flexGrow: 1, gap: 2 },
  macroBar: { marginTop: "auto", paddingTop: 2 },
});
