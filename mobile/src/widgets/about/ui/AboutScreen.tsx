import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { APP_VERSION } from "@/shared/config/appVersion";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Advisories, ListRow, Logo, RowGroup, Screen, ScreenHeader, SectionLabel, spacing, Text } from "@/shared/ui";

import { OperatorSection } from "./OperatorSection";

const CREDITS = [
  { name: "usda", icon: "leaf-outline", url: "https://fdc.nal.usda.gov" },
  { name: "openFoodFacts", icon: "cube-outline", url: "https://world.openfoodfacts.org" },
] as const;

export function AboutScreen(): ReactNode {
  const { externalLinks } = useServices();
  return (
    <Screen header={<ScreenHeader title={t("settings.about.title")} />}>
      <View style={styles.brand}>
        <Logo size={56} />
        <Text variant="subtitle">{t("common.appName")}</Text>
        <Text variant="detail" color="secondaryText">
          {t("settings.about.version", { version: APP_VERSION })}
        </Text>
      </View>
      <Advisories />
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title={t("legal.privacy.title")}
          onPress={() => router.navigate("/privacy")}
        />
        <ListRow
          icon="document-text-outline"
          title={t("legal.terms.title")}
          onPress={() => router.navigate("/terms")}
        />
      </RowGroup>
      <OperatorSection />
      <SectionLabel label={t("legal.credits.title")} />
      <RowGroup>
        {CREDITS.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`legal.credits.${name}.title`)}
            detail={t(`legal.credits.${name}.detail`)}
            onPress={() => externalLinks.openUrl(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.md } });
