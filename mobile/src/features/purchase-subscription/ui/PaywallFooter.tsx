import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Button, navigateBack, Notice, Text } from "@/shared/ui";

import { formatPeriodPrice } from "../model/offerPricing";
import type { PurchaseOutcome } from "../model/purchaseActions";
import type { Paywall } from "../model/usePaywall";

const NEUTRAL_OUTCOMES: PurchaseOutcome[] = ["subscribed", "cancelled", "notFound"];

function PrimaryAction({ paywall }: { paywall: Paywall }): ReactNode {
  const { selectedOffer, offersStatus, isBusy, isRestoring } = paywall;
  if (paywall.incompletePurchaseState) {
    return <Button label={t("paywall.checkAgain")} isLoading={isBusy} onPress={paywall.checkOpenPurchase} />;
  }
  if (offersStatus === "pending") return null;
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
  return (
    <>
      {outcome && <Notice isError={!NEUTRAL_OUTCOMES.includes(outcome)} message={t(`paywall.outcomes.${outcome}`)} />}
      <PrimaryAction paywall={paywall} />
    </>
  );
}
