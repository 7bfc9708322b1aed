import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { createPaywallRequestStore } from "@/entities/subscription";
import { useAccountStore } from "@/shared/account";
import { useServices } from "@/shared/services";

import { ScreenStack } from "./ScreenStack";

const MODAL_ROUTE_NAMES = ["weigh-in", "scan-barcode", "scan-meal", "check-in", "paywall"];
/** From iOS 26 a swipe anywhere goes back, which would take the horizontal drags of these screens. */
const DRAG_ROUTE_NAMES = ["vault/align", "vault/compare", "vault/photo"];

export function MainNavigator(): ReactNode {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps(route => router.navigate(route)), [notifications]);

  const paywallRequest = useAccountStore(createPaywallRequestStore, state => state.request);
  useEffect(() => {
    if (paywallRequest !== null) router.navigate("/paywall");
  }, [paywallRequest]);

  return (
    <ScreenStack modalRouteNames={MODAL_ROUTE_NAMES}>
      <Stack.Screen name="(tabs)" />
      {DRAG_ROUTE_NAMES.map(name => (
        <Stack.Screen key={name} name={name} options={{ fullScreenGestureEnabled: false }} />
      ))}
    </ScreenStack>
  );
}
