import { router } from "expo-router";
import type { ReactNode } from "react";

import { createSubscriptionStore, useIsSubscriptionPending } from "@/entities/subscription";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { ListRow } from "@/shared/ui";

import { describeSubscription } from "../model/describeSubscription";
import { useSubscriptionPhase } from "../model/useSubscriptionPhase";

export function SubscriptionRow(): ReactNode {
  const { billing, externalLinks } = useServices();
  const subscription = useAccountStore(createSubscriptionStore, state => state.value);
  const phase = useSubscriptionPhase();
  const isSubscriptionPending = useIsSubscriptionPending();
  if (isSubscriptionPending) return <ListRow icon="sparkles-outline" title={t("paywall.status.checking")} />;
  const { title, detail, isManagedInStore } = describeSubscription(subscription, phase);
  return (
    <ListRow
      icon="sparkles-outline"
      title={title}
      detail={detail}
      value={t(isManagedInStore ? "paywall.status.manage" : "paywall.status.seePlans")}
      onPress={() => (isManagedInStore ? externalLinks.openUrl(billing.managementUrl) : router.navigate("/paywall"))}
    />
  );
}
