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
  await page.getByLabel("Goal weight").fill("65");
  await getText(page, "Maintain").click();
  await getButton(page, "Save").click();
  await captureScreen(page, "goal-offer");

  await page.goto("/targets");
  await expect(getText(page, "Energy at rest")).toBeVisible();
  await captureScreen(page, "targets-formula");
  await getText(page, "Manual").click();
  await page.getByRole("textbox", { name: "Calories" }).fill("2200");
  await captureScreen(page, "targets-manual");
});

test("onboarding in stone, across a restart and on to import", async ({ page }) => {
  await signInWithEmail(page, createEmail());
  await getButton(page, "I understand").dblclick();
  await expect(getText(page, "Which units?")).toBeVisible();
  await getButton(page, "Continue").click();
  await page.getByRole("radio", { name: "Female" }).click();
  await page.getByLabel("Age").fill("30");
  await page.getByLabel("Height, feet").fill("5");
  await page.getByLabel("Height, inches").fill("5");
  await captureScreen(page, "onboarding-stone-body");
  await getButton(page, "Continue").click();
  await page.getByRole("radio", { name: "Lightly active" }).click();
  await getButton(page, "Continue").click();
  await page.getByLabel("Current weight, stone").fill("11");
  await page.getByLabel("Current weight, pounds").fill("12.5");
  await page.reload();
  await page.getByLabel("Goal weight, stone").fill("10");
  await captureScreen(page, "onboarding-stone-goal");
  await getButton(page, "Continue").click();
  await getButton(page, "Continue").click();
  await captureScreen(page, "onboarding-stone-plan");
  for (const name of ["Save first weigh-in", "Morning reminder", "Import my history"]) {
    await page.getByRole("switch", { name }).click();
  }
  await getText(page, "Get a head start").evaluate(element => element.scrollIntoView());
  await captureScreen(page, "onboarding-stone-offers");
  await getButton(page, "Start tracking").click();
  await expect(page).toHaveURL(/import-csv/);
});

test("onboarding in pounds with missing answers", async ({ page }) => {
  await signInWithEmail(page, createEmail());
  await getButton(page, "I understand").click();
  await page.getByRole("radio", { name: "Pounds", exact: true }).click();
  await getButton(page, "Continue").click();
  await getButton(page, "Continue").click();
  await captureScreen(page, "onboarding-errors");
});
