import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { calculateTargets, type TargetInputs } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import type { WeightUnit } from "@/shared/lib/weightUnits";
import { Card, Figure, ListRow, RowGroup, SectionLabel, Text, WrapRow } from "@/shared/ui";

import { listCalorieLines, listMacroLines } from "../model/listWorkingLines";

const MACROS = ["protein", "carbs", "fat"] as const;

/** The formula's targets, with each line of the working. */
export function TargetsWorking({ inputs, unit }: { inputs: TargetInputs; unit: WeightUnit }): ReactNode {
  const targets = calculateTargets(inputs);
  return (
    <>
      <Card>
        <Figure value={formatNumber(targets.kcal)} unit={t("goal.targets.kcalPerDay")} />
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
      <SectionLabel icon="calculator-outline" label={t("goal.targets.working.title")} />
      {[listCalorieLines(inputs, unit), listMacroLines(inputs)].map((lines, groupIndex) => (
        <RowGroup key={groupIndex}>
          {lines.map(({ value, ...texts }) => (
            <ListRow key={texts.title} {...texts} trailing={<Text weight="semibold">{value}</Text>} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ macro: { flexGrow: 1 } });
