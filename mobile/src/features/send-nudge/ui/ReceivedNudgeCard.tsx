import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { Button, Card, createStyleSheetHook, Icon, spacing, Text } from "@/shared/ui";

import { describeNudges, useReceivedNudges } from "../model/receivedNudges";

export function ReceivedNudgeCard(): ReactNode {
  const styles = useStyleSheet();
  const nudges = useReceivedNudges();
  if (nudges.length === 0) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="hand-left" size={28} color="accentText" />
        <View accessible style={styles.texts}>
          <Text weight="semibold">{describeNudges(nudges)}</Text>
          <Text variant="detail" color="secondaryText">
            {t("partners.nudge.prompt")}
          </Text>
        </View>
      </View>
      <Button label={t("partners.nudge.weighIn")} onPress={() => router.navigate("/weigh-in")} />
    </Card>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  card: { borderWidth: 1, borderColor: colors.accent },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
}));
