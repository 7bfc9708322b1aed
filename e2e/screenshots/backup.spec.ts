import { chooseBackupFile, downloadBackup } from "../support/backup";
import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";
import { signUp } from "../support/signUp";

/** In a browser, MMKV keeps its records in localStorage. */
async function replaceRecord(page, key, text) {
  await page.evaluate(
    record => {
      for (const storageKey of Object.keys(localStorage).filter(name => name.endsWith(`\\${record.key}`))) {
        localStorage.setItem(storageKey, record.text);
      }
    },
    { key, text },
  );
  await page.goto("/");
}

test("backup and restore", async ({ page, secondPage }) => {
  test.slow();
  await signInTestAccount(page, "Subscriber");
  for (const name of ["Settings", "Back up to a file"]) await getButton(page, name).click();
  await captureScreen(page, "backup-start");
  const archive = await downloadBackup(page);
  await captureScreen(page, "backup-ready");

  await signUp(secondPage);
  for (const name of ["Settings", "Restore a backup"]) await getButton(secondPage, name).click();
  await captureScreen(secondPage, "backup-restore-start");
  const fileChooser = secondPage.waitForEvent("filechooser");
  await getButton(secondPage, "Choose a file").click();
  await captureScreen(secondPage, "backup-progress");
  await (await fileChooser).setFiles({ name: "cut.zip", mimeType: "application/zip", buffer: archive.subarray(0, 99) });
  await captureScreen(secondPage, "backup-refused");
  await chooseBackupFile(secondPage, archive);
  await secondPage.getByRole("radio", { name: "The backup’s goal" }).click();
  await captureScreen(secondPage, "backup-preview");
  await getButton(secondPage, "Restore").click();
  await expect(getText(secondPage, "Backup restored")).toBeVisible({ timeout: 240_000 });
  await captureScreen(secondPage, "backup-restored");
});

test("storage faults", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await replaceRecord(page, `weighIns/${new Date().getFullYear()}`, "{");
  await expect(getText(page, "Some data couldn’t be read")).toBeVisible();
  await captureScreen(page, "storage-unreadable");
  await replaceRecord(page, "plans/all", "{");
  await expect(getButton(page, "Set up again")).toBeVisible();
  await captureScreen(page, "storage-unreadable-goal");
  await replaceRecord(page, "plans/all", '{"version":99,"value":[]}');
  await expect(getText(page, "Update Steadyplate")).toBeVisible();
  await captureScreen(page, "storage-newer");
});
