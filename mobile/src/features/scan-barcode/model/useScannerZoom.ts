import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { clamp } from "@/shared/lib/numbers";

/** The magnification is `maximum ** zoom` on iOS, and `maximum * zoom` but at least 1 on Android. */
const ZOOM_STEPS = Platform.OS === "ios" ? [0, 0.08, 0.15] : [0, 0.2, 0.3];
const AUTO_ZOOM_INTERVAL_MS = 1_500;
const MAX_PINCH_ZOOM = 0.5;
const PINCH_SENSITIVITY = 0.25;

/** Both actions turn automatic zooming off. */
interface ScannerZoom {
  /** The `zoom` of expo-camera, from 0 to 1. */
  zoom: number;
  isAutomatic: boolean;
  selectNextStep(): void;
  applyPinch(scaleChange: number): void;
}

function getNextZoomStep(zoom: number): number {
  return ZOOM_STEPS.find(step => step > zoom) ?? 0;
}

/** Cycles through the zoom steps while `isScanning`, since the camera does not report a barcode that is too small. */
export function useScannerZoom(isScanning: boolean): ScannerZoom {
  const [zoom, setZoom] = useState(0);
  const [isAutomatic, setIsAutomatic] = useState(true);

  useEffect(() => {
    if (!isScanning || !isAutomatic) return;
    const intervalId = setInterval(() => setZoom(getNextZoomStep), AUTO_ZOOM_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isScanning, isAutomatic]);

  function setManualZoom(getZoom: (currentZoom: number) => number): void {
    setIsAutomatic(false);
    setZoom(getZoom);
  }

  return {
    zoom,
    isAutomatic,
    selectNextStep: () => setManualZoom(getNextZoomStep),
    applyPinch: scaleChange =>
      setManualZoom(currentZoom => clamp(currentZoom + (scaleChange - 1) * PINCH_SENSITIVITY, 0, MAX_PINCH_ZOOM)),
  };
}
