import { expect, getButton, getText, openTab, restoreConnection, test } from "../support/fixtures";
import { createPairAcrossTimeZones, submitJoinForm } from "../support/partners";

// The Firestore emulator can miss a write that commits while a listener starts.
test.describe.configure({ retries: 2 });

let samPage, mayaPage, mayaRow, sharingSwitch;

test.beforeEach(async ({ page, secondPage }) => {
  test.slow();
  [samPage, mayaPage] = [page, secondPage];
  await createPairAcrossTimeZones(samPage, mayaPage);
  for (const memberPage of [samPage, mayaPage]) await getButton(memberPage, "Back").click();
  await openTab(mayaPage, "Today");
  mayaRow = samPage.getByRole("listitem", { name: "Maya" });
  sharingSwitch = mayaPage.getByRole("switch", { name: "Share with Sam" });
});

async function saveMayaWeight() {
  for (const name of ["Weigh in", "6", "8", "Decimal mark", "4", "Save"]) await getButton(mayaPage, name).click();
}

async function shareMayaWeight() {
  await saveMayaWeight();
  await openTab(mayaPage, "Partners");
  await getButton(mayaPage, /^You and Sam/).click();
  await sharingSwitch.click();
  await mayaRow.getByText("68.4 kg").waitFor();
}

test("a nudge reaches a partner on another tab", async () => {
  await getButton(samPage, "Nudge Maya").click();
  await expect(getText(mayaPage, "Sam nudged you")).toBeVisible();
  await expect(mayaRow).toContainText("Nudged");
});

test("a weigh-in shows a tick on the partner's local day, and no weight", async () => {
  await saveMayaWeight();
  await expect(mayaRow).toContainText(/Checked in · \w+day\sthere/);
  await expect(mayaRow).not.toContainText("kg");
});

test("a shared weight is never stored", async () => {
  await shareMayaWeight();
  expect(await samPage.evaluate(() => JSON.stringify(localStorage))).not.toContain("68.4");
});

test("sharing that is switched off offline ends on reconnection", async () => {
  await shareMayaWeight();
  await mayaPage.context().setOffline(true);
  await sharingSwitch.click();
  await restoreConnection(mayaPage);
  await expect(mayaRow).not.toContainText("kg");
});

test("a friend who leaves and rejoins has her check-in, and sharing off", async () => {
  await shareMayaWeight();
  for (const name of ["Leave pair", "Join with a code"]) await getButton(mayaPage, name).click();
  for (const name of [/^You and a friend/, "Get a new code"]) await getButton(samPage, name).click();
  await submitJoinForm(mayaPage, await samPage.getByRole("img", { name: /^Code / }).textContent(), "Maya");
  await getButton(samPage, "Back").click();

  await expect(sharingSwitch).not.toBeChecked();
  await expect(mayaRow).toContainText("Checked in");
  await expect(mayaRow).not.toContainText("kg");
});
