import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button, LegalLinks, ListRow, Logo, RowGroup, Screen, spacing, Text } from "@/shared/ui";

import { AppleButton } from "./AppleButton";

export function WelcomeStep({ onChooseEmail }: { onChooseEmail: () => void }): ReactNode {
  const { auth } = useServices();
  return (
    <Screen
      footer={
        <>
          <AppleButton signIn={authorization => auth.signInWithApple(authorization)} />
          <Button variant="secondary" icon="mail-outline" label={t("signIn.withEmail")} onPress={onChooseEmail} />
          <LegalLinks />
        </>
      }
    >
      <View style={styles.brand}>
        <Logo size={88} />
        <Text role="heading" variant="figure">
          {t("common.appName")}
        </Text>
        <Text color="secondaryText" align="center">
          {t("signIn.tagline")}
        </Text>
      </View>
      <RowGroup>
        <ListRow icon="camera-outline" title={t("signIn.benefits.meals")} />
        <ListRow icon="analytics-outline" title={t("signIn.benefits.trend")} />
        <ListRow icon="lock-closed-outline" title={t("signIn.benefits.photos")} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, paddingVertical: spacing.xl },
});
