import { captureScreen, expect, getButton, getText, signInTestAccount, test } from "../support/fixtures";

async function openReminders(page, account) {
  await signInTestAccount(page, account);
  await getButton(page, "Settings").click();
  await getButton(page, /^Reminders/).click();
}

function pressSwitch(page, name) {
  return page.getByRole("switch", { name, exact: true }).click();
}

test("reminders", async ({ page }) => {
  await openReminders(page, "Subscriber");
  await captureScreen(page, "reminders-off");
  await pressSwitch(page, "Morning weigh-in");
  await pressSwitch(page, "Lunch");
  await captureScreen(page, "reminders-on");
  await getButton(page, /^Lunch time/).click();
  await captureScreen(page, "reminders-time");
});

test("reminders of a free user without permission", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("dev.notificationPermission", "denied"));
  await openReminders(page, "Free user");
  await pressSwitch(page, "Morning weigh-in");
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await captureScreen(page, "reminders-denied");
  await getButton(page, "Back").click();
  await captureScreen(page, "reminders-denied-row");
});

test("health store", async ({ page }) => {
  await signInTestAccount(page, "Free user");
  await getButton(page, "Settings").click();
  for (const [access, message] of [
    ["denied", /^Sync is off because/],
    ["updateRequired", /^Install or update/],
    ["unavailable", /isn’t available on this phone/],
  ]) {
    await page.evaluate(value => localStorage.setItem("dev.healthAccess", value), access);
    await pressSwitch(page, "Apple Health");
    await getText(page, message).evaluate(element => element.scrollIntoView({ block: "center" }));
    await captureScreen(page, `health-${access}`);
  }
});
