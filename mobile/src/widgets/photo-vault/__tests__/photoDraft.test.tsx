import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { cameraMock } from "../../../../test/cameraMock";
import { createTestAccount } from "../../../../test/createTestAccount";
import { readStoredPhotos } from "../../../../test/progressPhotos";
import {
  advanceTimers,
  pressControl,
  renderApp,
  restartApp,
  resumeFromBackground,
  selectSegment,
} from "../../../../test/renderApp";
import { importPhoto, listMountedImages, renderWithPhotos, takeAndSavePhoto } from "./photoScreenHelpers";

// Unlike the real hook, Reanimated's mock returns a new shared value on each render.
beforeEach(() => {
  const reanimated = jest.requireMock("react-native-reanimated");
  const createSharedValue = reanimated.useSharedValue;
  jest.spyOn(reanimated, "useSharedValue").mockImplementation(function useSharedValue(initialValue) {
    return useState(() => createSharedValue(initialValue))[0];
  });
});
afterEach(() => jest.restoreAllMocks());

function resolveOnResume({ appLifecycle }, value) {
  return new Promise(resolve => appLifecycle.subscribe(state => state === "active" && resolve(value)));
}

describe("unsaved photo", () => {
  it("is covered against the second tap of a double tap on the shutter", async () => {
    await renderWithPhotos("/check-in", []);
    await pressControl("Take photo");
    expect(screen.getByTestId("double-tap-guard")).toBeOnTheScreen();
  });

  async function importDraftPhoto() {
    const services = await renderWithPhotos("/photos", []);
    await pressControl("Take photos");
    await importPhoto(services, null);
    return services;
  }

  it("holds one temporary file", async () => {
    const services = await importDraftPhoto();
    expect(services.temporaryFiles.files.size).toBe(1);
  });

  it.each(["Save front photo", "Retake", "Close"])("leaves no temporary file after %s", async buttonName => {
    const services = await importDraftPhoto();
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

  async function takePhotoAndResume() {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Take photo");
    await resumeFromBackground(services);
    return services;
  }

  it("is locked in the background", async () => {
    await takePhotoAndResume();
    expect(listMountedImages()).toHaveLength(0);
  });

  it("can be saved after unlocking", async () => {
    const services = await takePhotoAndResume();
    await pressControl("Unlock photos");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });

  it("is locked when the app was left while the camera was still capturing it", async () => {
    const services = await renderWithPhotos("/check-in", []);
    cameraMock.picture = resolveOnResume(services, cameraMock.picture);
    await pressControl("Take photo");
    await resumeFromBackground(services);
    expect(screen.getByText("Your photos are locked")).toBeOnTheScreen();
    expect(listMountedImages()).toHaveLength(0);
  });

  it("keeps its alignment while it is locked", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Take photo");
    await pressControl("Rotate right");
    await resumeFromBackground(services);
    await pressControl("Unlock photos");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ rotationDeg: 1 }]);
  });

  it("does not inherit the alignment of the previous one", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Take photo");
    await pressControl("Rotate right");
    await pressControl("Retake");
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ rotationDeg: 0 }]);
  });

  it("can be retaken after the background on a phone without a lock", async () => {
    const services = await renderWithPhotos("/check-in", [], { authResult: "noDeviceLock" });
    await pressControl("Take photo");
    await resumeFromBackground(services);
    await pressControl("Discard photo and retake");
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toHaveLength(1);
  });

  it("is not locked by Android's picker, which sends the app to the background", async () => {
    const services = await renderWithPhotos("/check-in", []);
    services.images.pickedImage = resolveOnResume(services, services.images.pickedImage);
    await pressControl("Choose from library");
    await resumeFromBackground(services);
    expect(screen.getByRole("button", { name: "Save front photo" })).toBeOnTheScreen();
  });

  async function savePhotoOnFullDisk() {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Take photo");
    services.temporaryFiles.remainingWriteCount = 2;
    await pressControl("Save front photo");
    return services;
  }

  it("shows a failed save on a full disk", async () => {
    const services = await savePhotoOnFullDisk();
    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(readStoredPhotos(services)).toEqual([]);
  });

  it("is kept on a full disk, and saves once there is space", async () => {
    const services = await savePhotoOnFullDisk();
    services.temporaryFiles.remainingWriteCount = Infinity;
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toHaveLength(1);
    expect(await services.photoStore.listPhotos("user-1")).toHaveLength(2);
  });
});

describe("unsaved photo after a restart", () => {
  let services, app;
  beforeEach(async () => {
    ({ services } = createTestAccount());
    app = await renderApp(services, "/check-in");
    await importPhoto(services, "2026-12-01");
  });

  it("is locked", async () => {
    await restartApp(app, services, "/check-in");
    expect(screen.getByText("Your photos are locked")).toBeOnTheScreen();
    expect(listMountedImages()).toHaveLength(0);
  });

  it("is saved with its date, pose and alignment after unlocking", async () => {
    await selectSegment("Side");
    await pressControl("Rotate right");
    await resumeFromBackground(services);
    await restartApp(app, services, "/check-in");
    await pressControl("Unlock photos");
    await pressControl("Save side photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2026-12-01", pose: "side", rotationDeg: 1 }]);
    expect(await services.photoStore.listPhotos("user-1")).toHaveLength(2);
  });

  it("leaves no file when it is discarded", async () => {
    await restartApp(app, services, "/check-in");
    await pressControl("Discard photo and retake");
    expect(await services.photoStore.listPhotos("user-1")).toEqual([]);
  });

  it.each([
    { startTime: "2027-01-07T23:00", expectedFileCount: 1 },
    { startTime: "2027-01-09T09:00", expectedFileCount: 0 },
  ])("has $expectedFileCount files after a start at $startTime", async ({ startTime, expectedFileCount }) => {
    services.clock.setTime(startTime);
    await restartApp(app, services);
    await advanceTimers(5000);
    expect(await services.photoStore.listPhotos("user-1")).toHaveLength(expectedFileCount);
  });
});
