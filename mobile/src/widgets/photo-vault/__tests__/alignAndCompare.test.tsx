import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { DEFAULT_ALIGNMENT } from "@/shared/lib/photoAlignment";

import { readStoredPhotos } from "../../../../test/progressPhotos";
import { advanceTimers, pressControl, resumeFromBackground, selectSegment } from "../../../../test/renderApp";
import { listShownDates, renderUnlocked } from "./photoScreenHelpers";

const DATES = ["2026-11-02", "2026-12-01", "2027-01-04"];
/** Jest has no layout pass, so a frame keeps the window's width. */
const FRAME_WIDTH = Dimensions.get("window").width;

async function performGesture(testId: string, events: object[]) {
  const startEvent = { translationX: 0, translationY: 0, scale: 1, rotation: 0 };
  act(() => fireGestureHandler(getByGestureTestId(testId), [startEvent, startEvent, ...events]));
  await advanceTimers();
}

describe("realign", () => {
  const URL = "/vault/align?pose=front&date=2027-01-04";

  async function saveAlignment(services) {
    await pressControl("Save");
    return readStoredPhotos(services).at(-1);
  }

  it("shows the previous photo over the edited one", async () => {
    expect(listShownDates(await renderUnlocked(URL, DATES))).toEqual(["2027-01-04", "2026-12-01"]);
  });

  it.each([
    ["Move left", "offsetX", -0.01],
    ["Move right", "offsetX", 0.01],
    ["Move up", "offsetY", -0.0075],
    ["Move down", "offsetY", 0.0075],
    ["Zoom in", "scale", 1.02],
    ["Zoom out", "scale", 1 / 1.02],
    ["Rotate left", "rotationDeg", -1],
    ["Rotate right", "rotationDeg", 1],
  ])("%s changes %s", async (buttonName, field, expectedValue) => {
    const services = await renderUnlocked(URL, DATES);
    await pressControl(buttonName);
    expect(await saveAlignment(services)).toMatchObject({ [field]: expect.closeTo(expectedValue, 6) });
  });

  it("stores drag, pinch and rotation relative to the frame", async () => {
    const services = await renderUnlocked(URL, DATES);
    const [centerX, centerY] = [FRAME_WIDTH / 2, (FRAME_WIDTH * 2) / 3];
    await performGesture("align-pinch", [{ scale: 1.5, focalX: centerX, focalY: centerY }]);
    await performGesture("align-rotation", [{ rotation: Math.PI / 18, anchorX: centerX, anchorY: centerY }]);
    await performGesture("align-pan", [{ translationX: FRAME_WIDTH / 10, translationY: FRAME_WIDTH / 3 }]);
    expect(await saveAlignment(services)).toMatchObject({
      offsetX: expect.closeTo(0.1),
      offsetY: expect.closeTo(0.25),
      scale: expect.closeTo(1.5),
      rotationDeg: expect.closeTo(10),
    });
  });

  it("keeps an unsaved alignment through a relock", async () => {
    const services = await renderUnlocked(URL, DATES);
    await pressControl("Zoom in");
    await resumeFromBackground(services);
    await pressControl("Unlock photos");
    expect(await saveAlignment(services)).toMatchObject({ scale: 1.02 });
  });

  it.each([
    ["a button", () => pressControl("Zoom in")],
    ["a gesture", () => performGesture("align-pan", [{ translationX: 20, translationY: 0 }])],
  ])("stays open when the user declines to discard a change made with %s", async (_, changeAlignment) => {
    const services = await renderUnlocked(URL, DATES);
    services.dialogs.answer = false;
    await changeAlignment();
    await pressControl("Close");
    expect(services.dialogs.confirmations).toMatchObject([{ title: "Discard your changes?" }]);
    expect(screen.getByRole("button", { name: "Zoom in" })).toBeOnTheScreen();
  });

  it.each([
    ["Close without a change", ["Close"]],
    ["Save", ["Zoom in", "Save"]],
  ])("leaves without a question on %s", async (_, buttonNames) => {
    const services = await renderUnlocked(URL, DATES);
    for (const buttonName of buttonNames) await pressControl(buttonName);
    expect([services.dialogs.confirmations, screen.queryByRole("button", { name: "Zoom in" })]).toEqual([[], null]);
  });

  it("resets a stored alignment", async () => {
    const services = await renderUnlocked(URL, DATES, { alignment: { offsetX: 0.2, scale: 2, rotationDeg: 5 } });
    await pressControl("Reset");
    expect(await saveAlignment(services)).toMatchObject(DEFAULT_ALIGNMENT);
  });
});

