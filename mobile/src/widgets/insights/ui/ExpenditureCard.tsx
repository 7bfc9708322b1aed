import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type EnergyHistory, roundEstimate } from "@/entities/expenditure";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import { Card, CardFigure, IconButton, ListRow, RowGroup, Sheet, spacing, Text } from "@/shared/ui";

import { ExpenditureChart } from "./ExpenditureChart";

const EXPLANATION_NAMES = ["method", "range", "bias"] as const;

function ExplanationSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title={t("insights.expenditure.explain")} onClose={onClose}>
      <RowGroup>
        {EXPLANATION_NAMES.map(name => (
          <ListRow
            key={name}
            title={t(`insights.expenditure.explanation.${name}.title`)}
            detail={t(`insights.expenditure.explanation.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Renders nothing while the data is insufficient. */
export function ExpenditureCard({ history, dayCount }: { history: EnergyHistory; dayCount: number }): ReactNode {
  const { estimates, coverage, formulaKcal } = history;
  const { energyUnit } = useUnits();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const estimate = estimates.at(-1);
  if (estimate === undefined) return null;

  const formatAmount = (kcal: number): string => getEnergyFigure(roundEstimate(kcal), energyUnit).value;
  return (
    <Card style={styles.card}>
      <CardFigure
        title={t(coverage.status === "current" ? "insights.expenditure.current" : "insights.expenditure.stale")}
        value={formatAmount(estimate.kcal)}
        unit={t("insights.perDay", { unit: energyUnit })}
        note={t("insights.expenditure.margin", { amount: formatAmount(estimate.highKcal - estimate.kcal) })}
      />
      <View style={styles.infoButton}>
        <IconButton
          icon="information-circle-outline"
          color="secondaryText"
          label={t("insights.expenditure.explain")}
          onPress={() => setIsExplanationOpen(true)}
        />
      </View>
      <ExpenditureChart estimates={estimates.slice(-dayCount - 1)} formulaKcal={formulaKcal} />
      <Text variant="caption" color="secondaryText">
        {t("insights.expenditure.source", { ...coverage.totalCounts })}
      </Text>
      {isExplanationOpen && <ExplanationSheet onClose={() => setIsExplanationOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  infoButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
