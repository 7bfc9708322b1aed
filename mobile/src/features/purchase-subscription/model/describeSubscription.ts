import { isSubscriptionActive, type Subscription } from "@steadyplate/contracts/subscription";

import { formatDate, t } from "@/shared/i18n";
import { toCalendarDate } from "@/shared/lib/calendarDate";

interface SubscriptionDescription {
  title: string;
  detail: string;
  /** True when the subscription still exists in the store, so it is managed there instead of on the paywall. */
  isManagedInStore: boolean;
}

export type SubscriptionPhase =
  "free" | "ended" | "trial" | "renews" | "ends" | "gracePeriod" | "onHold" | "paused" | "awaitingRenewal";

export function getSubscriptionPhase(subscription: Subscription | null, currentTimeMs: number): SubscriptionPhase {
  if (subscription === null || subscription.status === "none") return "free";
  const { status, renewal } = subscription;
  const isActive = isSubscriptionActive(subscription, currentTimeMs);

  if (renewal === "paymentFailed") return isActive ? "gracePeriod" : "onHold";
  if (renewal === "cancelled") return isActive ? "ends" : "ended";
  if (status === "expired") return renewal === "automatic" ? "paused" : "ended";
  if (!isActive) return "awaitingRenewal";
  return status === "trial" ? "trial" : "renews";
}

export function describeSubscription(
  subscription: Subscription | null,
  phase: SubscriptionPhase,
): SubscriptionDescription {
  const date = subscription ? formatDate(toCalendarDate(subscription.expiresAt), "shortDate") : "";
  const detail = t(`paywall.status.phases.${phase}`, { date });
  if (subscription === null || phase === "free" || phase === "ended") {
    return { title: t("paywall.status.freePlan"), detail, isManagedInStore: false };
  }
  const title = t("paywall.status.paidPlan", { plan: t(`paywall.plans.${subscription.plan}`) });
  return { title, detail, isManagedInStore: true };
}
