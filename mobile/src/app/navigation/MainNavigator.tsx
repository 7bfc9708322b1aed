import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { createPaywallRequestStore } from "@/entities/subscription";
import { useAccountStores } from "@/shared/account";
import { useServices } from "@/shared/services";

import { ScreenStack } from "./ScreenStack";

const MODAL_ROUTE_NAMES = ["weigh-in", "scan-barcode", "scan-meal", "check-in", "paywall"];

export function MainNavigator(): ReactNode {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps(route => router.navigate(route)), [notifications]);

  const paywallRequestStore = useAccountStores().getStore(createPaywallRequestStore);
  useEffect(
    () =>
      paywallRequestStore.subscribe(({ request }) => {
        if (request !== null) router.navigate("/paywall");
      }),
    [paywallRequestStore],
  );

  return (
    <ScreenStack modalRouteNames={MODAL_ROUTE_NAMES}>
      <Stack.Screen name="(tabs)" />
    </ScreenStack>
  );
}
