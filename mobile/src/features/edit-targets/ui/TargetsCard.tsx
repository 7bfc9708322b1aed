import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { DailyTargets } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { type EnergyUnit, getEnergyFigure } from "@/shared/lib/units";
import { Card, Figure, Text, WrapRow } from "@/shared/ui";

const MACROS = ["protein", "carbs", "fat"] as const;

export function TargetsCard({ targets, energyUnit }: { targets: DailyTargets; energyUnit: EnergyUnit }): ReactNode {
  const energy = getEnergyFigure(targets.kcal, energyUnit);
  return (
    <Card>
      <Figure value={energy.value} unit={t("goal.targets.energyPerDay", { unit: energy.unit })} />
      <WrapRow>
        {MACROS.map(macro => (
          <View key={macro} accessible style={styles.macro}>
            <Text variant="detail" weight="medium" color={macro}>
              {t(`goal.targets.fields.${macro}G`)}
            </Text>
            <Figure variant="subtitle" value={formatNumber(targets[`${macro}G`])} unit="g" />
          </View>
        ))}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({ macro: { flexGrow: 1 } });
