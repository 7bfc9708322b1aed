import { act, screen } from "@testing-library/react-native";

import { cameraMock } from "../../../../test/cameraMock";
import { readStoredPhotos } from "../../../../test/progressPhotos";
import { advanceTimers, pressControl, renderApp } from "../../../../test/renderApp";
import {
  backgroundAndResume,
  listMountedImages,
  listShownDates,
  renderWithPhotos,
  selectDate,
} from "./photoScreenHelpers";

async function takeAndSavePhoto() {
  await pressControl("Take photo");
  await pressControl(/^Save \w+ photo$/);
}

async function importPhoto(services, captureDate: string | null) {
  services.images.pickedImage = { uri: "file:///cache/picked.jpg", captureDate };
  await pressControl("Choose from library");
}

describe("poses", () => {
  it("takes front, side and back in order, then closes", async () => {
    const services = await renderWithPhotos("/photos", []);
    await pressControl("Take photos");
    for (const pose of ["front", "side", "back"]) {
      await pressControl("Take photo");
      await pressControl(`Save ${pose} photo`);
    }
    expect(readStoredPhotos(services).map(photo => photo.pose)).toEqual(["back", "front", "side"]);
    expect(screen).toHavePathname("/photos");
    expect(screen.getByText("3 photos saved")).toBeOnTheScreen();
    expect(services.dialogs.confirmations).toEqual([]);
  });

  it("skips a pose", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Skip");
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ pose: "side" }]);
  });

  it("resumes at the first pose without a photo", async () => {
    await renderWithPhotos("/check-in", ["2027-01-07"]);
    expect(screen.getByRole("radio", { name: "Side" })).toBeChecked();
  });

  it("keeps the existing photo when its replacement is declined", async () => {
    const services = await renderWithPhotos("/check-in", ["2027-01-07"]);
    const expectedPhotos = readStoredPhotos(services);
    services.dialogs.answer = false;
    await pressControl("Front, has a photo", "radio");
    await takeAndSavePhoto();
    expect(services.dialogs.confirmations).toMatchObject([{ title: "Replace this photo?" }]);
    expect(readStoredPhotos(services)).toEqual(expectedPhotos);
  });
});

describe("overlay", () => {
  it("shows the last photo of the pose at 30%", async () => {
    const services = await renderWithPhotos("/check-in", ["2026-12-01", "2027-01-04"]);
    expect(listShownDates(services)).toEqual(["2027-01-04"]);
    expect(screen.getByTestId("aligned-image")).toHaveStyle({ opacity: 0.3 });
  });

  it("is absent until the vault is unlocked", async () => {
    const services = await renderWithPhotos("/check-in", ["2027-01-04"], { authResult: "cancelled" });
    expect(listShownDates(services)).toEqual([]);
    await pressControl("Take photo");
    expect(listShownDates(services)).toEqual([]);
    services.deviceAuth.result = "authenticated";
    await pressControl("Show last photo");
    expect(listShownDates(services)).toEqual(["2027-01-04"]);
  });

  it("disappears in the background, without a new prompt on return", async () => {
    const services = await renderWithPhotos("/check-in", ["2027-01-04"]);
    await backgroundAndResume(services);
    expect(listMountedImages()).toHaveLength(0);
    expect(services.deviceAuth.promptCount).toBe(1);
  });

  it("explains that the phone has no lock", async () => {
    await renderWithPhotos("/check-in", ["2027-01-04"], { authResult: "noDeviceLock" });
    await pressControl("Show last photo");
    expect(screen.getByText(/Add a passcode/)).toBeOnTheScreen();
  });
});

describe("camera", () => {
  it("takes the photo when the self-timer ends", async () => {
    await renderWithPhotos("/check-in", []);
    await pressControl("Self-timer: off");
    await pressControl("Take photo");
    for (const remainingSeconds of ["3", "2", "1"]) {
      expect(screen.getByText(remainingSeconds)).toBeOnTheScreen();
      await advanceTimers(1000);
    }
    expect(cameraMock.pictureCount).toBe(1);
  });

  it.each([
    ["from the shutter", () => pressControl("Stop timer")],
    ["in the background", backgroundAndResume],
  ])("cancels the self-timer %s", async (_, cancelTimer) => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Self-timer: off");
    await pressControl("Take photo");
    await cancelTimer(services);
    for (let second = 0; second < 4; second += 1) await advanceTimers(1000);
    expect(cameraMock.pictureCount).toBe(0);
  });

  it("remembers the flipped camera after a restart", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Flip camera");
    screen.unmount();
    await renderApp(services, "/check-in");
    expect(cameraMock.props).toMatchObject({ facing: "back", mirror: false });
  });

  it("reports a failed capture and stays usable", async () => {
    await renderWithPhotos("/check-in", []);
    cameraMock.picture = new Error("Capture failed");
    await pressControl("Take photo");
    expect(screen.getByText(/couldn’t take that photo/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });

  it("points to the library when the camera cannot start", async () => {
    await renderWithPhotos("/check-in", []);
    act(() => cameraMock.props.onMountError({ message: "Camera in use" }));
    expect(screen.getByText(/camera isn’t available/)).toBeOnTheScreen();
  });
});

