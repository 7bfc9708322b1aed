import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Notice } from "@/shared/ui";

import { useSubscriptionPhase } from "../model/useSubscriptionPhase";

/** Explains the lock to a user whose subscription the store still holds, so that they do not buy a second one. */
export function ExistingPlanNotice(): ReactNode {
  const { billing, externalLinks } = useServices();
  const phase = useSubscriptionPhase();
  if (phase === "awaitingRenewal") return <Notice icon="time-outline" message={t(`paywall.existingPlan.${phase}`)} />;
  if (phase !== "onHold" && phase !== "paused") return null;
  return (
    <Notice
      icon="card-outline"
      message={t(`paywall.existingPlan.${phase}`)}
      action={{ label: t("account.manageSubscription"), onPress: () => externalLinks.openUrl(billing.managementUrl) }}
    />
  );
}
