import { installBarcodeDetector, scanBarcode } from "../support/barcodeDetector";
import { expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

test("a scanned product is logged, then swapped for another by barcode", async ({ page }) => {
  await installBarcodeDetector(page);
  await signInTestAccount(page, "Subscriber");
  await page.goto("/food");

  await getButton(page, "Scan barcode").click();
  await scanBarcode(page, "2000000000015");
  await page.getByRole("textbox", { name: "Amount" }).fill("30");
  await getButton(page, "Add").click();
  await getButton(page, "Hazelnut spread, Oakfield, 30 g, 162 kcal").click();

  await getButton(page, "Swap food").click();
  await getButton(page, "Find by barcode").click();
  await scanBarcode(page, "2000000000046");
  await getButton(page, /^Swap to Microwave brown rice/).click();
  await expect(getText(page, "Swapped to Microwave brown rice")).toBeVisible();
  await expect(getButton(page, "Microwave brown rice, Millbrook, 30 g, 46 kcal")).toBeVisible();
  await expect(getButton(page, "Close")).toHaveCount(0);
});
