import { router } from "expo-router";
import { Keyboard } from "react-native";

import type { MealTarget } from "@/entities/food";
import { getFeatureLockReason, useIsSubscriber, useRunWhenUnlocked } from "@/entities/subscription";

const SCANNER_PATHS = { barcode: "/scan-barcode", mealScan: "/scan-meal" } as const;
type ScannerKind = keyof typeof SCANNER_PATHS;

/** For a free user, each action opens the paywall first. */
interface FoodAccess {
  isReadOnly: boolean;
  runWhenEditable(action?: () => void): void;
  openScanner(kind: ScannerKind, target: MealTarget): void;
}

export function useFoodAccess(): FoodAccess {
  const isSubscriber = useIsSubscriber();
  const runWhenUnlocked = useRunWhenUnlocked();
  return {
    isReadOnly: !isSubscriber,
    runWhenEditable: action => runWhenUnlocked(getFeatureLockReason(isSubscriber, "foodLog"), () => action?.()),
    openScanner: (kind, { date, slot }) =>
      runWhenUnlocked(getFeatureLockReason(isSubscriber, kind), () => {
        Keyboard.dismiss();
        router.navigate({ pathname: SCANNER_PATHS[kind], params: { date, slot } });
      }),
  };
}
