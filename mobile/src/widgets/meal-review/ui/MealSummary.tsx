import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatRemainingKcal, type NutrientTotals } from "@/entities/food";
import { MacroLine } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { MealImage, type MealInput } from "@/features/estimate-meal";
import { t } from "@/shared/i18n";
import { formatEnergy, getEnergyFigure } from "@/shared/lib/units";
import { Card, Figure, Icon, spacing, Text } from "@/shared/ui";

const TILE_SIZE = 104;
/** On a narrower screen, a four-digit total at full size does not fit beside the tile. */
const MIN_FULL_SIZE_WIDTH = 360;

interface MealSummaryProps {
  input: MealInput | null;
  totals: NutrientTotals;
  /** Of the day's target, once the meal is saved. Negative when over target. */
  remainingKcal: number;
}

export function MealSummary({ input, totals, remainingKcal }: MealSummaryProps): ReactNode {
  const { energyUnit } = useUnits();
  const isCompact = useWindowDimensions().width < MIN_FULL_SIZE_WIDTH;
  const isOverTarget = remainingKcal < 0;
  return (
    <View style={styles.summary}>
      {input?.mode === "photo" && <MealImage uri={input.photo.uri} style={styles.tile} />}
      {input?.mode === "description" && (
        <Card style={styles.tile}>
          <Text variant="caption" color="secondaryText" align="center" numberOfLines={5} maxFontSizeMultiplier={1.3}>
            {t("meal.quotation", { text: input.description })}
          </Text>
        </Card>
      )}
      <View style={styles.totals}>
        <View
          accessible
          aria-live="polite"
          aria-label={t("meal.review.total", { kcal: formatEnergy(totals.kcal, energyUnit) })}
        >
          <Figure
            variant={isCompact ? "figure" : "largeFigure"}
            {...getEnergyFigure(totals.kcal, energyUnit)}
            unitColor="text"
          />
        </View>
        <MacroLine nutrients={totals} />
        <View style={styles.remaining}>
          {isOverTarget && <Icon name="arrow-up-circle" size={16} color="error" />}
          <Text
            variant={isCompact ? "caption" : "detail"}
            color={isOverTarget ? "error" : "secondaryText"}
            style={styles.totals}
          >
            {t("meal.review.afterMeal", { remaining: formatRemainingKcal(remainingKcal, energyUnit) })}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg, marginBottom: spacing.xs },
  tile: { width: TILE_SIZE, minHeight: TILE_SIZE, justifyContent: "center", padding: spacing.sm },
  totals: { flexShrink: 1 },
  remaining: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginTop: spacing.xs },
});
