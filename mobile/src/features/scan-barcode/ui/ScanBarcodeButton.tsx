import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard } from "react-native";

import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { IconButton } from "@/shared/ui";

import { createScanRequestStore, type ScanRequest } from "../model/scanRequestStore";

/** Opens the scanner over the current screen. The scanner passes its item to `onAdd` instead of logging it. */
export function ScanBarcodeButton({ swappedItem, onAdd }: ScanRequest): ReactNode {
  const requestStore = useAccountStores().getStore(createScanRequestStore);
  const onAddRef = useRef(onAdd);
  useEffect(() => {
    onAddRef.current = onAdd;
  });
  useEffect(() => () => requestStore.setState({ request: null }), [requestStore]);

  function openScanner(): void {
    requestStore.setState({ request: { swappedItem, onAdd: item => onAddRef.current(item) } });
    Keyboard.dismiss();
    router.navigate({ pathname: "/scan-barcode", params: { source: "search" } });
  }

  return <IconButton icon="barcode-outline" color="secondaryText" label={t("barcode.open")} onPress={openScanner} />;
}
