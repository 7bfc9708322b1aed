import { expect, getButton, getText, openTab, test } from "../support/fixtures";
import { createPair, signUpAndOpenPartners, submitJoinForm } from "../support/partners";

test("two new accounts pair up, nudge, share a weight and part", async ({ page: samPage, secondPage: mayaPage }) => {
  test.slow();
  await Promise.all([signUpAndOpenPartners(samPage), signUpAndOpenPartners(mayaPage)]);
  const mayaRow = samPage.getByRole("listitem", { name: "Maya" });

  await test.step("Maya joins with Sam's code", async () => {
    const code = await createPair(samPage, "Sam");
    await getButton(mayaPage, "Join with a code").click();
    await submitJoinForm(mayaPage, code.toLowerCase(), "Maya");
    await expect(mayaPage.getByRole("switch", { name: "Share with Sam" })).not.toBeChecked();
    await getButton(samPage, "Back").click();
    await expect(mayaRow).toContainText("Not yet today");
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
    await mayaPage.getByRole("switch", { name: "Share with Sam" }).click();
    await expect(mayaRow).toContainText("68.4 kg");
    expect(await samPage.evaluate(() => JSON.stringify(localStorage))).not.toContain("68.4");
    await mayaPage.getByRole("switch", { name: "Share with Sam" }).click();
    await expect(mayaRow).not.toContainText("kg");
  });

  await test.step("Maya leaves", async () => {
    await getButton(mayaPage, "Leave pair").click();
    await expect(getText(mayaPage, "Steadier together")).toBeVisible();
    await expect(mayaRow).toBeHidden();
  });
});
