import { type ReactNode, useState } from "react";

import type { FoodItem } from "@/entities/food";
import { useIsSubscriber, useRunWhenUnlocked } from "@/entities/subscription";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";
import { CameraPermissionGate } from "@/shared/ui/camera";

import { createScanRequestStore } from "../model/scanRequestStore";
import { useBarcodeScanner } from "../model/useBarcodeScanner";
import { BarcodeCamera } from "./BarcodeCamera";
import { ScannerSheets } from "./ScannerSheets";

interface ScanBarcodeScreenProps {
  /** Passes the item to the search sheet that opened the scanner, and ignores `onAdd` and `children`. */
  isOpenedFromSearch: boolean;
  /** Returns whether the item was stored. The screen then closes. */
  onAdd: (item: FoodItem) => boolean;
  /** Shown above the Add button of the serving picker and of manual entry. */
  children: ReactNode;
}

function LockedScanner(): ReactNode {
  const runWhenUnlocked = useRunWhenUnlocked();
  return (
    <Screen header={<ScreenHeader isModal title={t("barcode.title")} />}>
      <EmptyState icon="lock-closed-outline" title={t("barcode.locked.title")} message={t("barcode.locked.message")}>
        <Button label={t("food.actions.seePlans")} onPress={() => runWhenUnlocked("barcode", () => undefined)} />
      </EmptyState>
    </Screen>
  );
}

function Scanner({ isOpenedFromSearch, onAdd, children }: ScanBarcodeScreenProps): ReactNode {
  const requestStore = useAccountStores().getStore(createScanRequestStore);
  const [searchRequest] = useState(isOpenedFromSearch ? requestStore.getState().request : null);
  const scanner = useBarcodeScanner(searchRequest ?? { onAdd });
  return (
    <>
      <CameraPermissionGate
        title={t("barcode.title")}
        deniedMessage={t("barcode.deniedMessage")}
        alternatives={
          <Button
            variant="secondary"
            icon="keypad-outline"
            label={t("barcode.typed.open")}
            onPress={scanner.openTypedEntry}
          />
        }
      >
        <BarcodeCamera scanner={scanner} />
      </CameraPermissionGate>
      <ScannerSheets scanner={scanner}>{searchRequest === null && children}</ScannerSheets>
    </>
  );
}

export function ScanBarcodeScreen(props: ScanBarcodeScreenProps): ReactNode {
  const isSubscriber = useIsSubscriber();
  // A subscription that ends during a scan must not unmount a form with typed values.
  const [wasSubscriberOnMount] = useState(isSubscriber);
  return isSubscriber || wasSubscriberOnMount ? <Scanner {...props} /> : <LockedScanner />;
}
