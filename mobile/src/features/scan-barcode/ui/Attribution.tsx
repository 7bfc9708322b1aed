import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Icon, spacing, Text, Touchable } from "@/shared/ui";

const SITE_URL = "https://world.openfoodfacts.org";

/** The credit and link that the Open Database Licence requires. */
export function Attribution({ style }: { style?: ViewStyle }): ReactNode {
  const { externalLinks } = useServices();
  return (
    <Touchable
      role="link"
      aria-label={t("barcode.attribution")}
      onPress={() => void externalLinks.openUrl(SITE_URL)}
      style={[styles.link, style]}
    >
      <Text variant="caption" color="secondaryText" align="center" style={styles.text}>
        {t("barcode.attribution")}
      </Text>
      <Icon name="open-outline" size={12} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
