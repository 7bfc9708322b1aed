import type { Page } from "@playwright/test";

import { captureScreen, expect, getButton, getText, openTab, signInTestAccount, test } from "../support/fixtures";

/** react-native-web derives AppState from the document's visibility. */
function setVisibilityState(page: Page, visibilityState: "hidden" | "visible") {
  return page.evaluate(value => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

test("vault, viewer and realign", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await captureScreen(page, "photos-locked");
  await getButton(page, "Unlock photos").click();
  await captureScreen(page, "photos-grid");
  await getText(page, "Side").click();
  await getButton(page, /^Side photo/)
    .nth(1)
    .click();
  await captureScreen(page, "photos-viewer");
  await getButton(page, "Edit").click();
  await page.getByRole("radio", { name: "Front" }).click();
  await captureScreen(page, "photos-edit");
  await getButton(page, "Save").click();
  await getButton(page, "Share photo").click();
  await captureScreen(page, "photos-share");
  await getButton(page, "Back").click();
  await getButton(page, "Realign").click();
  await getButton(page, "Rotate right").click({ clickCount: 3 });
  await captureScreen(page, "photos-realign");
});

test("compare and timelapse", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await getButton(page, "Compare").click();
  await captureScreen(page, "photos-compare");
  await getButton(page, "Share before and after").click();
  await page.getByRole("switch", { name: /^Show weight/ }).click();
  await captureScreen(page, "photos-share-comparison");
  await page.goBack();
  await page.goBack();
  await getButton(page, "Timelapse").click();
  await captureScreen(page, "photos-timelapse");
  await getButton(page, "Export video").click();
  await expect(getButton(page, "Share or save video")).toBeVisible();
  await captureScreen(page, "photos-video");

  // Decoding that never finishes holds the export on its progress screen.
  await page.evaluate(() => {
    const decodeImage = createImageBitmap;
    let decodeCount = 0;
    window.createImageBitmap = blob =>
      ++decodeCount < 6 ? decodeImage(blob) : new Promise((_, reject) => (window.rejectDecoding = reject));
  });
  await getButton(page, "Back").click();
  await getButton(page, "Export video").click();
  await expect(getText(page, /^Photo 6 of/)).toBeVisible();
  await captureScreen(page, "photos-encoding");
  await page.evaluate(() => window.rejectDecoding(new Error("Decoding failed")));
  await captureScreen(page, "photos-export-failed");

  await getButton(page, /^To:/).click();
  await page.getByLabel("To", { exact: true }).fill("2020-01-01");
  await getButton(page, "Done").click();
  await captureScreen(page, "photos-range-empty");
});

test("check-in camera", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Take photos").click();
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await captureScreen(page, "photos-camera");
  await getButton(page, "Take photo").click();
  await expect(getButton(page, "Retake")).toBeVisible();
  await captureScreen(page, "photos-align");
  await getButton(page, "Save front photo").click();
  await getButton(page, "Self-timer: off").click();
  await getButton(page, "Self-timer: 3 seconds").click();
  await getButton(page, "Take photo").click();
  await captureScreen(page, "photos-countdown");
});

test("empty states", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await captureScreen(page, "photos-empty");
  await getButton(page, "Take photos").click();
  await captureScreen(page, "photos-free-check-in");
  await page.goto("/vault/compare");
  await getButton(page, "Unlock photos").click();
  await captureScreen(page, "photos-compare-empty");
  await page.goto("/vault/timelapse");
  await getButton(page, "Unlock photos").click();
  await captureScreen(page, "photos-timelapse-empty");
  await page.goto("/vault/photo");
  await getButton(page, "Unlock photos").click();
  await captureScreen(page, "photos-missing");
});

test("phone without a lock", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("deviceLock", "off"));
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await captureScreen(page, "photos-no-lock");
  await getButton(page, "Take photos").click();
  await getButton(page, "Show last photo").click();
  await captureScreen(page, "photos-camera-locked");
});

test("failed authentication", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await page.evaluate(() => {
    window.confirm = () => {
      throw new Error("Authentication failed");
    };
  });
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await captureScreen(page, "photos-unlock-failed");
});

test("camera denied", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: "denied" });
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Take photos").click();
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await captureScreen(page, "photos-camera-denied");
});

test("stopped exports and the app switcher", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await getButton(page, "Timelapse").click();
  await page.evaluate(() => void (window.createImageBitmap = () => new Promise(() => undefined)));
  await getButton(page, "Export video").click();
  await setVisibilityState(page, "hidden");
  await captureScreen(page, "photos-app-switcher");
  await setVisibilityState(page, "visible");
  await getButton(page, "Unlock photos").click();
  await expect(getText(page, /^The export stopped/)).toBeVisible();
  await captureScreen(page, "photos-export-interrupted");

  await page.addInitScript(() => delete window.VideoEncoder);
  await page.reload();
  await getButton(page, "Unlock photos").click();
  await getButton(page, "Export video").click();
  await expect(getText(page, /can’t make videos yet/)).toBeVisible();
  await captureScreen(page, "photos-export-unsupported");
});

test("missing files", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await expect(getButton(page, "Timelapse")).toBeVisible();
  await page.evaluate(() => caches.delete("progress-photos"));
  await page.goto("/");
  await openTab(page, "Photos");
  await getButton(page, "Unlock photos").click();
  await expect(getText(page, /photos aren’t on this phone/)).toBeVisible();
  await captureScreen(page, "photos-missing-files");
});

test("check-in failures", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Photos");
  await getButton(page, "Take photos").click();
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await getButton(page, "Take photo").click();
  await expect(getButton(page, "Retake")).toBeVisible();
  await setVisibilityState(page, "hidden");
  await setVisibilityState(page, "visible");
  await captureScreen(page, "photos-draft-locked");

  await getButton(page, "Unlock photos").click();
  await page.evaluate(() => void (Cache.prototype.put = () => Promise.reject(new Error("Quota exceeded"))));
  await getButton(page, "Save front photo").click();
  await expect(getText(page, /^This photo wasn’t saved/)).toBeVisible();
  await captureScreen(page, "photos-full-disk");

  await getButton(page, "Retake").click();
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error("Capture failed");
    };
  });
  await getButton(page, "Take photo").click();
  await expect(getText(page, /couldn’t take that photo/)).toBeVisible();
  await captureScreen(page, "photos-capture-failed");
});
