import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";
import { importPlatePhoto, signUpSubscriber, typeDescription } from "../support/mealScan";
import { refuseNextCall } from "../support/refuseNextCall";

async function captureWithButton(page, buttonName, screenName) {
  await expect(getButton(page, buttonName).first()).toBeVisible();
  await captureScreen(page, `meal-${screenName}`);
}

test("meal photo", async ({ page }) => {
  await signUpSubscriber(page);
  await getButton(page, "Scan meal").click();
  await captureWithButton(page, "Take photo", "camera");
  await importPlatePhoto(page);
  await captureWithButton(page, "Estimate meal", "photo");

  await page.route("**/analyzeMeal", () => undefined, { times: 1 });
  await getButton(page, "Estimate meal").click();
  await captureWithButton(page, "Cancel", "analyzing");
  await getButton(page, "Cancel").click();

  await refuseNextCall(page, "analyzeMeal", "estimatorTimeout");
  await getButton(page, "Estimate meal").click();
  await captureWithButton(page, "Try again", "failed");

  await getButton(page, "Try again").click();
  await captureWithButton(page, "Add a food", "review");
  await getButton(page, /^Chicken breast, /).click();
  await captureWithButton(page, "Swap food", "review-editor");
  await getButton(page, "Delete").click();
  await getButton(page, "Swap White rice").click();
  await captureWithButton(page, /^Swap to /, "review-swap");
  await getButton(page, /^Swap to Brown rice, Long-grain, cooked/).click();
  await captureWithButton(page, "Undo", "review-corrected");

  await page.goto("/");
  await captureWithButton(page, "Continue this meal", "draft-prompt");
  await getButton(page, "Scan meal").click();
  await captureWithButton(page, "Discard it and start a new one", "draft-question");
});

test("meal description", async ({ page }) => {
  await page.addInitScript(() => void (navigator.permissions.query = async () => ({ state: "denied" })));
  await page.addInitScript(
    () => void (navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("Permission denied"))),
  );
  await signUpSubscriber(page);
  await getButton(page, "Scan meal").click();
  await captureWithButton(page, "Open Settings", "camera-denied");
  await getButton(page, "Describe it instead").click();
  await captureWithButton(page, "Estimate meal", "describe");

  await typeDescription(page, "Two eggs, a slice of toast with butter, shakshuka and 200 ml orange juice");
  await page.route("**/analyzeMeal", () => undefined, { times: 1 });
  await getButton(page, "Estimate meal").click();
  await captureWithButton(page, "Cancel", "describe-analyzing");
  await getButton(page, "Cancel").click();

  await page.route("**/analyzeMeal", route => route.abort(), { times: 1 });
  await getButton(page, "Estimate meal").click();
  await captureWithButton(page, "Try again", "describe-offline");
  await getButton(page, "Try again").click();
  await captureWithButton(page, "Add a food", "review-description");
});

test("last meal scan of the day", async ({ page }) => {
  const name = "Slow-roasted pork belly with crackling, apple sauce and gravy";
  const result = {
    items: [{ name, grams: 620, kcal: 2480, p: 96, c: 38, f: 216, assumptions: "A large plate.", roughGuess: true }],
    unmatchedPhrases: [],
    quota: { date: "2027-01-07", count: 20, resetsAt: Date.now() + 3_600_000 },
  };
  await page.route("**/analyzeMeal", route => route.fulfill({ json: { result } }));
  await signInTestAccount(page, "Subscriber");
  await getButton(page, "Scan meal").click();
  await importPlatePhoto(page);
  await page.getByLabel("Note (optional)").fill("Had seconds");
  await getButton(page, "Estimate meal").click();
  await captureWithButton(page, "Add a food", "review-over-target");
  await getButton(page, new RegExp(`^${name}`)).click();
  await getButton(page, "Delete").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await expect(getButton(page, "Undo")).toHaveCount(0);
  await captureScreen(page, "meal-review-empty");

  await page.route("**/refreshScanQuota", route => route.fulfill({ json: { result: result.quota } }));
  await getButton(page, "Discard meal").click();
  await getButton(page, "Scan meal").click();
  await expect(getText(page, "Daily limit reached")).toBeVisible();
  await captureScreen(page, "meal-limit");
});

test("meal scan without a subscription", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await page.goto("/scan-meal");
  await captureWithButton(page, "See plans", "locked");
});
