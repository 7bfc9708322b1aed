import { type ReactNode, useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { Button, Card, Screen, ScreenHeader, spacing, Text, useColors, useHardwareBack } from "@/shared/ui";

import type { MealInput } from "../model/mealInput";
import { MealImage } from "./MealImage";

const SLOW_REPLY_THRESHOLD_MS = 10_000;

export function AnalyzingStep({ input, onCancel }: { input: MealInput; onCancel: () => void }): ReactNode {
  const colors = useColors();
  const [isSlow, setIsSlow] = useState(false);
  const statusText = isSlow ? t("meal.analysis.slow") : t("meal.analysis.working");
  useHardwareBack(onCancel);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_REPLY_THRESHOLD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // Cancel is at the top, where the second tap of a double tap on the shutter or on Estimate cannot reach it.
  return (
    <Screen header={<ScreenHeader isModal title={t("meal.analysis.title")} />}>
      <Card style={styles.banner}>
        <View accessible role="progressbar" aria-label={statusText} aria-live="polite" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accentText} />
          <Text variant="detail" weight="medium" style={styles.status}>
            {statusText}
          </Text>
        </View>
        <Button variant="link" label={t("common.cancel")} onPress={onCancel} />
      </Card>
      {input.mode === "photo" ? (
        <MealImage uri={input.photo.uri} style={styles.photo} />
      ) : (
        <View style={styles.description}>
          <Text variant="subtitle" weight="medium" align="center">
            {t("meal.quotation", { text: input.description })}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 140 },
  description: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.lg },
  banner: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.sm },
  progress: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  status: { flexShrink: 1 },
});
