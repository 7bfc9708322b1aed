import type { Page } from "@playwright/test";

/** Installs a `BarcodeDetector`, which Chromium lacks on Linux. Call it before the first navigation. */
export async function installBarcodeDetector(page: Page) {
  await page.addInitScript(() => {
    window.BarcodeDetector = class {
      async detect() {
        const rawValue = window.pendingBarcode;
        window.pendingBarcode = undefined;
        // No corner points, because the web build of expo-camera scales them incorrectly.
        return rawValue ? [{ format: "ean_13", rawValue, boundingBox: new DOMRect(), cornerPoints: [] }] : [];
      }
    };
  });
}

/** Makes the next camera frame contain `barcode`. */
export async function scanBarcode(page: Page, barcode: string) {
  await page.evaluate(rawValue => (window.pendingBarcode = rawValue), barcode);
}
