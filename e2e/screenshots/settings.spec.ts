import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

async function chooseCsvFile(page, text) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Choose (a|another) file$/).click();
  await (await fileChooser).setFiles({ name: "scale-export.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

test.beforeEach(async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Settings").click();
});

test("settings and about", async ({ page }) => {
  await captureScreen(page, "settings");
  await getButton(page, /^Appearance/).click();
  await captureScreen(page, "settings-appearance");
  await getButton(page, "Close").click();
  await getButton(page, /^Units/).click();
  await captureScreen(page, "settings-units");
  await getButton(page, "Back").click();
  await getButton(page, "About").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");
  await getButton(page, "About").click();
  await captureScreen(page, "about");
  await getButton(page, "Privacy").click();
  await captureScreen(page, "privacy");
  await getButton(page, "Back").click();
  await getButton(page, /^Terms/).click();
  await captureScreen(page, "terms");
});

test("CSV import", async ({ page }) => {
  await getButton(page, "Import history").click();
  await captureScreen(page, "import-start");
  await chooseCsvFile(page, "Shopping list\nMilk\nBread");
  await expect(getText(page, "We can’t import that file")).toBeVisible();
  await captureScreen(page, "import-refused");
  await chooseCsvFile(
    page,
    "Date;Weight;Calories;Steps\n03/04/2025;84,2;2140;8200\n04/04/2025;84;1875\n05/04/2025;;2310\n06/04/2025;8\n07/04/2025;83,6;1990",
  );
  await expect(getButton(page, "3 April 2025")).toBeVisible();
  await captureScreen(page, "import-question");
  await getButton(page, "3 April 2025").click();
  await captureScreen(page, "import-preview");
  await getButton(page, "Weight unit, Kilograms").click();
  await captureScreen(page, "import-unit");
  await page.getByRole("radio", { name: "Kilograms" }).click();
  await getButton(page, "Import weigh-ins and food").click();
  await captureScreen(page, "import-summary");
});
