import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { roundEstimate } from "@/entities/expenditure";
import { useUnits } from "@/entities/profile";
import type { WeightProgress } from "@/entities/weight";
import { usePlanActions } from "@/features/edit-goal";
import { t } from "@/shared/i18n";
import { formatEnergy } from "@/shared/lib/units";
import { Button, Card, Icon, spacing, Text } from "@/shared/ui";

import { type Advice, isCaution, isPlanTooFast } from "../model/advice";

export function AdviceCard({ advice, progress }: { advice: Advice; progress: WeightProgress }): ReactNode {
  const { switchToMaintain } = usePlanActions();
  const energy = formatEnergy(roundEstimate(advice.kcal ?? 0), useUnits().energyUnit);
  const isGoalReached = progress.status === "goalReached";
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={isCaution(advice) ? "heart-outline" : "bulb-outline"} color="accentText" />
        <Text role="heading" weight="semibold" style={styles.title}>
          {t(`review.advice.${advice.kind}.title`)}
        </Text>
      </View>
      <Text variant="detail">{t(`review.advice.${advice.kind}.message`, { energy })}</Text>
      {isCaution(advice) && (
        <Text variant="detail" color="secondaryText">
          {t("review.caution")}
        </Text>
      )}
      {isGoalReached && (
        <Button variant="secondary" label={t("weight.plan.switchToMaintain")} onPress={switchToMaintain} />
      )}
      {!isGoalReached && isCaution(advice) && isPlanTooFast(progress) && (
        <Button variant="secondary" label={t("review.slowDown")} onPress={() => router.navigate("/goal")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
