import type { Page } from "@playwright/test";

import { expect, getButton, getText, openTab } from "./fixtures";
import { signUp } from "./signUp";

export async function signUpAndOpenPartners(page: Page) {
  await signUp(page);
  await openTab(page, "Partners");
  await expect(getText(page, "Steadier together")).toBeVisible();
}

/** Returns the invitation code, and leaves the pair's screen open. */
export async function createPair(page: Page, displayName: string) {
  await getButton(page, "Add a friend").click();
  await page.getByLabel("Your name", { exact: true }).fill(displayName);
  await getButton(page, "Get a code").click();
  return page.getByRole("img", { name: /^Code / }).textContent();
}

export async function submitJoinForm(page: Page, code: string, displayName: string) {
  await page.getByLabel("Invitation code").fill(code);
  await page.getByLabel("Your name", { exact: true }).fill(displayName);
  await getButton(page, "Join").click();
}
