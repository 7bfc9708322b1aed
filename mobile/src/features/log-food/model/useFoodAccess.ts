import { router } from "expo-router";
import { Keyboard } from "react-native";

import type { MealTarget } from "@/entities/food";
import {
  getFeatureLockReason,
  useIsSubscriber,
  useIsSubscriptionPending,
  useRunWhenUnlocked,
} from "@/entities/subscription";

const SCANNER_PATHS = { barcode: "/scan-barcode", mealScan: "/scan-meal" } as const;
type ScannerKind = keyof typeof SCANNER_PATHS;

/** For a free user, each action opens the paywall first. */
interface FoodAccess {
  isReadOnly: boolean;
  /** Equals `isReadOnly`, except that it is false while the subscription record is pending. */
  isLockShown: boolean;
  runWhenEditable(action?: () => void): void;
  /** With a `description`, the meal scanner opens on Describe. */
  openScanner(kind: ScannerKind, target: MealTarget, description?: string): void;
}

export function useFoodAccess(): FoodAccess {
  const isSubscriber = useIsSubscriber();
  const isSubscriptionPending = useIsSubscriptionPending();
  const runWhenUnlocked = useRunWhenUnlocked();
  return {
    isReadOnly: !isSubscriber,
    isLockShown: !isSubscriber && !isSubscriptionPending,
    runWhenEditable: action => runWhenUnlocked(getFeatureLockReason(isSubscriber, "foodLog"), () => action?.()),
    openScanner: (kind, { date, slot }, description) =>
      runWhenUnlocked(getFeatureLockReason(isSubscriber, kind), () => {
        Keyboard.dismiss();
        const input = description !== undefined && { mode: "description", description };
        router.navigate({ pathname: SCANNER_PATHS[kind], params: { date, slot, ...input } });
      }),
  };
}
