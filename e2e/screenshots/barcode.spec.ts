import { installBarcodeDetector, scanBarcode } from "../support/barcodeDetector";
import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

const SAMPLE_SERVER_URL = /:8095\//;

test.beforeEach(({ page }) => installBarcodeDetector(page));

async function captureScreenAtText(page, text, name) {
  // The capture resizes the viewport, which would move the text out of view.
  await getText(page, text)
    .last()
    .evaluate(element => {
      window.onresize = () => setTimeout(() => element.scrollIntoView({ block: "center", container: "nearest" }), 400);
      window.onresize();
    });
  await captureScreen(page, name);
}

/** Captures the loading, offline and busy states of the request that `sendRequest` starts, then lets it succeed. */
async function captureRequestStates(page, namePrefix, sendRequest) {
  await page.route(SAMPLE_SERVER_URL, () => undefined);
  await sendRequest();
  await captureScreenAtText(page, /…$/, `${namePrefix}-loading`);
  await captureScreenAtText(page, /needs connection/i, `${namePrefix}-offline`);
  await page.route(SAMPLE_SERVER_URL, route => route.fulfill({ status: 429 }));
  await getButton(page, "Try again").click();
  await captureScreenAtText(page, /is busy/, `${namePrefix}-busy`);
  await page.unrouteAll();
  await getButton(page, "Try again").click();
}

async function closeScannerSheet(page) {
  await getButton(page, "Close").last().click();
  await expect(getButton(page, "Close")).toHaveCount(1);
}

test("barcode scanner", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Scan barcode").click();
  await captureScreenAtText(page, /inside the box/, "barcode-scanning");
  await captureRequestStates(page, "barcode", () => scanBarcode(page, "2000000000022"));
  await captureScreenAtText(page, "Oat drink", "barcode-hit");
  await closeScannerSheet(page);
  await scanBarcode(page, "2000000000077");
  await captureScreenAtText(page, /missing some details/, "barcode-incomplete");
  await closeScannerSheet(page);

  await getButton(page, "Type barcode").click();
  await page.getByLabel("Barcode number").fill("2000000000061");
  await getButton(page, "Look up").click();
  await captureScreenAtText(page, /valid barcode/, "barcode-typed");
  await page.getByLabel("Barcode number").fill("2000000000060");
  await getButton(page, "Look up").click();
  await captureScreenAtText(page, /know this barcode/, "barcode-miss");
});

test("barcode scanner without camera access", async ({ page }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: "denied" });
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("Permission denied"));
  });
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Scan barcode").click();
  await captureScreenAtText(page, "Camera access is off", "barcode-denied");
});

test("barcode scanner without a subscription", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await page.goto("/scan-barcode");
  await captureScreenAtText(page, "See plans", "barcode-locked");
});

test("packaged food search", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Search foods").click();
  const submitButton = getButton(page, "Search brands and packets");
  await page.getByLabel("Food to search for").fill("zorvik");
  await captureRequestStates(page, "packaged", () => submitButton.click());
  await captureScreenAtText(page, /^No packaged food/, "packaged-empty");
  await page.getByLabel("Food to search for").fill("brown rice");
  await submitButton.click();
  await captureScreenAtText(page, /ODbL/, "packaged-results");
});

test("scanned swap", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await page.goto("/food");
  // The log is read-only until the subscription has loaded.
  await getButton(page, "Change meal").waitFor();
  await getButton(page, / g, \d+ kcal$/)
    .first()
    .click();
  await getButton(page, "Swap food").click();
  await getButton(page, "Find by barcode").click();
  await scanBarcode(page, "2000000000046");
  await captureScreenAtText(page, "Scanned product", "barcode-swap");
});
