import type { ReactNode } from "react";

import { type RequestedMealTarget, useMealTarget } from "@/entities/food";
import { ScanBarcodeScreen } from "@/features/scan-barcode";

import { useFoodLog } from "../model/useFoodLog";
import { MealTargetChips } from "./MealTargetChips";

interface LogBarcodeScreenProps {
  requestedTarget: RequestedMealTarget;
  isOpenedFromSearch: boolean;
}

/** The barcode scanner, logging its item to `requestedTarget`. */
export function LogBarcodeScreen({ requestedTarget, isOpenedFromSearch }: LogBarcodeScreenProps): ReactNode {
  const [target, setSlot] = useMealTarget(requestedTarget);
  const { logItemsWithUndo } = useFoodLog();
  return (
    <ScanBarcodeScreen isOpenedFromSearch={isOpenedFromSearch} onAdd={item => logItemsWithUndo([item], target)}>
      <MealTargetChips target={target} onSlotChange={setSlot} />
    </ScanBarcodeScreen>
  );
}
