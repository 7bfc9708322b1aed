import { router } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent } from "react";

import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";

/** Opens the paywall on mount, and stays behind it. */
export function LockedPad({ onOpenPaywall }: { onOpenPaywall: () => void }): ReactNode {
  const openPaywallOnMount = useEffectEvent(onOpenPaywall);
  useEffect(() => openPaywallOnMount(), []);
  return (
    <Screen header={<ScreenHeader isModal title={t("weight.weighIn")} />}>
      <EmptyState icon="lock-closed-outline" title={t("weight.locked.title")} message={t("weight.locked.message")}>
        <Button label={t("weight.locked.seePlans")} onPress={onOpenPaywall} />
        <Button variant="secondary" label={t("weight.locked.edit")} onPress={() => router.replace("/weight-history")} />
      </EmptyState>
    </Screen>
  );
}
