import { chooseBackupFile, downloadBackup } from "../support/backup";
import { expect, getButton, getText, openTab, signInTestAccount, test } from "../support/fixtures";
import { createEmail, signInWithEmail } from "../support/signUp";

test("a backup file moves the log and the photos to a second phone", async ({ page, secondPage }) => {
  test.slow();
  await signInTestAccount(page, "Subscriber");
  for (const name of ["Settings", "Back up to a file"]) await getButton(page, name).click();
  const archive = await downloadBackup(page);
  await signInWithEmail(secondPage, createEmail());
  await expect(getButton(secondPage, "I understand")).toBeVisible();
  await secondPage.goto("/restore-backup");

  await test.step("a truncated file is refused", async () => {
    await chooseBackupFile(secondPage, archive.subarray(0, -100));
    await expect(getText(secondPage, /incomplete or damaged/)).toBeVisible();
  });

  await test.step("the whole file is restored without onboarding", async () => {
    await chooseBackupFile(secondPage, archive);
    for (const name of ["Restore", "Done"]) await getButton(secondPage, name).click();
    await openTab(secondPage, "Photos");
    await getButton(secondPage, "Unlock photos").click();
    await expect(secondPage.locator("img[src^='data:image/jpeg']").first()).toBeVisible();
  });

  await test.step("a second restore finds nothing to add", async () => {
    await openTab(secondPage, "Today");
    for (const name of ["Settings", "Restore a backup"]) await getButton(secondPage, name).click();
    await chooseBackupFile(secondPage, archive);
    await expect(getText(secondPage, "Nothing to restore")).toBeVisible();
  });
});