describe("denied camera permission", () => {
  beforeEach(() => void Object.assign(cameraMock, { permission: "undetermined", promptAnswer: "denied" }));

  it("opens the camera after it is allowed in Settings", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Open Settings");
    expect(services.externalLinks.calls).toEqual([["openAppSettings"]]);
    cameraMock.permission = "granted";
    await backgroundAndResume(services);
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });

  it("still imports from the library", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await importPhoto(services, null);
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });
});

describe("dates", () => {
  it.each([
    ["2026-12-24", "2026-12-24"],
    ["2027-01-08", "2027-01-07"],
    ["yesterday", "2027-01-07"],
  ])("saves to the route's date %s as %s", async (parameter, expectedDate) => {
    const services = await renderWithPhotos(`/check-in?date=${parameter}`, []);
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ date: expectedDate }]);
  });

  it.each([
    ["2025-06-01", "2025-06-01"],
    ["2031-01-01", "2027-01-07"],
    [null, "2027-01-07"],
  ])("dates a library photo with capture date %s as %s", async (captureDate, expectedDate) => {
    const services = await renderWithPhotos("/check-in", []);
    await importPhoto(services, captureDate);
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: expectedDate }]);
  });

  it("lets the user change the suggested date", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await importPhoto(services, "2025-06-01");
    await selectDate(/^Photo date: 1 Jun 2025/, "2025-06-03");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2025-06-03" }]);
  });
});

describe("free weekly limit", () => {
  const FREE_ACCOUNT = { isSubscriber: false, weights: { "2027-01-04": 70 } };

  it("offers the plans instead of the camera on a second date", async () => {
    await renderWithPhotos("/check-in", ["2027-01-05"], { isSubscriber: false });
    expect(cameraMock.props).toBeNull();
    await pressControl("See plans");
    expect(screen).toHavePathname("/paywall");
  });

  it("keeps the week's check-in date open", async () => {
    const services = await renderWithPhotos("/check-in", [], FREE_ACCOUNT);
    await pressControl("Add photos to Monday");
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2027-01-04" }]);
  });

  it("opens the paywall for a library photo in a used week that spans the new year", async () => {
    const services = await renderWithPhotos("/check-in", ["2026-12-29"], { isSubscriber: false });
    await importPhoto(services, "2027-01-02");
    await pressControl("Save front photo");
    expect(screen).toHavePathname("/paywall");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });
});

describe("unsaved photo", () => {
  it.each(["Save front photo", "Retake", "Close"])("leaves no temporary file after %s", async buttonName => {
    const services = await renderWithPhotos("/photos", []);
    await pressControl("Take photos");
    await importPhoto(services, null);
    expect(services.temporaryFiles.files.size).toBe(1);
    await pressControl(buttonName);
    expect(services.temporaryFiles.files.size).toBe(0);
  });

  it("is stored re-encoded, not as the camera's original", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await takeAndSavePhoto();
    const base64 = await services.photoStore.getPhoto("user-1", readStoredPhotos(services)[0].localPath);
    expect(atob(base64)).toContain("JPEG of 1600 px");
    expect(services.temporaryFiles.deletedUris).toContain(cameraMock.picture.uri);
  });

  it("is locked in the background, and kept for after unlocking", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Take photo");
    await backgroundAndResume(services);
    expect(listMountedImages()).toHaveLength(0);
    await pressControl("Unlock photos");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });

  it("is not locked by Android's picker, which sends the app to the background", async () => {
    const { appLifecycle, images } = await renderWithPhotos("/check-in", []);
    const { pickedImage } = images;
    images.pickedImage = new Promise(resolve =>
      appLifecycle.subscribe(state => state === "active" && resolve(pickedImage)),
    );
    await pressControl("Choose from library");
    await backgroundAndResume({ appLifecycle });
    expect(screen.getByRole("button", { name: "Save front photo" })).toBeOnTheScreen();
  });

  it("survives a full disk, and saves once there is space", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Take photo");
    services.temporaryFiles.remainingWriteCount = 2;
    await pressControl("Save front photo");
    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(readStoredPhotos(services)).toEqual([]);

    services.temporaryFiles.remainingWriteCount = Infinity;
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toHaveLength(1);
    expect(await services.photoStore.listPhotos("user-1")).toHaveLength(2);
  });
});
