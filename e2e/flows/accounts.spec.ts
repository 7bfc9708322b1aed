import { startTrial, triggerRenderError } from "../support/accounts";
import { openCloudSync, toggleSync } from "../support/cloudSync";
import { readSignInCode } from "../support/devLog";
import { expect, getButton, getText, openTab, test } from "../support/fixtures";
import { createPair, signUpAndOpenPartners, submitJoinForm } from "../support/partners";
import { refuseNextCall } from "../support/refuseNextCall";
import { completeOnboarding, signInWithEmail, signUp } from "../support/signUp";

const FIRESTORE_URL = "http://127.0.0.1:8080/v1/projects/demo-steadyplate/databases/(default)/documents";
const AUTH_URL = "http://127.0.0.1:9099/identitytoolkit.googleapis.com/v1/projects/demo-steadyplate";
/** The emulators' documented administrator token. */
const ADMIN_HEADERS = { Authorization: "Bearer owner" };

async function findUserId(request, email) {
  const response = await request.post(`${AUTH_URL}/accounts:lookup`, {
    headers: ADMIN_HEADERS,
    data: { email: [email] },
  });
  return (await response.json()).users?.[0].localId;
}

async function hasSubscriptionDocument(request, userId) {
  return (await request.get(`${FIRESTORE_URL}/subscriptions/${userId}`, { headers: ADMIN_HEADERS })).ok();
}

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("a free user subscribes on the paywall and logs food", async ({ page }) => {
  await signUp(page);
  await openTab(page, "Food");
  await getButton(page, "Search foods").click();
  await expect(getText(page, "The food log comes with a subscription.")).toBeVisible();
  await getButton(page, "Start my free week").click();

  await page.getByLabel("Food to search for").fill("100 g banana");
  await getButton(page, /^Add Banana/)
    .first()
    .click();
  await getButton(page, "Done").click();

  await page.reload();
  await expect(getText(page, /^Banana/).first()).toBeVisible();
  await expect(getButton(page, "See plans")).toHaveCount(0);
});

test("a second account on the phone cannot restore the first one's purchase", async ({ page }) => {
  await signUp(page);
  await startTrial(page);
  await getButton(page, "Sign out").click();
  await expect(getButton(page, "Continue with email")).toBeVisible();
  await signUp(page);
  await getButton(page, "Settings").click();
  await getButton(page, "Restore purchases").click();
  await expect(getText(page, /belongs to another Steadyplate account/)).toBeVisible();
  await expect(getButton(page, "Free plan, See plans")).toBeVisible();
});

test.describe("through a Firestore listener", () => {
  // The emulator can miss a write that commits while a listener starts.
  test.describe.configure({ retries: 2 });

  test("a subscription follows the account to a second phone", async ({ page, secondPage }) => {
    const email = await signUp(page);
    await startTrial(page);
    await signInWithEmail(secondPage, email);
    // A restore is offered only if the account is over 20 seconds old, which depends on the machine's speed.
    await secondPage.addLocatorHandler(getButton(secondPage, "Set up as new"), button => button.click());
    await completeOnboarding(secondPage);
    await getButton(secondPage, "Settings").click();
    await expect(getButton(secondPage, "Yearly plan, Manage")).toBeVisible();
  });

  test("a deleted account leaves its pair, and its address starts with no cloud copy", async ({ page, secondPage }) => {
    test.slow();
    const [email] = await Promise.all([signUp(page), signUpAndOpenPartners(secondPage)]);
    const code = await createPair(secondPage, "Maya");
    await getButton(secondPage, "Back").click();
    await openTab(page, "Partners");
    await getButton(page, "Join with a code").click();
    await submitJoinForm(page, code, "Sam");
    await expect(secondPage.getByRole("listitem", { name: "Sam" })).toBeVisible();
    await page.goto("/");
    await openCloudSync(page);
    await toggleSync(page);
    await expect(getText(page, "Up to date")).toBeVisible();

    for (const name of ["Back", "Delete account", "Delete my account"]) await getButton(page, name).click();
    await expect(getText(page, "Your account was deleted")).toBeVisible();
    await expect(secondPage.getByRole("listitem", { name: "Sam" })).toHaveCount(0);
    await signInWithEmail(page, email);
    await expect(getButton(page, "I understand")).toBeVisible();
  });
});

test("deleting an account clears the server and the phone", async ({ page, request }) => {
  const email = await signUp(page);
  const userId = await findUserId(request, email);
  await getButton(page, "Dev: Upgrade").click();
  await getButton(page, "Settings").click();
  await expect(getButton(page, "Yearly plan, Manage")).toBeVisible();
  expect(await hasSubscriptionDocument(request, userId)).toBe(true);
  expect(await readLocalStorage(page)).toContain(userId);

  // The server asks for a new sign-in only after five minutes.
  await refuseNextCall(page, "deleteAccount", "recentSignInRequired");
  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();
  const signUpCode = readSignInCode(email);
  await getButton(page, "Send code").click();
  await expect.poll(() => readSignInCode(email)).not.toBe(signUpCode);
  await page.getByLabel("Code", { exact: true }).fill(readSignInCode(email));

  await expect(getText(page, "Your account was deleted")).toBeVisible();
  expect(await findUserId(request, email)).toBeUndefined();
  expect(await hasSubscriptionDocument(request, userId)).toBe(false);
  expect(await readLocalStorage(page)).not.toContain(userId);
});

test("a deletion whose reply is lost still clears the phone", async ({ page, request }) => {
  const userId = await findUserId(request, await signUp(page));
  await page.route("**/deleteAccount", route => route.fetch().then(() => route.abort()));
  for (const name of ["Settings", "Delete account", "Delete my account"]) await getButton(page, name).click();
  await expect(getText(page, /log and photos are now erased/)).toBeVisible();
  expect(await readLocalStorage(page)).not.toContain(userId);
});

test("a deletion on another phone clears this one at its next launch", async ({ page, secondPage, request }) => {
  const email = await signUp(page);
  const userId = await findUserId(request, email);
  await signInWithEmail(secondPage, email);
  await secondPage.getByLabel("Code", { exact: true }).waitFor({ state: "detached" });
  await secondPage.goto("/delete-account");
  await getButton(secondPage, "Delete my account").click();
  await getButton(secondPage, "Continue with email").waitFor();

  await page.reload();

  await expect(getText(page, /log and photos are now erased/)).toBeVisible();
  expect(await readLocalStorage(page)).not.toContain(userId);
});

test("an Apple user signs out and returns to Today", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Continue with Apple").click();
  await completeOnboarding(page);
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await getButton(page, "Continue with Apple").click();
  await expect(getButton(page, "Settings")).toBeVisible();
});

test("a render error reaches the crash function without its message", async ({ page }) => {
  await signUp(page);
  const responsePromise = page.waitForResponse(/reportCrash/);
  await triggerRenderError(page, "anna@example.com");

  const response = await responsePromise;
  expect(response.status()).toBe(200);
  expect(response.request().postData()).toMatch(/RangeError.*describeMonthlyPrice/);
  expect(response.request().postData()).not.toContain("anna");
});

test("Try again on the crash screen leaves a screen that cannot render", async ({ page }) => {
  await signUp(page);
  await triggerRenderError(page, "Invalid currency code");
  await getButton(page, "Try again").click();
  await expect(getButton(page, "Settings")).toBeVisible();
});
