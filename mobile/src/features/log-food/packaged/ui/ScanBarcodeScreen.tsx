import { type ReactNode, useState } from "react";

import { type RequestedMealTarget, useMealTarget } from "@/entities/food";
import { useIsSubscriber, useRunWhenUnlocked } from "@/entities/subscription";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { Button, EmptyState, Screen, ScreenHeader } from "@/shared/ui";
import { CameraPermissionGate } from "@/shared/ui/camera";

import { useFoodLog } from "../../model/useFoodLog";
import { MealTargetChips } from "../../ui/log/MealTargetChips";
import { createScanRequestStore } from "../model/scanRequestStore";
import { useBarcodeScanner } from "../model/useBarcodeScanner";
import { BarcodeCamera } from "./BarcodeCamera";
import { ScannerSheets } from "./ScannerSheets";

interface ScanBarcodeScreenProps {
  requestedTarget: RequestedMealTarget;
  /** Passes the item to the search sheet that opened the scanner, instead of logging it. */
  isOpenedFromSearch: boolean;
}

function LockedScanner(): ReactNode {
  const runWhenUnlocked = useRunWhenUnlocked();
  return (
    <Screen header={<ScreenHeader isModal title={t("barcode.title")} />}>
      <EmptyState icon="lock-closed-outline" title={t("barcode.locked.title")} message={t("barcode.locked.message")}>
        <Button label={t("food.locked.seePlans")} onPress={() => runWhenUnlocked("barcode", () => undefined)} />
      </EmptyState>
    </Screen>
  );
}

function Scanner({ requestedTarget, isOpenedFromSearch }: ScanBarcodeScreenProps): ReactNode {
  const requestStore = useAccountStores().getStore(createScanRequestStore);
  const [searchRequest] = useState(isOpenedFromSearch ? requestStore.getState().request : null);
  const [target, setSlot] = useMealTarget(requestedTarget);
  const { logItemsWithUndo } = useFoodLog();
  const scanner = useBarcodeScanner(searchRequest ?? { onAdd: item => logItemsWithUndo([item], target) });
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
      <ScannerSheets scanner={scanner}>
        {searchRequest === null && <MealTargetChips target={target} onSlotChange={setSlot} />}
      </ScannerSheets>
    </>
  );
}

export function ScanBarcodeScreen(props: ScanBarcodeScreenProps): ReactNode {
  const isSubscriber = useIsSubscriber();
  // A subscription that ends during a scan must not unmount a form with typed values.
  const [wasSubscriberOnMount] = useState(isSubscriber);
  return isSubscriber || wasSubscriberOnMount ? <Scanner {...props} /> : <LockedScanner />;
}
