import { router, useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

import type { FoodItem } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { IconButton } from "@/shared/ui";

import { createScanRequestStore, type ScanRequest } from "../model/scanRequestStore";

const SCANNER_EXIT_DURATION_MS = 300;

/** Opens the scanner over the current screen. The scanner passes its item to `onAdd` instead of logging it. */
export function ScanBarcodeButton({ swappedItem, onAdd }: ScanRequest): ReactNode {
  const requestStore = useAccountStores().getStore(createScanRequestStore);
  const isFocused = useIsFocused();
  const [replacement, setReplacement] = useState<FoodItem | null>(null);
  const onAddRef = useRef(onAdd);
  useEffect(() => {
    onAddRef.current = onAdd;
  });
  useEffect(() => () => requestStore.setState({ request: null }), [requestStore]);

  // A swap closes its sheets, so it waits for the scanner to leave: a covered sheet can miss its closing animation.
  useEffect(() => {
    if (!isFocused || replacement === null) return;
    const timeoutId = setTimeout(() => {
      setReplacement(null);
      onAddRef.current(replacement);
    }, SCANNER_EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isFocused, replacement]);

  function receiveItem(item: FoodItem): boolean {
    if (!swappedItem) return onAddRef.current(item);
    setReplacement(item);
    return true;
  }

  function openScanner(): void {
    requestStore.setState({ request: { swappedItem, onAdd: receiveItem } });
    Keyboard.dismiss();
    router.navigate({ pathname: "/scan-barcode", params: { source: "search" } });
  }

  return <IconButton icon="barcode-outline" color="secondaryText" label={t("barcode.open")} onPress={openScanner} />;
}
