import { router } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { formatNextFreeDate } from "@/entities/subscription";
import { t } from "@/shared/i18n";
import { useCurrentDate } from "@/shared/services";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";

/** Opens the paywall on mount, and stays behind it. */
export function LockedPad({ onOpenPaywall }: { onOpenPaywall: () => void }): ReactNode {
  const message = t("weight.locked.message", { date: formatNextFreeDate(useCurrentDate()) });
  const openPaywallOnMount = useEffectEvent(onOpenPaywall);
  useEffect(() => openPaywallOnMount(), []);
  return (
    <Screen header={<ScreenHeader isModal title={t("weight.weighIn")} />}>
      <EmptyState icon="lock-closed-outline" title={t("weight.locked.title")} message={message}>
        <Button label={t("weight.locked.seePlans")} onPress={onOpenPaywall} />
        <Button variant="secondary" label={t("weight.locked.edit")} onPress={() => router.replace("/weight-history")} />
      </EmptyState>
    </Screen>
  );
}
