import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Button, navigateBack, Notice, Text } from "@/shared/ui";

import { formatPeriodPrice } from "../model/offerPricing";
import type { PurchaseOutcome } from "../model/purchaseActions";
import type { Paywall } from "../model/usePaywall";

const NEUTRAL_OUTCOMES: PurchaseOutcome[] = ["subscribed", "cancelled", "notFound"];

function PrimaryAction({ paywall }: { paywall: Paywall }): ReactNode {
  const { selectedOffer, offersStatus, isBusy, isRestoring } = paywall;
  if (offersStatus === "pending")
    return <Button label={t("paywall.subscribe")} isDisabled onPress={paywall.reloadOffers} />;
  if (offersStatus === "error") return <Button label={t("common.retry")} onPress={paywall.reloadOffers} />;
  if (!selectedOffer) return <Button variant="secondary" label={t("paywall.continueFree")} onPress={navigateBack} />;

  const { hasFreeWeek } = selectedOffer;
  const periodPrice = formatPeriodPrice(selectedOffer);
  return (
    <>
      <Button
        label={t(hasFreeWeek ? "paywall.startTrial" : "paywall.subscribe")}
        isDisabled={isBusy}
        isLoading={isBusy && !isRestoring}
        onPress={() => paywall.purchaseOffer(selectedOffer)}
      />
      <Text variant="detail" color="secondaryText" align="center">
        {t(hasFreeWeek ? "paywall.trialSummary" : "paywall.paidSummary", { periodPrice })}
      </Text>
    </>
  );
}

export function PaywallFooter({ paywall }: { paywall: Paywall }): ReactNode {
  const { outcome } = paywall;
  // An open purchase replaces the purchase button, so that the user cannot pay twice.
  if (outcome === "pending" || outcome === "unverified") {
    return (
      <>
        <Notice icon="time-outline" message={t(`paywall.outcomes.${outcome}`)} />
        <Button label={t("paywall.checkAgain")} isLoading={paywall.isBusy} onPress={paywall.checkOpenPurchase} />
      </>
    );
  }
  return (
    <>
      {outcome && <Notice isError={!NEUTRAL_OUTCOMES.includes(outcome)} message={t(`paywall.outcomes.${outcome}`)} />}
      <PrimaryAction paywall={paywall} />
    </>
  );
}
