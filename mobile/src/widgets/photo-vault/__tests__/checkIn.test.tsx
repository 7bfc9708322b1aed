import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { cameraMock } from "../../../../test/cameraMock";
import { readStoredPhotos } from "../../../../test/progressPhotos";
import { advanceTimers, pressControl, renderApp, selectSegment } from "../../../../test/renderApp";
import {
  backgroundAndResume,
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
    ["on Skip", () => pressControl("Skip")],
    ["on another pose", () => pressControl("Back", "radio")],
    ["on another date", () => selectDate(/^Photo date/, "2026-12-01")],
    ["in the background", backgroundAndResume],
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

  it.each(["2026-12-24", "2027-01-07"])("keeps the chosen date %s for a library photo", async date => {
    const services = await renderWithPhotos("/check-in", []);
    await selectDate(/^Photo date/, date);
    await importPhoto(services, "2025-06-01");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date }]);
  });

  it("keeps the route's past date for a library photo", async () => {
    const services = await renderWithPhotos("/check-in?date=2026-12-24", []);
    await importPhoto(services, "2025-06-01");
    await pressControl("Save front photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2026-12-24" }]);
  });

  it("keeps one date for poses taken across midnight", async () => {
    const services = await renderWithPhotos("/check-in", [], { time: "2027-01-07T23:59", isSubscriber: false });
    await takeAndSavePhoto();
    services.clock.setTime("2027-01-08T00:00");
    await advanceTimers(60_000);
    await takeAndSavePhoto();
    expect(readStoredPhotos(services).map(photo => photo.date)).toEqual(["2027-01-07", "2027-01-07"]);
  });

  it("uses the new date when the app resumes the next morning", async () => {
    const services = await renderWithPhotos("/check-in", [], { time: "2027-01-07T23:50" });
    services.clock.setTime("2027-01-08T07:00");
    await backgroundAndResume(services);
    await takeAndSavePhoto();
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2027-01-08" }]);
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

  it("opens the camera again in the next week, with the last photo as the overlay", async () => {
    const services = await renderWithPhotos("/check-in", ["2027-01-03"], { isSubscriber: false });
    expect(listShownDates(services)).toEqual(["2027-01-03"]);
  });

  it("imports a library photo of an unused week while this week is used", async () => {
    const services = await renderWithPhotos("/check-in", [], FREE_ACCOUNT);
    services.images.pickedImage.captureDate = "2025-06-01";
    await pressControl("Side photo from your library");
    await pressControl("Save side photo");
    expect(readStoredPhotos(services)).toMatchObject([{ date: "2025-06-01", pose: "side" }]);
  });

  it("opens the paywall for a library photo in a used week that spans the new year", async () => {
    const services = await renderWithPhotos("/check-in", ["2026-12-29"], { isSubscriber: false });
    await importPhoto(services, "2027-01-02");
    await pressControl("Save front photo");
    expect(screen).toHavePathname("/paywall");
    expect(readStoredPhotos(services)).toHaveLength(1);
  });
});
