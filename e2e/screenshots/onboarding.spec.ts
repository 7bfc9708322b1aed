import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";
import { completeOnboarding, createEmail, signInWithEmail } from "../support/signUp";

test("sign-in and onboarding", async ({ page }) => {
  await signInWithEmail(page, createEmail(), stepName => captureScreen(page, `sign-in-${stepName}`));
  await completeOnboarding(page, stepName => captureScreen(page, `onboarding-${stepName}`));
});

test("goal and targets", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await page.goto("/goal");
  await expect(page.getByLabel("Goal weight")).toBeVisible();
  await captureScreen(page, "goal");
  await getButton(page, "Restart plan from my trend").evaluate(element => element.scrollIntoView({ block: "center" }));
  await captureScreen(page, "goal-restart");
  await page.getByLabel("Goal weight").fill("50");
  await getButton(page, "Save").click();
  await captureScreen(page, "goal-refused");

  await page.goto("/targets");
  await expect(getText(page, "Energy at rest")).toBeVisible();
  await captureScreen(page, "targets-formula");
  await getText(page, "Manual").click();
  await page.getByRole("textbox", { name: "Calories" }).fill("2200");
  await captureScreen(page, "targets-manual");
});

test("onboarding in pounds with missing answers", async ({ page }) => {
  await signInWithEmail(page, createEmail());
  await getButton(page, "I understand").click();
  await page.getByRole("radio", { name: "Pounds" }).click();
  await getButton(page, "Continue").click();
  await getButton(page, "Continue").click();
  await captureScreen(page, "onboarding-errors");
});
