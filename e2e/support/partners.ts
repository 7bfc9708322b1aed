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

/** The two zones are 25 hours apart, so their dates always differ. Both pages end on the pair's screen. */
export async function createPairAcrossTimeZones(samPage: Page, mayaPage: Page) {
  async function signUpInTimeZone(page: Page, timezoneId: string) {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId });
    await signUpAndOpenPartners(page);
  }
  await Promise.all([signUpInTimeZone(samPage, "Pacific/Pago_Pago"), signUpInTimeZone(mayaPage, "Pacific/Kiritimati")]);
  const code = await createPair(samPage, "Sam");
  await getButton(mayaPage, "Join with a code").click();
  await submitJoinForm(mayaPage, code.toLowerCase(), "Maya");
  await expect(mayaPage.getByRole("switch", { name: "Share with Sam" })).not.toBeChecked();
}
