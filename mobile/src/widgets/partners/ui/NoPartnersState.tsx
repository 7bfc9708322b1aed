import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { createStyleSheetHook, getSurfaceFill, Icon, radii, spacing, Text } from "@/shared/ui";

import { AddPartnerRows } from "./AddPartnerRows";

export function NoPartnersState(): ReactNode {
  const styles = useStyleSheet();
  return (
    <>
      <View style={styles.introduction}>
        <View aria-hidden style={styles.illustration}>
          <View style={styles.circle}>
            <Icon name="person" size={30} color="protein" />
          </View>
          <View style={[styles.circle, styles.centerCircle]}>
            <Icon name="checkmark-done" size={44} color="positiveBannerAccent" />
          </View>
          <View style={styles.circle}>
            <Icon name="person" size={30} color="fat" />
          </View>
        </View>
        <Text role="heading" variant="title" align="center">
          {t("partners.empty.title")}
        </Text>
        <Text color="secondaryText" align="center">
          {t("partners.empty.message")}
        </Text>
      </View>
      <AddPartnerRows />
      <Text variant="detail" color="secondaryText" align="center">
        {t("partners.empty.privacy")}
      </Text>
    </>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  introduction: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, padding: spacing.sm },
  illustration: { flexDirection: "row", alignItems: "center", justifyContent: "center", marginBottom: spacing.xs },
  circle: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    ...getSurfaceFill(colors),
  },
  centerCircle: {
    zIndex: 1,
    width: 100,
    height: 100,
    marginHorizontal: -spacing.md,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.positiveBanner,
  },
}));
