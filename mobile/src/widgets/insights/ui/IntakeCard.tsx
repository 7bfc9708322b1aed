import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { DailyIntake, IntakeSummary } from "@/entities/expenditure";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { Card, CardFigure, spacing, Text, Touchable } from "@/shared/ui";

import { listChartColumns } from "../model/intakeChart";
import { DayListSheet } from "./DayListSheet";
import { IntakeChart } from "./IntakeChart";

interface IntakeCardProps {
  days: readonly DailyIntake[];
  summary: IntakeSummary;
  dayCount: number;
}

export function IntakeCard({ days, summary: { averages, partialDayCount }, dayCount }: IntakeCardProps): ReactNode {
  const { energyUnit } = useUnits();
  const columns = listChartColumns(days, useCurrentDate(), dayCount);
  const [isListOpen, setIsListOpen] = useState(false);
  const formatAmount = (kcal: number): string => getEnergyFigure(kcal, energyUnit).value;
  return (
    <Card style={styles.card}>
      <CardFigure
        title={t("insights.intake.title")}
        value={averages ? formatAmount(averages.totals.kcal) : t("food.unknownSymbol")}
        unit={t("insights.perDay", { unit: energyUnit })}
        note={averages ? t("insights.target", { amount: formatAmount(averages.targets.kcal) }) : undefined}
      />
      <View>
        <IntakeChart columns={columns} />
        <View style={styles.footer}>
          <Text variant="caption" color="secondaryText" style={styles.note}>
            {t("insights.intake.partialDays", { count: partialDayCount })}
          </Text>
          <Touchable aria-label={t("insights.dayList.title")} onPress={() => setIsListOpen(true)}>
            <Text variant="detail" weight="semibold" color="accentText">
              {t("insights.dayList.title")}
            </Text>
          </Touchable>
        </View>
      </View>
      {isListOpen && <DayListSheet days={days} onClose={() => setIsListOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingBottom: spacing.xs },
  note: { flex: 1 },
});
