import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MacroLine } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import type { DailyTargets } from "@/entities/targets";
import { t } from "@/shared/i18n";
import { getEnergyFigure } from "@/shared/lib/units";
import { Button, Card, Figure, Text, WrapRow } from "@/shared/ui";

import { useFoodAccess } from "../model/useFoodAccess";

/** The daily targets of a free user, who cannot log against them. */
export function LockedTargetsCard({ targets }: { targets: DailyTargets }): ReactNode {
  const { runWhenEditable } = useFoodAccess();
  const { value, unit } = getEnergyFigure(targets.kcal, useUnits().energyUnit);
  return (
    <Card>
      <WrapRow style={styles.targets}>
        <Figure variant="title" value={value} unit={t("foodLog.locked.dailyTarget", { unit })} />
        <MacroLine nutrients={targets} />
      </WrapRow>
      <Text variant="detail" color="secondaryText">
        {t("foodLog.locked.invitation")}
      </Text>
      <Button
        variant="secondary"
        icon="lock-closed-outline"
        label={t("food.actions.seePlans")}
        onPress={runWhenEditable}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ targets: { alignItems: "center", justifyContent: "space-between", rowGap: 0 } });
