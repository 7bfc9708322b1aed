import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../../../../test/createTestAccount";
import { readStoredPhotos, saveTestPhotos } from "../../../../test/progressPhotos";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";
import { listShownDates, takeAndSavePhoto } from "./photoScreenHelpers";

const INTACT_DATES = ["2026-11-02", "2026-12-01"];

/** The photo of 2027-01-04 has a record and a thumbnail, but no file. */
async function renderWithMissingFile(url) {
  const account = createTestAccount();
  const { services } = account;
  await saveTestPhotos(account, [...INTACT_DATES, "2027-01-04"]);
  await services.photoStore.deletePhoto("user-1", readStoredPhotos(services)[2].localPath);
  await renderApp(services, url);
  if (!url.startsWith("/check-in")) await pressControl("Unlock photos");
  return services;
}

test("the vault counts the missing photos and offers a restore", async () => {
  await renderWithMissingFile("/photos");
  expect(screen.getByText("1 photo isn’t on this phone")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Restore a backup" })).toBeOnTheScreen();
});

test("dismissing the card deletes only the records without a file", async () => {
  const services = await renderWithMissingFile("/photos");
  await pressControl("Forget missing photos");
  expect(readStoredPhotos(services).map(photo => photo.date)).toEqual(INTACT_DATES);
});

test("Compare starts with photos that have a file", async () => {
  const services = await renderWithMissingFile("/vault/compare");
  expect(listShownDates(services).slice(0, 2).reverse()).toEqual(INTACT_DATES);
});

test("the video omits the missing photo", async () => {
  await renderWithMissingFile("/vault/timelapse");
  await pressControl("Export video");
  expect(screen.getByTestId("video-encoder")).toHaveProp("frameCount", 2);
});

test("the camera's overlay is the last photo with a file", async () => {
  expect(listShownDates(await renderWithMissingFile("/check-in"))).toEqual(["2026-12-01"]);
});

test("a new photo replaces the missing one without a question", async () => {
  const services = await renderWithMissingFile("/check-in?date=2027-01-04");
  await takeAndSavePhoto();
  expect([services.dialogs.confirmations, readStoredPhotos(services).length]).toEqual([[], 3]);
});

describe("file checks", () => {
  let hasPhoto;
  beforeEach(async () => {
    const account = createTestAccount();
    await saveTestPhotos(account, INTACT_DATES);
    hasPhoto = jest.spyOn(account.services.photoStore, "hasPhoto");
    await renderApp(account.services, "/photos");
  });

  test("none delays the locked screen", () => {
    expect(screen.getByRole("button", { name: "Unlock photos" })).toBeOnTheScreen();
    expect(hasPhoto).not.toHaveBeenCalled();
  });

  test("those made while the vault is locked are not repeated on unlocking", async () => {
    await advanceTimers(100);
    hasPhoto.mockClear();
    await pressControl("Unlock photos");
    expect(hasPhoto).not.toHaveBeenCalled();
  });
});
