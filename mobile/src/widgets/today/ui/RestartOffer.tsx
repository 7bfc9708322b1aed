import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePlans } from "@/entities/profile";
import {
  createRestartAnsweredStore,
  createWeighInStore,
  isRestartOfferDue,
  selectRecentWeighIns,
} from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { Button, Card, IconButton, spacing, Text, useRunSave } from "@/shared/ui";

export function RestartOffer({ onRestart }: { onRestart: () => void }): ReactNode {
  const weighIns = useAccountStore(createWeighInStore, selectRecentWeighIns);
  const { value: isAnswered, setValue: setIsAnswered } = useAccountStore(createRestartAnsweredStore, state => state);
  const isDue = isRestartOfferDue(weighIns, usePlans(), useCurrentDate());
  const runSave = useRunSave();
  if (isAnswered || !isDue) return null;

  function dismissOffer(): boolean {
    return runSave(() => setIsAnswered(true));
  }

  function acceptOffer(): void {
    if (dismissOffer()) onRestart();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <Text role="heading" weight="semibold">
          {t("today.restart.title")}
        </Text>
        <Text variant="detail" color="secondaryText">
          {t("today.restart.message")}
        </Text>
        <Button variant="link" label={t("weight.plan.restart")} onPress={acceptOffer} style={styles.button} />
      </View>
      <IconButton icon="close" color="secondaryText" label={t("today.restart.dismiss")} onPress={dismissOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", gap: 0, padding: spacing.xs, paddingLeft: spacing.lg },
  content: { flex: 1, gap: 2, paddingTop: spacing.md },
  button: { alignSelf: "flex-start" },
});
