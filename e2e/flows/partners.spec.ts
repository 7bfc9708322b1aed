import { expect, getButton, getText, openTab, test } from "../support/fixtures";
import { createPairAcrossTimeZones, submitJoinForm } from "../support/partners";

test("a pair in two time zones, from joining to rejoining", async ({ page: samPage, secondPage: mayaPage }) => {
  test.slow();
  const code = await createPairAcrossTimeZones(samPage, mayaPage);
  const mayaRow = samPage.getByRole("listitem", { name: "Maya" });
  const sharingSwitch = mayaPage.getByRole("switch", { name: "Share with Sam" });

  await test.step("Sam sees Maya's local day", async () => {
    await getButton(samPage, "Back").click();
    await expect(mayaRow).toContainText(/Not yet today · \w+day\sthere/);
  });

  await test.step("Sam's nudge reaches Maya on another tab", async () => {
    await getButton(mayaPage, "Back").click();
    await openTab(mayaPage, "Today");
    await getButton(samPage, "Nudge Maya").click();
    await expect(getText(mayaPage, "Sam nudged you")).toBeVisible();
    await expect(mayaRow).toContainText("Nudged");
  });

  await test.step("Maya's weigh-in shows Sam a tick and no weight", async () => {
    await openTab(mayaPage, "Partners");
    for (const name of ["Weigh in now", "6", "8", "Decimal mark", "4", "Save"]) await getButton(mayaPage, name).click();
    await expect(mayaRow).toContainText("Checked in");
    await expect(mayaRow).not.toContainText("kg");
  });

  await test.step("Sam sees the weight only while Maya shares it, and never stores it", async () => {
    await openTab(mayaPage, "Partners");
    await getButton(mayaPage, /^You and Sam/).click();
    await sharingSwitch.click();
    await expect(mayaRow).toContainText("68.4 kg");
    expect(await samPage.evaluate(() => JSON.stringify(localStorage))).not.toContain("68.4");
    await sharingSwitch.click();
    await expect(mayaRow).not.toContainText("kg");
  });

  await test.step("Sharing that Maya switches on offline starts on reconnection", async () => {
    await mayaPage.context().setOffline(true);
    await sharingSwitch.click();
    await expect(getText(mayaPage, "Will start once this is sent")).toBeVisible();
    await mayaPage.context().setOffline(false);
    await expect(mayaRow).toContainText("68.4 kg");
  });

  await test.step("Maya leaves", async () => {
    await getButton(mayaPage, "Leave pair").click();
    await expect(getText(mayaPage, "Steadier together")).toBeVisible();
    await expect(mayaRow).toBeHidden();
  });

  await test.step("Maya rejoins with her check-in, and with sharing off", async () => {
    await getButton(mayaPage, "Join with a code").click();
    await submitJoinForm(mayaPage, code, "Maya");
    await expect(sharingSwitch).not.toBeChecked();
    await expect(mayaRow).toContainText("Checked in");
    await expect(mayaRow).not.toContainText("kg");
  });
});
