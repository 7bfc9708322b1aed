import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import {
  checkIsSubscriber,
  createPaywallRequestStore,
  type LockReason,
  useIsSubscriber,
} from "@/entities/subscription";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { navigateBack, showToast } from "@/shared/ui";

/** Returns why the paywall opened. Closes it once the user is a subscriber, and then continues the locked action. */
export function usePaywallRequest(): LockReason | null {
  const stores = useAccountStores();
  const { clock, haptics } = useServices();
  const isSubscriber = useIsSubscriber();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isSubscriber || !isFocused) return;
    haptics.playSuccess();
    showToast({ message: t("paywall.outcomes.subscribed") });
    navigateBack();
  }, [haptics, isFocused, isSubscriber]);

  // Unmounting covers every way to leave, and lets the action navigate from the screen that requested it.
  useEffect(
    () => () => {
      const requestStore = stores.getStore(createPaywallRequestStore);
      const { request } = requestStore.getState();
      requestStore.setState({ request: null });
      if (checkIsSubscriber(stores, clock)) request?.continueAction();
    },
    [clock, stores],
  );

  return useAccountStore(createPaywallRequestStore, state => state.request?.reason ?? null);
}
