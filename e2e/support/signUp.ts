import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { readSignInCode } from "./devLog";
import { expect, getButton } from "./fixtures";

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** `onStep` runs when a step is filled in, before it is submitted. */
export async function signInWithEmail(page: Page, email: string, onStep?) {
  const previousCode = readSignInCode(email);
  await page.goto("/");
  await expect(getButton(page, "Continue with email")).toBeVisible();
  await onStep?.("welcome");
  await getButton(page, "Continue with email").click();
  await page.getByLabel("Email", { exact: true }).fill(email);
  await onStep?.("email");
  await getButton(page, "Send code").click();
  await expect(page.getByLabel("Code", { exact: true })).toBeVisible();
  await onStep?.("code");
  await expect.poll(() => readSignInCode(email)).not.toBe(previousCode);
  await page.getByLabel("Code", { exact: true }).fill(readSignInCode(email));
}

/** Answers female, 30, 165 cm, lightly active, from 70 kg to 65 kg at 0.5 kg a week. */
export async function completeOnboarding(page: Page, onStep?) {
  async function submitStep(stepName, buttonName = "Continue") {
    await expect(getButton(page, buttonName)).toBeVisible();
    await onStep?.(stepName);
    await getButton(page, buttonName).click();
  }

  await submitStep("caution", "I understand");
  await page.getByRole("radio", { name: "Kilograms" }).click();
  await submitStep("unit");
  await page.getByRole("radio", { name: "Female" }).click();
  await page.getByLabel("Age").fill("30");
  await page.getByLabel("Height").fill("165");
  await submitStep("body");
  await page.getByRole("radio", { name: "Lightly active" }).click();
  await submitStep("activity");
  await page.getByLabel("Current weight").fill("70");
  await page.getByLabel("Goal weight").fill("65");
  await submitStep("goal");
  await submitStep("rate");
  await submitStep("targets", "Start tracking");
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
}

/** Creates a free, onboarded account and returns its address. */
export async function signUp(page: Page) {
  const email = createEmail();
  await signInWithEmail(page, email);
  await completeOnboarding(page);
  return email;
}
