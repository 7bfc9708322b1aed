import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { Screen, ScreenHeader, spacing, Text } from "@/shared/ui";

import { OperatorSection } from "./OperatorSection";

export function LegalScreen({ documentName }: { documentName: "privacy" | "terms" }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={t(`legal.${documentName}.title`)} />}>
      {t(`legal.${documentName}.sections`, { returnObjects: true }).map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          <Text color="secondaryText">{body}</Text>
        </View>
      ))}
      <OperatorSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginBottom: spacing.sm } });
