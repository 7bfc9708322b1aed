import { expireTrialOffline, startTrial, triggerRenderError } from "../support/accounts";
import { readSignInCode } from "../support/devLog";
import { captureScreen, expect, getButton, getText, restoreConnection, test } from "../support/fixtures";
import { refuseNextCall } from "../support/refuseNextCall";
import { completeOnboarding, createEmail, signUp } from "../support/signUp";

function setBillingScenario(page, scenario) {
  return page.evaluate(value => localStorage.setItem("dev.billingScenario", value), scenario);
}

async function captureScreenWithText(page, text, name) {
  await expect(getText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

test("sign-in errors", async ({ page }) => {
  const email = createEmail();
  await page.goto("/");
  await captureScreenWithText(page, "Continue with Apple", "accounts-welcome");
  await page.route(/signInWithIdp/, route => route.abort());
  await getButton(page, "Continue with Apple").click();
  await captureScreenWithText(page, /Check your connection/, "accounts-apple-offline");

  await getButton(page, "Continue with email").click();
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.route(/requestEmailCode/, route => route.abort(), { times: 1 });
  await getButton(page, "Send code").click();
  await captureScreenWithText(page, /Check your connection/, "accounts-email-offline");
  await refuseNextCall(page, "requestEmailCode", "deliveryFailed");
  await getButton(page, "Try again").click();
  await captureScreenWithText(page, /problem is on our side/, "accounts-email-outage");

  await getButton(page, "Try again").click();
  await expect.poll(() => readSignInCode(email)).toBeDefined();
  await page.getByLabel("Code", { exact: true }).fill(readSignInCode(email) === "000000" ? "111111" : "000000");
  await captureScreenWithText(page, /4 tries left/, "accounts-wrong-code");
});

test("paywall offers", async ({ page }) => {
  await signUp(page);
  await getButton(page, "Scan meal").click();
  await captureScreenWithText(page, "Yearly", "paywall-plans");
  await page.getByRole("link", { name: "Terms" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "paywall-terms");

  const textsByScenario = { loading: "Always free", unavailable: /are unavailable/, unreachable: /couldn’t load/ };
  for (const [scenario, text] of Object.entries(textsByScenario)) {
    await getButton(page, "Close").click();
    await setBillingScenario(page, scenario);
    await getButton(page, "Scan meal").click();
    await captureScreenWithText(page, text, `paywall-${scenario}`);
  }
});

test("paywall purchase states", async ({ page }) => {
  await signUp(page);
  await getButton(page, "Settings").click();
  await getButton(page, "Free plan, See plans").click();

  await page.evaluate(() => (window.confirm = () => false));
  await getButton(page, "Start my free week").click();
  await captureScreenWithText(page, /Purchase cancelled/, "paywall-cancelled");
  await page.evaluate(() => (window.confirm = () => true));

  for (const [scenario, text] of Object.entries({ declined: /didn’t go through/, pending: /waiting for approval/ })) {
    await setBillingScenario(page, scenario);
    await getButton(page, "Start my free week").click();
    await captureScreenWithText(page, text, `paywall-${scenario}`);
  }

  await setBillingScenario(page, "");
  await page.route(/verifyPurchase/, route => route.abort(), { times: 1 });
  await getButton(page, "Check again").click();
  await captureScreenWithText(page, /Your purchase is safe/, "paywall-unverified");

  await getButton(page, "Check again").click();
  await getButton(page, "Yearly plan, Manage").scrollIntoViewIfNeeded();
  await captureScreen(page, "accounts-settings");
});

test("a trial that ends", async ({ page }) => {
  await page.clock.install();
  await signUp(page);
  await startTrial(page);
  await expireTrialOffline(page);
  await getButton(page, "Back").click();
  await getButton(page, "Scan meal").click();
  await captureScreenWithText(page, /no need to subscribe again/, "paywall-awaiting-renewal");

  const subscription = { status: "expired", plan: "year", renewal: "paymentFailed", expiresAt: Date.now() };
  await page.route(/Listen\/channel/, route => route.abort());
  await page.route(/refreshSubscription/, route => route.fulfill({ json: { result: { subscription } } }));
  await restoreConnection(page);
  await captureScreenWithText(page, /is on hold/, "paywall-on-hold");
});

test("crash screen", async ({ page }) => {
  await signUp(page);
  await triggerRenderError(page, "Invalid currency code");
  await captureScreenWithText(page, "Something went wrong", "accounts-crash");
});

test("account deletion", async ({ page }) => {
  await signUp(page);
  await getButton(page, "Settings").click();
  await getButton(page, "Delete account").click();
  await captureScreenWithText(page, "This can’t be undone", "deletion-summary");

  let pendingRoute;
  await page.route(/deleteAccount/, route => void (pendingRoute = route));
  await getButton(page, "Delete my account").click();
  await captureScreenWithText(page, "Deleting your account…", "deletion-in-progress");
  await pendingRoute.abort();
  await captureScreenWithText(page, /Check your connection/, "deletion-offline");

  await refuseNextCall(page, "deleteAccount", "recentSignInRequired");
  await getButton(page, "Delete my account").click();
  await captureScreenWithText(page, "Confirm it’s you", "deletion-email");
  await getButton(page, "Send code").click();
  await captureScreenWithText(page, "Confirm and delete", "deletion-code");
});

test("account deletion with Apple", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Continue with Apple").click();
  await completeOnboarding(page);
  await getButton(page, "Settings").click();
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();
  await captureScreenWithText(page, "Confirm it’s you", "deletion-apple");
  await getButton(page, "Continue with Apple").click();
  await captureScreenWithText(page, "Your account was deleted", "deletion-done");
});
