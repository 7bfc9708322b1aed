import { fireEvent, screen } from "@testing-library/react-native";

import { toLocalInstant } from "@/shared/lib/calendarDate";

import { createTestAccount } from "../../../../test/createTestAccount";
import { readStoredPhotos, saveTestPhotos } from "../../../../test/progressPhotos";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";

/** Opens `url` for an account that has a front photo on each of `photoDates`. */
export async function renderWithPhotos(url: string, photoDates: string[], options = {}) {
  const { alignment, authResult = "authenticated", ...accountOptions } = options;
  const account = createTestAccount(accountOptions);
  await saveTestPhotos(account, photoDates, { alignment });
  account.services.deviceAuth.result = authResult;
  await renderApp(account.services, url);
  return account.services;
}

export async function renderUnlocked(url: string, photoDates: string[], options = {}) {
  const services = await renderWithPhotos(url, photoDates, options);
  await pressControl("Unlock photos");
  return services;
}

/** Includes the images of screens that another screen covers. */
export function listMountedImages() {
  return screen.queryAllByTestId("private-image", { includeHiddenElements: true });
}

/** Returns the date of each stored photo on the current screen. */
export function listShownDates(services) {
  const photos = readStoredPhotos(services);
  return screen
    .queryAllByTestId("private-image")
    .flatMap(image => photos.filter(photo => image.props.source[0].uri.endsWith(photo.localPath)))
    .map(photo => photo.date);
}

export async function selectDate(chipName: RegExp, date: string) {
  await pressControl(chipName);
  fireEvent(screen.getByTestId("date-time-picker"), "select", toLocalInstant(date));
  await advanceTimers();
}

export async function takeAndSavePhoto() {
  await pressControl("Take photo");
  await pressControl(/^Save \w+ photo$/);
}

export async function importPhoto(services, captureDate: string | null) {
  services.images.pickedImage = { uri: "file:///cache/picked.jpg", captureDate };
  await pressControl("Choose from library");
}
