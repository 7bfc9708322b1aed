import { useRef, useState } from "react";

import { type FoodItem, getKnownGrams, swapFood } from "@/entities/food";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { navigateBack } from "@/shared/ui";

import { type FailureKind, getFailureKind, type LookupResult, useBarcodeLookup } from "../api/productQueries";
import { type BarcodeCandidates, parseBarcode } from "./barcodes";
import { createScannedItem, type ProductPrefill } from "./packagedFood";
import type { ScanRequest } from "./scanRequestStore";

/** A dismissed barcode is usually still in view, and would otherwise reopen its sheet at once. */
const RESCAN_DELAY_MS = 2_000;

type ScannerSheet =
  | { name: "typedEntry" }
  | { name: "serving"; item: FoodItem; hasAttribution?: boolean }
  | { name: "manualEntry"; prefill: ProductPrefill; message?: string }
  | { name: "failure"; failureKind: FailureKind; candidates: BarcodeCandidates };

export interface BarcodeScanner {
  sheet: ScannerSheet | null;
  isLookingUp: boolean;
  handleScan(text: string, scannedType: string): void;
  lookUpBarcode(candidates: BarcodeCandidates): void;
  openTypedEntry(): void;
  openManualEntry(prefill: ProductPrefill): void;
  /** Leaves the scanner when the item was stored, and returns whether it was. */
  addItem(item: FoodItem): boolean;
  /** Closes the sheet and ignores the result of a pending lookup. */
  resumeScanning(): void;
}

export function useBarcodeScanner({ swappedItem, onAdd }: ScanRequest): BarcodeScanner {
  const { clock, haptics } = useServices();
  const lookup = useBarcodeLookup();
  const [sheet, setSheet] = useState<ScannerSheet | null>(null);
  const swappedGrams = swappedItem && getKnownGrams(swappedItem);
  // A ref, because the camera reports a barcode for several frames before the next render.
  const scanStateRef = useRef({ isPaused: false, lastText: "", resumedAtMs: 0 });

  function addItem(item: FoodItem): boolean {
    const isStored = onAdd(item);
    if (isStored) navigateBack();
    return isStored;
  }

  function openManualEntry(prefill: ProductPrefill, message?: string): void {
    setSheet({ name: "manualEntry", prefill: { ...prefill, eatenGrams: swappedGrams ?? undefined }, message });
  }

  function showMatch({ food, prefill, isStored }: LookupResult): void {
    if (!food) return openManualEntry(prefill, t("barcode.manual.incomplete"));
    if (swappedItem && swappedGrams) addItem({ ...swapFood(swappedItem, food), origin: "barcode" });
    else setSheet({ name: "serving", item: createScannedItem(food), hasAttribution: !isStored });
  }

  function lookUpBarcode(candidates: BarcodeCandidates): void {
    lookup.mutate(candidates, {
      onSuccess: match =>
        match ? showMatch(match) : openManualEntry({ barcode: candidates[0] }, t("barcode.manual.unknown")),
      onError: error => setSheet({ name: "failure", failureKind: getFailureKind(error), candidates }),
    });
  }

  function handleScan(text: string, scannedType: string): void {
    const { isPaused, lastText, resumedAtMs } = scanStateRef.current;
    if (isPaused || (text === lastText && clock.getTimeMs() - resumedAtMs < RESCAN_DELAY_MS)) return;
    const { candidates } = parseBarcode(text, scannedType);
    if (!candidates) return;
    scanStateRef.current = { isPaused: true, lastText: text, resumedAtMs };
    haptics.playSuccess();
    lookUpBarcode(candidates);
  }

  function openTypedEntry(): void {
    scanStateRef.current.isPaused = true;
    setSheet({ name: "typedEntry" });
  }

  function resumeScanning(): void {
    scanStateRef.current = { ...scanStateRef.current, isPaused: false, resumedAtMs: clock.getTimeMs() };
    lookup.reset();
    setSheet(null);
  }

  return {
    sheet,
    isLookingUp: lookup.isPending,
    handleScan,
    lookUpBarcode,
    openTypedEntry,
    openManualEntry,
    addItem,
    resumeScanning,
  };
}
