import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { getButton } from "./fixtures";

/** Starts on the backup screen, and returns the bytes of the archive. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent("download");
  await getButton(page, "Create backup").click();
  return readFileSync(await (await download).path());
}

export async function chooseBackupFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Choose (a|another) file$/).click();
  await (await fileChooser).setFiles({ name: "steadyplate-backup.zip", mimeType: "application/zip", buffer });
}
