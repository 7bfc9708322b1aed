import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../../test/createTestAccount";
import { readStoredPhotos, saveTestPhotos } from "../../../../test/progressPhotos";
import { doublePressControl, pressControl, renderApp } from "../../../../test/renderApp";
import { selectDate } from "./photoScreenHelpers";

/** Edits the front photo of 2027-01-04. That date has a side photo too, and 2026-12-01 has a front photo. */
async function openEditor(accountOptions) {
  const account = createTestAccount(accountOptions);
  await saveTestPhotos(account, ["2026-12-01", "2027-01-04"]);
  await saveTestPhotos(account, ["2027-01-04"], { pose: "side" });
  await renderApp(account.services, "/vault/photo?pose=front&date=2027-01-04");
  await pressControl("Unlock photos");
  await pressControl("Edit");
  return account.services;
}

/** Maps each photo's current pose and date to its contents, which name the original ones. */
async function readContents(services) {
  const entries = readStoredPhotos(services).map(async ({ pose, date, localPath }) => [
    `${pose}-${date}`,
    await services.photoStore.getPhoto("user-1", localPath),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function saveDate(date) {
  await selectDate(/^Photo date/, date);
  await pressControl("Save");
}

test("a photo moves to another pose and month", async () => {
  const services = await openEditor();
  await pressControl("Back", "radio");
  await saveDate("2026-11-02");
  expect(await readContents(services)).toEqual({
    "back-2026-11-02": "front-2027-01-04",
    "front-2026-12-01": "front-2026-12-01",
    "side-2027-01-04": "side-2027-01-04",
  });
});

test("the viewer follows the moved photo", async () => {
  await openEditor();
  await saveDate("2026-11-02");
  expect(screen.getByRole("img", { name: "Front photo, 2 Nov 2026" })).toBeOnTheScreen();
});

test("two photos of one date swap their poses, also after a double tap", async () => {
  const services = await openEditor();
  await pressControl("Side", "radio");
  await doublePressControl("Save");
  expect(await readContents(services)).toMatchObject({
    "front-2027-01-04": "side-2027-01-04",
    "side-2027-01-04": "front-2027-01-04",
  });
});

test("a confirmed replacement deletes the other date's photo and its files", async () => {
  const services = await openEditor();
  await saveDate("2026-12-01");
  expect(await readContents(services)).toMatchObject({ "front-2026-12-01": "front-2027-01-04" });
  expect(await services.photoStore.listPhotos("user-1")).toHaveLength(4);
});

test("a declined replacement changes nothing", async () => {
  const services = await openEditor();
  const expectedContents = await readContents(services);
  services.dialogs.answer = false;
  await saveDate("2026-12-01");
  expect(await readContents(services)).toEqual(expectedContents);
});

test.each([
  ["a second date of a week", "2027-01-05", "/paywall"],
  ["an unused week", "2026-11-02", "/vault/photo"],
])("a free user's move to %s (%s) ends on %s", async (_, date, expectedPath) => {
  await openEditor({ isSubscriber: false });
  await saveDate(date);
  expect(screen).toHavePathname(expectedPath);
});
