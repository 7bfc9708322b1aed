import { openCloudSync, toggleSync } from "../support/cloudSync";
import { expect, getButton, getText, restoreConnection, test } from "../support/fixtures";
import { signInWithEmail, signUp } from "../support/signUp";

test("a synced log appears on a second phone, until the cloud copy is deleted", async ({ page, secondPage }) => {
  test.slow();
  const email = await signUp(page);

  await test.step("sync is turned on", async () => {
    await openCloudSync(page);
    await toggleSync(page);
    await expect(getText(page, "Up to date")).toBeVisible();
  });

  await test.step("a weigh-in made offline syncs when the connection returns", async () => {
    await page.goto("/");
    await getButton(page, "Weigh in").click();
    await page.context().setOffline(true);
    for (const name of ["6", "8", "Decimal mark", "4", "Save"]) await getButton(page, name).click();
    await openCloudSync(page);
    await expect(getText(page, "Waiting for a connection")).toBeVisible();
    await restoreConnection(page);
    await expect(getText(page, "Up to date")).toBeVisible();
  });

  await test.step("a second phone skips onboarding and shows the weigh-in", async () => {
    // The server refuses a second code for the same address until its cooldown has passed.
    await expect(() => signInWithEmail(secondPage, email)).toPass();
    await expect(getButton(secondPage, "Settings")).toBeVisible();
    await expect(getText(secondPage, /68\.4/).first()).toBeVisible();
  });

  await test.step("deleting the copy on the second phone turns sync off on the first", async () => {
    await openCloudSync(secondPage);
    await toggleSync(secondPage);
    await getButton(secondPage, "Turn off and delete copy").click();
    await expect(getText(secondPage, "Only on this phone")).toBeVisible();
    await getButton(page, "Sync now").click();
    await expect(getText(page, "Cloud copy deleted")).toBeVisible();
  });
});

/** Starts and ends on the sync screen. */
async function selectUnitOffline(page, unitName) {
  await expect(getText(page, "Up to date")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, /^Units/).click();
  const unitRadio = page.getByRole("radio", { name: unitName, exact: true });
  await expect(unitRadio).not.toBeChecked();
  await page.context().setOffline(true);
  await unitRadio.click();
  await expect(unitRadio).toBeChecked();
  await getButton(page, "Back").click();
  await getButton(page, /^Cloud sync/).click();
  await expect(getText(page, "Waiting for a connection")).toBeVisible();
}

test("offline edits of different profile fields on two phones both survive", async ({ page, secondPage }) => {
  test.slow();
  const email = await signUp(page);
  await openCloudSync(page);
  await toggleSync(page);
  // Format version 1 has no stone unit, so this edit is also lost if the record is uploaded without `metadata`.
  await selectUnitOffline(page, "Stone and pounds");
  await expect(() => signInWithEmail(secondPage, email)).toPass();
  await openCloudSync(secondPage);
  await selectUnitOffline(secondPage, "Kilojoules");

  for (const phone of [secondPage, page]) {
    await restoreConnection(phone);
    await expect(getText(phone, "Up to date")).toBeVisible();
  }
  await getButton(secondPage, "Sync now").click();

  for (const phone of [page, secondPage]) {
    await getButton(phone, "Back").click();
    await expect(getButton(phone, /^Units/)).toContainText(/st, .+, kJ/);
  }
});
