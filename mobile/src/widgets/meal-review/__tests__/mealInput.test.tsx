import { act, fireEvent, screen } from "@testing-library/react-native";

import { cameraMock } from "../../../../test/cameraMock";
import { createTestServices } from "../../../../test/createTestServices";
import {
  createDeferred,
  listAnalysisRequests,
  queryReviewHeading,
  startMealScan,
  submitDescription,
} from "../../../../test/mealScanActions";
import { pressControl, selectSegment, typeText } from "../../../../test/renderApp";

const ORIGINAL_URI = "file:///cache/Camera/meal.jpg";
const DOWNSCALED_URI = "file:///cache/encoded-1.jpg";

describe("input", () => {
  test("the shutter sends the downscaled photo with its note and scale hint", async () => {
    const { services } = await startMealScan();
    const scaleHint = { distanceCm: 35, longSideCm: 48.7 };
    services.MealCamera.photo.scaleHint = scaleHint;

    await typeText("Note (optional)", " fried in butter ");
    await pressControl("Take photo");

    const [{ imageBase64, ...otherFields }] = listAnalysisRequests(services);
    expect(atob(imageBase64)).toContain("JPEG of 1024 px");
    expect(otherFields).toEqual({
      note: "fried in butter",
      scaleHint,
      timeZone: services.clock.getTimeZone(),
      region: services.region.getRegionCode(),
      acceptsPartialItems: true,
      scanId: expect.any(String),
      lostScanIds: [],
    });
  });

  test("a double tap on the shutter sends one request", async () => {
    const { services } = await startMealScan();
    const shutter = screen.getByRole("button", { name: "Take photo" });

    await act(async () => [1, 2].forEach(() => fireEvent.press(shutter)));

    expect(listAnalysisRequests(services)).toHaveLength(1);
  });

  test("the flash button turns the flash on", async () => {
    await startMealScan();

    await pressControl("Turn flash on");

    expect(screen.getByTestId("meal-camera")).toHaveProp("isFlashOn", true);
  });

  test("a library photo is shown before anything is sent", async () => {
    const { services } = await startMealScan();

    await pressControl("Choose from library");

    expect(screen.getByLabelText("Your meal photo")).toBeVisible();
    expect(listAnalysisRequests(services)).toEqual([]);
  });

  test("a description is sent without the photo of the other mode", async () => {
    const { services } = await startMealScan();
    await pressControl("Choose from library");

    await submitDescription(" two eggs ");

    expect(listAnalysisRequests(services)).toEqual([
      {
        description: "two eggs",
        timeZone: expect.any(String),
        region: services.region.getRegionCode(),
        acceptsPartialItems: true,
        scanId: expect.any(String),
        lostScanIds: [],
      },
    ]);
  });

  test("a blank description cannot be sent", async () => {
    const { services } = await startMealScan();

    await submitDescription(" \n ");

    expect(screen.getByRole("button", { name: "Estimate meal" })).toBeDisabled();
    expect(listAnalysisRequests(services)).toEqual([]);
  });

  test("switching modes keeps the description", async () => {
    await startMealScan();
    await selectSegment("Describe");
    await typeText("What did you eat?", "two eggs");

    await selectSegment("Photo");
    await selectSegment("Describe");

    expect(screen.getByLabelText("What did you eat?")).toHaveDisplayValue("two eggs");
  });

  test("a failed capture is shown, and the camera stays ready", async () => {
    const { services } = await startMealScan();
    services.MealCamera.photo = new Error("Capture failed");

    await pressControl("Take photo");

    expect(screen.getByText(/The camera couldn’t take that photo/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });

  test("a camera that cannot start names the alternatives", async () => {
    const services = createTestServices();
    services.MealCamera.status = "unavailable";

    await startMealScan({ services });

    expect(screen.getByText(/Choose a photo, or describe your meal/)).toBeVisible();
  });
});

describe("with the camera denied", () => {
  beforeEach(() => void (cameraMock.permission = "denied"));

  test("the link opens Settings", async () => {
    const { services } = await startMealScan();

    await pressControl("Open Settings");

    expect(services.externalLinks.calls).toEqual([["openAppSettings"]]);
  });

  test("a library photo reaches Review", async () => {
    await startMealScan();

    await pressControl("Choose from library");
    await pressControl("Estimate meal");

    expect(queryReviewHeading()).toBeVisible();
  });

  test("a description reaches Review", async () => {
    await startMealScan();

    await pressControl("Describe it instead");
    await submitDescription();

    expect(queryReviewHeading()).toBeVisible();
  });
});

describe("temporary files", () => {
  test("the original is deleted directly after the capture", async () => {
    const { services } = await startMealScan();
    await pressControl("Take photo");
    expect(services.temporaryFiles.deletedUris).toEqual([ORIGINAL_URI]);
  });

  test.each([[["Save to lunch"]], [["Discard meal"]], [["Back", "Retake"]]])("are deleted by %j", async buttonNames => {
    const { services } = await startMealScan();
    await pressControl("Take photo");

    for (const buttonName of buttonNames) await pressControl(buttonName);

    expect(services.temporaryFiles.deletedUris).toEqual([ORIGINAL_URI, DOWNSCALED_URI]);
  });

  test("the original is deleted when downscaling fails", async () => {
    const { services } = await startMealScan();
    services.temporaryFiles.remainingWriteCount = 0;

    await pressControl("Take photo");

    expect(services.temporaryFiles.deletedUris).toEqual([ORIGINAL_URI]);
  });

  test.each([
    ["closing the screen", () => pressControl("Close")],
    ["switching to Describe", () => selectSegment("Describe")],
  ])("a photo that arrives after %s is deleted and not sent", async (_description, leaveCamera) => {
    const { services } = await startMealScan();
    const { promise, resolve } = createDeferred();
    services.MealCamera.photo = promise;
    await pressControl("Take photo");
    await leaveCamera();

    await act(async () => resolve({ uri: ORIGINAL_URI }));

    expect(services.temporaryFiles.deletedUris).toEqual([DOWNSCALED_URI, ORIGINAL_URI]);
    expect(listAnalysisRequests(services)).toEqual([]);
  });
});
