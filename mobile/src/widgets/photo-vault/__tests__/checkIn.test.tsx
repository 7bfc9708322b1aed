import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { cameraMock } from "../../../../test/cameraMock";
import { readStoredPhotos } from "../../../../test/progressPhotos";
import {
  advanceTimers,
  pressControl,
  renderApp,
  resumeFromBackground,
  selectSegment,
} from "../../../../test/renderApp";
import {
  importPhoto,
  listMountedImages,
  listShownDates,
  renderWithPhotos,
  selectDate,
  takeAndSavePhoto,
} from "./photoScreenHelpers";

describe("poses", () => {
  it("takes front, side and back in order", async () => {
    const services = await renderWithPhotos("/check-in", []);
    for (const pose of ["front", "side", "back"]) {
      await pressControl("Take photo");
      await pressControl(`Save ${pose} photo`);
    }
    expect(readStoredPhotos(services).map(photo => photo.pose)).toEqual(["back", "front", "side"]);
  });

  it("closes after the last pose, without asking to discard", async () => {
    const services = await renderWithPhotos("/photos", ["2027-01-07"]);
    await pressControl("Take photos");
    await takeAndSavePhoto();
    await takeAndSavePhoto();
    expect(screen).toHavePathname("/photos");
    expect(screen.getByText("2 photos saved")).toBeOnTheScreen();
    expect(services.dialogs.confirmations).toEqual([]);
  });

  it("stays on the pose while older library photos are imported", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await importPhoto(services, "2025-06-01");
    await pressControl("Save front photo");
    expect(screen.getByText("Front photo saved to 1 June 2025")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Front" })).toBeChecked();
  });

  it("moves past a pose that a newly selected date already has", async () => {
    await renderWithPhotos("/check-in", ["2027-01-04"]);
    await selectDate(/^Photo date/, "2027-01-04");
    expect(screen.getByRole("radio", { name: "Side" })).toBeChecked();
  });

  it("starts a newly selected date at its first pose, not at today's next one", async () => {
    await renderWithPhotos("/check-in", ["2027-01-07"]);
    await selectDate(/^Photo date/, "2026-12-01");
    expect(screen.getByRole("radio", { name: "Front" })).toBeChecked();
  });

  it("keeps a pose that the user chose before the date", async () => {
    await renderWithPhotos("/check-in", []);
    await pressControl("Back", "radio");
    await selectDate(/^Photo date/, "2026-12-01");
    expect(screen.getByRole("radio", { name: "Back" })).toBeChecked();
  });

  it("lets the pose of a library photo be corrected before saving", async () => {
    const services = await renderWithPhotos("/check-in", ["2027-01-07"]);
    await importPhoto(services, "2025-06-01");
    await selectSegment("Front");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)[0]).toMatchObject({ date: "2025-06-01", pose: "front" });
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

  function renderWithLockedVault() {
    return renderWithPhotos("/check-in", ["2027-01-04"], { authResult: "cancelled" });
  }

  it("is absent from the camera while the vault is locked", async () => {
    const services = await renderWithLockedVault();
    expect(listShownDates(services)).toEqual([]);
  });

  it("is absent from a captured photo while the vault is locked", async () => {
    const services = await renderWithLockedVault();
    await pressControl("Take photo");
    expect(listShownDates(services)).toEqual([]);
  });

  it("appears once the vault is unlocked", async () => {
    const services = await renderWithLockedVault();
    await pressControl("Take photo");
    services.deviceAuth.result = "authenticated";
    await pressControl("Show last photo");
    expect(listShownDates(services)).toEqual(["2027-01-04"]);
  });

  it("disappears in the background, without a new prompt on return", async () => {
    const services = await renderWithPhotos("/check-in", ["2027-01-04"]);
    await resumeFromBackground(services);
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
    ["on Skip", () => pressControl("Skip")],
    ["on another pose", () => pressControl("Back", "radio")],
    ["on another date", () => selectDate(/^Photo date/, "2026-12-01")],
    ["in the background", resumeFromBackground],
  ])("cancels the self-timer %s", async (_, cancelTimer) => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Self-timer: off");
    await pressControl("Take photo");
    await cancelTimer(services);
    for (let second = 0; second < 4; second += 1) await advanceTimers(1000);
    expect(cameraMock.pictureCount).toBe(0);
  });

  it("takes no photo when the self-timer ends under another screen", async () => {
    await renderWithPhotos("/check-in", []);
    await pressControl("Self-timer: off");
    await pressControl("Take photo");
    await act(async () => router.navigate("/weigh-in"));
    for (let second = 0; second < 4; second += 1) await advanceTimers(1000);
    expect(cameraMock.pictureCount).toBe(0);
  });

  it("restores the flipped camera after a restart", async () => {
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

  it("links to the app's settings", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Open Settings");
    expect(services.externalLinks.calls).toEqual([["openAppSettings"]]);
  });

  it("opens the camera after it is allowed in Settings", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await pressControl("Open Settings");
    cameraMock.permission = "granted";
    await resumeFromBackground(services);
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });

  it("still imports from the library", async () => {
    const services = await renderWithPhotos("/check-in", []);
    await importPhoto(services, null);
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });
});
