import { openCloudSync, toggleSync } from "../support/cloudSync";
import { captureScreen, expect, getButton, getText, openTab, restoreConnection, test } from "../support/fixtures";
import { createPair } from "../support/partners";
import { completeOnboarding, signInWithEmail, signUp } from "../support/signUp";

const COMMIT_URL = /documents:commit/;
const COUNT_URL = /:runAggregationQuery/;
const LISTEN_URL = /Listen\/channel/;

async function importWeighIns(page, dayCount) {
  const rows = Array.from({ length: dayCount }, (_, index) => {
    const date = new Date(Date.now() - (index + 1) * 86_400_000).toISOString().slice(0, 10);
    return `${date},70.${index % 10},kg`;
  });
  await page.goto("/import-csv");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a file").click();
  const buffer = Buffer.from(["date,weight,unit", ...rows].join("\n"));
  await (await fileChooser).setFiles({ name: "weights.csv", mimeType: "text/csv", buffer });
  await getButton(page, `Import ${dayCount} weigh-ins`).click();
  await expect(getButton(page, "Undo import")).toBeVisible();
  await page.goto("/");
}

function clearAccountStorage(page) {
  return page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.includes("account-")) localStorage.removeItem(key);
  });
}

async function captureState(page, text, name) {
  await expect(getText(page, text)).toBeVisible();
  await captureScreen(page, `sync-${name}`);
}

/** Delays the requests to `url`, after the first `skippedCount`, until the returned function is called. */
async function delayRequests(page, url, skippedCount = 0) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  let requestCount = 0;
  await page.route(url, async route => {
    if (++requestCount > skippedCount) await released;
    await route.fallback();
  });
  return releaseRequests;
}

/** The count request follows the first batch of a download, so the second batch is the one that never arrives. */
function blockSecondBatch(page) {
  return page.route(COUNT_URL, async route => {
    await page.route(LISTEN_URL, () => undefined);
    await route.continue();
  });
}

test("pending partner updates", async ({ page }) => {
  await signUp(page);
  await openTab(page, "Partners");
  await createPair(page, "Sam");
  await page.goto("/");
  await getButton(page, "Weigh in").click();
  await page.context().setOffline(true);
  for (const name of ["6", "8", "Save"]) await getButton(page, name).click();
  await openCloudSync(page);
  await captureState(page, /partner update/, "partner-pending");
});

test("changing phones with sync off", async ({ page, secondPage }) => {
  test.slow();
  const email = await signUp(page);
  await importWeighIns(page, 300);
  await page.clock.setSystemTime(Date.now() + 86_400_000);
  await page.reload();
  await captureState(page, "Your log is only on this phone", "offer");

  await expect(() => signInWithEmail(secondPage, email)).toPass();
  await captureState(secondPage, "Your log is on your old phone", "no-copy");

  const releaseCommits = await delayRequests(page, COMMIT_URL, 2);
  await getButton(page, "Turn on sync").click();
  await expect(getText(page, /^200 of/)).toBeVisible();
  await getButton(secondPage, "Check again").click();
  await captureState(secondPage, "Part of your log is missing", "copy-incomplete");
  releaseCommits();

  await clearAccountStorage(secondPage);
  await secondPage.route(LISTEN_URL, route => route.abort());
  await secondPage.goto("/");
  await getButton(secondPage, "Set up as new").click();
  await completeOnboarding(secondPage);
  await secondPage.unrouteAll({ behavior: "ignoreErrors" });
  await secondPage.goto("/goal");
  await secondPage.getByLabel("Goal weight").fill("62");
  await getButton(secondPage, "Save").click();
  await secondPage.goto("/cloud-sync");
  await toggleSync(secondPage);
  await secondPage.getByRole("radio", { name: /^Your cloud copy’s goal/ }).click();
  await captureState(secondPage, "Which goal do you want to keep?", "goal-conflict");
});