describe("compare", () => {
  const WEIGHTS = { "2026-11-02": 72.04, "2027-01-04": 69.46 };

  function listComparedDates(services) {
    return listShownDates(services).slice(0, 2).reverse();
  }

  it("starts with the first and the latest photo", async () => {
    expect(listComparedDates(await renderUnlocked("/vault/compare", DATES))).toEqual(["2026-11-02", "2027-01-04"]);
  });

  it("labels a thumbnail with its year", async () => {
    await renderUnlocked("/vault/compare", DATES);
    expect(screen.getByRole("radio", { name: "1 December 2026" })).toHaveTextContent("1 Dec 2026");
  });

  it("shows the difference of the two displayed weights", async () => {
    await renderUnlocked("/vault/compare", DATES, { weights: WEIGHTS });
    expect(screen.getByRole("radio", { name: "Before, 2 Nov 2026, 72.0 kg" })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "After, 4 Jan 2027, 69.5 kg" })).toBeOnTheScreen();
    expect(screen.getByText("−2.5 kg")).toBeOnTheScreen();
    expect(screen.getByText("in 63 days")).toBeOnTheScreen();
  });

  it("shows no weight change when a date has no weigh-in", async () => {
    await renderUnlocked("/vault/compare", DATES, { weights: WEIGHTS });
    await pressControl("1 December 2026", "radio");
    expect(screen.getByText("days apart")).toBeOnTheScreen();
  });

  it("keeps the earlier photo on the before side", async () => {
    const services = await renderUnlocked("/vault/compare", DATES);
    await pressControl("1 December 2026", "radio");
    await pressControl(/^After/, "radio");
    await pressControl("2 November 2026", "radio");
    expect(listComparedDates(services)).toEqual(["2026-11-02", "2026-12-01"]);
  });

  it("keeps the selected pair through a relock", async () => {
    const services = await renderUnlocked("/vault/compare", DATES);
    await pressControl("1 December 2026", "radio");
    await resumeFromBackground(services);
    await pressControl("Unlock photos");
    expect(listComparedDates(services)).toEqual(["2026-12-01", "2027-01-04"]);
  });

  it("keeps the selected pair through a look at another pose", async () => {
    const services = await renderUnlocked("/vault/compare", DATES);
    await pressControl("1 December 2026", "radio");
    await selectSegment("Side");
    await selectSegment("Front");
    expect(listComparedDates(services)).toEqual(["2026-12-01", "2027-01-04"]);
  });

  it("never compares a photo with itself", async () => {
    const services = await renderUnlocked("/vault/compare", DATES);
    await pressControl("4 January 2027", "radio");
    expect(listComparedDates(services)).toEqual(["2026-11-02", "2027-01-04"]);
  });

  it.each([
    ["a drag", () => performGesture("wipe-pan", [{ x: FRAME_WIDTH / 4 }]), 25],
    ["a button", () => pressControl("Show more of the before photo"), 100],
    [
      "a screen reader",
      () =>
        fireEvent(screen.getByRole("adjustable"), "accessibilityAction", { nativeEvent: { actionName: "decrement" } }),
      40,
    ],
  ])("moves the divider with %s", async (_, moveDivider, expectedPercentage) => {
    await renderUnlocked("/vault/compare", DATES);
    await moveDivider();
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ now: expectedPercentage });
  });

  it("asks for a second photo", async () => {
    await renderUnlocked("/vault/compare", ["2027-01-04"]);
    expect(screen.getByText("Two photos make a comparison")).toBeOnTheScreen();
  });
});
