import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef } from "react";
import { BackHandler } from "react-native";

import { t } from "../i18n";
import { useUnsavedInputRegistration } from "../lib/unsavedInput";
import { useServices } from "../services";
import type { Dialogs } from "../services/systemUi";

/** Leaves the current screen. A screen opened by a deep link has no history, so it leads to Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Calls `onBack` for Android's back button, instead of leaving the focused screen. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  const handleBackPress = useEffectEvent(() => {
    if (!isEnabled || !navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

export function confirmDiscard(dialogs: Dialogs): Promise<boolean> {
  return dialogs.requestConfirmation({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  });
}

/**
 * Asks before the screen is left with unsaved changes. Pass a function for changes that cause no render.
 * The returned function leaves without asking, after a save. `onLeave` runs once they are saved or discarded.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean | (() => boolean), onLeave?: () => void): () => void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const isGuarded = hasUnsavedChanges !== false;
  useUnsavedInputRegistration(isGuarded);

  usePreventRemove(isGuarded, async ({ data }) => {
    const isUnchanged = typeof hasUnsavedChanges === "function" && !hasUnsavedChanges();
    const canLeave = isSavedRef.current || isUnchanged || (await confirmDiscard(dialogs));
    if (!canLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return function leaveAfterSave() {
    isSavedRef.current = true;
    navigateBack();
  };
}