test("cloud sync and restore", async ({ page, secondPage }) => {
  test.slow();
  const email = await signUp(page);
  await importWeighIns(page, 900);
  await openCloudSync(page);
  await captureState(page, "Only on this phone", "off");

  await test.step("first upload", async () => {
    const releaseCommits = await delayRequests(page, COMMIT_URL, 3);
    const releaseFirstCommit = await delayRequests(page, COMMIT_URL);
    await toggleSync(page);
    await captureState(page, "Syncing…", "running");
    releaseFirstCommit();
    await captureState(page, /^400 of/, "uploading");
    await page.route(COMMIT_URL, route =>
      route.fulfill({ status: 403, json: { error: { status: "PERMISSION_DENIED", message: "Denied" } } }),
    );
    releaseCommits();
    await captureState(page, "Sync didn’t finish", "failed");
    await page.unrouteAll({ behavior: "ignoreErrors" });

    await page.context().setOffline(true);
    await captureState(page, "Waiting for a connection", "offline");
    await getButton(page, "Back").click();
    await getButton(page, /^Cloud sync/).evaluate(row => row.scrollIntoView({ block: "center" }));
    await captureScreen(page, "sync-settings-row");
    await getButton(page, /^Cloud sync/).click();
    await restoreConnection(page);
    await captureState(page, "Up to date", "on");
    await getButton(page, "Download everything again").scrollIntoViewIfNeeded();
    await captureScreen(page, "sync-on-end");

    await blockSecondBatch(page);
    await getButton(page, "Download everything again").click();
    await getText(page, "Downloading…").scrollIntoViewIfNeeded();
    await captureState(page, /^200 of/, "downloading");
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.reload();
  });

  await test.step("restore", async () => {
    await secondPage.route(LISTEN_URL, () => undefined);
    await expect(() => signInWithEmail(secondPage, email)).toPass();
    await captureState(secondPage, "Checking your account…", "restore-checking");
    await captureState(secondPage, "Can’t check for your log", "restore-offline");
    await secondPage.unrouteAll({ behavior: "ignoreErrors" });

    await blockSecondBatch(secondPage);
    await secondPage.reload();
    await captureState(secondPage, /^200 of/, "restore-running");
    await secondPage.reload();
    await captureState(secondPage, "Restore paused", "restore-paused");
    await secondPage.unrouteAll({ behavior: "ignoreErrors" });
    await secondPage.reload();
    await captureState(
      secondPage,
      "Your log is back, and sync is on. Photos and reminders don’t sync.",
      "restore-done",
    );
  });

  await test.step("a record from a newer version", async () => {
    await secondPage.route(COMMIT_URL, route =>
      route.continue({ postData: route.request().postData().replaceAll("profile", "workouts") }),
    );
    await getButton(secondPage, "Settings").click();
    await getButton(secondPage, /^Units/).click();
    const commitResponse = secondPage.waitForResponse(COMMIT_URL);
    await secondPage.getByRole("radio", { name: "Pounds", exact: true }).click();
    await commitResponse;
    await getButton(page, "Sync now").click();
    await getText(page, "Some entries need an update").scrollIntoViewIfNeeded();
    await captureState(page, /Update the app/, "skipped");

    await clearAccountStorage(secondPage);
    await secondPage.goto("/");
    await captureState(secondPage, /^Only part of your log/, "restore-partial");
  });

  await test.step("switching off", async () => {
    await toggleSync(page);
    await captureState(page, "Turn off sync?", "turn-off");
    await getButton(page, "Turn off and keep copy").click();
    await captureState(page, "Sync is off", "paused");
    await page.context().setOffline(true);
    await getButton(page, "Delete cloud copy").click();
    await captureState(page, "Deletion isn’t finished", "deletion-pending");
    const releaseCommits = await delayRequests(page, COMMIT_URL, 2);
    await restoreConnection(page);
    await captureState(page, /^200 of/, "deleting");
    releaseCommits();
    await expect(getText(page, "Only on this phone")).toBeVisible({ timeout: 120_000 });
    await secondPage.goto("/cloud-sync");
    await captureState(secondPage, "Cloud copy deleted", "deleted-remotely");
  });
});
