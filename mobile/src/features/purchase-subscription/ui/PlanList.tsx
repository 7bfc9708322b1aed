import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { Card, Notice, spacing, useColors } from "@/shared/ui";

import { calculateSavingPercent } from "../model/offerPricing";
import type { Paywall } from "../model/usePaywall";
import { PlanOption } from "./PlanOption";

export function PlanList({ paywall }: { paywall: Paywall }): ReactNode {
  const colors = useColors();
  const { offers, offersStatus, selectedOffer, incompletePurchaseState, isBusy, selectPlan } = paywall;

  if (incompletePurchaseState) {
    return <Notice icon="time-outline" message={t(`paywall.outcomes.${incompletePurchaseState}`)} />;
  }
  if (offersStatus === "pending") {
    return (
      <Card style={styles.placeholder}>
        <ActivityIndicator aria-label={t("paywall.loadingOffers")} color={colors.secondaryText} />
      </Card>
    );
  }
  if (offersStatus === "error") return <Notice isError message={t("paywall.offersFailed")} />;
  if (offers.length === 0) return <Notice message={t("paywall.unavailable")} />;
  return (
    <View role="radiogroup" aria-label={t("paywall.plansLabel")} style={styles.list}>
      {offers.map(offer => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          savingPercent={calculateSavingPercent(offer, offers)}
          isSelected={offer === selectedOffer}
          isDisabled={isBusy && offer !== selectedOffer}
          onPress={() => selectPlan(offer.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of three plans, so that the content below does not move when they load.
  placeholder: { height: 196, justifyContent: "center" },
  list: { gap: spacing.sm },
});
