import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { t } from "../i18n";
import { Text } from "./Text";
import { spacing } from "./theme/measures";
import { Touchable } from "./Touchable";
import { WrapRow } from "./WrapRow";

const DOCUMENT_NAMES = ["terms", "privacy"] as const;

export function LegalLinks(): ReactNode {
  return (
    <WrapRow style={styles.row}>
      {DOCUMENT_NAMES.map(name => (
        <Touchable key={name} role="link" onPress={() => router.navigate(`/${name}`)}>
          <Text variant="detail" color="secondaryText" style={styles.label}>
            {t(`account.${name}`)}
          </Text>
        </Touchable>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center", columnGap: spacing.xl, marginVertical: -spacing.sm },
  label: { textDecorationLine: "underline" },
});
