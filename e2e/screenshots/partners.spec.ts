import {
  captureScreen,
  expect,
  getButton,
  getText,
  openTab,
  restoreConnection,
  signInTestAccount,
  test,
} from "../support/fixtures";
import { createPair, createPairAcrossTimeZones, signUpAndOpenPartners, submitJoinForm } from "../support/partners";

// The Firestore emulator can miss a write that commits while a listener starts.
test.describe.configure({ retries: 2 });

test("partners with a pair and a group", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Partners");
  await expect(getText(page, "68.4 kg")).toBeVisible();
  await expect(getText(page, /^\d of 5 checked in today/)).toBeVisible();
  await captureScreen(page, "partners-tab");

  await getButton(page, "How the score works").click();
  await captureScreen(page, "partners-score");
  await getButton(page, "Close").click();
  await getButton(page, "Add partners").click();
  await captureScreen(page, "partners-add");
  await getButton(page, "Close").click();
  await getButton(page, "Turn on notifications").scrollIntoViewIfNeeded();
  await captureScreen(page, "partners-tab-group");

  await getButton(page, /^Saturday run club/).click();
  await captureScreen(page, "partners-group");
  await getText(page, "You · Owner").scrollIntoViewIfNeeded();
  await captureScreen(page, "partners-group-members");
  await getButton(page, "Report the name Aiko").click();
  await expect(getText(page, "Reported. Thank you.")).toBeVisible();
  await captureScreen(page, "partners-name-reported");
  await getButton(page, "Change your name").click();
  await captureScreen(page, "partners-rename");
});

test("partners from the first invitation", async ({ page, secondPage }) => {
  test.slow();
  await Promise.all([signUpAndOpenPartners(page), signUpAndOpenPartners(secondPage)]);
  await captureScreen(page, "partners-empty");
  await getButton(page, "Create a group").click();
  await getButton(page, "Create group").click();
  await captureScreen(page, "partners-create");
  await getButton(page, "Back").click();
  const code = await createPair(page, "Sam");
  await captureScreen(page, "partners-invitation");
  await getButton(page, "Back").click();
  await captureScreen(page, "partners-waiting");
  for (const name of ["Add partners", /^Join with a code/]) await getButton(page, name).click();
  await submitJoinForm(page, code, "Sam");
  await captureScreen(page, "partners-own-code");
  await getButton(page, "Back").click();

  const longName = "Maximiliana Featherstonehaugh-Villanueva";
  await getButton(secondPage, "Join with a code").click();
  await captureScreen(secondPage, "partners-join");
  await submitJoinForm(secondPage, "ZZZZ22", longName);
  await expect(getText(secondPage, /^That code is wrong/)).toBeVisible();
  await captureScreen(secondPage, "partners-join-error");
  await submitJoinForm(secondPage, code, longName);
  await expect(secondPage.getByRole("switch")).toBeVisible();
  await getButton(secondPage, "Back").click();
  await getButton(secondPage, "Nudge Sam").click();
  await expect(getButton(page, "Weigh in now")).toBeVisible();
  await Promise.all([captureScreen(page, "partners-nudged"), captureScreen(secondPage, "partners-nudge-sent")]);

  await page.context().setOffline(true);
  await getButton(page, /^You and Maximiliana/).click();
  await page.getByRole("switch").click();
  await captureScreen(page, "partners-offline");
  await restoreConnection(page);

  await getButton(secondPage, /^You and Sam/).click();
  await getButton(page, `Remove ${longName}`).click();
  await expect(getButton(secondPage, "Go to Partners")).toBeVisible();
  await captureScreen(secondPage, "partners-removed");

  await page.clock.setFixedTime(Date.now() + 8 * 86_400_000);
  await getButton(page, "Back").click();
  await getButton(page, /^You and a friend/).click();
  await captureScreen(page, "partners-code-expired");
});

test("partners before the first reply", async ({ page }) => {
  await page.route(/google\.firestore/, route => route.abort());
  await signInTestAccount(page, "Free user");
  await openTab(page, "Partners");
  await captureScreen(page, "partners-loading");
  await page.context().setOffline(true);
  await captureScreen(page, "partners-never-loaded");
});

test("a free partner in another time zone", async ({ page, secondPage }) => {
  test.slow();
  await createPairAcrossTimeZones(page, secondPage);
  await getButton(page, "Back").click();
  await expect(getText(page, /^Not yet today · \w+day\sthere$/)).toBeVisible();
  await captureScreen(page, "partners-time-zone");

  await secondPage.goto("/check-in");
  await expect(secondPage.locator("video")).toHaveJSProperty("readyState", 4);
  await getButton(secondPage, "Take photo").click();
  await getButton(secondPage, "Save front photo").click();
  await expect(getText(page, /^Done for this week/)).toBeVisible();
  await captureScreen(page, "partners-done-for-week");
});

test("a full group", async ({ page }) => {
  await signInTestAccount(page, "Subscriber");
  await openTab(page, "Partners");
  await getButton(page, /^Saturday run club/).click();
  await expect(getText(page, "You · Owner")).toBeVisible();

  // The added members exist only in this page's stored copy, so the shared test account is unchanged.
  await page.route(/google\.firestore/, route => route.abort());
  await page.addInitScript(() => {
    const key = Object.keys(localStorage).find(name => name.endsWith("groups"));
    const record = JSON.parse(localStorage[key]);
    const group = record.value.find(({ kind }) => kind === "group");
    for (const displayName of ["Jonas", "Lena", "Omar", "Ruth", "Wei"]) {
      group.memberIds.push(displayName);
      const membership = { weightViewerIds: [], timeZone: "UTC", role: "member", joinedAt: Date.now() };
      group.memberships.push({ ...membership, userId: displayName, displayName });
    }
    localStorage[key] = JSON.stringify(record);
  });
  await page.reload();
  await getText(page, /^This group is full/).scrollIntoViewIfNeeded();
  await captureScreen(page, "partners-group-full");
  await getText(page, /^We can’t reach Steadyplate/).scrollIntoViewIfNeeded();
  await captureScreen(page, "partners-unreachable");
});
