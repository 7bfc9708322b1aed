import { act, render } from "@testing-library/react-native";
import { createRef } from "react";

import { cameraMock } from "../../../../../test/cameraMock";
import { ServicesContext } from "../../../services";
import { ExpoMealCamera } from "../ExpoMealCamera";
import { NativeMealCamera } from "../NativeMealCamera.ios";
import {
  createDepthFrames,
  LIDAR_DEVICE,
  nativeCameraMock,
  resetNativeCameraMock,
  WIDE_ANGLE_DEVICE,
} from "./nativeCameraMock";

// VisionCamera's own components and hooks run unmocked.
jest.mock("react-native-nitro-modules", () => jest.requireActual("./nativeCameraMock").nitroModulesMock);
jest.mock("react-native-vision-camera-worklets", () => jest.requireActual("./nativeCameraMock").cameraWorkletsMock);

const DEPTH_PHOTO_URI = "file:///private/tmp/photo.heic";

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeCameraMock();
});

function advanceTimers(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderCamera({
  Camera = NativeMealCamera,
  devices = [WIDE_ANGLE_DEVICE, LIDAR_DEVICE],
  isFlashOn = false,
} = {}) {
  nativeCameraMock.listDevices.mockResolvedValue(devices);
  const ref = createRef();
  const onStatusChange = jest.fn();
  const reportError = jest.fn();
  render(
    <ServicesContext value={{ crashReporter: { reportError } }}>
      <Camera ref={ref} isFlashOn={isFlashOn} onStatusChange={onStatusChange} />
    </ServicesContext>,
  );
  await advanceTimers();
  return { capturePhoto: () => ref.current.capturePhoto(), onStatusChange, reportError };
}

async function emitDepth({ depth } = createDepthFrames()) {
  nativeCameraMock.listeners.depth(depth);
  await advanceTimers();
}

describe("the ordinary camera", () => {
  test("returns the picture without a scale hint", async () => {
    const { capturePhoto } = await renderCamera({ Camera: ExpoMealCamera });

    expect(await capturePhoto()).toStrictEqual({ uri: cameraMock.picture.uri });
  });

  test("uses the flash when it is on", async () => {
    await renderCamera({ Camera: ExpoMealCamera, isFlashOn: true });

    expect(cameraMock.props.flash).toBe("on");
  });

  test("reports a failure to start", async () => {
    const { onStatusChange } = await renderCamera({ Camera: ExpoMealCamera });

    cameraMock.props.onMountError({ message: "Camera in use" });

    expect(onStatusChange).toHaveBeenLastCalledWith("unavailable");
  });

  test("is the only camera of an iPhone without LiDAR", async () => {
    await renderCamera({ devices: [WIDE_ANGLE_DEVICE, { type: "true-depth" }] });

    expect(cameraMock.props).not.toBeNull();
    expect(nativeCameraMock.configure).not.toHaveBeenCalled();
  });

  test("starts when the devices cannot be listed", async () => {
    nativeCameraMock.listDevices.mockRejectedValueOnce(new Error("Device discovery failed"));

    await renderCamera();

    expect(cameraMock.props).not.toBeNull();
  });
});

describe("the LiDAR camera", () => {
  test("stays the only camera once it has started", async () => {
    const { onStatusChange } = await renderCamera();

    await advanceTimers(10_000);

    expect(nativeCameraMock.configure.mock.calls).toMatchObject([[[{ input: LIDAR_DEVICE }], {}]]);
    expect(onStatusChange.mock.calls).toEqual([["ready"]]);
    expect(cameraMock.props).toBeNull();
  });

  test("returns the photo with the latest scale hint", async () => {
    const { capturePhoto } = await renderCamera();

    await emitDepth();

    expect(await capturePhoto()).toEqual({ uri: DEPTH_PHOTO_URI, scaleHint: { distanceCm: 35, longSideCm: 48.7 } });
  });

  test("requests the flash and no embedded depth", async () => {
    const { capturePhoto } = await renderCamera({ isFlashOn: true });

    await capturePhoto();

    expect(nativeCameraMock.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: "on" }, {});
  });

  test("drops a hint that is 500 ms old", async () => {
    const { capturePhoto } = await renderCamera();
    await emitDepth();

    await advanceTimers(500);

    expect(await capturePhoto()).toStrictEqual({ uri: DEPTH_PHOTO_URI });
  });

  test.each([
    ["relative accuracy", { depthDataAccuracy: "relative" }],
    ["no calibration", { cameraCalibrationData: undefined }],
  ])("drops the hint after a frame with %s", async (_description, overrides) => {
    const { capturePhoto } = await renderCamera();
    await emitDepth();

    await emitDepth(createDepthFrames(overrides));

    expect(await capturePhoto()).toStrictEqual({ uri: DEPTH_PHOTO_URI });
  });

  test("disposes the frame and its conversion", async () => {
    await renderCamera();
    const frames = createDepthFrames();

    await emitDepth(frames);

    expect(frames.depth.dispose).toHaveBeenCalledTimes(1);
    expect(frames.floatDepth.dispose).toHaveBeenCalledTimes(1);
  });
});

describe("the ordinary camera replaces the LiDAR camera", () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
  afterEach(() => console.error.mockRestore());

  function throwNativeError() {
    throw new Error("Native failure");
  }

  async function expectOrdinaryCamera({ capturePhoto, onStatusChange, reportError }) {
    expect(await capturePhoto()).toStrictEqual({ uri: cameraMock.picture.uri });
    expect(onStatusChange).toHaveBeenLastCalledWith("ready");
    expect(reportError).toHaveBeenCalledTimes(1);
  }

  test.each(["createDepthFrameOutput", "configure", "start"])("when %s fails", async methodName => {
    // Teardown calls `configure([])`, which does not fail.
    nativeCameraMock[methodName].mockImplementation(argument => argument?.length === 0 || throwNativeError());

    await expectOrdinaryCamera(await renderCamera());
  });

  test("when the session does not start in 4 s", async () => {
    nativeCameraMock.start.mockResolvedValue();
    const camera = await renderCamera();

    await advanceTimers(4000);

    await expectOrdinaryCamera(camera);
  });

  test("when the running session reports an error, which also stops the session", async () => {
    const camera = await renderCamera();
    nativeCameraMock.stop.mockClear();

    act(() => nativeCameraMock.listeners.error(new Error("Media services were reset")));

    await expectOrdinaryCamera(camera);
    expect(nativeCameraMock.stop).toHaveBeenCalled();
  });

  test("when a frame cannot be read, which is still disposed", async () => {
    const camera = await renderCamera();
    const frames = createDepthFrames({ convert: throwNativeError });

    await emitDepth(frames);

    await expectOrdinaryCamera(camera);
    expect(frames.depth.dispose).toHaveBeenCalledTimes(1);
  });

  test("when a capture fails", async () => {
    const camera = await renderCamera();
    nativeCameraMock.capturePhotoToFile.mockImplementation(throwNativeError);

    await act(() => expect(camera.capturePhoto()).rejects.toThrow("Native failure"));

    await expectOrdinaryCamera(camera);
  });
});
