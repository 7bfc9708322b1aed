import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { LockReason } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { Button, Card, IconButton, LegalLinks, navigateBack, Screen, SectionLabel, spacing, Text } from "@/shared/ui";

import { usePaywall } from "../model/usePaywall";
import { PaywallFooter } from "./PaywallFooter";
import { PaywallIntro } from "./PaywallIntro";
import { PlanList } from "./PlanList";
import { TrialTimeline } from "./TrialTimeline";

export function OffersScreen({ lockReason }: { lockReason: LockReason | null }): ReactNode {
  const paywall = usePaywall();
  const { selectedOffer } = paywall;
  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton isFilled icon="close" label={t("common.close")} onPress={navigateBack} />
          <Button
            variant="link"
            label={t("paywall.restoreShort")}
            accessibilityLabel={t("paywall.restore")}
            isDisabled={paywall.isBusy}
            isLoading={paywall.isRestoring}
            onPress={paywall.restorePurchases}
          />
        </View>
      }
      footer={<PaywallFooter paywall={paywall} />}
    >
      <PaywallIntro lockReason={lockReason} />
      <PlanList paywall={paywall} />
      {selectedOffer?.hasFreeWeek && <TrialTimeline offer={selectedOffer} />}
      <SectionLabel label={t("paywall.free.label")} />
      <Card>
        <Text variant="detail">{t("paywall.free.message")}</Text>
      </Card>
      {selectedOffer && (
        <Text variant="caption" color="secondaryText" align="center">
          {t("paywall.renewalTerms")}
        </Text>
      )}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
