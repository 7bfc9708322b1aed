import { t } from "@/shared/i18n";
import type { Offer } from "@/shared/services/billing";

const PERIODS_PER_YEAR = { year: 1, month: 12, week: 52 };

function calculateMonthlyPrice({ plan, price }: Offer): number {
  return (price * PERIODS_PER_YEAR[plan]) / PERIODS_PER_YEAR.month;
}

/** Sorts by period, longest first. */
export function sortOffers(offers: Offer[]): Offer[] {
  return [...offers].sort((first, second) => PERIODS_PER_YEAR[first.plan] - PERIODS_PER_YEAR[second.plan]);
}

/** Returns, for example, "£39.99 a year". */
export function formatPeriodPrice({ plan, displayPrice }: Offer): string {
  return t("paywall.periodPrice", { price: displayPrice, period: t(`paywall.periods.${plan}`) });
}

export function describeMonthlyPrice(offer: Offer): string {
  if (offer.plan === "month") return t("paywall.billedMonthly");
  const currencyFormat = new Intl.NumberFormat(undefined, { style: "currency", currency: offer.currencyCode });
  return t("paywall.monthlyEquivalent", { price: currencyFormat.format(calculateMonthlyPrice(offer)) });
}

/** Returns the saving against the monthly plan, rounded down, or 0 when there is none. */
export function calculateSavingPercent(offer: Offer, offers: Offer[]): number {
  const monthlyPlanPrice = offers.find(({ plan }) => plan === "month")?.price;
  if (!monthlyPlanPrice) return 0;
  return Math.max(0, Math.floor(100 * (1 - calculateMonthlyPrice(offer) / monthlyPlanPrice)));
}
