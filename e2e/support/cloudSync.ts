import type { Page } from "@playwright/test";

import { expect, getButton, getText } from "./fixtures";

export async function openCloudSync(page: Page) {
  await getButton(page, "Settings").click();
  await getButton(page, /^Cloud sync/).click();
  await expect(getText(page, "Never your photos")).toBeVisible();
}

export async function toggleSync(page: Page) {
  await page.getByRole("switch", { name: "Sync this phone" }).click();
}
