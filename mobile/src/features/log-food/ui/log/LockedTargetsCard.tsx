import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Nutrients } from "@/entities/food";
import { t } from "@/shared/i18n";
import { formatNumber } from "@/shared/lib/numbers";
import { Button, Card, Figure, Text, WrapRow } from "@/shared/ui";

import { useFoodAccess } from "../../model/useFoodAccess";
import { MacroLine } from "../MacroLine";

/** The daily targets of a free user, who cannot log against them. */
export function LockedTargetsCard({ targets }: { targets: Nutrients }): ReactNode {
  const { runWhenEditable } = useFoodAccess();
  return (
    <Card>
      <WrapRow style={styles.targets}>
        <Figure variant="title" value={formatNumber(targets.kcal)} unit={t("food.locked.dailyTarget")} />
        <MacroLine nutrients={targets} />
      </WrapRow>
      <Text variant="detail" color="secondaryText">
        {t("food.locked.invitation")}
      </Text>
      <Button
        variant="secondary"
        icon="lock-closed-outline"
        label={t("food.locked.seePlans")}
        onPress={runWhenEditable}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ targets: { alignItems: "center", justifyContent: "space-between", rowGap: 0 } });
