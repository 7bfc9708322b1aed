import { readdirSync } from "node:fs";
import path from "node:path";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { addDays } from "@/shared/lib/calendarDate";

import { createTestAccount } from "../../../../test/createTestAccount";
import { readStoredPhotos } from "../../../../test/progressPhotos";
import { openTab, pressControl, renderApp, resumeFromBackground, selectSegment } from "../../../../test/renderApp";
import { loadFormatVersion1 } from "../../../../test/stored-data/storedDataFixtures";
import { listMountedImages, listShownDates, renderUnlocked, renderWithPhotos } from "./photoScreenHelpers";

const DATES = ["2026-12-01", "2027-01-04"];
const PHOTO_QUERY = "?pose=front&date=2027-01-04";
const VAULT_ROUTES = readdirSync(path.resolve(__dirname, "../../../../app/(account)/(main)/vault")).map(
  fileName => `/vault/${path.parse(fileName).name}`,
);

describe.each(["/photos", ...VAULT_ROUTES])("a deep link to %s", route => {
  it("mounts no photo before unlocking", async () => {
    await renderWithPhotos(route + PHOTO_QUERY, DATES);
    expect(listMountedImages()).toHaveLength(0);
  });

  it("mounts photos after unlocking", async () => {
    await renderWithPhotos(route + PHOTO_QUERY, DATES);
    await pressControl("Unlock photos");
    expect(listMountedImages()).not.toHaveLength(0);
  });

  it("unmounts its photos in the background", async () => {
    await resumeFromBackground(await renderUnlocked(route + PHOTO_QUERY, DATES));
    expect(listMountedImages()).toHaveLength(0);
  });

  it("is covered in the app switcher", async () => {
    const services = await renderUnlocked(route + PHOTO_QUERY, DATES);
    await act(async () => services.appLifecycle.setState("inactive"));
    expect(screen.getByTestId("app-switcher-cover")).toBeOnTheScreen();
    expect(services.screenPrivacy.requestCount).toBe(1);
  });
});

describe("locking", () => {
  it("locks in the background while another tab is open", async () => {
    const services = await renderUnlocked("/photos", DATES);
    await openTab("Weight");
    await resumeFromBackground(services);
    expect(listMountedImages()).toHaveLength(0);
  });

  it("allows screenshots again on another tab", async () => {
    const services = await renderUnlocked("/photos", DATES);
    await openTab("Weight");
    expect(services.screenPrivacy.requestCount).toBe(0);
  });

  it("locks from the header", async () => {
    await renderUnlocked("/photos", DATES);
    await pressControl("Lock photos");
    expect(listMountedImages()).toHaveLength(0);
  });

  it.each([
    ["noDeviceLock", "Set a screen lock first"],
    ["failed", /couldn’t confirm it’s you/],
  ])("stays locked and explains the result %s", async (authResult, expectedText) => {
    await renderWithPhotos("/photos", DATES, { authResult });
    await pressControl("Unlock photos");
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listMountedImages()).toHaveLength(0);
  });
});

describe("grid", () => {
  it("lists photos newest first, with date and weight", async () => {
    await renderUnlocked("/photos", DATES, { weights: { "2027-01-04": 68.039 }, profile: { unit: "lb" } });
    const [newest, oldest] = screen.getAllByRole("button", { name: /^Front photo/ });
    expect(newest).toHaveTextContent("Mon 4 Jan150.0 lb");
    expect(oldest).toHaveTextContent("1 Dec 2026No weigh-in");
  });

  it("shows one pose at a time", async () => {
    await renderUnlocked("/photos", DATES);
    await selectSegment("Side");
    expect(screen.getByText("No side photos yet")).toBeOnTheScreen();
  });

  it("loads thumbnails without an image cache", async () => {
    await renderUnlocked("/photos", ["2027-01-04"]);
    expect(listMountedImages()[0].props).toMatchObject({
      cachePolicy: "none",
      source: [{ uri: expect.stringContaining("/user-1/thumbnail-") }],
    });
  });

  it("mounts only the visible thumbnails of 1,000 photos", async () => {
    await renderUnlocked(
      "/photos",
      Array.from({ length: 1000 }, (_, index) => addDays("2027-01-07", -index)),
    );
    expect(listMountedImages().length).toBeGreaterThan(0);
    expect(listMountedImages().length).toBeLessThan(60);
  });

  it("marks a photo whose file cannot be read", async () => {
    await renderUnlocked("/photos", ["2027-01-04"]);
    fireEvent(listMountedImages()[0], "error", { nativeEvent: { error: "No such file" } });
    expect(screen.getByLabelText("This photo couldn’t be opened")).toBeOnTheScreen();
  });
});

describe("viewer", () => {
  it("opens from the grid and steps to the earlier photo", async () => {
    const services = await renderUnlocked("/photos", DATES);
    await pressControl("Front photo, 4 Jan 2027");
    await pressControl("Earlier photo");
    expect(listShownDates(services)).toEqual(["2026-12-01"]);
  });

  it("deletes the record and both files after a confirmation", async () => {
    const services = await renderUnlocked("/photos", ["2027-01-04"]);
    await pressControl(/^Front photo/);
    await pressControl("Delete");
    expect(screen.getByText("No front photos yet")).toBeOnTheScreen();
    expect(readStoredPhotos(services)).toEqual([]);
    expect(await services.photoStore.listPhotos("user-1")).toEqual([]);
  });

  it("shows the neighbouring photo after a deletion", async () => {
    const services = await renderUnlocked(`/vault/photo${PHOTO_QUERY}`, DATES);
    await pressControl("Delete");
    expect(listShownDates(services)).toEqual(["2026-12-01"]);
  });

  it("keeps the photo when the deletion is declined", async () => {
    const services = await renderUnlocked(`/vault/photo${PHOTO_QUERY}`, DATES);
    services.dialogs.answer = false;
    await pressControl("Delete");
    expect(readStoredPhotos(services)).toHaveLength(2);
  });

  it("explains a link with invalid parameters", async () => {
    await renderUnlocked("/vault/photo?pose=top&date=2027-13-45", DATES);
    expect(screen.getByText("This photo isn’t here")).toBeOnTheScreen();
  });
});

it("deletes the file of an interrupted save at start", async () => {
  const { services } = loadFormatVersion1();
  await services.photoStore.putPhoto("user-1", "interrupted.jpg", "source");
  await renderApp(services, "/photos");
  expect(await services.photoStore.listPhotos("user-1")).toEqual([]);
});

it("deletes leftover temporary files at start", async () => {
  const { services } = createTestAccount();
  services.fileSharing.writeTextFile("timelapse.mp4", "video");
  await renderApp(services, "/photos");
  expect(services.temporaryFiles.files.size).toBe(0);
});
