import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MacroLine } from "@/entities/food/ui";
import { useCurrentPlan, useUnits } from "@/entities/profile";
import { type TargetCalculation, type Targets, useTargetInputs } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatRate, getEnergyFigure } from "@/shared/lib/units";
import { Button, Card, CardFigure, createStyleSheetHook, spacing, Text } from "@/shared/ui";

import { listBreakdownRows } from "../model/listBreakdownRows";

interface SuggestionCardProps {
  suggestion: TargetCalculation;
  currentTargets: Targets;
}

export function SuggestionCard({ suggestion, currentTargets }: SuggestionCardProps): ReactNode {
  const styles = useStyleSheet();
  const units = useUnits();
  const rows = listBreakdownRows(suggestion, useTargetInputs(), units);
  const { energyUnit, weightUnit } = units;
  const planRate = formatRate(useCurrentPlan().ratePerWeekKg, weightUnit);
  const allowedRate = formatRate(suggestion.effectiveRatePerWeekKg, weightUnit);
  return (
    <Card>
      <View>
        <CardFigure
          title={t("review.suggestion.title")}
          value={getEnergyFigure(suggestion.kcal, energyUnit).value}
          unit={t("insights.perDay", { unit: energyUnit })}
          note={t("review.suggestion.current", { amount: getEnergyFigure(currentTargets.kcal, energyUnit).value })}
        />
        {rows.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value} ${energyUnit}`} style={styles.row}>
            <Text color="secondaryText" style={styles.label}>
              {label}
            </Text>
            <Text weight="bold">{value}</Text>
          </View>
        ))}
      </View>
      <MacroLine nutrients={suggestion} />
      {currentTargets.source === "manual" && (
        <Text variant="detail" color="secondaryText">
          {t("review.suggestion.replacesManual")}
        </Text>
      )}
      {allowedRate !== planRate && (
        <Text variant="detail" color="secondaryText">
          {t("review.suggestion.rateChanged", { planRate, allowedRate })}
        </Text>
      )}
      {suggestion.hasNoDeficit && (
        <Button
          variant="secondary"
          label={t("goal.offers.maintain")}
          onPress={() => router.navigate("/goal?goalType=maintain")}
        />
      )}
    </Card>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  label: { flex: 1 },
}));
